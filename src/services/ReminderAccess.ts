import type { Reminder } from '../domain/reminder';
import type { ReminderChanges } from '../storage/ReminderRepository';
import type { StoredReminder } from '../storage/storedReminder';
import type { SyncState } from '../storage/syncState';

/** How services read and change reminders. Every change in the app takes this one path. */
export interface ReminderAccess {
  /** Returns a live view of every record by id, tombstones included. */
  getReminders: () => ReadonlyMap<string, StoredReminder>;
  /** Also finds a tombstone. */
  findReminder: (id: string) => Reminder | undefined;
  /** Returns the reminders that are neither done nor deleted, in `compareBySchedule` order. */
  getOpenReminders: () => readonly Reminder[];
  getSyncState: () => SyncState;
  /**
   * Updates the store synchronously, persists, then reconciles notifications and requests a sync.
   * Resolves to false when the write failed: the app shows that, and the next write repeats it.
   * `hasMore` says that another batch follows, so the update of the store can wait for it.
   */
  applyReminderChanges: (
    changes: ReminderChanges,
    options?: { hasMore?: boolean },
  ) => Promise<boolean>;
  /** Applies an update that `hasMore` deferred. Call it before acting on the store's reminders. */
  flushStoreUpdate: () => void;
}
