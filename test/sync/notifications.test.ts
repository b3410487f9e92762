import { MINUTE_MS, addDays } from '../../src/domain/calendar';
import { createTombstone, updateReminder } from '../../src/domain/reminderEdits';
import { deleteReminder, setReminderDone } from '../../src/redux/thunks/reminderThunks';
import { buildReminder } from '../buildReminder';
import {
  createTestApp,
  flushPromises,
  readStoredReminders,
  relaunchTestApp,
} from '../createTestApp';
import { editReminder } from '../editReminder';
import { FakeLifecycle } from '../fakes/FakeLifecycle';
import {
  createSignedOutDevice,
  createSyncedDevice,
  createSyncedPair,
  disconnectDevices,
  syncDevices,
} from './syncFixtures';

const PARCEL = buildReminder({ text: 'Parcel', dueDate: '2027-01-08', dueTime: '11:00' });

describe('a pulled change', () => {
  it('schedules the notification of a new reminder', async () => {
    const { device } = await createSyncedDevice();

    await device.cloudStore.deliverRemoteChanges([PARCEL]);

    expect(device.scheduler.getScheduledTimes()).toEqual(['2027-01-08T11:00']);
  });

  it('reschedules the notification of a moved reminder', async () => {
    const { deviceA, deviceB } = await createSyncedPair([PARCEL]);
    deviceB.cloudStore.receivesChangeEvents = false;

    await editReminder(deviceA, PARCEL.id, { dueTime: '15:00', leadMinutes: 30 });
    await syncDevices(deviceA, deviceB);

    expect(deviceB.scheduler.getScheduledTimes()).toEqual(['2027-01-08T14:30']);
  });

  it.each([
    ['completed', setReminderDone(PARCEL.id, true)],
    ['deleted', deleteReminder(PARCEL.id)],
  ])('cancels the notification of a %s reminder', async (_title, thunk) => {
    const { deviceA, deviceB } = await createSyncedPair([PARCEL]);

    await deviceA.store.dispatch(thunk);
    await syncDevices(deviceA, deviceB);

    expect(deviceB.scheduler.getScheduledTimes()).toEqual([]);
  });
});

it('uploads a scheduled reminder without its notificationIds', async () => {
  const { cloudStore } = await createSignedOutDevice([PARCEL]);

  cloudStore.isSignedOut = false;
  await cloudStore.emitChange();

  expect(cloudStore.cloud.getRecords()).toEqual([PARCEL]);
});

describe('Done on a notification in the background', () => {
  it('keeps an edit from another device that a pull returns within 3 s', async () => {
    const { cloud, device } = await createSyncedDevice([PARCEL]);
    device.lifecycle.setActive(false);
    device.cloudStore.latencyMs = 2900;
    cloud.saveRecord(updateReminder(PARCEL, { text: 'Edited' }, Date.now() - MINUTE_MS));

    void device.scheduler.fireAction('done', device.scheduler.getScheduled()[0]);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(cloud.getRecords()).toMatchObject([{ text: 'Edited', done: true }]);
  });

  it('keeps an edit from another device when it launches the app', async () => {
    const { cloud, device } = await createSyncedDevice([PARCEL]);
    cloud.saveRecord(updateReminder(PARCEL, { text: 'Edited' }, Date.now() - MINUTE_MS));
    const { scheduler } = relaunchTestApp(device, { lifecycle: new FakeLifecycle(false) });

    await scheduler.fireAction('done', scheduler.getScheduled()[0]);

    expect(cloud.getRecords()).toMatchObject([{ text: 'Edited', done: true }]);
  });

  it('does not bring back a reminder that another device deleted', async () => {
    const { cloud, device } = await createSyncedDevice([PARCEL]);
    device.lifecycle.setActive(false);
    cloud.saveRecord(createTombstone(PARCEL, Date.now() - MINUTE_MS));

    await device.scheduler.fireAction('done', device.scheduler.getScheduled()[0]);

    expect(cloud.getRecords()).toMatchObject([{ deleted: true }]);
  });

  it('is stored after 3 s when the pull takes longer', async () => {
    const { device } = await createSyncedDevice([PARCEL]);
    device.lifecycle.setActive(false);
    device.cloudStore.latencyMs = 60_000;

    void device.scheduler.fireAction('done', device.scheduler.getScheduled()[0]);
    await jest.advanceTimersByTimeAsync(3000);

    expect(readStoredReminders(device.storage)).toMatchObject([{ done: true }]);
  });

  it('is stored at once while the device is offline', async () => {
    const { device } = await createSyncedDevice([PARCEL]);
    device.lifecycle.setActive(false);
    disconnectDevices(device);

    void device.scheduler.fireAction('done', device.scheduler.getScheduled()[0]);
    await flushPromises();

    expect(readStoredReminders(device.storage)).toMatchObject([{ done: true }]);
  });
});

it('schedules the window of alerts once for a pull of many pages', async () => {
  const { cloudStore, scheduler } = await createTestApp();
  const scheduleSpy = jest.spyOn(scheduler, 'schedule');
  cloudStore.cloud.pageSize = 50;
  const latestFirst = Array.from({ length: 200 }, (_, index) =>
    buildReminder({ dueDate: addDays('2027-12-01', -index) }),
  );

  await cloudStore.deliverRemoteChanges(latestFirst);

  expect(scheduleSpy).toHaveBeenCalledTimes(50);
});
