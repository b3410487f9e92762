import { toTimestamp } from '../../domain/calendar';
import { isJsonObject, isTimestamp } from '../../domain/reminderSchema';

// Each function returns a value that it cannot normalize unchanged, for validation to reject.

const CANONICAL_TIME_LENGTH = 'HH:mm'.length;
const CANONICAL_TIMESTAMP_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;
const TIME_SEPARATOR_INDEX = 'YYYY-MM-DD'.length;
const TIME_PATTERN = /^(\d{1,2}:\d\d)(?::00)?$/;
/** A timestamp without an offset is ambiguous, so it does not match. */
const TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:\.(\d+))?)?(?:Z|([+-]\d\d)(?::?(\d\d))?)$/;

function normalizeTime(value: unknown): unknown {
  if (typeof value !== 'string' || value.length === CANONICAL_TIME_LENGTH) return value ?? null;
  return TIME_PATTERN.exec(value)?.[1]?.padStart(CANONICAL_TIME_LENGTH, '0') ?? value;
}

function normalizeTimestamp(value: unknown): unknown {
  if (typeof value !== 'string') return value ?? null;
  const isCanonical =
    value.length === CANONICAL_TIMESTAMP_LENGTH &&
    value[TIME_SEPARATOR_INDEX] === 'T' &&
    value[CANONICAL_TIMESTAMP_LENGTH - 1] === 'Z';
  if (isCanonical) return value;
  const match = TIMESTAMP_PATTERN.exec(value);
  if (!match) return value;
  const [, date, time, seconds = '00', fraction = '', offsetHours = '+00', offsetMinutes = '00'] =
    match;
  const localTime = `${date}T${time}:${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}`;
  // `Date.parse` turns 30 February into 2 March.
  if (!isTimestamp(`${localTime}Z`)) return value;
  const epochMs = Date.parse(`${localTime}${offsetHours}:${offsetMinutes}`);
  return Number.isNaN(epochMs) ? value : toTimestamp(epochMs);
}

function normalizeRule(value: unknown): unknown {
  if (!isJsonObject(value)) return value ?? undefined;
  const { frequency, startDate, dueTime, leadMinutes } = value;
  return { frequency, startDate, dueTime: normalizeTime(dueTime), leadMinutes };
}

/** Brings a record, as other tools may have saved it, into canonical form without unknown keys. */
export function normalizeRecord(record: Record<string, unknown>): Record<string, unknown> {
  const { id, text } = record;
  return {
    id: typeof id === 'string' ? id.toLowerCase() : id,
    text: typeof text === 'string' ? text.trim() : text,
    dueDate: record.dueDate ?? null,
    dueTime: normalizeTime(record.dueTime),
    leadMinutes: record.leadMinutes,
    done: record.done,
    completedAt: normalizeTimestamp(record.completedAt),
    createdAt: normalizeTimestamp(record.createdAt),
    updatedAt: normalizeTimestamp(record.updatedAt),
    deleted: record.deleted ?? false,
    deletedAt: normalizeTimestamp(record.deletedAt),
    snoozedUntil: normalizeTimestamp(record.snoozedUntil) ?? undefined,
    recurrenceRule: normalizeRule(record.recurrenceRule),
  };
}
