import { isExpiredTombstone } from '../../domain/conflicts';
import { splitIntoBatches } from '../../domain/splitIntoBatches';
import type { StoredReminder } from '../../storage/storedReminder';
import { SYNC_BATCH_SIZE } from './SyncContext';
import type { SyncContext } from './SyncContext';

function getExpiredRecords({ reminderAccess, timeProvider }: SyncContext): StoredReminder[] {
  const nowMs = timeProvider.getNowMs();
  return Array.from(reminderAccess.getReminders().values()).filter(({ reminder }) =>
    isExpiredTombstone(reminder, nowMs),
  );
}

/** On a device that has never synced, no cloud record waits for a tombstone. */
export async function purgeTombstonesIfNeverSynced(context: SyncContext) {
  if (context.reminderAccess.getSyncState().accountId !== null) return;
  const purgedIds = getExpiredRecords(context).map(({ reminder }) => reminder.id);
  if (purgedIds.length > 0) await context.reminderAccess.applyReminderChanges({ purgedIds });
}

/** Removes expired tombstones that have been uploaded: from the cloud, then from the device. */
export async function purgeUploadedTombstones(context: SyncContext) {
  const { cloudStore, reminderAccess } = context;
  const tombstones = getExpiredRecords(context)
    .filter(({ queueSequence }) => queueSequence === null)
    .map(({ reminder }) => reminder);
  for (const batch of splitIntoBatches(tombstones, SYNC_BATCH_SIZE)) {
    await cloudStore.purge(batch);
    // An import can restore a reminder during the call.
    const unchanged = batch.filter(
      (tombstone) => reminderAccess.findReminder(tombstone.id) === tombstone,
    );
    await reminderAccess.applyReminderChanges({ purgedIds: unchanged.map(({ id }) => id) });
  }
}
