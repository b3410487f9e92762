import { EMPTY_DRAFT, applyDraft, hasDraftChanged, patchDraft, toDraft } from '../../domain/draft';
import type { Draft } from '../../domain/draft';
import { isValidText } from '../../domain/reminder';
import { editorClosed, editorOpenRequested } from '../slices/editorSlice';
import type { AppThunk } from '../storeTypes';
import { refreshClock } from './clockThunks';
import { addReminder, revealReminder, saveReminder } from './reminderThunks';

/** Opens the Editor for a new reminder. The values in `prefill` count as unsaved changes. */
export function openNewReminder(
  prefill: Partial<Draft>,
  { isFromQuickAdd = false } = {},
): AppThunk {
  return (dispatch) => {
    const draft = patchDraft(EMPTY_DRAFT, prefill);
    dispatch(
      editorOpenRequested({ reminderId: null, initialDraft: EMPTY_DRAFT, draft, isFromQuickAdd }),
    );
  };
}

/** Does nothing for a reminder that no longer exists. */
export function openReminder(id: string): AppThunk {
  return (dispatch, _getState, { reminderAccess }) => {
    const reminder = reminderAccess.findReminder(id);
    if (!reminder || reminder.deleted) return;
    const draft = toDraft(reminder);
    dispatch(editorOpenRequested({ reminderId: id, initialDraft: draft, draft }));
  };
}

/** Saves and closes the Editor. Does nothing while the text is invalid. */
export function saveDraft(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { reminderAccess }) => {
    const { isOpen, form } = getState().editor;
    const { reminderId, initialDraft, draft } = form;
    if (!isOpen || !isValidText(draft.text.trim())) return;
    dispatch(editorClosed());

    const reminder = reminderId === null ? undefined : reminderAccess.findReminder(reminderId);
    if (!reminder) {
      await dispatch(addReminder(draft));
    } else if (reminder.deleted || hasDraftChanged(initialDraft, draft)) {
      const { nowMs } = dispatch(refreshClock());
      await dispatch(saveReminder(applyDraft(reminder, initialDraft, draft, nowMs)));
    } else {
      dispatch(revealReminder(reminder));
    }
  };
}
