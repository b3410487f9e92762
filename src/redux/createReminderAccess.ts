import type { Reminder } from '../domain/reminder';
import type { ReminderAccess } from '../services/ReminderAccess';
import type { AppliedChanges, ReminderRepository } from '../storage/ReminderRepository';
import type { StorageWriter } from '../storage/StorageWriter';
import type { StoreApi } from './rootReducer';
import { reminderChangesApplied, remindersReplaced } from './slices/remindersSlice';

/** During an import or a pull of many pages, the list is rebuilt this often, not for each batch. */
const PARTIAL_UPDATE_INTERVAL_MS = 1000;

/** A version that one change adds and a later one removes is left out of `added`. */
function combineChanges(changes: readonly AppliedChanges[]) {
  const removed = ([] as Reminder[]).concat(...changes.map((change) => change.removed));
  const added = ([] as Reminder[]).concat(...changes.map((change) => change.added));
  const removedVersions = new Set(removed);
  return { removed, added: added.filter((reminder) => !removedVersions.has(reminder)) };
}

export function createReminderAccess(
  { getState, dispatch }: StoreApi,
  repository: ReminderRepository,
  storageWriter: StorageWriter,
): ReminderAccess {
  /** What the repository has applied and the store has not. */
  const pendingChanges: AppliedChanges[] = [];
  let updateTimer: ReturnType<typeof setTimeout> | undefined;

  function flushStoreUpdate() {
    clearTimeout(updateTimer);
    updateTimer = undefined;
    if (pendingChanges.length === 0) return;
    dispatch(remindersReplaced(combineChanges(pendingChanges.splice(0))));
  }

  return {
    getReminders: () => repository.getReminders(),
    findReminder: (id) => repository.getReminders().get(id)?.reminder,
    getOpenReminders: () => {
      flushStoreUpdate();
      return getState().reminders.open;
    },
    getSyncState: () => repository.getSyncState(),
    applyReminderChanges: async (changes, { hasMore = false } = {}) => {
      const applied = repository.applyChanges(changes);
      const write = storageWriter.write(applied.entries);
      const hasChangedContent = applied.removed.length > 0 || applied.added.length > 0;
      if (hasChangedContent) pendingChanges.push(applied);
      if (hasMore) updateTimer ??= setTimeout(flushStoreUpdate, PARTIAL_UPDATE_INTERVAL_MS);
      else flushStoreUpdate();

      const isPersisted = await write;
      const hasQueuedChanges = changes.queued !== undefined && changes.queued.length > 0;
      dispatch(reminderChangesApplied({ hasChangedContent, hasQueuedChanges }));
      return isPersisted;
    },
    flushStoreUpdate,
  };
}
