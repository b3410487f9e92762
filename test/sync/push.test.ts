import { addReminder, saveReminder } from '../../src/redux/thunks/reminderThunks';
import { CloudError } from '../../src/services/sync/CloudError';
import { buildDraft } from '../buildDraft';
import { buildReminder, buildReminders } from '../buildReminder';
import { createTestApp, restartTestApp } from '../createTestApp';
import type { TestApp } from '../createTestApp';
import { editReminder } from '../editReminder';
import { FakeCloudStore } from '../fakes/FakeCloudStore';
import {
  createCloud,
  createSyncedDevice,
  disconnectDevices,
  getOpenTexts,
  getQueuedIds,
  getSyncStatus,
  launchDevice,
  syncDevices,
} from './syncFixtures';

const PARCEL = buildReminder({ text: 'Parcel' });
const FORM = buildReminder({ text: 'Form' });
const QUOTA_ERROR = new CloudError('quotaExceeded', 'The account has no space.');

describe('an idle sync', () => {
  it.each([
    { methodName: 'pullChanges', callCount: 1 },
    { methodName: 'push', callCount: 0 },
    { methodName: 'purge', callCount: 0 },
    { methodName: 'ensureZone', callCount: 0 },
  ] as const)('makes $callCount calls of $methodName', async ({ methodName, callCount }) => {
    const { device } = await createSyncedDevice([PARCEL]);
    const method = jest.spyOn(device.cloudStore, methodName);

    await syncDevices(device);

    expect(method).toHaveBeenCalledTimes(callCount);
  });
});

it('uploads one record for one edit among 10,000 reminders', async () => {
  const { device } = await createSyncedDevice([PARCEL, ...buildReminders(9999)]);
  const push = jest.spyOn(device.cloudStore, 'push');

  await editReminder(device, PARCEL.id, { text: 'Edited' });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(push.mock.calls).toMatchObject([[[{ id: PARCEL.id, text: 'Edited' }]]]);
});

it('pushes before it pulls', async () => {
  const { device } = await createSyncedDevice();
  const push = jest.spyOn(device.cloudStore, 'push');
  const pullChanges = jest.spyOn(device.cloudStore, 'pullChanges');
  await device.store.dispatch(saveReminder(PARCEL));

  await syncDevices(device);

  expect(push.mock.invocationCallOrder[0]).toBeLessThan(pullChanges.mock.invocationCallOrder[0]);
});

it('pushes the queue in the order of the changes after a restart', async () => {
  const { cloud, device } = await createSyncedDevice([PARCEL, FORM]);
  disconnectDevices(device);
  await editReminder(device, FORM.id, { text: 'First' });
  await device.store.dispatch(addReminder(buildDraft({ text: 'Second' })));
  await editReminder(device, PARCEL.id, { text: 'Third' });
  const saveRecord = jest.spyOn(cloud, 'saveRecord');

  await restartTestApp(device);

  expect(saveRecord.mock.calls.map(([{ text }]) => text)).toEqual(['First', 'Second', 'Third']);
});

it('pushes at most 200 records in a call', async () => {
  const cloudStore = new FakeCloudStore();
  const push = jest.spyOn(cloudStore, 'push');

  await createTestApp({ cloudStore, reminders: buildReminders(450) });

  expect(push.mock.calls.map(([records]) => records.length)).toEqual([200, 200, 50]);
});

it('joins quick changes in one push', async () => {
  const { device } = await createSyncedDevice();
  const push = jest.spyOn(device.cloudStore, 'push');

  await device.store.dispatch(saveReminder(PARCEL));
  await jest.advanceTimersByTimeAsync(200);
  await device.store.dispatch(saveReminder(FORM));
  await jest.advanceTimersByTimeAsync(2000);

  expect(push.mock.calls).toEqual([[[PARCEL, FORM]]]);
});

it('keeps an edit queued that is made while its push is in flight', async () => {
  const { device } = await createSyncedDevice();
  device.cloudStore.latencyMs = 2000;
  await device.store.dispatch(saveReminder(PARCEL));
  await jest.advanceTimersByTimeAsync(1000);

  await editReminder(device, PARCEL.id, { text: 'Edited' });
  await jest.advanceTimersByTimeAsync(2000);

  expect(getQueuedIds(device)).toEqual([PARCEL.id]);
  expect(getOpenTexts(device)).toEqual(['Edited']);
});

it('keeps only the refused record of a batch queued', async () => {
  const cloud = createCloud();
  const failure = { code: 'unavailable', retryAfterMs: null } as const;
  jest.spyOn(cloud, 'saveRecord').mockReturnValueOnce({ status: 'failed', id: PARCEL.id, failure });

  const device = await launchDevice(cloud, { reminders: [PARCEL, FORM] });

  expect(getQueuedIds(device)).toEqual([PARCEL.id]);
});

it('keeps a record queued for which the cloud returns no result', async () => {
  const cloudStore = new FakeCloudStore();
  jest.spyOn(cloudStore, 'push').mockResolvedValueOnce([]);

  const device = await createTestApp({ cloudStore, reminders: [PARCEL] });

  expect(getQueuedIds(device)).toEqual([PARCEL.id]);
});

describe.each([
  ['each record', ({ cloudStore }: TestApp) => (cloudStore.cloud.saveFailure = QUOTA_ERROR)],
  [
    'the whole push',
    ({ cloudStore }: TestApp) => jest.spyOn(cloudStore, 'push').mockRejectedValue(QUOTA_ERROR),
  ],
])('when a full cloud refuses %s', (_title, exceedQuota) => {
  it('keeps the queue', async () => {
    const { device } = await createSyncedDevice();
    exceedQuota(device);
    await device.store.dispatch(saveReminder(PARCEL));

    await syncDevices(device);

    expect(getSyncStatus(device)).toBe('quotaExceeded');
    expect(getQueuedIds(device)).toEqual([PARCEL.id]);
  });

  it('still pulls', async () => {
    const { cloud, device } = await createSyncedDevice();
    cloud.saveRecord(FORM);
    exceedQuota(device);
    await device.store.dispatch(saveReminder(PARCEL));

    await syncDevices(device);

    expect(getOpenTexts(device)).toEqual(['Form', 'Parcel']);
  });
});
