import type { Unsubscribe } from './Unsubscribe';

/** `inexact`: notifications are allowed but Android's exact alarms are not, so they can be late. */
export type NotificationPermission = 'undetermined' | 'granted' | 'inexact' | 'denied';

/** One alert of a reminder. `title` and `body` are plain text. */
export interface ReminderNotification {
  id: string;
  reminderId: string;
  title: string;
  body: string;
  alertTimeMs: number;
}

/** `open` is a tap on the body. The others are buttons that run in the background. */
export type NotificationActionType = 'open' | 'done' | 'snooze' | 'tomorrow';

export interface NotificationAction {
  type: NotificationActionType;
  notificationId: string;
  reminderId: string;
}

export interface NotificationLabels {
  channelName: string;
  done: string;
  snooze: string;
  tomorrow: string;
}

export interface NotificationScheduler {
  /** True where the system can drop an alarm that it still lists as pending (Android). */
  readonly requiresRescheduleOnLaunch: boolean;
  /** Sets the translated labels. Call it before `schedule`, and when the language changes. */
  setLabels(labels: NotificationLabels): Promise<void>;
  /** Replaces a pending notification with the same id. Rejects an `alertTimeMs` in the past. */
  schedule(notification: ReminderNotification): Promise<void>;
  /** Removes the notifications with these ids, pending or delivered. Ignores unknown ids. */
  cancel(ids: readonly string[]): Promise<void>;
  /** Returns the notifications not yet delivered, as they were passed to `schedule`. */
  getPending(): Promise<ReminderNotification[]>;
  /** A background launch lasts until the promise of `handler` settles. */
  onAction(handler: (action: NotificationAction) => Promise<void>): Unsubscribe;
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt and returns the resulting permission. */
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the system page that changes the current permission. */
  openSystemSettings(): Promise<void>;
}
