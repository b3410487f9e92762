import type { RootState } from '../rootReducer';

export function selectIsLoaded({ storage }: RootState): boolean {
  return storage.loadStatus === 'loaded';
}

export function selectIsDeviceOnly({ sync }: RootState): boolean {
  return sync.status === 'signedOut' || sync.status === 'paused';
}

/** True from the first dated reminder, saved or synced, until the user answers the explanation. */
export function selectNeedsPermissionExplanation(state: RootState): boolean {
  const hasDatedReminder = typeof state.reminders.open[0]?.dueDate === 'string';
  return (
    hasDatedReminder &&
    state.notifications.permission === 'undetermined' &&
    !state.settings.hasSeenPermissionExplanation &&
    !state.editor.isOpen
  );
}

export function selectIsDiscardRequested({ editor }: RootState): boolean {
  return editor.discardRequest !== null;
}
