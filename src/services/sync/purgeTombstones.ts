import { DAY_MS, toTimestamp } from '../../domain/calendar';
import type { StoredReminder } from '../../storage/storedReminder';
import { splitIntoBatches } from '../../domain/splitIntoBatches';
import { SYNC_BATCH_SIZE } from './SyncContext';
import type { SyncContext } from './SyncContext';

const TOMBSTONE_LIFETIME_MS = 30 * DAY_MS;

function getExpiredRecords({ reminderAccess, timeProvider }: SyncContext): StoredReminder[] {
  const cutoff = toTimestamp(timeProvider.getNowMs() - TOMBSTONE_LIFETIME_MS);
  return Array.from(reminderAccess.getReminders().values()).filter(
    ({ reminder }) => reminder.deleted && (reminder.deletedAt ?? reminder.updatedAt) < cutoff,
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
