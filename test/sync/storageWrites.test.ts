import { saveReminder } from '../../src/redux/thunks/reminderThunks';
import { buildReminder } from '../buildReminder';
import { readStoredReminders, restartTestApp } from '../createTestApp';
import { createSyncedDevice, getCloudTexts, getOpenTexts, syncDevices } from './syncFixtures';

const PARCEL = buildReminder({ text: 'Parcel' });
const FORM = buildReminder({ text: 'Form' });
const RENT = buildReminder({ text: 'Rent' });

it('writes each pulled page with its change token in one call', async () => {
  const { cloud, device } = await createSyncedDevice();
  cloud.pageSize = 2;
  device.storage.writtenKeys.length = 0;

  await device.cloudStore.deliverRemoteChanges([PARCEL, FORM, RENT]);

  expect(device.storage.writtenKeys).toEqual([
    [`reminder:${PARCEL.id}`, `reminder:${FORM.id}`, 'syncState'],
    [`reminder:${RENT.id}`, 'syncState'],
  ]);
});

it('writes nothing in an idle sync within the minute of the last one', async () => {
  const { device } = await createSyncedDevice([PARCEL]);
  device.storage.writtenKeys.length = 0;

  await syncDevices(device);

  expect(device.storage.writtenKeys).toEqual([]);
});

describe('a pulled page whose write fails', () => {
  it('is reported', async () => {
    const { device } = await createSyncedDevice();
    device.storage.isWriteFailing = true;

    await device.cloudStore.deliverRemoteChanges([PARCEL]);

    expect(device.store.getState().storage.hasFailedWrite).toBe(true);
  });

  it('is stored with the next page', async () => {
    const { cloud, device } = await createSyncedDevice();
    cloud.pageSize = 1;
    jest.spyOn(device.storage, 'setMany').mockRejectedValueOnce(new Error('The disk is full.'));

    await device.cloudStore.deliverRemoteChanges([PARCEL, FORM]);

    expect(readStoredReminders(device.storage)).toEqual([PARCEL, FORM]);
  });

  it('is pulled again after a restart', async () => {
    const { device } = await createSyncedDevice();
    device.storage.isWriteFailing = true;
    await device.cloudStore.deliverRemoteChanges([PARCEL]);

    const restartedDevice = await restartTestApp(device);

    expect(getOpenTexts(restartedDevice)).toEqual(['Parcel']);
  });
});

it('repeats a pulled purge after a restart when its removal failed', async () => {
  const { cloud, device } = await createSyncedDevice([PARCEL]);
  jest.spyOn(device.storage, 'removeMany').mockRejectedValue(new Error('The database is locked.'));
  cloud.appendChange(PARCEL.id, null);
  await syncDevices(device);

  const restartedDevice = await restartTestApp(device);

  expect(getOpenTexts(restartedDevice)).toEqual([]);
});

it('uploads a change whose write fails', async () => {
  const { cloud, device } = await createSyncedDevice();
  device.storage.isWriteFailing = true;

  await device.store.dispatch(saveReminder(PARCEL));
  await jest.advanceTimersByTimeAsync(2000);

  expect(getCloudTexts(cloud)).toEqual(['Parcel']);
});
