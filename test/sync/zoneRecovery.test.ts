import { createTombstone } from '../../src/domain/reminderEdits';
import { deleteReminder, saveReminder } from '../../src/redux/thunks/reminderThunks';
import { syncNow } from '../../src/redux/thunks/syncThunks';
import { CloudError } from '../../src/services/sync/CloudError';
import { buildReminder } from '../buildReminder';
import { restartTestApp } from '../createTestApp';
import type { TestApp } from '../createTestApp';
import {
  createCloud,
  createSyncedDevice,
  createSyncedPair,
  disconnectDevices,
  getCloudTexts,
  getOpenTexts,
  launchDevice,
  reconnectDevices,
  syncDevices,
} from './syncFixtures';

const PARCEL = buildReminder({ text: 'Parcel' });
const FORM = buildReminder({ text: 'Form' });
const RENT = buildReminder({ text: 'Rent' });
const LATENCY_MS = 1000;

/** Expires the token of `device`, and returns once it has refetched a first page of one record. */
async function startRefetch({ cloudStore, store }: TestApp) {
  cloudStore.cloud.pageSize = 1;
  cloudStore.cloud.expireTokens();
  cloudStore.latencyMs = LATENCY_MS;
  void store.dispatch(syncNow());
  // The three calls are the refused pull, the first page and the check of the generation.
  await jest.advanceTimersByTimeAsync(3 * LATENCY_MS);
}

it('merges the reminders of a device with those of the cloud on the first sync', async () => {
  const cloud = createCloud([FORM]);

  const device = await launchDevice(cloud, { reminders: [PARCEL] });

  expect(getOpenTexts(device)).toEqual(['Form', 'Parcel']);
  expect(getCloudTexts(cloud)).toEqual(['Form', 'Parcel']);
});

describe('a lost zone', () => {
  it('is refilled with every record, tombstones included', async () => {
    const records = [PARCEL, createTombstone(FORM, Date.now())];
    const { cloud, device } = await createSyncedDevice(records);
    cloud.loseZone();

    await syncDevices(device);

    expect(cloud.getRecords()).toEqual(records);
  });

  it('is refilled when a push finds it missing', async () => {
    const { cloud, device } = await createSyncedDevice([PARCEL]);
    cloud.loseZone();
    await device.store.dispatch(saveReminder(FORM));

    await syncDevices(device);

    expect(getCloudTexts(cloud)).toEqual(['Form', 'Parcel']);
  });

  it('is refilled when another device has recreated it', async () => {
    const { cloud, device } = await createSyncedDevice([PARCEL]);
    disconnectDevices(device);
    cloud.loseZone();
    const newDevice = await launchDevice(cloud);

    await reconnectDevices(device);

    expect([device, newDevice].map(getOpenTexts)).toEqual([['Parcel'], ['Parcel']]);
  });

  it('is refilled after a restart that interrupts the refill', async () => {
    const { cloud, device } = await createSyncedDevice([PARCEL]);
    cloud.loseZone();
    const pushError = new CloudError('unavailable', 'The connection was lost.');
    jest.spyOn(device.cloudStore, 'push').mockRejectedValue(pushError);
    await syncDevices(device);

    await restartTestApp(device);

    expect(getCloudTexts(cloud)).toEqual(['Parcel']);
  });

  it('does not bring back a deleted reminder when an outdated device refills it', async () => {
    const { cloud, deviceA, deviceB } = await createSyncedPair([PARCEL]);
    disconnectDevices(deviceB);
    await deviceA.store.dispatch(deleteReminder(PARCEL.id));
    await syncDevices(deviceA);
    cloud.loseZone();

    await reconnectDevices(deviceB);

    expect([deviceA, deviceB].map(getOpenTexts)).toEqual([[], []]);
  });
});

describe('the refetch after an expired token', () => {
  it('pulls the missed changes', async () => {
    const { cloud, device } = await createSyncedDevice([PARCEL]);
    cloud.saveRecord(FORM);
    cloud.expireTokens();

    await syncDevices(device);

    expect(getOpenTexts(device)).toEqual(['Form', 'Parcel']);
  });

  it('uploads nothing while the zoneGenerationId is unchanged', async () => {
    const { cloud, device } = await createSyncedDevice([PARCEL]);
    const push = jest.spyOn(device.cloudStore, 'push');

    cloud.expireTokens();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(push).not.toHaveBeenCalled();
  });

  it('removes only the records that are on no page', async () => {
    const { cloud, device } = await createSyncedDevice([PARCEL, FORM, RENT]);
    cloud.appendChange(FORM.id, null);

    await startRefetch(device);
    await jest.advanceTimersByTimeAsync(10 * LATENCY_MS);

    expect(getOpenTexts(device)).toEqual(['Parcel', 'Rent']);
  });

  it('removes nothing when it is interrupted', async () => {
    const { device } = await createSyncedDevice([PARCEL, FORM, RENT]);
    await startRefetch(device);

    disconnectDevices(device);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getOpenTexts(device)).toEqual(['Form', 'Parcel', 'Rent']);
  });

  it('starts again from the first page after a restart', async () => {
    const { cloud, device } = await createSyncedDevice([PARCEL, FORM, RENT]);
    await startRefetch(device);
    const getChanges = jest.spyOn(cloud, 'getChanges');

    await restartTestApp(device);

    expect(getChanges).toHaveBeenCalledWith(null);
  });

  it('keeps a reminder that is added between two pages', async () => {
    const { device } = await createSyncedDevice([PARCEL, FORM]);
    await startRefetch(device);

    await device.store.dispatch(saveReminder(RENT));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getOpenTexts(device)).toEqual(['Form', 'Parcel', 'Rent']);
  });

  it.each([
    ['lost', false],
    ['replaced', true],
  ])('refills a zone that is %s between two pages', async (_title, isRecreated) => {
    const { cloud, device } = await createSyncedDevice([PARCEL, FORM, RENT]);
    await startRefetch(device);

    cloud.loseZone();
    if (isRecreated) cloud.ensureZone();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getCloudTexts(cloud)).toEqual(['Form', 'Parcel', 'Rent']);
    expect(getOpenTexts(device)).toEqual(['Form', 'Parcel', 'Rent']);
  });
});
