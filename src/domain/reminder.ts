import type { ClockTime, IsoDate, Timestamp } from './calendar';

/** Counted in code points. */
export const MAX_TEXT_LENGTH = 1000;

export const LEAD_MINUTES = [0, 15, 30, 45, 60] as const;
export type LeadMinutes = (typeof LEAD_MINUTES)[number];

export const FREQUENCIES = ['daily', 'weekdays', 'weekly', 'monthly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** Wall-clock values: they read the same in every time zone. */
export interface Schedule {
  readonly dueDate: IsoDate | null;
  readonly dueTime: ClockTime | null;
  readonly leadMinutes: LeadMinutes;
}

/** The series' own schedule, which postponing one occurrence does not shift. */
export interface RecurrenceRule {
  readonly frequency: Frequency;
  readonly startDate: IsoDate;
  readonly dueTime: ClockTime | null;
  readonly leadMinutes: LeadMinutes;
}

/**
 * The fields that sync and export. The local-only ones, such as `notificationIds`, are in
 * `StoredReminder`. An instance can carry fields of a later version, so edits spread it.
 */
export interface Reminder extends Schedule {
  /** A lower-case UUID. */
  readonly id: string;
  readonly text: string;
  readonly done: boolean;
  readonly completedAt: Timestamp | null;
  readonly createdAt: Timestamp;
  readonly updatedAt: Timestamp;
  /** True for a tombstone. */
  readonly deleted: boolean;
  readonly deletedAt: Timestamp | null;
  /** Replaces the alert time and leaves the due time unchanged. */
  readonly snoozedUntil?: Timestamp;
  readonly recurrenceRule?: RecurrenceRule;
}

export function isOpen(reminder: Reminder): boolean {
  return !reminder.done && !reminder.deleted;
}

export function isCompleted(reminder: Reminder): boolean {
  return reminder.done && !reminder.deleted;
}

/** An imported reminder can be done without a `completedAt`. */
export function getCompletionTimestamp(reminder: Reminder): Timestamp {
  return reminder.completedAt ?? reminder.updatedAt;
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isValidText(text: string): boolean {
  if (text.trim() === '') return false;
  // A code point is one or two UTF-16 units, so only the lengths in between need a count.
  if (text.length <= MAX_TEXT_LENGTH) return true;
  return text.length <= 2 * MAX_TEXT_LENGTH && countCodePoints(text) <= MAX_TEXT_LENGTH;
}
