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

function isImporting({ transfer }: RootState): boolean {
  return transfer?.status === 'importing';
}

/** Handles notification actions, and reconciles after everything that affects an alert. */
export function startNotificationListeners({
  startListening,
  dispatch,
  services,
}: ListenerContext) {
  const { platform, notificationReconciler } = services;
  platform.scheduler.onAction((action) => dispatch(handleNotificationAction(action)));
  platform.lifecycle.onChange((isActive) => {
    if (isActive) void dispatch(reconcileNotifications());
  });
  startListening({
    predicate: (action, state, previousState) => {
      // Each batch of an import could replace the whole window, so one run follows the last.
      if (isImporting(previousState)) return !isImporting(state);
      if (reminderChangesApplied.match(action)) return action.payload.hasChangedContent;
      if (storageLoaded.match(action)) return true;
      return selectIsLoaded(state) && hasTimeOrFormatChanged(state, previousState);
    },
    effect: notificationReconciler.reconcile,
  });
}
