import uuid from 'react-native-uuid';
import { completeReminder, reopenReminder } from '../../domain/completion';
import { createReminderFromDraft } from '../../domain/draft';
import type { Draft } from '../../domain/draft';
import { createFilter } from '../../domain/filter';
import type { Reminder } from '../../domain/reminder';
import {
  createTombstone,
  moveToToday,
  restoreSchedule,
  restoreTombstone,
  updateReminder,
} from '../../domain/reminderEdits';
import { selectListedOverdueReminders } from '../selectors/listSelectors';
import { filterTextChanged, scrollTargetChanged } from '../slices/listSlice';
import { editorClosed } from '../slices/editorSlice';
import { undoEnded, undoOffered } from '../slices/undoSlice';
import type { UndoKind } from '../slices/undoSlice';
import type { AppThunk } from '../storeTypes';
import { refreshClock } from './clockThunks';

/** Brings the row of `reminder` into view, clearing a filter that would hide it. */
export function revealReminder(reminder: Reminder): AppThunk {
  return (dispatch, getState) => {
    const matchesFilter = createFilter(getState().list.filterText);
    if (matchesFilter && !matchesFilter(reminder)) dispatch(filterTextChanged(''));
    dispatch(scrollTargetChanged(reminder.id));
  };
}

export function saveReminder(reminder: Reminder): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { reminderAccess }) => {
    const write = reminderAccess.applyReminderChanges({ queued: [reminder] });
    dispatch(revealReminder(reminder));
    await write;
  };
}

/** Resolves to the id of the new reminder. */
export function addReminder(draft: Draft): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const { nowMs } = dispatch(refreshClock());
    const reminder = createReminderFromDraft(uuid.v4(), draft, nowMs);
    await dispatch(saveReminder(reminder));
    return reminder.id;
  };
}

/** Changes nothing when the reminder is deleted or `done` already has this value. */
export function setReminderDone(id: string, done: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { reminderAccess }) => {
    const { findReminder, applyReminderChanges } = reminderAccess;
    const reminder = findReminder(id);
    if (!reminder || reminder.deleted || reminder.done === done) return;
    const context = { ...dispatch(refreshClock()), findReminder };
    const queued = done ? completeReminder(reminder, context) : reopenReminder(reminder, context);
    await applyReminderChanges({ queued });
  };
}

function applyWithUndo(
  kind: UndoKind,
  previousVersions: Reminder[],
  createNextVersion: (reminder: Reminder) => Reminder,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { reminderAccess }) => {
    if (previousVersions.length === 0) return;
    dispatch(undoOffered({ kind, previousVersions }));
    await reminderAccess.applyReminderChanges({ queued: previousVersions.map(createNextVersion) });
  };
}

export function deleteReminder(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { reminderAccess, platform }) => {
    if (getState().editor.form.reminderId === id) dispatch(editorClosed());
    const reminder = reminderAccess.findReminder(id);
    if (!reminder || reminder.deleted) return;
    platform.haptics.playTick();
    const { nowMs } = dispatch(refreshClock());
    await dispatch(applyWithUndo('deleted', [reminder], () => createTombstone(reminder, nowMs)));
  };
}

export function moveReminderToTomorrow(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { reminderAccess }) => {
    const reminder = reminderAccess.findReminder(id);
    if (!reminder || reminder.deleted) return;
    const { now, nowMs } = dispatch(refreshClock());
    const moved = updateReminder(reminder, { dueDate: now.tomorrow }, nowMs);
    await dispatch(applyWithUndo('movedToTomorrow', [reminder], () => moved));
  };
}

/** Moves the rows of the Overdue section. Reminders that the filter hides stay overdue. */
export function moveOverdueToToday(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { reminderAccess }) => {
    const { now, nowMs } = dispatch(refreshClock());
    reminderAccess.flushStoreUpdate();
    const overdue = [...selectListedOverdueReminders(getState())];
    await dispatch(
      applyWithUndo('movedToToday', overdue, (reminder) => moveToToday(reminder, now, nowMs)),
    );
  };
}

export function undoChanges(kind: UndoKind): AppThunk<Promise<void>> {
  return async (dispatch, getState, { reminderAccess }) => {
    const batch = getState().undo.find((candidate) => candidate.kind === kind);
    if (!batch) return;
    dispatch(undoEnded(kind));
    const { nowMs } = dispatch(refreshClock());
    const queued = batch.previousVersions.flatMap((previous) => {
      const current = reminderAccess.findReminder(previous.id);
      if (kind === 'deleted') return current?.deleted ? [restoreTombstone(current, nowMs)] : [];
      return current && !current.deleted ? [restoreSchedule(current, previous, nowMs)] : [];
    });
    await reminderAccess.applyReminderChanges({ queued });
  };
}
