import { DAY_MS, toTimestamp } from './calendar';
import type { Timestamp } from './calendar';
import type { Reminder } from './reminder';
import { isJsonObject } from './reminderSchema';
import { compareStrings } from './sortedArray';

const TOMBSTONE_LIFETIME_MS = 30 * DAY_MS;
/** A year before the last valid timestamp: each change of a future version adds 1 ms. */
const MAX_IMPORTED_VERSION_TIMESTAMP: Timestamp = '8999-01-01T00:00:00.000Z';

function getVersionTimestamp({ deleted, deletedAt, updatedAt }: Reminder): Timestamp {
  return deleted && deletedAt !== null && deletedAt > updatedAt ? deletedAt : updatedAt;
}

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (!isJsonObject(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([firstKey], [secondKey]) => compareStrings(firstKey, secondKey)),
  );
}

function compareCanonicalJson(first: Reminder, second: Reminder): number {
  // Every pull returns the device's own uploads, and sorting their keys would be wasted.
  if (first === second || JSON.stringify(first) === JSON.stringify(second)) return 0;
  return compareStrings(
    JSON.stringify(first, sortObjectKeys),
    JSON.stringify(second, sortObjectKeys),
  );
}

/**
 * The conflict rule for two versions of one reminder: the newer wins, then a tombstone, then the
 * greater canonical JSON. Returns a positive number when `first` wins and 0 when they are equal.
 */
export function compareVersions(first: Reminder, second: Reminder): number {
  return (
    compareStrings(getVersionTimestamp(first), getVersionTimestamp(second)) ||
    Number(first.deleted) - Number(second.deleted) ||
    compareCanonicalJson(first, second)
  );
}

/** Returns an `updatedAt` that wins over `previous`, even when this device's clock is slow. */
export function getNextUpdatedAt(previous: Reminder, nowMs: number): Timestamp {
  return toTimestamp(Math.max(nowMs, Date.parse(getVersionTimestamp(previous)) + 1));
}

/** Keeps every later version of the imported `reminder`, and of its successors, valid. */
export function clampVersionTimestamps(reminder: Reminder): Reminder {
  const limit = MAX_IMPORTED_VERSION_TIMESTAMP;
  let clamped = reminder;
  if (reminder.createdAt > limit) clamped = { ...clamped, createdAt: limit };
  if (reminder.updatedAt > limit) clamped = { ...clamped, updatedAt: limit };
  return clamped;
}

/** True for a tombstone that is due to be purged. */
export function isExpiredTombstone(reminder: Reminder, nowMs: number): boolean {
  return (
    reminder.deleted && nowMs - Date.parse(getVersionTimestamp(reminder)) > TOMBSTONE_LIFETIME_MS
  );
}
