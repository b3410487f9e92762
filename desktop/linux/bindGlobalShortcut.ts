import Keybinder from 'gi://Keybinder?version=3.0';

const ACCELERATOR = '<Control><Alt>j';

/** The app stays usable without the shortcut, so a failure is only logged. */
export function bindGlobalShortcut(onPress: () => void) {
  if (!Keybinder.supported()) {
    console.warn(`The global shortcut ${ACCELERATOR} requires X11.`);
    return;
  }
  Keybinder.init();
  if (!Keybinder.bind(ACCELERATOR, onPress)) {
    console.warn(`Another application has bound the global shortcut ${ACCELERATOR}.`);
  }
}
