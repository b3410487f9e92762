import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../platform/Connectivity';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google server on iOS. The app contacts nothing but iCloud.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onReconnect(handler) {
      let wasOffline = false;
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === null) return;
        if (isConnected && wasOffline) handler();
        wasOffline = !isConnected;
      });
    },
  };
}
