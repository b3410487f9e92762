import type { ReminderNotification } from '../../platform/NotificationScheduler';
import type { ReminderAccess } from '../ReminderAccess';
import { isNotificationCurrent } from './notificationId';
import type { NotificationReference } from './NotificationRegistry';

/** A series that is never completed alerts without end, so its oldest notifications are removed. */
const MAX_IDS_PER_REMINDER = 16;

interface NotificationState extends Pick<ReminderAccess, 'findReminder'> {
  expected: readonly ReminderNotification[];
  pending: readonly ReminderNotification[];
  /** The ids of the pending and delivered notifications, oldest first, by reminder id. */
  registeredIds: ReadonlyMap<string, readonly string[]>;
  nowMs: number;
}

interface NotificationDiff {
  /** Pending or delivered notifications to remove. */
  stale: NotificationReference[];
  /** Expected notifications that are absent or out of date. */
  missing: ReminderNotification[];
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
  const reminder = state.findReminder(notification.reminderId);
  return (
    notification.alertTimeMs <= state.nowMs &&
    reminder?.text === notification.title &&
    isNotificationCurrent(notification.id, reminder)
  );
}

function findStaleNotifications(state: NotificationState): NotificationReference[] {
  const staleById = new Map<string, NotificationReference>();
  for (const notification of state.pending) {
    if (!isAwaitingDelivery(notification, state)) staleById.set(notification.id, notification);
  }
  state.registeredIds.forEach((ids, reminderId) => {
    const reminder = state.findReminder(reminderId);
    ids.forEach((id, index) => {
      const isRecent = index >= ids.length - MAX_IDS_PER_REMINDER;
      const isKept = isRecent && reminder !== undefined && isNotificationCurrent(id, reminder);
      if (!isKept) staleById.set(id, { id, reminderId });
    });
  });
  for (const { id } of state.expected) staleById.delete(id);
  return Array.from(staleById.values());
}

export function diffNotifications(state: NotificationState): NotificationDiff {
  const pendingById = new Map(state.pending.map((notification) => [notification.id, notification]));
  return {
    stale: findStaleNotifications(state),
    missing: state.expected.filter(
      (notification) => !isSameNotification(notification, pendingById.get(notification.id)),
    ),
  };
}
