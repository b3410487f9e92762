import type { CloudStore } from '../platform/CloudStore';
import type { CloudKitClient } from '../services/sync/cloudKit/CloudKitClient';
import { CloudKitStore } from '../services/sync/cloudKit/CloudKitStore';
import { signedOutCloudStore } from '../services/sync/signedOutCloudStore';
import NativeCloudKit from './specs/NativeCloudKit';
import type { Spec } from './specs/NativeCloudKit';

function createClient(nativeModule: Spec): CloudKitClient {
  return {
    performOperation: (name, inputJson) => nativeModule.performOperation(name, inputJson),
    onEvent(handler) {
      const subscription = nativeModule.onEvent(({ id, name }) =>
        handler(name).finally(() => nativeModule.finishEvent(id)),
      );
      nativeModule.startEvents();
      return () => subscription.remove();
    },
  };
}

/** Returns iCloud on iOS, and a store that is always signed out on Android. */
export function createCloudStore(): CloudStore {
  return NativeCloudKit ? new CloudKitStore(createClient(NativeCloudKit)) : signedOutCloudStore;
}
