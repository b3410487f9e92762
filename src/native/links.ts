import { Linking } from 'react-native';
import type { Links } from '../platform/Links';
import { logger } from './logger';

export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  onIncomingUrl(handler) {
    const subscription = Linking.addEventListener('url', ({ url }) => handler(url));
    // Always `null` on Android. There the JavaScript runtime can precede or outlive an Activity,
    // so MainActivity.kt sends every link as an event, the one that launched it included.
    Linking.getInitialURL()
      .then((url) => {
        if (url) handler(url);
      })
      .catch((error: unknown) => logger.warn('Handling the initial URL failed.', error));
    return () => subscription.remove();
  },
};
