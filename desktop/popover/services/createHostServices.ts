import type { CloudStore } from '../../../src/platform/CloudStore';
import type { PlatformServices } from '../../../src/platform/PlatformServices';
import { CloudKitStore } from '../../../src/services/sync/cloudKit/CloudKitStore';
import { signedOutCloudStore } from '../../../src/services/sync/signedOutCloudStore';
import type { HostBridge } from '../../bridge/HostBridge';
import { createHostFileTransfer } from './createHostFileTransfer';
import { createHostLifecycle } from './createHostLifecycle';
import { createHostLogger } from './createHostLogger';
import { createHostScheduler } from './createHostScheduler';
import { FileStorage } from './FileStorage';

function createCloudKitStore(bridge: HostBridge): CloudStore {
  return new CloudKitStore({
    performOperation: (name, inputJson) =>
      bridge.sendRequest('performCloudKitOperation', { name, inputJson }),
    onEvent: (handler) => bridge.onEvent('cloudKitEvent', ({ name }) => void handler(name)),
  });
}

/** The services that the host provides through `bridge`. */
export async function createHostServices(bridge: HostBridge) {
  const { hasCloudKit } = await bridge.sendRequest('getCapabilities');
  return {
    storage: new FileStorage(bridge),
    cloudStore: hasCloudKit ? createCloudKitStore(bridge) : signedOutCloudStore,
    scheduler: createHostScheduler(bridge),
    fileTransfer: createHostFileTransfer(bridge),
    lifecycle: createHostLifecycle(bridge),
    logger: createHostLogger(bridge),
    links: {
      openUrl: (url) => bridge.sendRequest('openUrl', { url }),
      onIncomingUrl: (handler) => bridge.onEvent('incomingUrl', ({ url }) => handler(url)),
    },
    loginItem: {
      isEnabled: () => bridge.sendRequest('isLoginItemEnabled'),
      setEnabled: (isEnabled) => bridge.sendRequest('setLoginItemEnabled', { isEnabled }),
    },
  } satisfies Partial<PlatformServices>;
}
