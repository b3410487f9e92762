import { DAY_MS } from '../../src/domain/calendar';
import { updateReminder } from '../../src/domain/reminderEdits';
import { addReminder } from '../../src/redux/thunks/reminderThunks';
import { buildDraft } from '../buildDraft';
import { buildReminder, buildReminders } from '../buildReminder';
import { readStoredReminders, restartTestApp } from '../createTestApp';
import { editReminder } from '../editReminder';
import {
  createCloud,
  createSyncedDevice,
  createSyncedPair,
  getCloudTexts,
  getOpenTexts,
  launchDevice,
  syncDevices,
} from './syncFixtures';

const PARCEL = buildReminder({ text: 'Parcel' });
const FORM = buildReminder({ text: 'Form' });

it('pulls every page in one run', async () => {
  const reminders = buildReminders(450);

  const { device } = await createSyncedDevice(reminders);

  expect(readStoredReminders(device.storage)).toEqual(reminders);
});

it("continues from the cloud's change token after a restart", async () => {
  const { cloud, device } = await createSyncedDevice([PARCEL]);
  const { changeToken } = cloud.getChanges(null);
  const getChanges = jest.spyOn(cloud, 'getChanges');

  await restartTestApp(device);

  expect(getChanges.mock.calls).toEqual([[changeToken]]);
});

it('pulls a record whose updatedAt is before the last sync', async () => {
  const { deviceA, deviceB } = await createSyncedPair();
  deviceA.timeProvider.skewMs = -DAY_MS;
  await deviceA.store.dispatch(addReminder(buildDraft({ text: 'Parcel' })));

  await syncDevices(deviceA, deviceB);

  expect(getOpenTexts(deviceB)).toEqual(['Parcel']);
});

it('does not upload a pulled record', async () => {
  const { device } = await createSyncedDevice();
  const push = jest.spyOn(device.cloudStore, 'push');

  await device.cloudStore.deliverRemoteChanges([PARCEL]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(push).not.toHaveBeenCalled();
});

it('leaves the store unchanged when a record is delivered again', async () => {
  const { cloud, device } = await createSyncedDevice([PARCEL]);
  const { reminders } = device.store.getState();
  cloud.appendChange(PARCEL.id, JSON.stringify(PARCEL));

  await syncDevices(device);

  expect(device.store.getState().reminders).toBe(reminders);
});

it('takes the newest of several versions in one page', async () => {
  const { cloud, device } = await createSyncedDevice();
  const records = [PARCEL, updateReminder(PARCEL, { text: 'Newest' }, Date.now()), PARCEL];
  const page = { ...cloud.getChanges(null), records };
  jest.spyOn(cloud, 'getChanges').mockReturnValueOnce(page);

  await syncDevices(device);

  expect(getOpenTexts(device)).toEqual(['Newest']);
});

it('uploads its version again when the cloud holds an older one', async () => {
  const newerVersion = updateReminder(PARCEL, { text: 'Newer' }, Date.now());
  const { cloud, device } = await createSyncedDevice([newerVersion]);
  cloud.appendChange(PARCEL.id, JSON.stringify(PARCEL));

  await device.cloudStore.emitChange();
  await jest.advanceTimersByTimeAsync(2000);

  expect(getCloudTexts(cloud)).toEqual(['Newer']);
});

describe.each([
  ['malformed JSON', '{"id":'],
  ['a value that is not an object', '7'],
  ['no id', '{}'],
  ['an empty text', JSON.stringify({ ...PARCEL, text: '' })],
  ['an impossible dueDate', JSON.stringify({ ...PARCEL, dueDate: '2027-02-30' })],
  ['an invalid updatedAt', JSON.stringify({ ...PARCEL, text: 'Edited', updatedAt: 'tomorrow' })],
])('a cloud record with %s', (_title, json) => {
  it('does not block the records after it', async () => {
    const cloud = createCloud();
    cloud.appendChange(PARCEL.id, json);
    cloud.saveRecord(FORM);

    const device = await launchDevice(cloud);

    expect(readStoredReminders(device.storage)).toEqual([FORM]);
  });

  it('leaves the local version in place through a refetch', async () => {
    const { cloud, device } = await createSyncedDevice([PARCEL]);
    cloud.appendChange(PARCEL.id, json);
    cloud.expireTokens();

    await syncDevices(device);

    expect(readStoredReminders(device.storage)).toEqual([PARCEL]);
  });
});

it('keeps unknown fields from a pull through a restart to the push of an edit', async () => {
  const laterVersionRecord = { ...PARCEL, priority: { level: 2 } };
  const { cloud, device } = await createSyncedDevice([laterVersionRecord]);
  const restartedDevice = await restartTestApp(device);

  await editReminder(restartedDevice, PARCEL.id, { text: 'Edited' });
  await syncDevices(restartedDevice);

  expect(cloud.getRecords()).toMatchObject([{ text: 'Edited', priority: { level: 2 } }]);
});
