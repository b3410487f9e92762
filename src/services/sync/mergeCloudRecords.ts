import { compareVersions } from '../../domain/conflicts';
import type { Reminder } from '../../domain/reminder';
import type { StoredReminder } from '../../storage/storedReminder';

/**
 * Returns the versions to store as synced: each cloud record that wins over the local one, and
 * each queued local version that the cloud already holds.
 */
export function mergeCloudRecords(
  cloudRecords: readonly Reminder[],
  localRecords: ReadonlyMap<string, StoredReminder>,
): Reminder[] {
  const syncedById = new Map<string, Reminder>();
  for (const cloudRecord of cloudRecords) {
    const { id } = cloudRecord;
    const localRecord = localRecords.get(id);
    const current = syncedById.get(id) ?? localRecord?.reminder;
    const order = current ? compareVersions(cloudRecord, current) : 1;
    if (order > 0) syncedById.set(id, cloudRecord);
    else if (current && order === 0 && localRecord?.queueSequence !== null)
      syncedById.set(id, current);
  }
  return Array.from(syncedById.values());
}
