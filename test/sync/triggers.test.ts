import { saveReminder } from '../../src/redux/thunks/reminderThunks';
import { syncNow } from '../../src/redux/thunks/syncThunks';
import { buildReminder } from '../buildReminder';
import { flushPromises, launchTestApp, readStoredReminders } from '../createTestApp';
import type { TestApp } from '../createTestApp';
import { FakeCloudStore } from '../fakes/FakeCloudStore';
import { FakeLifecycle } from '../fakes/FakeLifecycle';
import { FakeStorage } from '../fakes/FakeStorage';
import {
  createCloud,
  createSyncedDevice,
  createSyncedPair,
  getCloudTexts,
  getOpenTexts,
  launchDevice,
} from './syncFixtures';

const PARCEL = buildReminder({ text: 'Parcel' });

describe('a run starts', () => {
  it('on launch', async () => {
    const device = await launchDevice(createCloud([PARCEL]));

    expect(getOpenTexts(device)).toEqual(['Parcel']);
  });

  it.each([
    ['on foreground', ({ lifecycle }: TestApp) => lifecycle.setActive(true)],
    ['on reconnect', ({ connectivity }: TestApp) => connectivity.emitReconnect()],
    ['on a cloud change event', ({ cloudStore }: TestApp) => cloudStore.emitChange()],
    ['on request', ({ store }: TestApp) => store.dispatch(syncNow())],
  ])('%s', async (_title, fireTrigger) => {
    const { cloud, device } = await createSyncedDevice();
    cloud.saveRecord(PARCEL);

    await fireTrigger(device);
    await flushPromises();

    expect(getOpenTexts(device)).toEqual(['Parcel']);
  });

  it('every 30 s while the app is active', async () => {
    const { device } = await createSyncedDevice();
    const pullChanges = jest.spyOn(device.cloudStore, 'pullChanges');

    await jest.advanceTimersByTimeAsync(90_000);

    expect(pullChanges).toHaveBeenCalledTimes(3);
  });
});

describe('a change reaches the other device', () => {
  it('within 2 s with change events', async () => {
    const { deviceA, deviceB } = await createSyncedPair();
    deviceA.cloudStore.latencyMs = 500;
    deviceB.cloudStore.latencyMs = 500;

    await deviceA.store.dispatch(saveReminder(PARCEL));
    await jest.advanceTimersByTimeAsync(2000);

    expect(getOpenTexts(deviceB)).toEqual(['Parcel']);
  });

  it.each([0, 15_000, 29_900])(
    'within 35 s without change events, when it is made %i ms after a poll',
    async (delayMs) => {
      const { deviceA, deviceB } = await createSyncedPair();
      deviceA.cloudStore.latencyMs = 1000;
      deviceB.cloudStore.latencyMs = 500;
      deviceB.cloudStore.receivesChangeEvents = false;
      await jest.advanceTimersByTimeAsync(delayMs);

      await deviceA.store.dispatch(saveReminder(PARCEL));
      await jest.advanceTimersByTimeAsync(35_000);

      expect(getOpenTexts(deviceB)).toEqual(['Parcel']);
    },
  );
});

describe('triggers during a run', () => {
  it('start no concurrent run', async () => {
    const { device } = await createSyncedDevice();
    device.cloudStore.latencyMs = 1000;
    const pullChanges = jest.spyOn(device.cloudStore, 'pullChanges');
    void device.store.dispatch(syncNow());
    await flushPromises();

    device.connectivity.emitReconnect();
    await jest.advanceTimersByTimeAsync(999);

    expect(pullChanges).toHaveBeenCalledTimes(1);
  });

  it('share the one run that follows', async () => {
    const { device } = await createSyncedDevice();
    device.cloudStore.latencyMs = 1000;
    void device.store.dispatch(syncNow());
    await flushPromises();
    const pullChanges = jest.spyOn(device.cloudStore, 'pullChanges');

    device.connectivity.emitReconnect();
    device.lifecycle.setActive(true);
    void device.store.dispatch(syncNow());
    await jest.advanceTimersByTimeAsync(10_000);

    expect(pullChanges).toHaveBeenCalledTimes(1);
  });
});

describe('in the background', () => {
  it('does not poll', async () => {
    const { device } = await createSyncedDevice();
    const pullChanges = jest.spyOn(device.cloudStore, 'pullChanges');

    device.lifecycle.setActive(false);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(pullChanges).not.toHaveBeenCalled();
  });

  it('uploads the last foreground change without a timer', async () => {
    const { cloud, device } = await createSyncedDevice();
    await device.store.dispatch(saveReminder(PARCEL));

    device.lifecycle.setActive(false);
    await flushPromises();

    expect(getCloudTexts(cloud)).toEqual(['Parcel']);
  });

  it('uploads a change whose write ends there without a timer', async () => {
    const { cloud, device } = await createSyncedDevice();

    void device.store.dispatch(saveReminder(PARCEL));
    device.lifecycle.setActive(false);
    await flushPromises();

    expect(getCloudTexts(cloud)).toEqual(['Parcel']);
  });

  it('settles the change event of a launch only after the changes are stored', async () => {
    const { cloudStore, storage } = launchTestApp({
      cloudStore: new FakeCloudStore(createCloud([PARCEL])),
      lifecycle: new FakeLifecycle(false),
    });

    await cloudStore.emitChange();

    expect(readStoredReminders(storage)).toEqual([PARCEL]);
  });
});

it('does not sync while storage is unreadable', async () => {
  const storage = new FakeStorage();
  storage.isReadFailing = true;
  const device = await launchDevice(createCloud([PARCEL]), { storage });

  device.connectivity.emitReconnect();
  await device.cloudStore.emitChange();

  expect(storage.writtenKeys).toEqual([]);
});
