// The `v5` of react-native-uuid does not follow RFC 9562, so derived ids come from `uuid`.
import { v5 as createUuidV5 } from 'uuid';
import { MAX_DATE, toTimestamp } from './calendar';
import type { WallClock } from './calendar';
import { getNextOccurrence } from './recurrence';
import { isOpen } from './reminder';
import type { Reminder } from './reminder';
import { createTombstone, updateReminder } from './reminderEdits';

/** Part of the data format: devices derive equal successor ids only while it stays the same. */
const SUCCESSOR_NAMESPACE = '6f1d6c0e-3b0a-4c5e-9d52-8a7e4b1f2c93';

export interface CompletionContext {
  nowMs: number;
  now: WallClock;
  /** Also finds tombstones. */
  findReminder: (id: string) => Reminder | undefined;
}

export function getSuccessorId(reminderId: string): string {
  return createUuidV5(reminderId, SUCCESSOR_NAMESPACE);
}

function createSuccessor(reminder: Reminder, context: CompletionContext): Reminder | null {
  const { recurrenceRule, dueDate } = reminder;
  if (!recurrenceRule || dueDate === null) return null;
  const id = getSuccessorId(reminder.id);
  const existing = context.findReminder(id);
  if (existing && !existing.deleted) return null;
  const occurrence = getNextOccurrence(recurrenceRule, dueDate, context.now);
  if (occurrence.dueDate > MAX_DATE) return null;

  // The oldest possible version, so that it never overwrites a copy edited on another device.
  const createdAt = existing ? toTimestamp(Date.parse(existing.updatedAt) + 1) : reminder.createdAt;
  return {
    ...reminder,
    ...occurrence,
    id,
    createdAt,
    updatedAt: createdAt,
    snoozedUntil: undefined,
  };
}

/** Returns the records that completing the open `reminder` changes: it, and any successor. */
export function completeReminder(reminder: Reminder, context: CompletionContext): Reminder[] {
  const { nowMs } = context;
  const patch = { done: true, completedAt: toTimestamp(nowMs) };
  const completed = updateReminder(reminder, patch, nowMs);
  const successor = createSuccessor(reminder, context);
  return successor ? [completed, successor] : [completed];
}

/** Returns the records that unchecking `reminder` changes: it, and its successor if unedited. */
export function reopenReminder(reminder: Reminder, context: CompletionContext): Reminder[] {
  const { nowMs, findReminder } = context;
  const reopened = updateReminder(reminder, { done: false, completedAt: null }, nowMs);
  const successor = findReminder(getSuccessorId(reminder.id));
  const isUnedited = successor && isOpen(successor) && successor.updatedAt === successor.createdAt;
  return isUnedited ? [reopened, createTombstone(successor, nowMs)] : [reopened];
}
