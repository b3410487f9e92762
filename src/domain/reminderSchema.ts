import { ISO_DATE_FORMAT, MAX_DATE, MIN_DATE } from './calendar';
import { FREQUENCIES, LEAD_MINUTES, isValidText } from './reminder';
import type { Reminder } from './reminder';

// Every launch validates every reminder. Without a JIT, a schema library takes several times the
// whole launch budget for that, so these rules are plain functions.

/** Spelled out, because V8 interprets a counted repetition at half the speed. */
const UUID_PATTERN = new RegExp(
  '^xxxxxxxx-xxxx-xxxx-xxxx-xxxxxxxxxxxx$'.replaceAll('x', '[0-9a-f]'),
);
const DATE_PATTERN = /^\d\d\d\d-(?:0[1-9]|1[0-2])-\d\d$/;
const TIME_PATTERN = /^(?:[01]\d|2[0-3]):[0-5]\d$/;
const TIMESTAMP_PATTERN = /^\d\d\d\d-\d\d-\d\dT(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d\d\dZ$/;

const LEAD_MINUTE_VALUES = new Set<unknown>(LEAD_MINUTES);
const FREQUENCY_VALUES = new Set<unknown>(FREQUENCIES);

/** Reminders share few distinct dates, so each date is checked against the calendar once. */
const validDates = new Set<unknown>();

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isIsoDate(value: unknown): boolean {
  if (validDates.has(value)) return true;
  if (typeof value !== 'string' || !DATE_PATTERN.test(value)) return false;
  if (value < MIN_DATE || value > MAX_DATE) return false;
  // `Date` turns 30 February into 2 March.
  if (new Date(value).getUTCDate() !== Number(value.slice(-2))) return false;
  validDates.add(value);
  return true;
}

function isClockTime(value: unknown): boolean {
  return typeof value === 'string' && TIME_PATTERN.test(value);
}

export function isTimestamp(value: unknown): boolean {
  return (
    typeof value === 'string' &&
    TIMESTAMP_PATTERN.test(value) &&
    isIsoDate(value.slice(0, ISO_DATE_FORMAT.length))
  );
}

function isRecurrenceRule(value: unknown): boolean {
  return (
    isJsonObject(value) &&
    FREQUENCY_VALUES.has(value.frequency) &&
    isIsoDate(value.startDate) &&
    (value.dueTime === null || isClockTime(value.dueTime)) &&
    LEAD_MINUTE_VALUES.has(value.leadMinutes)
  );
}

/** Returns the first field of `record` that is not in its canonical form. Ignores unknown fields. */
export function findInvalidField(record: Record<string, unknown>): keyof Reminder | null {
  const { id, text, dueDate, dueTime, completedAt, createdAt, updatedAt, deletedAt, snoozedUntil } =
    record;
  if (typeof id !== 'string' || !UUID_PATTERN.test(id)) return 'id';
  if (typeof text !== 'string' || !isValidText(text)) return 'text';
  if (dueDate !== null && !isIsoDate(dueDate)) return 'dueDate';
  if (dueTime !== null && (dueDate === null || !isClockTime(dueTime))) return 'dueTime';
  if (!LEAD_MINUTE_VALUES.has(record.leadMinutes)) return 'leadMinutes';
  if (typeof record.done !== 'boolean') return 'done';
  if (completedAt !== null && !isTimestamp(completedAt)) return 'completedAt';
  if (!isTimestamp(createdAt)) return 'createdAt';
  // It usually equals the timestamp of the completion or the creation, which is checked above.
  if (updatedAt !== (completedAt ?? createdAt) && !isTimestamp(updatedAt)) return 'updatedAt';
  if (typeof record.deleted !== 'boolean') return 'deleted';
  if (deletedAt !== null && !isTimestamp(deletedAt)) return 'deletedAt';
  if (snoozedUntil !== undefined && !isTimestamp(snoozedUntil)) return 'snoozedUntil';
  if (record.recurrenceRule === undefined) return null;
  return dueDate !== null && isRecurrenceRule(record.recurrenceRule) ? null : 'recurrenceRule';
}

export function isReminder(value: unknown): value is Reminder {
  return isJsonObject(value) && findInvalidField(value) === null;
}
