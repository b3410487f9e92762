import { createTombstone } from '../../src/domain/reminderEdits';
import { saveReminder } from '../../src/redux/thunks/reminderThunks';
import { resumeSync, syncNow } from '../../src/redux/thunks/syncThunks';
import { signedOutCloudStore } from '../../src/services/sync/signedOutCloudStore';
import { createAppStore } from '../../src/redux/createAppStore';
import { buildReminder, buildReminders } from '../buildReminder';
import {
  createTestApp,
  flushPromises,
  readStoredReminders,
  restartTestApp,
} from '../createTestApp';
import type { TestApp } from '../createTestApp';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeCloud } from '../fakes/FakeCloud';
import { FakeCloudStore } from '../fakes/FakeCloudStore';
import {
  createCloud,
  createSignedOutDevice,
  createSyncedDevice,
  disconnectDevices,
  getCloudTexts,
  getOpenTexts,
  getQueuedIds,
  getSyncStatus,
  skipDays,
  syncDevices,
} from './syncFixtures';

const PARCEL = buildReminder({ text: 'Parcel' });
const FORM = buildReminder({ text: 'Form' });
const LATENCY_MS = 1000;

async function switchToEmptyAccount({ cloudStore }: TestApp) {
  await cloudStore.switchAccount(new FakeCloud('account-2'));
}

async function eraseCloudData({ cloudStore }: TestApp) {
  cloudStore.cloud.eraseZone();
  await cloudStore.emitChange();
}

describe('while signed out', () => {
  it('sends no push', async () => {
    const device = await createSignedOutDevice();
    const push = jest.spyOn(device.cloudStore, 'push');

    await device.store.dispatch(saveReminder(PARCEL));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(push).not.toHaveBeenCalled();
  });

  it('keeps the reminders that were synced before', async () => {
    const { device } = await createSyncedDevice([PARCEL]);

    device.cloudStore.isSignedOut = true;
    await device.cloudStore.emitChange();

    expect(readStoredReminders(device.storage)).toEqual([PARCEL]);
  });

  it('uploads everything after a sign-in', async () => {
    const { cloudStore, store } = await createSignedOutDevice([PARCEL]);
    await store.dispatch(saveReminder(FORM));

    cloudStore.isSignedOut = false;
    await cloudStore.emitChange();

    expect(getCloudTexts(cloudStore.cloud)).toEqual(['Form', 'Parcel']);
  });
});

it('reports signedOut on a system without a personal cloud', async () => {
  const store = createAppStore({ ...createFakeServices(), cloudStore: signedOutCloudStore });

  await flushPromises();

  expect(store.getState().sync.status).toBe('signedOut');
});

describe.each([
  ['a switch to another account', switchToEmptyAccount],
  ["the erasure of the app's cloud data", eraseCloudData],
])('after %s', (_title, causePause) => {
  let device: TestApp;

  beforeEach(async () => {
    ({ device } = await createSyncedDevice([PARCEL]));
    await causePause(device);
  });

  it('writes nothing to the cloud', async () => {
    await device.store.dispatch(saveReminder(FORM));
    await syncDevices(device);

    expect(device.cloudStore.cloud.state.zone).toBeNull();
  });

  it('erases nothing on the device', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(readStoredReminders(device.storage)).toEqual([PARCEL]);
  });

  it('stays paused after a restart, even when another device has created a zone', async () => {
    device.cloudStore.cloud.ensureZone();

    const restartedDevice = await restartTestApp(device);

    expect(getSyncStatus(restartedDevice)).toBe('paused');
  });

  it('uploads everything on resume', async () => {
    await device.store.dispatch(resumeSync());

    expect(getCloudTexts(device.cloudStore.cloud)).toEqual(['Parcel']);
  });

  it("adds the account's reminders on resume", async () => {
    await device.cloudStore.deliverRemoteChanges([FORM]);

    await device.store.dispatch(resumeSync());

    expect(getOpenTexts(device)).toEqual(['Form', 'Parcel']);
  });

  it('stays resumed after a restart that precedes the first upload', async () => {
    disconnectDevices(device);
    await device.store.dispatch(resumeSync());

    await restartTestApp(device);

    expect(getCloudTexts(device.cloudStore.cloud)).toEqual(['Parcel']);
  });

  it('resumes when the request arrives during a run', async () => {
    jest.spyOn(device.cloudStore, 'isSignedIn').mockImplementationOnce(async () => {
      void device.store.dispatch(resumeSync());
      return true;
    });

    await syncDevices(device);

    expect(getSyncStatus(device)).toBe('synced');
  });

  it('does not extend a resume to an account that is signed in later', async () => {
    disconnectDevices(device);
    await device.store.dispatch(resumeSync());
    device.cloudStore.reconnect();
    const thirdCloud = createCloud([], 'account-3');

    await device.cloudStore.switchAccount(thirdCloud);

    expect(thirdCloud.getRecords()).toEqual([]);
  });
});

it('continues without a resume when the first account is signed in again', async () => {
  const { cloud, device } = await createSyncedDevice();
  await switchToEmptyAccount(device);
  await device.store.dispatch(saveReminder(PARCEL));

  await device.cloudStore.switchAccount(cloud);

  expect(getCloudTexts(cloud)).toEqual(['Parcel']);
});

it('does not apply a resume to an account switch that has not been reported', async () => {
  const { device } = await createSyncedDevice([PARCEL]);
  device.cloudStore.cloud = new FakeCloud('account-2');

  await device.store.dispatch(resumeSync());

  expect(getSyncStatus(device)).toBe('paused');
});

describe('an account switch in the middle of a run', () => {
  it.each([
    ['the zone is being created', 0.5 * LATENCY_MS],
    ['the first batch is in flight', 1.5 * LATENCY_MS],
  ])('uploads nothing to the new account when %s', async (_title, switchDelayMs) => {
    const cloudStore = new FakeCloudStore();
    cloudStore.latencyMs = LATENCY_MS;
    await createTestApp({ cloudStore, reminders: buildReminders(201) });
    await jest.advanceTimersByTimeAsync(switchDelayMs);
    const otherCloud = createCloud([], 'account-2');

    void cloudStore.switchAccount(otherCloud);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(otherCloud.getRecords()).toHaveLength(0);
  });

  it('stores no record of the new account', async () => {
    const { device } = await createSyncedDevice([PARCEL]);
    const otherCloud = createCloud([FORM], 'account-2');
    jest.spyOn(device.cloudStore, 'pullChanges').mockImplementationOnce(async () => {
      device.cloudStore.cloud = otherCloud;
      return otherCloud.getChanges(null);
    });

    await syncDevices(device);

    expect(getOpenTexts(device)).toEqual(['Parcel']);
  });

  it('keeps a record queued whose push may have reached the new account', async () => {
    const { device } = await createSyncedDevice();
    device.cloudStore.latencyMs = LATENCY_MS;
    await device.store.dispatch(saveReminder(PARCEL));
    await jest.advanceTimersByTimeAsync(LATENCY_MS);

    void switchToEmptyAccount(device);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getQueuedIds(device)).toEqual([PARCEL.id]);
  });

  it('purges nothing in the new account', async () => {
    const { device } = await createSyncedDevice([createTombstone(PARCEL, Date.now())]);
    skipDays(31);
    device.cloudStore.latencyMs = LATENCY_MS;
    void device.store.dispatch(syncNow());
    await flushPromises();
    const otherCloud = createCloud([PARCEL], 'account-2');

    void device.cloudStore.switchAccount(otherCloud);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(otherCloud.getRecords()).toEqual([PARCEL]);
  });
});
