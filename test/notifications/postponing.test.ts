import {
  moveOverdueToToday,
  moveReminderToTomorrow,
  undoChanges,
} from '../../src/redux/thunks/reminderThunks';
import {
  createTestApp,
  flushPromises,
  readStoredReminders,
  restartTestApp,
  setLocalTime,
} from '../createTestApp';
import { editReminder } from '../editReminder';
import {
  buildTimedReminder,
  createAlertedApp,
  createSecondDevice,
  pressOnLatestNotification,
} from './notificationSteps';

/** Returns an app at 11:00 whose reminder is snoozed until 11:15. */
async function createSnoozedApp() {
  const app = await createAlertedApp();
  await pressOnLatestNotification(app, 'snooze');
  return app;
}

describe('Snooze', () => {
  it.each([
    [15, '2027-01-08T11:25'],
    [30, '2027-01-08T11:40'],
    [60, '2027-01-08T12:10'],
  ])('alerts %i minutes after the press when set so', async (snoozeMinutes, expectedTime) => {
    const app = await createAlertedApp({ settings: { snoozeMinutes } });
    setLocalTime('2027-01-08T11:10');

    await pressOnLatestNotification(app, 'snooze');

    expect(app.scheduler.getScheduledTimes()).toEqual([expectedTime]);
  });

  it('works again on the snoozed notification', async () => {
    const app = await createSnoozedApp();
    setLocalTime('2027-01-08T11:15');

    await pressOnLatestNotification(app, 'snooze');

    expect(app.scheduler.getScheduledTimes()).toEqual(['2027-01-08T11:30']);
  });

  it('works on a notification delivered days ago', async () => {
    const app = await createAlertedApp();
    setLocalTime('2027-01-12T08:00');

    await pressOnLatestNotification(app, 'snooze');

    expect(app.scheduler.getScheduledTimes()).toEqual(['2027-01-12T08:15']);
  });

  it('also alerts on a second device', async () => {
    const tablet = await createSecondDevice(await createSnoozedApp());

    expect(tablet.scheduler.getScheduledTimes()).toEqual(['2027-01-08T11:15']);
  });

  it('keeps its instant in another time zone', async () => {
    const app = await createSnoozedApp();

    const { scheduler } = await restartTestApp(app, { timeZone: 'America/New_York' });

    expect(scheduler.getScheduledTimes()).toEqual(['2027-01-08T06:15']);
  });

  it('is scheduled again when the zone changes, because iOS would keep its wall-clock time', async () => {
    const { scheduler, timeProvider, lifecycle } = await createSnoozedApp();
    const scheduleSpy = jest.spyOn(scheduler, 'schedule');
    timeProvider.timeZone = 'America/New_York';

    lifecycle.setActive(true);
    await flushPromises();

    expect(scheduleSpy.mock.calls).toMatchObject([
      [{ alertTimeMs: Date.parse('2027-01-08T11:15Z') }],
    ]);
  });

  it.each([
    [{ dueDate: '2027-01-10' }, '2027-01-10T11:00'],
    [{ dueTime: '18:00' }, '2027-01-08T18:00'],
  ])('is cleared by the edit %j', async (patch, expectedTime) => {
    const app = await createSnoozedApp();

    await editReminder(app, app.reminder.id, patch);

    expect(app.scheduler.getScheduledTimes()).toEqual([expectedTime]);
  });

  it('survives an edit of the text', async () => {
    const app = await createSnoozedApp();

    await editReminder(app, app.reminder.id, { text: 'Call the roofer' });

    expect(app.scheduler.getScheduledTimes()).toEqual(['2027-01-08T11:15']);
  });
});

describe('Tomorrow', () => {
  it('counts from today, not from the due date', async () => {
    const app = await createAlertedApp();
    setLocalTime('2027-01-12T08:00');

    await pressOnLatestNotification(app, 'tomorrow');

    expect(app.scheduler.getScheduledTimes()).toEqual(['2027-01-13T11:00']);
  });

  it('counts from the local date', async () => {
    const app = await createAlertedApp();
    app.timeProvider.timeZone = 'Pacific/Kiritimati';

    await pressOnLatestNotification(app, 'tomorrow');

    expect(readStoredReminders(app.storage)).toMatchObject([{ dueDate: '2027-01-10' }]);
  });

  it('clears a snooze', async () => {
    const app = await createSnoozedApp();
    setLocalTime('2027-01-08T11:15');

    await pressOnLatestNotification(app, 'tomorrow');

    expect(app.scheduler.getScheduledTimes()).toEqual(['2027-01-09T11:00']);
  });

  it('changes nothing for a reminder that is already due tomorrow', async () => {
    const fields = { dueDate: '2027-01-09', dueTime: '00:15', leadMinutes: 30 };
    const reminders = [buildTimedReminder(fields)];
    const app = await createTestApp({ reminders });
    setLocalTime('2027-01-08T23:45');

    await pressOnLatestNotification(app, 'tomorrow');

    expect(readStoredReminders(app.storage)).toEqual(reminders);
  });
});

describe('a move in the list', () => {
  it('to tomorrow removes the delivered notification on a second device', async () => {
    const reminder = buildTimedReminder();
    const phone = await createTestApp({ reminders: [reminder] });
    const tablet = await createSecondDevice(phone);
    setLocalTime('2027-01-08T11:00');

    await phone.store.dispatch(moveReminderToTomorrow(reminder.id));
    await jest.advanceTimersByTimeAsync(1000);

    expect(tablet.scheduler.getDeliveryTimes()).toHaveLength(1);
    expect(tablet.scheduler.getDelivered()).toEqual([]);
  });

  it('to today schedules only the times that have not passed', async () => {
    const reminders = ['08:00', '18:00'].map((dueTime) =>
      buildTimedReminder({ dueDate: '2027-01-05', dueTime }),
    );
    const { store, scheduler } = await createTestApp({ reminders });

    await store.dispatch(moveOverdueToToday());
    await flushPromises();

    expect(scheduler.getScheduledTimes()).toEqual(['2027-01-08T18:00']);
  });

  it('restores the snoozed alert when it is undone', async () => {
    const { store, scheduler, reminder } = await createSnoozedApp();
    await store.dispatch(moveReminderToTomorrow(reminder.id));
    await flushPromises();

    await store.dispatch(undoChanges('movedToTomorrow'));
    await flushPromises();

    expect(scheduler.getScheduledTimes()).toEqual(['2027-01-08T11:15']);
  });
});
