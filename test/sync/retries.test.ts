import { DAY_MS, MINUTE_MS } from '../../src/domain/calendar';
import { createTombstone } from '../../src/domain/reminderEdits';
import { saveReminder } from '../../src/redux/thunks/reminderThunks';
import { syncNow } from '../../src/redux/thunks/syncThunks';
import { CloudError } from '../../src/services/sync/CloudError';
import { buildReminder, buildReminders } from '../buildReminder';
import { createTestApp } from '../createTestApp';
import type { TestApp } from '../createTestApp';
import { editReminder } from '../editReminder';
import { FakeCloudStore } from '../fakes/FakeCloudStore';
import {
  createCloud,
  createSyncedDevice,
  disconnectDevices,
  getCloudTexts,
  getOpenTexts,
  getQueuedIds,
  getSyncStatus,
  launchDevice,
  reconnectDevices,
  skipDays,
  syncDevices,
} from './syncFixtures';

const PARCEL = buildReminder({ text: 'Parcel' });
const RATE_LIMIT_ERROR = new CloudError('unavailable', 'Too many requests.', 100_000);

/** Returns a list that receives the time of each later pull, in seconds from now. */
function recordPullTimes({ cloudStore }: TestApp): number[] {
  const startMs = Date.now();
  const pullTimes: number[] = [];
  const pullChanges = cloudStore.pullChanges.bind(cloudStore);
  jest.spyOn(cloudStore, 'pullChanges').mockImplementation((since) => {
    pullTimes.push((Date.now() - startMs) / 1000);
    return pullChanges(since);
  });
  return pullTimes;
}

/** Returns a device whose last call the cloud refused with a retry delay of 100 s. */
async function createThrottledDevice() {
  const { device } = await createSyncedDevice();
  device.cloudStore.failure = RATE_LIMIT_ERROR;
  await syncDevices(device);
  device.cloudStore.failure = null;
  return device;
}

describe('a call that does not respond', () => {
  it.each(['isSignedIn', 'getAccountId', 'ensureZone', 'push', 'pullChanges', 'purge'] as const)(
    'times out after 15 s in %s',
    async (methodName) => {
      const expiredTombstone = createTombstone(buildReminder(), Date.now());
      skipDays(31);
      const cloudStore = new FakeCloudStore(createCloud([expiredTombstone]));
      jest.spyOn(cloudStore, methodName).mockReturnValue(new Promise<never>(() => undefined));
      const device = await createTestApp({ cloudStore, reminders: [PARCEL] });

      await jest.advanceTimersByTimeAsync(14_999);
      const statusBeforeTimeout = getSyncStatus(device);
      await jest.advanceTimersByTimeAsync(1);

      expect([statusBeforeTimeout, getSyncStatus(device)]).toEqual(['syncing', 'waiting']);
    },
  );

  it('leaves its record queued', async () => {
    const { device } = await createSyncedDevice();
    device.cloudStore.latencyMs = 60_000;

    await device.store.dispatch(saveReminder(PARCEL));
    await jest.advanceTimersByTimeAsync(16_000);

    expect(getQueuedIds(device)).toEqual([PARCEL.id]);
  });

  it('does not revert a later edit when it succeeds late', async () => {
    const { cloud, device } = await createSyncedDevice([PARCEL]);
    device.cloudStore.latencyMs = 60_000;
    await editReminder(device, PARCEL.id, { text: 'First edit' });
    await jest.advanceTimersByTimeAsync(16_000);
    device.cloudStore.latencyMs = 0;

    await editReminder(device, PARCEL.id, { text: 'Second edit' });
    await jest.advanceTimersByTimeAsync(120_000);

    expect(getCloudTexts(cloud)).toEqual(['Second edit']);
    expect(getOpenTexts(device)).toEqual(['Second edit']);
  });
});

describe('after a failure', () => {
  it('doubles the retry delay from 2 s up to 60 s', async () => {
    const { device } = await createSyncedDevice();
    disconnectDevices(device);
    const pullTimes = recordPullTimes(device);

    await syncDevices(device);
    await jest.advanceTimersByTimeAsync(200_000);

    expect(pullTimes).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  it('starts the backoff again from 2 s once a run has succeeded', async () => {
    const { device } = await createSyncedDevice();
    disconnectDevices(device);
    await jest.advanceTimersByTimeAsync(200_000);
    await reconnectDevices(device);
    disconnectDevices(device);
    const pullTimes = recordPullTimes(device);

    await syncDevices(device);
    await jest.advanceTimersByTimeAsync(2000);

    expect(pullTimes).toEqual([0, 2]);
  });

  it('uploads the queue on a retry', async () => {
    const { cloud, device } = await createSyncedDevice();
    disconnectDevices(device);
    await device.store.dispatch(saveReminder(PARCEL));
    await syncDevices(device);

    device.cloudStore.reconnect();
    await jest.advanceTimersByTimeAsync(2000);

    expect(getCloudTexts(cloud)).toEqual(['Parcel']);
  });

  it('skips the backoff on reconnect', async () => {
    const { cloud, device } = await createSyncedDevice();
    disconnectDevices(device);
    await device.store.dispatch(saveReminder(PARCEL));
    await jest.advanceTimersByTimeAsync(200_000);

    await reconnectDevices(device);

    expect(getCloudTexts(cloud)).toEqual(['Parcel']);
  });

  it('retries an error that is not a CloudError', async () => {
    const { cloud, device } = await createSyncedDevice();
    jest.spyOn(device.cloudStore, 'push').mockRejectedValueOnce(new TypeError('Bad response.'));

    await device.store.dispatch(saveReminder(PARCEL));
    await jest.advanceTimersByTimeAsync(2500);

    expect(getCloudTexts(cloud)).toEqual(['Parcel']);
  });

  it('keeps lastSyncAt at the last successful run', async () => {
    const { device } = await createSyncedDevice();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    disconnectDevices(device);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(device.store.getState().settings.lastSyncAt).toBe('2027-01-08T10:01:00.000Z');
  });
});

describe("the cloud's retry delay", () => {
  it('replaces a shorter backoff', async () => {
    const pullTimes = recordPullTimes(await createThrottledDevice());

    await jest.advanceTimersByTimeAsync(110_000);

    expect(pullTimes).toEqual([100]);
  });

  it.each([
    ['a local change', ({ store }: TestApp) => store.dispatch(saveReminder(PARCEL))],
    ['a foreground event', ({ lifecycle }: TestApp) => lifecycle.setActive(true)],
    ['a reconnect', ({ connectivity }: TestApp) => connectivity.emitReconnect()],
    ['a cloud change event', ({ cloudStore }: TestApp) => cloudStore.emitChange()],
    ['a request to sync', ({ store }: TestApp) => store.dispatch(syncNow())],
  ])('also delays the run of %s', async (_title, fireTrigger) => {
    const device = await createThrottledDevice();
    const pullTimes = recordPullTimes(device);
    await jest.advanceTimersByTimeAsync(10_000);

    await fireTrigger(device);
    await jest.advanceTimersByTimeAsync(100_000);

    expect(pullTimes).toEqual([100]);
  });

  it('elapses while timers are suspended', async () => {
    const device = await createThrottledDevice();
    device.lifecycle.setActive(false);
    skipDays(1);

    await device.cloudStore.deliverRemoteChanges([PARCEL]);

    expect(getOpenTexts(device)).toEqual(['Parcel']);
  });

  it('does not grow when the clock is set back', async () => {
    const device = await createThrottledDevice();
    const pullTimes = recordPullTimes(device);

    device.timeProvider.skewMs = -DAY_MS;
    await jest.advanceTimersByTimeAsync(110_000);

    expect(pullTimes).toEqual([100]);
  });

  it('of one record delays the next batch', async () => {
    const cloud = createCloud();
    const failure = RATE_LIMIT_ERROR;
    jest
      .spyOn(cloud, 'saveRecord')
      .mockReturnValueOnce({ status: 'failed', id: PARCEL.id, failure });

    await launchDevice(cloud, { reminders: [PARCEL, ...buildReminders(299)] });
    await jest.advanceTimersByTimeAsync(99_999);

    expect(cloud.getRecords()).toHaveLength(199);
  });
});
