import { clampVersionTimestamps, compareVersions, getNextUpdatedAt } from '../../domain/conflicts';
import type { Reminder } from '../../domain/reminder';
import { findInvalidField, isJsonObject, isReminder } from '../../domain/reminderSchema';
import { splitIntoBatches } from '../../domain/splitIntoBatches';
import type { TimeProvider } from '../../platform/TimeProvider';
import type { ReminderAccess } from '../ReminderAccess';
import { normalizeRecord } from './normalizeRecord';

/** The UI can draw a frame between two batches. */
const BATCH_SIZE = 2000;
const MAX_LISTED_INVALID_COUNT = 10;

export interface ImportSummary {
  /** `skipped` counts invalid records and records that are not newer. */
  counts: { added: number; updated: number; skipped: number };
  /** The first invalid records. `field` is `null` for a value that is not an object. */
  invalidRecords: { index: number; field: keyof Reminder | null }[];
}

interface ImportContext {
  reminderAccess: ReminderAccess;
  timeProvider: TimeProvider;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

async function processInBatches<Item>(
  items: readonly Item[],
  onProgress: (fraction: number) => void,
  processBatch: (batch: Item[], startIndex: number) => void | Promise<void>,
) {
  const batches = splitIntoBatches(items, BATCH_SIZE);
  for (const [batchIndex, batch] of batches.entries()) {
    if (batchIndex > 0) await new Promise<void>((resolve) => setTimeout(resolve, 0));
    await processBatch(batch, batchIndex * BATCH_SIZE);
    onProgress((batchIndex + 1) / batches.length);
  }
}

/** Returns the newest valid version of each id in `records`. */
async function validateRecords(
  records: readonly unknown[],
  onProgress: (fraction: number) => void,
) {
  const remindersById = new Map<string, Reminder>();
  const invalidRecords: ImportSummary['invalidRecords'] = [];

  const validateRecord = (value: unknown, index: number) => {
    const record = isJsonObject(value) ? normalizeRecord(value) : null;
    // An export holds no tombstones, so a file never deletes.
    if (isReminder(record) && !record.deleted) {
      const duplicate = remindersById.get(record.id);
      const isNewest = !duplicate || compareVersions(record, duplicate) > 0;
      if (isNewest) remindersById.set(record.id, clampVersionTimestamps(record));
    } else if (invalidRecords.length < MAX_LISTED_INVALID_COUNT) {
      invalidRecords.push({ index, field: record && (findInvalidField(record) ?? 'deleted') });
    }
  };
  await processInBatches(records, onProgress, (batch, startIndex) =>
    batch.forEach((value, offset) => validateRecord(value, startIndex + offset)),
  );
  return { reminders: Array.from(remindersById.values()), invalidRecords };
}

async function mergeReminders(reminders: readonly Reminder[], context: ImportContext) {
  const { reminderAccess, timeProvider, onProgress } = context;
  const counts = { added: 0, updated: 0 };

  await processInBatches(reminders, onProgress, async (batch, startIndex) => {
    const queued: Reminder[] = [];
    for (const reminder of batch) {
      const existing = reminderAccess.findReminder(reminder.id);
      if (!existing) {
        queued.push(reminder);
        counts.added += 1;
      } else if (existing.deleted) {
        // Sync would delete it again if it were not newer than its tombstone.
        const updatedAt = getNextUpdatedAt(existing, timeProvider.getNowMs());
        queued.push(updatedAt > reminder.updatedAt ? { ...reminder, updatedAt } : reminder);
        counts.added += 1;
      } else if (reminder.updatedAt > existing.updatedAt) {
        queued.push(reminder);
        counts.updated += 1;
      }
    }
    const hasMore = startIndex + batch.length < reminders.length;
    await reminderAccess.applyReminderChanges({ queued }, { hasMore });
  });
  return counts;
}

/** Validates the records of an export file and merges them into the reminders. */
export async function importRecords(
  records: readonly unknown[],
  context: ImportContext,
): Promise<ImportSummary> {
  const { reminders, invalidRecords } = await validateRecords(records, (fraction) =>
    context.onProgress(fraction / 2),
  );
  const { added, updated } = await mergeReminders(reminders, {
    ...context,
    onProgress: (fraction) => context.onProgress((1 + fraction) / 2),
  });
  return { counts: { added, updated, skipped: records.length - added - updated }, invalidRecords };
}
