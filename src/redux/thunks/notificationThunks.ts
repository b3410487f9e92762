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
  return async (dispatch, getState, { platform, notificationReconciler }) => {
    const { scheduler, logger } = platform;
    const canPrompt = getState().notifications.permission === 'undetermined';
    dispatch(updateSettings({ hasSeenPermissionExplanation: true }));
    try {
      if (canPrompt) await scheduler.requestPermission();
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
    if (!(await dispatch(ensureStorageLoaded()))) return;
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

    // Read before the sync, during which midnight can pass.
    const { now, nowMs } = dispatch(refreshClock());
    // Acting on a stale copy would revert an edit made on another device.
    await syncEngine.syncWithin(SYNC_BEFORE_ACTION_TIMEOUT_MS);
    const queued = getActionChanges(action, {
      now,
      nowMs,
      snoozeMinutes: getState().settings.snoozeMinutes,
      findReminder: reminderAccess.findReminder,
    });
    await reminderAccess.applyReminderChanges({ queued });
    // Also without a change: the sync may have pulled reminders that need their alerts.
    await notificationReconciler.reconcile();
    if (queued.length > 0) await syncEngine.syncWithin(SYNC_AFTER_ACTION_TIMEOUT_MS);
  };
}
