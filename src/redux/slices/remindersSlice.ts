import { createAction } from '@reduxjs/toolkit';
import type { Action } from '@reduxjs/toolkit';
import { compareByCompletion, compareBySchedule } from '../../domain/ordering';
import { isCompleted, isOpen } from '../../domain/reminder';
import type { Reminder } from '../../domain/reminder';
import { insertSorted } from '../../domain/sortedArray';
import type { Comparator } from '../../domain/sortedArray';

/** Both arrays stay sorted, so that no interaction sorts the whole list. */
interface RemindersState {
  /** In `compareBySchedule` order. */
  open: readonly Reminder[];
  /** In `compareByCompletion` order. */
  completed: readonly Reminder[];
}

interface Replacement {
  removed: readonly Reminder[];
  added: readonly Reminder[];
}

export const remindersReplaced = createAction<Replacement>('reminders/replaced');

/** Follows each write of `applyReminderChanges`, whether or not it succeeded. */
export const reminderChangesApplied = createAction<{
  /** False when only the queue, `notificationIds` or the sync state changed. */
  hasChangedContent: boolean;
  hasQueuedChanges: boolean;
}>('reminders/changesApplied');

function applyReplacement(
  reminders: readonly Reminder[],
  { removed, added }: Replacement,
  isMember: (reminder: Reminder) => boolean,
  compare: Comparator<Reminder>,
): readonly Reminder[] {
  const removedMembers = new Set(removed.filter(isMember));
  const kept =
    removedMembers.size === 0
      ? reminders
      : reminders.filter((reminder) => !removedMembers.has(reminder));
  return insertSorted(kept, added.filter(isMember), compare);
}

/** A plain reducer, because the Immer of `createSlice` would visit every reminder on each change. */
export function remindersReducer(
  state: RemindersState = { open: [], completed: [] },
  action: Action,
): RemindersState {
  if (!remindersReplaced.match(action)) return state;
  return {
    open: applyReplacement(state.open, action.payload, isOpen, compareBySchedule),
    completed: applyReplacement(state.completed, action.payload, isCompleted, compareByCompletion),
  };
}
