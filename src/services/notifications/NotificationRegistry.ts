import type { ReminderNotification } from '../../platform/NotificationScheduler';
import type { ReminderAccess } from '../ReminderAccess';

export type NotificationReference = Pick<ReminderNotification, 'id' | 'reminderId'>;

/**
 * The only writer of the stored `notificationIds`. Its index keeps the ids of a reminder that sync
 * has purged, so that its delivered notifications can still be removed.
 */
export class NotificationRegistry {
  private readonly idsByReminderId = new Map<string, readonly string[]>();

  /** Storage must be loaded. */
  constructor(private readonly reminderAccess: ReminderAccess) {
    reminderAccess.getReminders().forEach(({ notificationIds }, reminderId) => {
      if (notificationIds.length > 0) this.idsByReminderId.set(reminderId, notificationIds);
    });
  }

  /** Returns the ids of the pending and delivered notifications, oldest first, by reminder id. */
  getIds(): ReadonlyMap<string, readonly string[]> {
    return this.idsByReminderId;
  }

  /** Writes only the reminders whose ids change. */
  async updateIds(
    removed: readonly NotificationReference[],
    added: readonly NotificationReference[],
  ) {
    const notificationIds = new Map<string, readonly string[]>();
    const setIds = (reminderId: string, ids: readonly string[]) => {
      notificationIds.set(reminderId, ids);
      if (ids.length > 0) this.idsByReminderId.set(reminderId, ids);
      else this.idsByReminderId.delete(reminderId);
    };

    for (const { id, reminderId } of removed) {
      const keptIds = this.idsByReminderId.get(reminderId)?.filter((otherId) => otherId !== id);
      if (keptIds) setIds(reminderId, keptIds);
    }
    for (const { id, reminderId } of added) {
      const ids = this.idsByReminderId.get(reminderId) ?? [];
      if (!ids.includes(id)) setIds(reminderId, [...ids, id]);
    }
    if (notificationIds.size > 0) {
      await this.reminderAccess.applyReminderChanges({ notificationIds });
    }
  }
}
