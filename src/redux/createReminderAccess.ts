import type { Reminder } from '../domain/reminder';
import type { ReminderAccess } from '../services/ReminderAccess';
import type { ReminderRepository } from '../storage/ReminderRepository';
import type { StorageWriter } from '../storage/StorageWriter';
import type { StoreApi } from './rootReducer';
import { reminderChangesApplied, remindersReplaced } from './slices/remindersSlice';

/** During an import or a pull of many pages, the list is rebuilt this often, not for each batch. */
const PARTIAL_UPDATE_INTERVAL_MS = 1000;

export function createReminderAccess(
  { getState, dispatch }: StoreApi,
  repository: ReminderRepository,
  storageWriter: StorageWriter,
): ReminderAccess {
  // What the repository has applied and the store has not.
  const removed = new Set<Reminder>();
  const added = new Set<Reminder>();
  let updateTimer: ReturnType<typeof setTimeout> | undefined;

  function flushStoreUpdate() {
    clearTimeout(updateTimer);
    updateTimer = undefined;
    if (removed.size === 0 && added.size === 0) return;
    const action = remindersReplaced({ removed: [...removed], added: [...added] });
    removed.clear();
    added.clear();
    dispatch(action);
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
      for (const reminder of applied.removed) {
        if (added.has(reminder)) added.delete(reminder);
        else removed.add(reminder);
      }
      for (const reminder of applied.added) added.add(reminder);
      if (hasMore) updateTimer ??= setTimeout(flushStoreUpdate, PARTIAL_UPDATE_INTERVAL_MS);
      else flushStoreUpdate();

      const isPersisted = await write;
      const hasChangedContent = applied.removed.length > 0 || applied.added.length > 0;
      const hasQueuedChanges = changes.queued !== undefined && changes.queued.length > 0;
      dispatch(reminderChangesApplied({ hasChangedContent, hasQueuedChanges }));
      return isPersisted;
    },
    flushStoreUpdate,
  };
}
