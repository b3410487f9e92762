import { compareVersions, isExpiredTombstone } from '../../domain/conflicts';
import type { Reminder } from '../../domain/reminder';
import type { SyncContext } from './SyncContext';

/** A page can repeat a record. */
function getNewestVersions(records: readonly Reminder[]): Map<string, Reminder> {
  const newestById = new Map<string, Reminder>();
  for (const record of records) {
    const duplicate = newestById.get(record.id);
    if (!duplicate || compareVersions(record, duplicate) > 0) newestById.set(record.id, record);
  }
  return newestById;
}

/** Compares the versions that the cloud holds with this device's, and returns what to store. */
export function mergeCloudRecords(
  { reminderAccess, timeProvider }: SyncContext,
  cloudRecords: readonly Reminder[],
): { synced: Reminder[]; queued: Reminder[] } {
  const localRecords = reminderAccess.getReminders();
  const synced: Reminder[] = [];
  const queued: Reminder[] = [];

  for (const cloudRecord of getNewestVersions(cloudRecords).values()) {
    const localRecord = localRecords.get(cloudRecord.id);
    if (!localRecord) {
      synced.push(cloudRecord);
      continue;
    }
    const { reminder, queueSequence } = localRecord;
    const isQueued = queueSequence !== null;
    const order = compareVersions(cloudRecord, reminder);
    if (order > 0) {
      synced.push(cloudRecord);
    } else if (order === 0 && isQueued) {
      synced.push(reminder);
    } else if (order < 0 && !isQueued) {
      // The cloud purged the record, and an import or an old queued edit has restored it since.
      if (isExpiredTombstone(reminder, timeProvider.getNowMs())) synced.push(cloudRecord);
      else queued.push(reminder);
    }
  }
  return { synced, queued };
}
