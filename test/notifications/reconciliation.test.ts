import { getI18n } from '../../src/i18n/getI18n';
import {
  deleteReminder,
  setReminderDone,
  undoChanges,
} from '../../src/redux/thunks/reminderThunks';
import { updateSettings } from '../../src/redux/thunks/settingsThunks';
import { createTestApp, flushPromises, readStoredRecords, restartTestApp } from '../createTestApp';
import { editReminder } from '../editReminder';
import { FakeScheduler } from '../fakes/FakeScheduler';
import { FakeStorage } from '../fakes/FakeStorage';
import {
  CLOSING_CHANGES,
  bringToForeground,
  buildTimedReminder,
  countCalls,
} from './notificationSteps';

const reminder = buildTimedReminder();
const reminders = [reminder];

describe('a pending notification', () => {
  it.each(['<b>x</b> & y', '{{time}} $t(common.ok) 100%', 'شراء iPhone\n🎉'])(
    'has the exact text %j as its title',
    async (text) => {
      const { scheduler } = await createTestApp({ reminders: [buildTimedReminder({ text })] });

      expect(scheduler.getScheduled()).toMatchObject([{ title: text }]);
    },
  );

  it.each([
    ['Due at 11:00', { leadMinutes: 30 }],
    ['Due today', { dueDate: '2027-01-09', dueTime: null }],
    ['Snoozed reminder', { snoozedUntil: '2027-01-08T11:15:00.000Z' }],
  ])('has the body %j for %j', async (body, fields) => {
    const { scheduler } = await createTestApp({ reminders: [buildTimedReminder(fields)] });

    expect(scheduler.getScheduled()).toMatchObject([{ body }]);
  });

  it.each([
    [{ dueTime: '12:00' }, ['2027-01-08T12:00']],
    [{ dueDate: '2027-01-09' }, ['2027-01-09T11:00']],
    [{ leadMinutes: 15 }, ['2027-01-08T10:45']],
    [{ dueTime: '09:00' }, []],
    [{ dueDate: null }, []],
  ])('follows the edit %j', async (patch, expectedTimes) => {
    const app = await createTestApp({ reminders });

    await editReminder(app, reminder.id, patch);

    expect(app.scheduler.getScheduledTimes()).toEqual(expectedTimes);
  });

  it('follows an edit of the text', async () => {
    const app = await createTestApp({ reminders });

    await editReminder(app, reminder.id, { text: 'Call the roofer' });

    expect(app.scheduler.getScheduled()).toMatchObject([{ title: 'Call the roofer' }]);
  });

  it('follows an edit that arrives through sync in the background', async () => {
    const { cloudStore, lifecycle, scheduler } = await createTestApp({ reminders });
    lifecycle.setActive(false);

    await cloudStore.deliverRemoteChanges([
      { ...reminder, dueTime: '15:00', updatedAt: '2027-01-08T09:59:00.000Z' },
    ]);

    expect(scheduler.getScheduledTimes()).toEqual(['2027-01-08T15:00']);
  });

  it('follows the clock format', async () => {
    const { store, scheduler } = await createTestApp({ reminders });

    store.dispatch(updateSettings({ clock: '12h' }));
    await flushPromises();

    expect(scheduler.getScheduled()).toMatchObject([{ body: 'Due at 11:00 AM' }]);
  });

  it('follows the language', async () => {
    const { store, scheduler } = await createTestApp({ reminders });
    const { t } = getI18n('ja');

    store.dispatch(updateSettings({ language: 'ja' }));
    await flushPromises();

    expect(scheduler.getScheduled()[0].body).toBe(t('notification.dueAt', { time: '11:00' }));
  });

  it('has its buttons labelled in a new language', async () => {
    const { store, scheduler } = await createTestApp({ reminders });

    store.dispatch(updateSettings({ language: 'ja' }));
    await flushPromises();

    expect(scheduler.labels?.tomorrow).toBe('明日');
  });

  it.each(CLOSING_CHANGES)('is cancelled when its reminder is %s', async (_state, closeById) => {
    const { store, scheduler } = await createTestApp({ reminders });

    await store.dispatch(closeById(reminder.id));
    await flushPromises();

    expect(scheduler.getScheduled()).toEqual([]);
  });

  it('returns when its reminder is unchecked', async () => {
    const { store, scheduler } = await createTestApp({ reminders: [{ ...reminder, done: true }] });

    await store.dispatch(setReminderDone(reminder.id, false));
    await flushPromises();

    expect(scheduler.getScheduledTimes()).toEqual(['2027-01-08T11:00']);
  });

  it('returns when a deletion is undone', async () => {
    const { store, scheduler } = await createTestApp({ reminders });
    await store.dispatch(deleteReminder(reminder.id));
    await flushPromises();

    await store.dispatch(undoChanges('deleted'));
    await flushPromises();

    expect(scheduler.getScheduledTimes()).toEqual(['2027-01-08T11:00']);
  });
});

describe('a launch', () => {
  it('does not schedule a pending notification again', async () => {
    const restartedApp = await restartTestApp(await createTestApp({ reminders }));

    expect(countCalls(restartedApp, 'schedule')).toBe(0);
  });

  it('schedules the alerts of a backup restored on a new device', async () => {
    const app = await createTestApp({ reminders });
    const scheduler = new FakeScheduler(app.timeProvider);

    await restartTestApp(app, { scheduler });

    expect(scheduler.getScheduledTimes()).toEqual(['2027-01-08T11:00']);
  });

  it('cancels a pending notification that has no reminder', async () => {
    const app = await createTestApp({ reminders });
    app.cloudStore.cloud.purgeRecord(reminder);

    const { scheduler } = await restartTestApp(app, { storage: new FakeStorage() });

    expect(scheduler.getScheduled()).toEqual([]);
  });

  it('cancels nothing while storage cannot be read', async () => {
    const storage = new FakeStorage();
    storage.isReadFailing = true;
    const restartedApp = await restartTestApp(await createTestApp({ reminders }), { storage });

    await bringToForeground(restartedApp);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(restartedApp.scheduler.getScheduledTimes()).toEqual(['2027-01-08T11:00']);
  });
});

describe('notificationIds', () => {
  it('is stored without a change to updatedAt or the upload queue', async () => {
    const { cloudStore, scheduler, storage } = await createTestApp();

    await cloudStore.deliverRemoteChanges(reminders);

    expect(readStoredRecords(storage).get(reminder.id)).toMatchObject({
      notificationIds: [scheduler.getScheduled()[0].id],
      reminder,
      queueSequence: null,
    });
  });

  it('is emptied when the reminder is completed', async () => {
    const { store, storage } = await createTestApp({ reminders });

    await store.dispatch(setReminderDone(reminder.id, true));
    await flushPromises();

    expect(readStoredRecords(storage).get(reminder.id)?.notificationIds).toEqual([]);
  });
});
