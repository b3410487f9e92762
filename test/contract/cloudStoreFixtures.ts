import type { CloudStore } from '../../src/platform/CloudStore';
import { CloudKitStore } from '../../src/services/sync/cloudKit/CloudKitStore';
import { FakeCloudKitClient } from '../fakes/FakeCloudKitClient';
import { FakeCloudStore } from '../fakes/FakeCloudStore';

/** Two devices on one account that has no zone yet, and the faults that a test can cause. */
export interface CloudStoreFixture {
  store: CloudStore;
  otherStore: CloudStore;
  signOut(): void;
  disconnect(): void;
  exhaustQuota(): void;
  expireTokens(): void;
  loseZone(): void;
  eraseZone(): void;
  /** Stores `payload` without validating it. */
  writePayload(id: string, payload: string): void;
}

export function createFakeCloudStoreFixture(): CloudStoreFixture {
  const store = new FakeCloudStore();
  const { cloud } = store;
  return {
    store,
    otherStore: new FakeCloudStore(cloud),
    signOut: () => (store.isSignedOut = true),
    disconnect: () => store.disconnect(),
    exhaustQuota: () => (cloud.saveFailure = { code: 'quotaExceeded', retryAfterMs: null }),
    expireTokens: () => cloud.expireTokens(),
    loseZone: () => cloud.loseZone(),
    eraseZone: () => cloud.eraseZone(),
    writePayload: (id, payload) => cloud.appendChange(id, payload),
  };
}

export function createCloudKitStoreFixture(): CloudStoreFixture {
  const client = new FakeCloudKitClient();
  const { account } = client;
  return {
    store: new CloudKitStore(client),
    otherStore: new CloudKitStore(new FakeCloudKitClient(account)),
    signOut: () => (client.accountStatus = 'noAccount'),
    disconnect: () => (client.error = { code: 'other', message: 'CKError.networkUnavailable' }),
    exhaustQuota: () => (account.isFull = true),
    expireTokens: () => account.expireTokens(),
    loseZone: () => account.deleteZone('zoneNotFound'),
    eraseZone: () => account.deleteZone('userDeletedZone'),
    writePayload: (id, payload) => account.writePayload(id, payload),
  };
}
