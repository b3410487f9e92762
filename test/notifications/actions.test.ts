import { buildId } from '../buildReminder';
import {
  createTestApp,
  readStoredRecords,
  readStoredReminders,
  relaunchTestApp,
  setLocalTime,
} from '../createTestApp';
import { FakeLifecycle } from '../fakes/FakeLifecycle';
import { FakeStorage } from '../fakes/FakeStorage';
import {
  CLOSING_CHANGES,
  buildTimedReminder,
  createAlertedApp,
  createSecondDevice,
  pressOnLatestNotification,
} from './notificationSteps';

const REMOTE_UPDATED_AT = '2027-01-08T10:30:00.000Z';

/** Kills `app` and starts it as the system does for an action. Storage has not loaded yet. */
function relaunchInBackground(app, options = {}) {
  return relaunchTestApp(app, { lifecycle: new FakeLifecycle(false), ...options });
}

it('labels the three buttons at launch', async () => {
  const { scheduler } = await createTestApp();

  expect(scheduler.labels).toMatchObject({ done: 'Done', snooze: 'Snooze', tomorrow: 'Tomorrow' });
});

describe.each([
  ['done', { done: true, completedAt: '2027-01-08T11:00:00.000Z' }, []],
  ['snooze', { snoozedUntil: '2027-01-08T11:15:00.000Z' }, ['2027-01-08T11:15']],
  ['tomorrow', { dueDate: '2027-01-09' }, ['2027-01-09T11:00']],
])('the %s button', (type, expectedFields, expectedTimes) => {
  it('stores its change before the launch of a killed app ends', async () => {
    const app = await createAlertedApp();
    const { scheduler, storage } = relaunchInBackground(app);

    await scheduler.fireAction(type, app.notification);

    expect(readStoredReminders(storage)).toEqual([
      { ...app.reminder, ...expectedFields, updatedAt: '2027-01-08T11:00:00.000Z' },
    ]);
  });

  it('reconciles before the launch of a killed app ends', async () => {
    const app = await createAlertedApp();
    const { scheduler } = relaunchInBackground(app);

    await scheduler.fireAction(type, app.notification);

    expect(scheduler.getDelivered()).toEqual([]);
    expect(scheduler.getScheduledTimes()).toEqual(expectedTimes);
  });

  it('uploads its change before the launch of a killed app ends', async () => {
    const app = await createAlertedApp();
    const { scheduler, cloudStore } = relaunchInBackground(app);

    await scheduler.fireAction(type, app.notification);

    expect(cloudStore.cloud.getRecords()).toMatchObject([expectedFields]);
  });

  it('queues its change while offline', async () => {
    const { scheduler, cloudStore, storage, reminder, notification } = await createAlertedApp();
    cloudStore.disconnect();

    await scheduler.fireAction(type, notification);

    expect(readStoredRecords(storage).get(reminder.id)).toMatchObject({
      reminder: expectedFields,
      queueSequence: expect.any(Number),
    });
  });

  it('removes the delivered notification on a second device', async () => {
    const phone = await createTestApp({ reminders: [buildTimedReminder()] });
    const tablet = await createSecondDevice(phone);
    setLocalTime('2027-01-08T11:00');

    await pressOnLatestNotification(phone, type);

    expect(tablet.scheduler.getDeliveryTimes()).toHaveLength(1);
    expect(tablet.scheduler.getDelivered()).toEqual([]);
  });

  it('keeps an edit from another device that has not been pulled yet', async () => {
    const { scheduler, cloudStore, reminder, notification } = await createAlertedApp();
    cloudStore.cloud.saveRecord({ ...reminder, text: 'Edited', updatedAt: REMOTE_UPDATED_AT });

    await scheduler.fireAction(type, notification);

    expect(cloudStore.cloud.getRecords()).toMatchObject([{ text: 'Edited', ...expectedFields }]);
  });

  it('changes nothing on a second delivery', async () => {
    const { scheduler, storage, notification } = await createAlertedApp();
    await scheduler.fireAction(type, notification);
    const expectedReminders = readStoredReminders(storage);

    setLocalTime('2027-01-09T08:00');
    await scheduler.fireAction(type, notification);

    expect(readStoredReminders(storage)).toEqual(expectedReminders);
  });

  it('makes one change for two simultaneous deliveries', async () => {
    const app = await createAlertedApp();
    const { scheduler, storage } = relaunchInBackground(app);

    await Promise.all([1, 2].map(() => scheduler.fireAction(type, app.notification)));

    expect(readStoredReminders(storage)).toMatchObject([{ updatedAt: '2027-01-08T11:00:00.000Z' }]);
  });

  it.each(CLOSING_CHANGES)('changes nothing for a %s reminder', async (_state, closeById) => {
    const { store, scheduler, storage, reminder, notification } = await createAlertedApp();
    await store.dispatch(closeById(reminder.id));
    const expectedReminders = readStoredReminders(storage);

    await scheduler.fireAction(type, notification);

    expect(readStoredReminders(storage)).toEqual(expectedReminders);
  });

  it('changes nothing for an unknown reminder', async () => {
    const { scheduler, storage, reminder, notification } = await createAlertedApp();

    await scheduler.fireAction(type, { ...notification, reminderId: buildId(999_999) });

    expect(readStoredReminders(storage)).toEqual([reminder]);
  });

  it('writes nothing while storage cannot be read', async () => {
    const app = await createAlertedApp();
    const storage = new FakeStorage(app.storage.values);
    storage.isReadFailing = true;

    await relaunchInBackground(app, { storage }).scheduler.fireAction(type, app.notification);

    expect(storage.writtenKeys).toEqual([]);
  });
});

describe('with a cloud that does not answer', () => {
  it('Done is stored within 3 seconds', async () => {
    const { scheduler, cloudStore, storage, notification } = await createAlertedApp();
    cloudStore.latencyMs = 60_000;

    void scheduler.fireAction('done', notification);
    await jest.advanceTimersByTimeAsync(3000);

    expect(readStoredReminders(storage)).toMatchObject([{ done: true }]);
  });

  it('an action ends within the 15 seconds that iOS allows', async () => {
    const { scheduler, cloudStore, notification } = await createAlertedApp();
    cloudStore.latencyMs = 60_000;
    const handleEnd = jest.fn();

    void scheduler.fireAction('done', notification).then(handleEnd);
    await jest.advanceTimersByTimeAsync(14_000);

    expect(handleEnd).toHaveBeenCalled();
  });

  it('Tomorrow counts from the date of the press when midnight passes', async () => {
    const { scheduler, cloudStore, storage, notification } = await createAlertedApp();
    cloudStore.latencyMs = 60_000;
    jest.setSystemTime(new Date('2027-01-08T23:59:59Z'));

    void scheduler.fireAction('tomorrow', notification);
    await jest.advanceTimersByTimeAsync(3000);

    expect(readStoredReminders(storage)).toMatchObject([{ dueDate: '2027-01-09' }]);
  });
});

describe('after another device rescheduled the reminder', () => {
  async function createRescheduledApp() {
    const app = await createAlertedApp();
    const rescheduled = { ...app.reminder, dueDate: '2027-02-01', updatedAt: REMOTE_UPDATED_AT };
    app.cloudStore.cloud.saveRecord(rescheduled);
    return { ...app, rescheduled };
  }

  it.each(['snooze', 'tomorrow'])('the %s button keeps the new schedule', async (type) => {
    const { scheduler, storage, notification, rescheduled } = await createRescheduledApp();

    await scheduler.fireAction(type, notification);

    expect(readStoredReminders(storage)).toEqual([rescheduled]);
  });

  it('the done button still completes it', async () => {
    const { scheduler, storage, notification } = await createRescheduledApp();

    await scheduler.fireAction('done', notification);

    expect(readStoredReminders(storage)).toMatchObject([{ dueDate: '2027-02-01', done: true }]);
  });
});
