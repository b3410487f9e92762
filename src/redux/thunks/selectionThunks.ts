import { selectListedReminders } from '../selectors/listSelectors';
import { rowSelected } from '../slices/listSlice';
import type { AppThunk } from '../storeTypes';
import { deleteReminder } from './reminderThunks';

/** Selects the next or the previous row, or the first when none is selected. False without one. */
export function moveSelection(offset: 1 | -1): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { selectedId } = getState().list;
    const reminders = selectListedReminders(getState());
    const selectedIndex = reminders.findIndex(({ id }) => id === selectedId);
    const target = reminders[selectedIndex === -1 ? 0 : selectedIndex + offset];
    if (target) dispatch(rowSelected(target.id));
    return target !== undefined;
  };
}

/** Deletes the selected row and selects its neighbor. */
export function deleteSelectedReminder(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { selectedId } = getState().list;
    if (selectedId === null) return;
    if (!dispatch(moveSelection(1))) dispatch(moveSelection(-1));
    await dispatch(deleteReminder(selectedId));
  };
}
