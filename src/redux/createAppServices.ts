import type { PlatformServices } from '../platform/PlatformServices';
import { NotificationReconciler } from '../services/notifications/NotificationReconciler';
import { SyncEngine } from '../services/sync/SyncEngine';
import { ReminderRepository } from '../storage/ReminderRepository';
import { StorageWriter } from '../storage/StorageWriter';
import { createReminderAccess } from './createReminderAccess';
import type { StoreApi } from './rootReducer';
import { selectDateFormatter, selectLanguage } from './selectors/settingsSelectors';
import { permissionChanged } from './slices/notificationsSlice';
import { writeFinished } from './slices/storageSlice';
import { syncStatusChanged } from './slices/syncSlice';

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
