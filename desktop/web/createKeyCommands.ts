import type { KeyCommand, KeyCommands } from '../../src/platform/KeyCommands';
import { HandlerList } from '../../src/services/HandlerList';

/** With Cmd or Ctrl. */
const SHORTCUTS: Record<string, KeyCommand> = {
  n: 'focusQuickAdd',
  f: 'focusFilter',
  z: 'undo',
  ',': 'openSettings',
};
/** For layouts without Latin letters, by the position of the key. */
const SHORTCUT_KEYS_BY_CODE: Record<string, string> = {
  KeyN: 'n',
  KeyF: 'f',
  KeyZ: 'z',
  Comma: ',',
};
const ARROW_COMMANDS: Record<string, KeyCommand> = {
  ArrowDown: 'selectNext',
  ArrowUp: 'selectPrevious',
};
/** Only while no control has the focus. */
const ROW_COMMANDS: Record<string, KeyCommand> = {
  ' ': 'toggleSelected',
  Enter: 'editSelected',
  Backspace: 'deleteSelected',
  Delete: 'deleteSelected',
};

const CONTROL_SELECTOR = 'input, textarea, button, [tabindex="0"]';
/** Controls that use the arrow keys themselves. */
const ARROW_CONTROL_SELECTOR = 'textarea, [role="spinbutton"], [role="grid"] *';
/** react-native-web presses these on Return but not on Space. */
const CHECKABLE_SELECTOR = '[role="checkbox"], [role="radio"], [role="switch"]';

function getCommand(event: KeyboardEvent, target: Element): KeyCommand | undefined {
  if (event.isComposing || event.altKey) return undefined;
  if (event.key === 'Escape') return 'dismiss';
  if (event.shiftKey) return undefined;
  if (event.metaKey || event.ctrlKey) {
    const key = /^[ -~]$/.test(event.key)
      ? event.key.toLowerCase()
      : SHORTCUT_KEYS_BY_CODE[event.code];
    return SHORTCUTS[key ?? ''];
  }
  if (event.key in ARROW_COMMANDS) {
    return target.matches(ARROW_CONTROL_SELECTOR) ? undefined : ARROW_COMMANDS[event.key];
  }
  return event.repeat || target.matches(CONTROL_SELECTOR) ? undefined : ROW_COMMANDS[event.key];
}

interface WebKeyCommands extends KeyCommands {
  /** Sends a command that has another source than the page's keyboard. */
  emitCommand: (command: KeyCommand) => void;
}

/** Turns key presses into commands. `onUnhandledDismiss` runs for an Escape that the app ignores. */
export function createKeyCommands(onUnhandledDismiss?: () => void): WebKeyCommands {
  const handlers = new HandlerList<[KeyCommand], boolean>();

  const handleKeyDown = (event: KeyboardEvent) => {
    const { target } = event;
    if (!(target instanceof HTMLElement)) return;
    if (event.key === ' ' && target.matches(CHECKABLE_SELECTOR)) {
      event.preventDefault();
      target.click();
      return;
    }

    const command = getCommand(event, target);
    if (!command) return;
    if (handlers.callUntilHandled(command)) {
      event.preventDefault();
      // From here on, Space, Return and Delete act on the selected row.
      if (event.key in ARROW_COMMANDS) target.blur();
    } else if (command === 'dismiss') {
      // WebKitGTK swallows the next key after an unhandled one that hides its window.
      event.preventDefault();
      onUnhandledDismiss?.();
    }
  };
  // Text fields stop the propagation of key events, so this listens in the capture phase.
  window.addEventListener('keydown', handleKeyDown, { capture: true });

  return { onCommand: handlers.add, emitCommand: (command) => handlers.callUntilHandled(command) };
}
