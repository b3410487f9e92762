import type { ReminderNotification } from '../../src/platform/NotificationScheduler';

/** A timer's delay is a 32-bit number of milliseconds, which a far alert time would overflow. */
const MAX_TIMER_DELAY_MS = 3_600_000;

/** Holds notifications until their time, because the desktop's server only shows them at once. */
export class NotificationQueue {
  private readonly pendingById = new Map<string, ReminderNotification>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** When `deliver` returns false, the notification stays for the next call of `deliverDue`. */
  constructor(private readonly deliver: (notification: ReminderNotification) => boolean) {}

  add(notification: ReminderNotification) {
    this.pendingById.set(notification.id, notification);
    this.deliverDue();
  }

  remove(id: string) {
    this.pendingById.delete(id);
  }

  /** Returns the pending notifications, earliest first. */
  getPending(): ReminderNotification[] {
    return [...this.pendingById.values()].sort(
      (first, second) => first.alertTimeMs - second.alertTimeMs,
    );
  }

  /** Also call it on wake: timers follow the monotonic clock, which stops during suspend. */
  deliverDue() {
    clearTimeout(this.timer);
    for (const notification of this.getPending()) {
      const delayMs = notification.alertTimeMs - Date.now();
      if (delayMs > 0) {
        this.timer = setTimeout(() => this.deliverDue(), Math.min(delayMs, MAX_TIMER_DELAY_MS));
        return;
      }
      if (this.deliver(notification)) this.remove(notification.id);
    }
  }
}
