import type { NotificationAction } from '../../platform/NotificationScheduler';
import { getActionChanges } from '../../services/notifications/getActionChanges';
import type { AppThunk } from '../storeTypes';
import { refreshClock } from './clockThunks';
import { openReminder } from './editorThunks';
import { updateSettings } from './settingsThunks';
import { ensureStorageLoaded } from './storageThunks';

// Together these stay under the 15 s that iOS gives a background action.
const SYNC_BEFORE_ACTION_TIMEOUT_MS = 3000;
const SYNC_AFTER_ACTION_TIMEOUT_MS = 8000;

/** Shows the system's prompt, or its settings once the prompt has been answered. */
export function enableNotifications(): AppThunk<Promise<void>> {
  return async (
    dispatch,
    getState,
    { platform: { scheduler, logger }, notificationReconciler },
  ) => {
    dispatch(updateSettings({ hasSeenPermissionExplanation: true }));
    try {
      if (getState().notifications.permission === 'undetermined')
        await scheduler.requestPermission();
      else await scheduler.openSystemSettings();
    } catch (error) {
      logger.warn('Enabling notifications failed.', error);
    }
    await notificationReconciler.reconcileWithPermission();
  };
}

/** For background launches, which last until this resolves. */
export function reconcileNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notificationReconciler }) => {
    if (await dispatch(ensureStorageLoaded()))
      await notificationReconciler.reconcileWithPermission();
  };
}

/** Runs without a React tree. Resolves once the change is stored and, if possible, uploaded. */
export function handleNotificationAction(action: NotificationAction): AppThunk<Promise<void>> {
  return async (dispatch, getState, { reminderAccess, syncEngine, notificationReconciler }) => {
    if (!(await dispatch(ensureStorageLoaded()))) return;
    if (action.type === 'open') {
      dispatch(openReminder(action.reminderId));
      return;
    }

    // Acting on a stale copy would revert an edit made on another device.
    await syncEngine.syncWithin(SYNC_BEFORE_ACTION_TIMEOUT_MS);
    const queued = getActionChanges(action, {
      ...dispatch(refreshClock()),
      snoozeMinutes: getState().settings.snoozeMinutes,
      findReminder: reminderAccess.findReminder,
    });
    if (queued.length === 0) return;
    await reminderAccess.applyReminderChanges({ queued });
    await notificationReconciler.reconcile();
    await syncEngine.syncWithin(SYNC_AFTER_ACTION_TIMEOUT_MS);
  };
}
