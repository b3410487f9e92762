import type { RootState } from '../rootReducer';
import { selectLanguage } from '../selectors/settingsSelectors';
import { selectIsLoaded } from '../selectors/statusSelectors';
import { reminderChangesApplied } from '../slices/remindersSlice';
import { storageLoaded } from '../slices/storageSlice';
import type { ListenerContext } from '../storeTypes';
import { handleNotificationAction, reconcileNotifications } from '../thunks/notificationThunks';

/** A new minute refills the window; a new zone, language or clock format changes its contents. */
function hasTimeOrFormatChanged(state: RootState, previousState: RootState): boolean {
  return (
    state.system.clock !== previousState.system.clock ||
    state.settings.clock !== previousState.settings.clock ||
    selectLanguage(state) !== selectLanguage(previousState)
  );
}

/** Each batch of an import or page of a pull could replace the whole window of alerts. */
function isBulkChangeRunning({ transfer, sync }: RootState, isLocalChange: boolean): boolean {
  return isLocalChange ? transfer?.status === 'importing' : sync.status === 'syncing';
}

/** Handles notification actions, and reconciles after everything that affects an alert. */
export function startNotificationListeners({
  startListening,
  dispatch,
  services,
}: ListenerContext) {
  const { platform, notificationReconciler } = services;
  platform.scheduler.onAction((action) => dispatch(handleNotificationAction(action)));
  // Also on entering the background, where the system can suspend a bulk change before it ends.
  platform.lifecycle.onChange(() => void dispatch(reconcileNotifications()));
  startListening({
    predicate: (action, state, previousState) =>
      storageLoaded.match(action) ||
      (selectIsLoaded(state) && hasTimeOrFormatChanged(state, previousState)),
    effect: notificationReconciler.reconcile,
  });
  startListening({
    actionCreator: reminderChangesApplied,
    effect: async ({ payload: { hasChangedContent, hasQueuedChanges } }, listener) => {
      if (!hasChangedContent) return;
      listener.cancelActiveListeners();
      const isReady = () => !isBulkChangeRunning(listener.getState(), hasQueuedChanges);
      if (!isReady()) await listener.condition(isReady);
      await notificationReconciler.reconcile();
    },
  });
}
