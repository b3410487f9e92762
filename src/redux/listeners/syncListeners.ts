import { toTimestamp } from '../../domain/calendar';
import { reminderChangesApplied } from '../slices/remindersSlice';
import { storageLoaded } from '../slices/storageSlice';
import { syncStatusChanged } from '../slices/syncSlice';
import type { ListenerContext } from '../storeTypes';
import { refreshClock } from '../thunks/clockThunks';
import { updateSettings } from '../thunks/settingsThunks';
import { ensureStorageLoaded } from '../thunks/storageThunks';

/** Connects every trigger of a sync to the engine, and records the time of the last one. */
export function startSyncListeners({
  startListening,
  dispatch,
  getState,
  services,
}: ListenerContext) {
  const { platform, syncEngine, notificationReconciler } = services;

  startListening({
    actionCreator: storageLoaded,
    effect: () => {
      platform.lifecycle.onChange((isActive) => syncEngine.handleLifecycleChange(isActive));
      platform.connectivity.onReconnect(() => void syncEngine.sync());
      return syncEngine.sync();
    },
  });

  platform.cloudStore.onChange(async () => {
    if (!(await dispatch(ensureStorageLoaded()))) return;
    await syncEngine.sync();
    // Keeps a background launch alive until the pulled changes have their alerts.
    await notificationReconciler.reconcile();
  });

  startListening({
    actionCreator: reminderChangesApplied,
    effect: ({ payload }) => {
      if (payload.hasQueuedChanges) syncEngine.handleLocalChange();
    },
  });

  startListening({
    actionCreator: syncStatusChanged,
    effect: ({ payload: status }) => {
      if (status !== 'synced') return;
      // Settings shows only the minute, so one write a minute is enough.
      const lastSyncAt = toTimestamp(dispatch(refreshClock()).now.minuteStartMs);
      if (lastSyncAt !== getState().settings.lastSyncAt) dispatch(updateSettings({ lastSyncAt }));
    },
  });
}
