import { toWallClock } from '../../src/domain/timeZone';
import type {
  NotificationAction,
  NotificationActionType,
  NotificationLabels,
  NotificationPermission,
  NotificationScheduler,
  ReminderNotification,
} from '../../src/platform/NotificationScheduler';
import type { TimeProvider } from '../../src/platform/TimeProvider';
import { HandlerList } from '../../src/services/HandlerList';

/** The limit of iOS. */
const MAX_PENDING_COUNT = 64;

interface SchedulerCall {
  methodName: keyof NotificationScheduler;
  /** The argument of `schedule`. */
  notification?: ReminderNotification;
}

/** One device's notification system. It has no timers: each call first delivers what is due. */
export class FakeScheduler implements NotificationScheduler {
  private readonly handlers = new HandlerList<[NotificationAction], Promise<void>>();
  private pending = new Map<string, ReminderNotification>();
  private delivered = new Map<string, ReminderNotification>();
  private deliveryLog: ReminderNotification[] = [];
  readonly onAction = this.handlers.add;
  /** Every call that the app has made, oldest first. */
  readonly calls: SchedulerCall[] = [];
  requiresRescheduleOnLaunch = false;
  /** How long a notification stays pending after its time, as with Android's inexact alarms. */
  deliveryDelayMs = 0;
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system's prompt. */
  promptAnswer: NotificationPermission = 'granted';
  labels: NotificationLabels | null = null;
  openedSettingsCount = 0;
  /** A call for which this returns true rejects and has no effect. */
  shouldFail: (call: SchedulerCall) => boolean = () => false;

  constructor(private readonly timeProvider: TimeProvider) {}

  async setLabels(labels: NotificationLabels) {
    this.beginCall({ methodName: 'setLabels' });
    this.labels = labels;
  }

  async schedule(notification: ReminderNotification) {
    this.beginCall({ methodName: 'schedule', notification });
    if (notification.alertTimeMs <= this.timeProvider.getNowMs()) {
      throw new Error(`alertTimeMs ${notification.alertTimeMs} is not in the future.`);
    }
    if (!this.pending.has(notification.id) && this.pending.size >= MAX_PENDING_COUNT) {
      throw new Error(`${MAX_PENDING_COUNT} notifications are already pending.`);
    }
    this.pending.set(notification.id, notification);
  }

  async cancel(ids: readonly string[]) {
    this.beginCall({ methodName: 'cancel' });
    for (const id of ids) {
      this.pending.delete(id);
      this.delivered.delete(id);
    }
  }

  async getPending() {
    this.beginCall({ methodName: 'getPending' });
    return [...this.pending.values()];
  }

  async getPermission() {
    this.beginCall({ methodName: 'getPermission' });
    return this.permission;
  }

  async requestPermission() {
    this.beginCall({ methodName: 'requestPermission' });
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async openSystemSettings() {
    this.beginCall({ methodName: 'openSystemSettings' });
    this.openedSettingsCount += 1;
  }

  /** Returns the pending notifications, earliest first, without adding to `calls`. */
  getScheduled(): ReminderNotification[] {
    this.deliverDueNotifications();
    return [...this.pending.values()].sort(
      (first, second) => first.alertTimeMs - second.alertTimeMs,
    );
  }

  /** Returns the pending alert times as local `YYYY-MM-DDTHH:mm`, earliest first. */
  getScheduledTimes(): string[] {
    return this.formatAlertTimes(this.getScheduled());
  }

  /** Returns the delivered notifications that are still in the notification center. */
  getDelivered(): ReminderNotification[] {
    this.deliverDueNotifications();
    return [...this.delivered.values()];
  }

  /** Returns the local alert time of every delivery so far, removed notifications included. */
  getDeliveryTimes(): string[] {
    this.deliverDueNotifications();
    return this.formatAlertTimes(this.deliveryLog);
  }

  async fireAction(type: NotificationActionType, { id, reminderId }: ReminderNotification) {
    await Promise.all(this.handlers.callAll({ type, notificationId: id, reminderId }));
  }

  /** Returns the system's state as the next launch finds it, without the killed app's handlers. */
  copyForRelaunch(timeProvider: TimeProvider): FakeScheduler {
    const copy = new FakeScheduler(timeProvider);
    copy.pending = new Map(this.pending);
    copy.delivered = new Map(this.delivered);
    copy.deliveryLog = [...this.deliveryLog];
    copy.requiresRescheduleOnLaunch = this.requiresRescheduleOnLaunch;
    copy.deliveryDelayMs = this.deliveryDelayMs;
    copy.permission = this.permission;
    return copy;
  }

  private beginCall(call: SchedulerCall) {
    this.deliverDueNotifications();
    this.calls.push(call);
    if (this.shouldFail(call)) throw new Error(`shouldFail is true for ${call.methodName}.`);
  }

  private deliverDueNotifications() {
    const latestDueMs = this.timeProvider.getNowMs() - this.deliveryDelayMs;
    this.pending.forEach((notification, id) => {
      if (notification.alertTimeMs > latestDueMs) return;
      this.pending.delete(id);
      this.delivered.set(id, notification);
      this.deliveryLog.push(notification);
    });
  }

  private formatAlertTimes(notifications: readonly ReminderNotification[]): string[] {
    return notifications
      .map(({ alertTimeMs }) => toWallClock(alertTimeMs, this.timeProvider.getTimeZone()))
      .map(({ date, time }) => `${date}T${time}`)
      .sort();
  }
}
