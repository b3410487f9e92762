import type { IsoDate, Timestamp, WallClock } from './calendar';
import { compareNullLast } from './ordering';
import { getCompletionTimestamp } from './reminder';
import type { Reminder, Schedule } from './reminder';
import { findPartitionIndex } from './sortedArray';
import { getStartOfDay, toWallClock } from './timeZone';

export type SectionHeading =
  { readonly kind: 'overdue' | 'noDate' } | { readonly kind: 'date'; readonly date: IsoDate };

export interface Section {
  readonly heading: SectionHeading;
  readonly reminders: readonly Reminder[];
}

export function isPastDue(
  { dueDate, dueTime }: Pick<Schedule, 'dueDate' | 'dueTime'>,
  now: WallClock,
): boolean {
  if (dueDate === null) return false;
  return dueDate < now.date || (dueDate === now.date && dueTime !== null && dueTime < now.time);
}

export function isOverdue(reminder: Reminder, now: WallClock): boolean {
  return !reminder.done && isPastDue(reminder, now);
}

/** `open` is in `compareBySchedule` order, where the overdue reminders are a prefix. */
export function countOverdue(open: readonly Reminder[], now: WallClock): number {
  return findPartitionIndex(open, (reminder) => isPastDue(reminder, now));
}

/** Counts the reminders of `open`, in `compareBySchedule` order, due on `date` or earlier. */
export function countDueBy(open: readonly Reminder[], date: IsoDate): number {
  return findPartitionIndex(open, ({ dueDate }) => dueDate !== null && dueDate <= date);
}

/** Counts the reminders of `completed`, in `compareByCompletion` order, done at or after `start`. */
export function countCompletedSince(completed: readonly Reminder[], start: Timestamp): number {
  return findPartitionIndex(completed, (reminder) => getCompletionTimestamp(reminder) >= start);
}

interface GroupingInput {
  /** In `compareBySchedule` order. */
  open: readonly Reminder[];
  overdueCount: number;
  completedToday: readonly Reminder[];
  today: IsoDate;
}

/** Splits `reminders`, in `compareBySchedule` order, at each change of `dueDate`. */
function splitByDueDate(reminders: readonly Reminder[]): Map<IsoDate | null, Reminder[]> {
  const remindersByDate = new Map<IsoDate | null, Reminder[]>();
  let startIndex = 0;
  for (let first = reminders[0]; first; first = reminders[startIndex]) {
    const { dueDate } = first;
    let endIndex = dueDate === null ? reminders.length : startIndex + 1;
    while (reminders[endIndex]?.dueDate === dueDate) endIndex += 1;
    remindersByDate.set(dueDate, reminders.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return remindersByDate;
}

/** Returns the non-empty sections of the list, in display order. */
export function groupByDueDate(input: GroupingInput): Section[] {
  const { open, overdueCount, completedToday, today } = input;
  const remindersByDate = splitByDueDate(open.slice(overdueCount));
  for (const reminder of completedToday) {
    const date = reminder.dueDate !== null && reminder.dueDate < today ? today : reminder.dueDate;
    const reminders = remindersByDate.get(date);
    if (reminders) reminders.push(reminder);
    else remindersByDate.set(date, [reminder]);
  }

  const dates = Array.from(remindersByDate.keys()).sort(compareNullLast);
  const sections = dates.map((date): Section => ({
    heading: date === null ? { kind: 'noDate' } : { kind: 'date', date },
    reminders: remindersByDate.get(date) ?? [],
  }));
  if (overdueCount === 0) return sections;
  return [{ heading: { kind: 'overdue' }, reminders: open.slice(0, overdueCount) }, ...sections];
}

/** Splits `completed`, in `compareByCompletion` order, into one section for each local day. */
export function groupByCompletionDate(completed: readonly Reminder[], timeZone: string): Section[] {
  const sections: Section[] = [];
  let startIndex = 0;
  for (let latest = completed[0]; latest; latest = completed[startIndex]) {
    const { date } = toWallClock(Date.parse(getCompletionTimestamp(latest)), timeZone);
    const dayEndIndex = countCompletedSince(completed, getStartOfDay(date, timeZone));
    // Where daylight saving skips midnight, the computed start of a day can be after `latest`.
    const endIndex = Math.max(dayEndIndex, startIndex + 1);
    sections.push({
      heading: { kind: 'date', date },
      reminders: completed.slice(startIndex, endIndex),
    });
    startIndex = endIndex;
  }
  return sections;
}
