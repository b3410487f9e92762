import { getUpcomingAlerts } from '../../domain/alerts';
import { applyDraft, createReminderFromDraft } from '../../domain/draft';
import type { RootState } from '../rootReducer';
import { createSelector } from './createSelector';

const selectEditedReminder = createSelector(
  [(state: RootState) => state.reminders.open, (state: RootState) => state.editor.form.reminderId],
  (open, reminderId) => open.find(({ id }) => id === reminderId),
);

/** The next alert that the draft would have if it were saved, or `null` when it has none. */
export const selectDraftAlertTimeMs = createSelector(
  [
    selectEditedReminder,
    (state: RootState) => state.editor.form,
    (state: RootState) => state.system.clock,
  ],
  (reminder, { initialDraft, draft }, clock) => {
    const nowMs = clock.minuteStartMs;
    const savedReminder = reminder
      ? applyDraft(reminder, initialDraft, draft, nowMs)
      : createReminderFromDraft('', draft, nowMs);
    return getUpcomingAlerts(savedReminder, clock, nowMs)[0]?.alertTimeMs ?? null;
  },
);
