import { useAppDispatch, useAppStore } from '../../hooks/useAppStore';
import { useKeyCommands } from '../../hooks/useKeyCommands';
import { selectSelectedReminder } from '../../redux/selectors/listSelectors';
import { openReminder } from '../../redux/thunks/editorThunks';
import { setReminderDone } from '../../redux/thunks/reminderThunks';
import { deleteSelectedReminder, moveSelection } from '../../redux/thunks/selectionThunks';

/** Moves the selection with the arrow keys, and completes, edits or deletes the selected row. */
export function useListKeyCommands() {
  const dispatch = useAppDispatch();
  const store = useAppStore();

  useKeyCommands((command) => {
    if (command === 'selectNext') return dispatch(moveSelection(1));
    if (command === 'selectPrevious') return dispatch(moveSelection(-1));

    const reminder = selectSelectedReminder(store.getState());
    if (!reminder) return false;
    switch (command) {
      case 'toggleSelected':
        void dispatch(setReminderDone(reminder.id, !reminder.done));
        return true;
      case 'editSelected':
        dispatch(openReminder(reminder.id));
        return true;
      case 'deleteSelected':
        void dispatch(deleteSelectedReminder());
        return true;
      default:
        return false;
    }
  });
}
