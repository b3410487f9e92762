import type { Reminder } from '../../domain/reminder';
import { splitIntoBatches } from '../../domain/splitIntoBatches';
import type { CloudFailure } from '../../platform/CloudStore';
import type { StoredReminder } from '../../storage/storedReminder';
import { CloudError, hasCloudErrorCode } from './CloudError';
import { mergeCloudRecords } from './mergeCloudRecords';
import { SYNC_BATCH_SIZE } from './SyncContext';
import type { SyncContext } from './SyncContext';

function getQueue(records: ReadonlyMap<string, StoredReminder>): Reminder[] {
  return Array.from(records.values())
    .filter(({ queueSequence }) => queueSequence !== null)
    .sort((first, second) => Number(first.queueSequence) - Number(second.queueSequence))
    .map(({ reminder }) => reminder);
}

/** The retry delay of a full iCloud concerns uploads only. */
function isRateLimit({ code, retryAfterMs }: CloudFailure): boolean {
  return retryAfterMs !== null && code !== 'quotaExceeded';
}

function toCloudError({ code, retryAfterMs }: CloudFailure): CloudError {
  return new CloudError(code, `The cloud refused a record with code ${code}.`, retryAfterMs);
}

/** Returns a failure for each record of `batch` that the cloud did not accept. */
async function pushBatch(context: SyncContext, batch: Reminder[]): Promise<CloudFailure[]> {
  const results = await context.cloudStore.push(batch).catch((error: unknown) => {
    if (!hasCloudErrorCode(error, 'quotaExceeded')) throw error;
    return batch.map(({ id }) => ({ status: 'failed' as const, id, failure: error }));
  });

  const savedIds = new Set<string>();
  const newerRecords: Reminder[] = [];
  const failures: CloudFailure[] = [];
  for (const result of results) {
    if (result.status === 'saved') savedIds.add(result.id);
    else if (result.status === 'superseded') newerRecords.push(result.cloudRecord);
    else failures.push(result.failure);
  }
  // An edit made during the call is newer than what the cloud now holds, so it stays queued.
  const cloudRecords = [...batch.filter(({ id }) => savedIds.has(id)), ...newerRecords];
  await context.reminderAccess.applyReminderChanges(mergeCloudRecords(context, cloudRecords));
  return failures;
}

/**
 * Uploads the queue in order. A record that the cloud refuses stays queued, and its error is
 * returned instead of thrown, so that the run can still pull.
 */
export async function pushQueue(context: SyncContext): Promise<CloudError | undefined> {
  const queue = getQueue(context.reminderAccess.getReminders());
  let firstFailure: CloudFailure | undefined;
  for (const batch of splitIntoBatches(queue, SYNC_BATCH_SIZE)) {
    const failures = await pushBatch(context, batch);
    const rateLimit = failures.find(isRateLimit);
    if (rateLimit) throw toCloudError(rateLimit);
    firstFailure ??= failures[0];
    if (failures.length === batch.length) break;
  }
  return firstFailure && toCloudError(firstFailure);
}
