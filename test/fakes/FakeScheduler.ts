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

export class FakeScheduler implements NotificationScheduler {
  private readonly handlers = new HandlerList<[NotificationAction], Promise<void>>();
  private readonly pending = new Map<string, ReminderNotification>();
  readonly onAction = this.handlers.add;
  requiresRescheduleOnLaunch = false;
  permission: NotificationPermission = 'granted';
  labels: NotificationLabels | null = null;
  openedSettingsCount = 0;

  constructor(private readonly timeProvider: TimeProvider) {}

  async setLabels(labels: NotificationLabels) {
    this.labels = labels;
  }

  async schedule(notification: ReminderNotification) {
    if (notification.alertTimeMs <= this.timeProvider.getNowMs()) {
      throw new Error(`alertTimeMs ${notification.alertTimeMs} is not in the future.`);
    }
    if (!this.pending.has(notification.id) && this.pending.size >= MAX_PENDING_COUNT) {
      throw new Error(`${MAX_PENDING_COUNT} notifications are already pending.`);
    }
    this.pending.set(notification.id, notification);
  }

  async cancel(ids: readonly string[]) {
    ids.forEach((id) => this.pending.delete(id));
  }

  async getPending() {
    return [...this.pending.values()];
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async openSystemSettings() {
    this.openedSettingsCount += 1;
  }

  /** Returns the pending alert times as local `YYYY-MM-DDTHH:mm`, earliest first. */
  getScheduledTimes(): string[] {
    return Array.from(this.pending.values(), ({ alertTimeMs }) => {
      const { date, time } = toWallClock(alertTimeMs, this.timeProvider.getTimeZone());
      return `${date}T${time}`;
    }).sort();
  }

  async fireAction(type: NotificationActionType, { id, reminderId }: ReminderNotification) {
    await Promise.all(this.handlers.callAll({ type, notificationId: id, reminderId }));
  }
}
