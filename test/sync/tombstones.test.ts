import { createTombstone, restoreTombstone } from '../../src/domain/reminderEdits';
import { deleteReminder, saveReminder } from '../../src/redux/thunks/reminderThunks';
import { resumeSync } from '../../src/redux/thunks/syncThunks';
import { buildReminder } from '../buildReminder';
import { readStoredReminders } from '../createTestApp';
import type { TestApp } from '../createTestApp';
import { editReminder } from '../editReminder';
import {
  createCloud,
  createSignedOutDevice,
  createSyncedDevice,
  createSyncedPair,
  disconnectDevices,
  getOpenTexts,
  getQueuedIds,
  reconnectDevices,
  skipDays,
  syncDevices,
} from './syncFixtures';

const PARCEL = buildReminder({ text: 'Parcel' });

/** Deletes `PARCEL` on `device`, syncs, and syncs again after `dayCount` days. */
async function syncAfterDeletion(device: TestApp, dayCount: number) {
  await device.store.dispatch(deleteReminder(PARCEL.id));
  await syncDevices(device);
  skipDays(dayCount);
  await syncDevices(device);
}

describe.each([
  { dayCount: 30, expectedCount: 1 },
  { dayCount: 31, expectedCount: 0 },
])('$dayCount days after a deletion', ({ dayCount, expectedCount }) => {
  it(`the device holds ${expectedCount} tombstones`, async () => {
    const { device } = await createSyncedDevice([PARCEL]);

    await syncAfterDeletion(device, dayCount);

    expect(readStoredReminders(device.storage)).toHaveLength(expectedCount);
  });

  it(`the cloud holds ${expectedCount} tombstones`, async () => {
    const { cloud, device } = await createSyncedDevice([PARCEL]);

    await syncAfterDeletion(device, dayCount);

    expect(cloud.getRecords()).toHaveLength(expectedCount);
  });

  it(`a device that has never synced holds ${expectedCount} tombstones`, async () => {
    const device = await createSignedOutDevice([PARCEL]);

    await syncAfterDeletion(device, dayCount);

    expect(readStoredReminders(device.storage)).toHaveLength(expectedCount);
  });
});

describe('an expired tombstone that was never uploaded', () => {
  it.each([
    ['offline', ({ cloudStore }: TestApp) => cloudStore.disconnect()],
    ['signed out', ({ cloudStore }: TestApp) => (cloudStore.isSignedOut = true)],
  ])('stays queued while the device is %s', async (_title, blockSync) => {
    const { device } = await createSyncedDevice([PARCEL]);
    blockSync(device);

    await syncAfterDeletion(device, 60);

    expect(getQueuedIds(device)).toEqual([PARCEL.id]);
  });

  it('deletes the reminder on the other device after a reconnect', async () => {
    const { deviceA, deviceB } = await createSyncedPair([PARCEL]);
    disconnectDevices(deviceA, deviceB);
    await syncAfterDeletion(deviceA, 60);

    await reconnectDevices(deviceA, deviceB);

    expect(getOpenTexts(deviceB)).toEqual([]);
  });

  it('still deletes the cloud record when a pause ends', async () => {
    const { device } = await createSyncedDevice([PARCEL]);
    await device.cloudStore.switchAccount(createCloud([PARCEL], 'account-2'));
    await syncAfterDeletion(device, 60);

    await device.store.dispatch(resumeSync());

    expect(getOpenTexts(device)).toEqual([]);
  });
});

describe.each([
  ['a valid', false],
  ['an expired', true],
])('a device that was offline for 60 days, with %s token,', (_title, isTokenExpired) => {
  it('does not bring back a deleted reminder', async () => {
    const { cloud, deviceA, deviceB } = await createSyncedPair([PARCEL]);
    disconnectDevices(deviceB);
    await syncAfterDeletion(deviceA, 60);
    if (isTokenExpired) cloud.expireTokens();

    await reconnectDevices(deviceB);
    await jest.advanceTimersByTimeAsync(60_000);

    expect([deviceA, deviceB].map(getOpenTexts)).toEqual([[], []]);
  });

  it('restores a purged reminder that it has edited', async () => {
    const { cloud, deviceA, deviceB } = await createSyncedPair([PARCEL]);
    disconnectDevices(deviceB);
    await editReminder(deviceB, PARCEL.id, { text: 'Edited' });
    await syncAfterDeletion(deviceA, 60);
    if (isTokenExpired) cloud.expireTokens();

    await reconnectDevices(deviceB);

    expect([deviceA, deviceB].map(getOpenTexts)).toEqual([['Edited'], ['Edited']]);
  });

  it('keeps its edit of a purged reminder while the cloud refuses the upload', async () => {
    const { cloud, deviceA, deviceB } = await createSyncedPair([PARCEL]);
    disconnectDevices(deviceB);
    await editReminder(deviceB, PARCEL.id, { text: 'Edited' });
    await syncAfterDeletion(deviceA, 60);
    if (isTokenExpired) cloud.expireTokens();
    cloud.saveFailure = { code: 'quotaExceeded', retryAfterMs: null };

    await reconnectDevices(deviceB);

    expect(getOpenTexts(deviceB)).toEqual(['Edited']);
  });
});

it('keeps a reminder restored after a purge when another device still has its tombstone', async () => {
  const { deviceA, deviceB } = await createSyncedPair([createTombstone(PARCEL, Date.now())]);
  disconnectDevices(deviceB);
  skipDays(60);
  await syncDevices(deviceA);
  await deviceA.store.dispatch(saveReminder(PARCEL));
  await syncDevices(deviceA);

  await reconnectDevices(deviceB);
  await jest.advanceTimersByTimeAsync(60_000);

  expect([deviceA, deviceB].map(getOpenTexts)).toEqual([['Parcel'], ['Parcel']]);
});

it('keeps a reminder that is restored while its purge is in flight', async () => {
  const tombstone = createTombstone(PARCEL, Date.now());
  const { device } = await createSyncedDevice([tombstone]);
  jest
    .spyOn(device.cloudStore, 'purge')
    .mockImplementation(() =>
      device.store.dispatch(saveReminder(restoreTombstone(tombstone, Date.now()))),
    );
  skipDays(31);

  await syncDevices(device);

  expect(getOpenTexts(device)).toEqual(['Parcel']);
});
