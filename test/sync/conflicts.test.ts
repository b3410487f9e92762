import { DAY_MS } from '../../src/domain/calendar';
import { updateReminder } from '../../src/domain/reminderEdits';
import { deleteReminder, undoChanges } from '../../src/redux/thunks/reminderThunks';
import { CloudError } from '../../src/services/sync/CloudError';
import { buildReminder } from '../buildReminder';
import { readStoredReminders } from '../createTestApp';
import type { TestApp } from '../createTestApp';
import { editReminder } from '../editReminder';
import {
  createSyncedDevice,
  createSyncedPair,
  disconnectDevices,
  getOpenTexts,
  reconnectDevices,
  syncDevices,
} from './syncFixtures';

const PARCEL = buildReminder({ text: 'Parcel' });

describe.each(['A', 'B'])('after offline changes, when device %s reconnects first', (firstName) => {
  let deviceA: TestApp;
  let deviceB: TestApp;

  beforeEach(async () => {
    ({ deviceA, deviceB } = await createSyncedPair([PARCEL]));
    disconnectDevices(deviceA, deviceB);
  });

  function reconnectInOrder() {
    return firstName === 'A'
      ? reconnectDevices(deviceA, deviceB)
      : reconnectDevices(deviceB, deviceA);
  }

  it('the newer of two edits wins', async () => {
    await editReminder(deviceA, PARCEL.id, { text: 'Older' });
    await jest.advanceTimersByTimeAsync(1);
    await editReminder(deviceB, PARCEL.id, { text: 'Newer' });

    await reconnectInOrder();

    expect([deviceA, deviceB].map(getOpenTexts)).toEqual([['Newer'], ['Newer']]);
  });

  it('a newer deletion wins over an edit', async () => {
    await editReminder(deviceA, PARCEL.id, { text: 'Edited' });
    await jest.advanceTimersByTimeAsync(1);
    await deviceB.store.dispatch(deleteReminder(PARCEL.id));

    await reconnectInOrder();

    expect([deviceA, deviceB].map(getOpenTexts)).toEqual([[], []]);
  });

  it('a newer edit wins over a deletion', async () => {
    await deviceA.store.dispatch(deleteReminder(PARCEL.id));
    await jest.advanceTimersByTimeAsync(1);
    await editReminder(deviceB, PARCEL.id, { text: 'Edited' });

    await reconnectInOrder();

    expect([deviceA, deviceB].map(getOpenTexts)).toEqual([['Edited'], ['Edited']]);
  });

  it('a deletion wins over an edit with the same updatedAt', async () => {
    await deviceA.store.dispatch(deleteReminder(PARCEL.id));
    await editReminder(deviceB, PARCEL.id, { text: 'Edited' });

    await reconnectInOrder();

    expect([deviceA, deviceB].map(getOpenTexts)).toEqual([[], []]);
  });

  it('both devices choose the same one of two edits with the same updatedAt', async () => {
    await editReminder(deviceA, PARCEL.id, { text: 'Text A' });
    await editReminder(deviceB, PARCEL.id, { text: 'Text B' });

    await reconnectInOrder();

    expect([deviceA, deviceB].map(getOpenTexts)).toEqual([['Text B'], ['Text B']]);
  });
});

it('stores the newer cloud record that a push returns', async () => {
  const { cloud, device } = await createSyncedDevice([PARCEL]);
  await editReminder(device, PARCEL.id, { text: 'Older' });
  cloud.saveRecord(updateReminder(PARCEL, { text: 'Newer' }, Date.now() + 1));
  const pullError = new CloudError('unavailable', 'The connection was lost.');
  jest.spyOn(device.cloudStore, 'pullChanges').mockRejectedValue(pullError);

  await syncDevices(device);

  expect(getOpenTexts(device)).toEqual(['Newer']);
});

it('syncs the edit of a device whose clock is slow', async () => {
  const { deviceA, deviceB } = await createSyncedPair([PARCEL]);
  await editReminder(deviceA, PARCEL.id, { text: 'First edit' });
  await syncDevices(deviceA, deviceB);
  deviceB.timeProvider.skewMs = -DAY_MS;

  await editReminder(deviceB, PARCEL.id, { text: 'Second edit' });
  await syncDevices(deviceB, deviceA);

  expect(getOpenTexts(deviceA)).toEqual(['Second edit']);
});

it('syncs the undo of a deletion that has already synced', async () => {
  const { deviceA, deviceB } = await createSyncedPair([PARCEL]);
  await deviceA.store.dispatch(deleteReminder(PARCEL.id));
  await syncDevices(deviceA, deviceB);

  await deviceA.store.dispatch(undoChanges('deleted'));
  await syncDevices(deviceA, deviceB);

  expect(readStoredReminders(deviceB.storage)).toMatchObject([{ id: PARCEL.id, deleted: false }]);
});
