import { compareVersions } from '../../../domain/conflicts';
import { parseJson } from '../../../domain/parseJson';
import type { Reminder } from '../../../domain/reminder';
import { isReminder } from '../../../domain/reminderSchema';
import type { PushResult } from '../../../platform/CloudStore';
import type { CloudKitError, CloudKitRecord, CloudKitResult } from './CloudKitClient';
import { getRecordResult, hasErrorCode, unwrapResult } from './CloudKitDatabase';
import type { CloudKitDatabase } from './CloudKitDatabase';
import { toCloudError } from './toCloudError';

const MAX_SAVE_ATTEMPTS = 3;

/** Returns the reminder in `record`, or `null` when its payload is not a valid version of it. */
export function readReminder({ recordName, payload }: CloudKitRecord): Reminder | null {
  const value = parseJson(payload);
  return isReminder(value) && value.id === recordName ? value : null;
}

function toFailedResult(id: string, error: CloudKitError): PushResult {
  const { code, retryAfterMs } = toCloudError(error);
  return { status: 'failed', id, failure: { code, retryAfterMs } };
}

/** Returns the record to save over `fetched`, or the result when there is nothing to save. */
function planSave(
  reminder: Reminder,
  fetched: CloudKitResult<CloudKitRecord>,
): CloudKitRecord | PushResult {
  const { id } = reminder;
  const record = { recordName: id, payload: JSON.stringify(reminder) };
  if (hasErrorCode(fetched, 'unknownItem')) return record;
  if ('error' in fetched) return toFailedResult(id, fetched.error);

  const cloudRecord = readReminder(fetched.value);
  if (cloudRecord) {
    const order = compareVersions(reminder, cloudRecord);
    if (order < 0) return { status: 'superseded', id, cloudRecord };
    if (order === 0) return { status: 'saved', id };
  }
  return { ...record, systemFields: fetched.value.systemFields };
}

/**
 * Saves each reminder that wins over its cloud record, and returns the results by id. A save
 * carries the change tag of the version that it was compared with, so it replaces no other.
 */
export async function saveReminders(
  database: CloudKitDatabase,
  reminders: readonly Reminder[],
  attemptNumber = 1,
): Promise<Map<string, PushResult>> {
  const results = new Map<string, PushResult>();
  const records: CloudKitRecord[] = [];
  const fetchResults = await database.fetchRecords(reminders.map(({ id }) => id));
  for (const reminder of reminders) {
    const plan = planSave(reminder, getRecordResult(fetchResults, reminder.id));
    if ('status' in plan) results.set(reminder.id, plan);
    else records.push(plan);
  }

  const conflictIds = new Set<string>();
  const saveResults = await database.saveRecords(records);
  for (const { recordName: id } of records) {
    const saved = getRecordResult(saveResults, id);
    results.set(id, 'error' in saved ? toFailedResult(id, saved.error) : { status: 'saved', id });
    // Another device saved or purged the record after the fetch.
    if (hasErrorCode(saved, 'serverRecordChanged', 'unknownItem')) conflictIds.add(id);
  }
  if (conflictIds.size === 0 || attemptNumber === MAX_SAVE_ATTEMPTS) return results;

  const conflicts = reminders.filter(({ id }) => conflictIds.has(id));
  return new Map([...results, ...(await saveReminders(database, conflicts, attemptNumber + 1))]);
}

/**
 * Deletes the record of each tombstone unless it holds a newer version. CloudKit checks no change
 * tag on a delete, so a version saved between the fetch and the delete is removed too.
 */
export async function deleteTombstones(
  database: CloudKitDatabase,
  tombstones: readonly Reminder[],
) {
  const fetchResults = await database.fetchRecords(tombstones.map(({ id }) => id));
  const deletable = tombstones.filter((tombstone) => {
    const fetched = getRecordResult(fetchResults, tombstone.id);
    if (hasErrorCode(fetched, 'unknownItem')) return false;
    const cloudRecord = readReminder(unwrapResult(fetched));
    // An invalid payload can be a newer version in a later format.
    return cloudRecord !== null && compareVersions(cloudRecord, tombstone) <= 0;
  });

  const deleteResults = await database.deleteRecords(deletable.map(({ id }) => id));
  for (const result of Object.values(deleteResults)) {
    if ('error' in result && result.error.code !== 'unknownItem') throw toCloudError(result.error);
  }
}
