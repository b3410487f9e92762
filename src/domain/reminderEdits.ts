import { MINUTE_MS, toTimestamp } from './calendar';
import type { WallClock } from './calendar';
import { getNextUpdatedAt } from './conflicts';
import { isPastDue } from './grouping';
import type { Reminder, Schedule } from './reminder';

type ReminderContent = Schedule & Pick<Reminder, 'text' | 'recurrenceRule'>;
type ReminderPatch = Partial<Omit<Reminder, 'id' | 'createdAt' | 'updatedAt'>>;

export function createReminder(id: string, content: ReminderContent, createdMs: number): Reminder {
  const createdAt = toTimestamp(createdMs);
  return {
    id,
    ...content,
    done: false,
    completedAt: null,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    deletedAt: null,
  };
}

/** Returns the next version of `reminder`. A new schedule clears a snooze that `patch` omits. */
export function updateReminder(reminder: Reminder, patch: ReminderPatch, nowMs: number): Reminder {
  const next = { ...reminder, ...patch, updatedAt: getNextUpdatedAt(reminder, nowMs) };
  const isRescheduled =
    next.dueDate !== reminder.dueDate ||
    next.dueTime !== reminder.dueTime ||
    next.leadMinutes !== reminder.leadMinutes;
  return isRescheduled ? { ...next, snoozedUntil: patch.snoozedUntil } : next;
}

export function createTombstone(reminder: Reminder, nowMs: number): Reminder {
  const deletedAt = getNextUpdatedAt(reminder, nowMs);
  return updateReminder(reminder, { deleted: true, deletedAt }, nowMs);
}

export function restoreTombstone(tombstone: Reminder, nowMs: number): Reminder {
  return updateReminder(tombstone, { deleted: false, deletedAt: null }, nowMs);
}

export function snoozeReminder(reminder: Reminder, snoozeMinutes: number, nowMs: number): Reminder {
  const snoozedUntil = toTimestamp(nowMs + snoozeMinutes * MINUTE_MS);
  return updateReminder(reminder, { snoozedUntil }, nowMs);
}

/** Sets the date to today, and clears a time that has already passed. */
export function moveToToday(reminder: Reminder, now: WallClock, nowMs: number): Reminder {
  const dueDate = now.date;
  const patch: ReminderPatch = isPastDue({ dueDate, dueTime: reminder.dueTime }, now)
    ? { dueDate, dueTime: null, leadMinutes: 0 }
    : { dueDate };
  return updateReminder(reminder, patch, nowMs);
}

/** Undoes a move: gives `reminder` the schedule of its earlier version `previous`. */
export function restoreSchedule(reminder: Reminder, previous: Reminder, nowMs: number): Reminder {
  const { dueDate, dueTime, leadMinutes, snoozedUntil, recurrenceRule } = previous;
  const patch = { dueDate, dueTime, leadMinutes, snoozedUntil, recurrenceRule };
  return updateReminder(reminder, patch, nowMs);
}
