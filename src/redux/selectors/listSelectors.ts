import {
  countCompletedSince,
  countDueBy,
  countOverdue,
  groupByCompletionDate,
  groupByDueDate,
} from '../../domain/grouping';
import { buildListItems, isSection } from '../../domain/listItems';
import type { Reminder } from '../../domain/reminder';
import type { RootState } from '../rootReducer';
import { createSelector } from './createSelector';

const selectOpen = (state: RootState) => state.reminders.open;
const selectCompleted = (state: RootState) => state.reminders.completed;
export const selectToday = (state: RootState) => state.system.clock.date;

const selectCompletedToday = createSelector(
  [
    selectCompleted,
    (state: RootState) => state.system.clock.startOfToday,
    (state: RootState) => state.system.clock.startOfTomorrow,
  ],
  (completed, startOfToday, startOfTomorrow) =>
    completed.slice(
      countCompletedSince(completed, startOfTomorrow),
      countCompletedSince(completed, startOfToday),
    ),
);

/** Depends on the time only through the overdue count, so most minute ticks regroup nothing. */
export const selectSections = createSelector(
  [
    selectOpen,
    (state: RootState) => countOverdue(state.reminders.open, state.system.clock),
    selectCompletedToday,
    selectToday,
  ],
  (open, overdueCount, completedToday, today) =>
    groupByDueDate({ open, overdueCount, completedToday, today }),
);

export const selectListItems = createSelector(
  [selectSections, (state: RootState) => state.list.filterText],
  buildListItems,
);

export function selectListedOverdueReminders(state: RootState): readonly Reminder[] {
  const [firstItem] = selectListItems(state);
  const isOverdueSection =
    firstItem && isSection(firstItem) && firstItem.heading.kind === 'overdue';
  return isOverdueSection ? firstItem.reminders : [];
}

/** The number of open reminders in Overdue and Today. */
export function selectDueCount(state: RootState): number {
  return countDueBy(selectOpen(state), selectToday(state));
}

/** The number of completed reminders in Today. */
export const selectDoneTodayCount = createSelector(
  [selectCompletedToday, selectToday],
  (completedToday, today) =>
    completedToday.filter(({ dueDate }) => dueDate !== null && dueDate <= today).length,
);

export const selectCompletedSections = createSelector(
  [selectCompleted, (state: RootState) => state.system.clock.timeZone],
  groupByCompletionDate,
);

export const selectListedReminders = createSelector([selectListItems], (items) =>
  items.filter((item): item is Reminder => !isSection(item)),
);

export function selectSelectedReminder(state: RootState): Reminder | undefined {
  const { selectedId } = state.list;
  if (selectedId === null) return undefined;
  return selectListedReminders(state).find(({ id }) => id === selectedId);
}

/** The row that is open in the Editor, or else the one selected with the keyboard. */
export function selectHighlightedId({ editor, list }: RootState): string | null {
  return editor.isOpen ? editor.form.reminderId : list.selectedId;
}
