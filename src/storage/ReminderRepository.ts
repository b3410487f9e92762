import { parseJson } from '../domain/parseJson';
import type { Reminder } from '../domain/reminder';
import { REMINDER_KEY_PREFIX, SYNC_STATE_KEY } from './storageFormat';
import type { StorageEntries } from './StorageWriter';
import { isStoredReminder } from './storedReminder';
import type { StoredReminder } from './storedReminder';
import { INITIAL_SYNC_STATE, parseSyncState } from './syncState';
import type { SyncState } from './syncState';

/** One atomic change. An id appears in at most one of `queued`, `synced` and `purgedIds`, once. */
export interface ReminderChanges {
  /** Versions that the cloud lacks. They go to the end of the upload queue. */
  queued?: readonly Reminder[];
  /** Versions that the cloud holds. They leave the upload queue. */
  synced?: readonly Reminder[];
  /** Reminders to remove without leaving a tombstone. */
  purgedIds?: readonly string[];
  /** New `notificationIds` by reminder id. They change neither `updatedAt` nor the queue. */
  notificationIds?: ReadonlyMap<string, readonly string[]>;
  syncState?: SyncState;
}

export interface AppliedChanges {
  /** The versions that were replaced or purged. */
  removed: Reminder[];
  /** The versions that are new to this device. */
  added: Reminder[];
  /** What to write so that storage matches the repository. */
  entries: StorageEntries;
}

const NO_NOTIFICATION_IDS: readonly string[] = [];

/** The in-memory copy of every stored reminder, with tombstones, the queue and the sync state. */
export class ReminderRepository {
  private readonly records = new Map<string, StoredReminder>();
  private syncState = INITIAL_SYNC_STATE;
  private lastQueueSequence = 0;

  /** Reads `storedValues`. Returns the keys of unreadable reminders, which stay in storage. */
  load(storedValues: ReadonlyMap<string, string>): string[] {
    const unreadableKeys: string[] = [];
    storedValues.forEach((json, key) => {
      if (!key.startsWith(REMINDER_KEY_PREFIX)) return;
      const record = parseJson(json);
      if (!isStoredReminder(record)) {
        unreadableKeys.push(key);
        return;
      }
      this.records.set(record.reminder.id, record);
      this.lastQueueSequence = Math.max(this.lastQueueSequence, record.queueSequence ?? 0);
    });
    this.syncState = parseSyncState(storedValues.get(SYNC_STATE_KEY));
    return unreadableKeys;
  }

  getReminders(): ReadonlyMap<string, StoredReminder> {
    return this.records;
  }

  getSyncState(): SyncState {
    return this.syncState;
  }

  applyChanges(changes: ReminderChanges): AppliedChanges {
    const applied: AppliedChanges = { removed: [], added: [], entries: new Map() };
    for (const reminder of changes.queued ?? []) {
      this.lastQueueSequence += 1;
      this.setVersion(reminder, this.lastQueueSequence, applied);
    }
    for (const reminder of changes.synced ?? []) this.setVersion(reminder, null, applied);
    for (const id of changes.purgedIds ?? []) this.purgeRecord(id, applied);
    changes.notificationIds?.forEach((notificationIds, id) => {
      const record = this.records.get(id);
      if (record) this.setRecord({ ...record, notificationIds }, applied);
    });
    if (changes.syncState) {
      this.syncState = changes.syncState;
      applied.entries.set(SYNC_STATE_KEY, JSON.stringify(changes.syncState));
    }
    return applied;
  }

  private setVersion(reminder: Reminder, queueSequence: number | null, applied: AppliedChanges) {
    const previous = this.records.get(reminder.id);
    const notificationIds = previous?.notificationIds ?? NO_NOTIFICATION_IDS;
    this.setRecord({ reminder, notificationIds, queueSequence }, applied);
    if (previous?.reminder === reminder) return;
    if (previous) applied.removed.push(previous.reminder);
    applied.added.push(reminder);
  }

  private setRecord(record: StoredReminder, applied: AppliedChanges) {
    const { id } = record.reminder;
    this.records.set(id, record);
    applied.entries.set(REMINDER_KEY_PREFIX + id, JSON.stringify(record));
  }

  private purgeRecord(id: string, applied: AppliedChanges) {
    const previous = this.records.get(id);
    if (!previous) return;
    this.records.delete(id);
    applied.removed.push(previous.reminder);
    applied.entries.set(REMINDER_KEY_PREFIX + id, null);
  }
}
