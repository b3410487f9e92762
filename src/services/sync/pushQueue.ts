import type { Reminder } from '../../domain/reminder';
import type { CloudFailure } from '../../platform/CloudStore';
import type { StoredReminder } from '../../storage/storedReminder';
import { splitIntoBatches } from '../../domain/splitIntoBatches';
import { hasCloudErrorCode } from './CloudError';
import { mergeCloudRecords } from './mergeCloudRecords';
import { SYNC_BATCH_SIZE } from './SyncContext';
import type { SyncContext } from './SyncContext';

function getQueue(records: ReadonlyMap<string, StoredReminder>): Reminder[] {
  return Array.from(records.values())
    .filter(({ queueSequence }) => queueSequence !== null)
    .sort((first, second) => Number(first.queueSequence) - Number(second.queueSequence))
    .map(({ reminder }) => reminder);
}

/** Returns a failure for each record of `batch` that the cloud did not accept. */
async function pushBatch({ cloudStore, reminderAccess }: SyncContext, batch: Reminder[]) {
  const results = await cloudStore.push(batch).catch((error: unknown) => {
    if (!hasCloudErrorCode(error, 'quotaExceeded')) throw error;
    return batch.map(({ id }) => ({ status: 'failed' as const, id, failure: error }));
  });

  const cloudRecords = new Map(batch.map((reminder) => [reminder.id, reminder]));
  const failures: CloudFailure[] = [];
  for (const result of results) {
    if (result.status === 'superseded') cloudRecords.set(result.id, result.cloudRecord);
    if (result.status === 'failed') {
      cloudRecords.delete(result.id);
      failures.push(result.failure);
    }
  }
  // An edit made during the call is newer than what the cloud now holds, so it stays queued.
  const synced = mergeCloudRecords([...cloudRecords.values()], reminderAccess.getReminders());
  await reminderAccess.applyReminderChanges({ synced });
  return failures;
}

/** Uploads the queue in order. Returns the first failure of a record, which stays queued. */
export async function pushQueue(context: SyncContext): Promise<CloudFailure | undefined> {
  const queue = getQueue(context.reminderAccess.getReminders());
  let firstFailure: CloudFailure | undefined;
  for (const batch of splitIntoBatches(queue, SYNC_BATCH_SIZE)) {
    const failures = await pushBatch(context, batch);
    firstFailure ??= failures[0];
    if (failures.length === batch.length) break;
  }
  return firstFailure;
}
