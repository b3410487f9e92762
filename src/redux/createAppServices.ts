import type { Dispatch } from '@reduxjs/toolkit';
import type { PlatformServices } from '../platform/PlatformServices';
import { NotificationReconciler } from '../services/notifications/NotificationReconciler';
import type { ReminderAccess } from '../services/ReminderAccess';
import { SyncEngine } from '../services/sync/SyncEngine';
import { ReminderRepository } from '../storage/ReminderRepository';
import { StorageWriter } from '../storage/StorageWriter';
import type { RootState } from './rootReducer';
import { selectDateFormatter, selectLanguage } from './selectors/settingsSelectors';
import { permissionChanged } from './slices/notificationsSlice';
import { reminderChangesApplied, remindersReplaced } from './slices/remindersSlice';
import { writeFinished } from './slices/storageSlice';
import { syncStatusChanged } from './slices/syncSlice';

interface StoreApi {
  getState: () => RootState;
  dispatch: Dispatch;
}

function createReminderAccess(
  { getState, dispatch }: StoreApi,
  repository: ReminderRepository,
  storageWriter: StorageWriter,
): ReminderAccess {
  return {
    getReminders: () => repository.getReminders(),
    findReminder: (id) => repository.getReminders().get(id)?.reminder,
    getOpenReminders: () => getState().reminders.open,
    getSyncState: () => repository.getSyncState(),
    applyReminderChanges: async (changes) => {
      const { removed, added, entries } = repository.applyChanges(changes);
      const write = storageWriter.write(entries);
      const hasChangedContent = removed.length > 0 || added.length > 0;
      if (hasChangedContent) dispatch(remindersReplaced({ removed, added }));
      const isPersisted = await write;
      const hasQueuedChanges = changes.queued !== undefined && changes.queued.length > 0;
      dispatch(reminderChangesApplied({ hasChangedContent, hasQueuedChanges }));
      return isPersisted;
    },
  };
}

/** Creates the objects that thunks and listeners work with. */
export function createAppServices(platform: PlatformServices, store: StoreApi) {
  const storageLoad: { promise: Promise<unknown> | null } = { promise: null };
  const repository = new ReminderRepository();
  const storageWriter = new StorageWriter(platform.storage, (result) => {
    if (!result.isPersisted) platform.logger.warn('A storage write failed.', result.error);
    store.dispatch(writeFinished({ isPersisted: result.isPersisted }));
  });
  const reminderAccess = createReminderAccess(store, repository, storageWriter);
  const syncEngine = new SyncEngine({
    ...platform,
    reminderAccess,
    onStatusChange: (status) => store.dispatch(syncStatusChanged(status)),
  });
  const notificationReconciler = new NotificationReconciler({
    ...platform,
    reminderAccess,
    getLanguage: () => selectLanguage(store.getState()),
    getDateFormatter: () => selectDateFormatter(store.getState()),
    onPermissionChange: (permission) => store.dispatch(permissionChanged(permission)),
  });

  return {
    platform,
    storageLoad,
    repository,
    storageWriter,
    reminderAccess,
    syncEngine,
    notificationReconciler,
  };
}

export type AppServices = ReturnType<typeof createAppServices>;
