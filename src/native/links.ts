import { Linking } from 'react-native';
import type { Links } from '../platform/Links';

export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  // JavaScript can precede or outlive the window, so both native projects send every link as an
  // event, the one that launched the app included. `getInitialURL` is always null.
  onIncomingUrl(handler) {
    const subscription = Linking.addEventListener('url', ({ url }) => handler(url));
    return () => subscription.remove();
  },
};
