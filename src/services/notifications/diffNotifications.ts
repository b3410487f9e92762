import type { ReminderNotification } from '../../platform/NotificationScheduler';
import type { StoredReminder } from '../../storage/storedReminder';
import { isNotificationCurrent } from './notificationId';

interface NotificationState {
  expected: readonly ReminderNotification[];
  pending: readonly ReminderNotification[];
  records: ReadonlyMap<string, StoredReminder>;
  nowMs: number;
}

interface NotificationDiff {
  /** Pending or delivered notifications to remove. */
  staleIds: string[];
  /** Expected notifications that are absent or out of date. */
  missing: ReminderNotification[];
  /** The new `notificationIds` of each reminder whose list changes. */
  notificationIds: Map<string, readonly string[]>;
}

function isSameNotification(first: ReminderNotification, second?: ReminderNotification): boolean {
  return (
    first.alertTimeMs === second?.alertTimeMs &&
    first.title === second.title &&
    first.body === second.body
  );
}

/** Android can deliver a notification after its time, so it stays while its reminder is unchanged. */
function isAwaitingDelivery(notification: ReminderNotification, state: NotificationState): boolean {
  const reminder = state.records.get(notification.reminderId)?.reminder;
  return (
    notification.alertTimeMs <= state.nowMs &&
    reminder?.text === notification.title &&
    isNotificationCurrent(notification.id, reminder)
  );
}

export function diffNotifications(state: NotificationState): NotificationDiff {
  const { expected, pending, records } = state;
  const expectedIds = new Set(expected.map(({ id }) => id));
  const pendingById = new Map(pending.map((notification) => [notification.id, notification]));
  const staleIds = new Set(
    pending
      .filter((notification) => !expectedIds.has(notification.id))
      .filter((notification) => !isAwaitingDelivery(notification, state))
      .map(({ id }) => id),
  );

  const notificationIds = new Map<string, readonly string[]>();
  records.forEach(({ reminder, notificationIds: storedIds }) => {
    if (storedIds.length === 0) return;
    for (const id of storedIds) {
      if (!isNotificationCurrent(id, reminder)) staleIds.add(id);
    }
    const keptIds = storedIds.filter((id) => !staleIds.has(id));
    if (keptIds.length < storedIds.length) notificationIds.set(reminder.id, keptIds);
  });
  for (const { id, reminderId } of expected) {
    const ids = notificationIds.get(reminderId) ?? records.get(reminderId)?.notificationIds ?? [];
    if (!ids.includes(id)) notificationIds.set(reminderId, [...ids, id]);
  }

  return {
    staleIds: [...staleIds],
    missing: expected.filter(
      (notification) => !isSameNotification(notification, pendingById.get(notification.id)),
    ),
    notificationIds,
  };
}
