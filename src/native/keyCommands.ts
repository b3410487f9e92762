import { BackHandler } from 'react-native';
import type { KeyCommands } from '../platform/KeyCommands';

/**
 * Reports Android's Back as `dismiss`. `BackHandler` calls its newest listener first, so each
 * handler gets its own: a dialog then precedes React Navigation, which subscribed earlier.
 */
export const keyCommands: KeyCommands = {
  onCommand(handler) {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => handler('dismiss'));
    return () => listener.remove();
  },
};
