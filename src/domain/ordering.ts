import { getCompletionTimestamp } from './reminder';
import type { Reminder } from './reminder';
import { compareStrings } from './sortedArray';

/** Compares two different values. `null` is last. */
export function compareNullLast(first: string | null, second: string | null): number {
  return second === null || (first !== null && first < second) ? -1 : 1;
}

/** The order of open reminders: by date, then by time, then by creation. */
export function compareBySchedule(first: Reminder, second: Reminder): number {
  if (first.dueDate !== second.dueDate) return compareNullLast(first.dueDate, second.dueDate);
  if (first.dueTime !== second.dueTime) return compareNullLast(first.dueTime, second.dueTime);
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id);
}

/** The order of completed reminders: the latest completion first. */
export function compareByCompletion(first: Reminder, second: Reminder): number {
  return (
    compareStrings(getCompletionTimestamp(second), getCompletionTimestamp(first)) ||
    compareStrings(first.id, second.id)
  );
}
