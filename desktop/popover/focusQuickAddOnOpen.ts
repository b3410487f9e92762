import type { KeyCommand } from '../../src/platform/KeyCommands';
import type { AppStore } from '../../src/redux/createAppStore';
import type { HostBridge } from '../bridge/HostBridge';

/** Lets the user type a reminder as soon as the popover opens. */
export function focusQuickAddOnOpen(
  store: AppStore,
  bridge: HostBridge,
  emitCommand: (command: KeyCommand) => void,
) {
  bridge.onEvent('shortcutPressed', () => emitCommand('focusQuickAdd'));
  bridge.onEvent('opened', () => {
    // The user may have left the Editor only to copy text from another app.
    if (!store.getState().editor.isOpen) emitCommand('focusQuickAdd');
  });
}
