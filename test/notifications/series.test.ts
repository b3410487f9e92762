import { DAY_MS } from '../../src/domain/calendar';
import { isOpen } from '../../src/domain/reminder';
import { deleteReminder } from '../../src/redux/thunks/reminderThunks';
import {
  createTestApp,
  flushPromises,
  readStoredRecords,
  readStoredReminders,
  setLocalTime,
} from '../createTestApp';
import { editReminder } from '../editReminder';
import {
  bringToForeground,
  buildTimedReminder,
  pressOnLatestNotification,
} from './notificationSteps';

/** Launches an app with one series at 11:00. The default `startDate` is today, a Friday. */
async function createAppWithSeries(frequency, startDate = '2027-01-08') {
  const reminder = buildTimedReminder({
    dueDate: startDate,
    recurrenceRule: { frequency, startDate, dueTime: '11:00', leadMinutes: 0 },
  });
  return { ...(await createTestApp({ reminders: [reminder] })), reminder };
}

/** Returns the `MM-DD` of each pending notification, separated by spaces. */
function getScheduledDates({ scheduler }) {
  return scheduler
    .getScheduledTimes()
    .map((time) => time.slice(5, 10))
    .join(' ');
}

it.each([
  ['daily', '2027-01-08', '01-08 01-09 01-10 01-11 01-12 01-13 01-14 01-15'],
  ['weekdays', '2027-01-08', '01-08 01-11 01-12 01-13 01-14 01-15 01-18 01-19'],
  ['weekly', '2027-01-08', '01-08 01-15 01-22 01-29 02-05 02-12 02-19 02-26'],
  ['monthly', '2027-01-31', '01-31 02-28 03-31 04-30 05-31 06-30 07-31 08-31'],
  ['yearly', '2028-02-29', '02-29 02-28 02-28 02-28 02-29 02-28 02-28 02-28'],
])('adds the next seven alerts to a %s occurrence', async (frequency, startDate, expected) => {
  const app = await createAppWithSeries(frequency, startDate);

  expect(getScheduledDates(app)).toBe(expected);
});

it('schedules seven alerts for an occurrence missed weeks ago', async () => {
  const app = await createAppWithSeries('daily', '2026-12-01');

  expect(getScheduledDates(app)).toBe('01-08 01-09 01-10 01-11 01-12 01-13 01-14');
});

it('keeps the time of the series for an occurrence that lost its own', async () => {
  const reminder = buildTimedReminder({
    dueDate: '2027-01-09',
    dueTime: null,
    recurrenceRule: {
      frequency: 'daily',
      startDate: '2027-01-01',
      dueTime: '18:00',
      leadMinutes: 30,
    },
  });

  const { scheduler } = await createTestApp({ reminders: [reminder] });

  const firstTimes = scheduler.getScheduledTimes().slice(0, 2);
  expect(firstTimes).toEqual(['2027-01-09T09:00', '2027-01-10T17:30']);
});

it('passes the alerts to the successor on Done', async () => {
  const app = await createAppWithSeries('daily');
  setLocalTime('2027-01-08T11:00');

  await pressOnLatestNotification(app, 'done');

  expect(getScheduledDates(app)).toBe('01-09 01-10 01-11 01-12 01-13 01-14 01-15 01-16');
});

it('leaves the successor open after a second delivery of Done', async () => {
  const { scheduler, storage } = await createAppWithSeries('daily');
  const [notification] = scheduler.getScheduled();

  await scheduler.fireAction('done', notification);
  await scheduler.fireAction('done', notification);

  expect(readStoredReminders(storage).filter(isOpen)).toMatchObject([{ dueDate: '2027-01-09' }]);
});

it('completes the occurrence that a later alert stands for', async () => {
  const app = await createAppWithSeries('daily');
  setLocalTime('2027-01-10T11:00');

  await pressOnLatestNotification(app, 'done');

  expect(readStoredReminders(app.storage)).toMatchObject([
    { dueDate: '2027-01-10', done: true },
    { dueDate: '2027-01-11', done: false },
  ]);
});

it('removes the notifications of missed occurrences on Done', async () => {
  const app = await createAppWithSeries('daily');
  setLocalTime('2027-01-10T11:00');

  await pressOnLatestNotification(app, 'done');

  expect(app.scheduler.getDeliveryTimes()).toHaveLength(3);
  expect(app.scheduler.getDelivered()).toEqual([]);
});

it.each([
  ['snooze', '2027-01-08T11:15'],
  ['tomorrow', '2027-01-09T11:00'],
])('does not shift the series for the %s button', async (type, postponedTime) => {
  const app = await createAppWithSeries('weekly');
  setLocalTime('2027-01-08T11:00');

  await pressOnLatestNotification(app, type);

  const firstTimes = app.scheduler.getScheduledTimes().slice(0, 2);
  expect(firstTimes).toEqual([postponedTime, '2027-01-15T11:00']);
});

it('alerts once on the date that Tomorrow shares with the next occurrence', async () => {
  const app = await createAppWithSeries('daily');
  setLocalTime('2027-01-08T11:00');

  await pressOnLatestNotification(app, 'tomorrow');

  expect(getScheduledDates(app)).toBe('01-09 01-10 01-11 01-12 01-13 01-14 01-15 01-16');
});

it('cancels the later alerts when Repeat is turned off', async () => {
  const app = await createAppWithSeries('daily');

  await editReminder(app, app.reminder.id, { frequency: null });

  expect(app.scheduler.getScheduledTimes()).toEqual(['2027-01-08T11:00']);
});

it('cancels every alert when the occurrence is deleted', async () => {
  const { store, scheduler, reminder } = await createAppWithSeries('daily');

  await store.dispatch(deleteReminder(reminder.id));
  await flushPromises();

  expect(scheduler.getScheduled()).toEqual([]);
});

it('bounds the stored ids of a series that is ignored for 60 days', async () => {
  const app = await createAppWithSeries('daily');

  for (let dayCount = 0; dayCount < 60; dayCount++) {
    jest.setSystemTime(Date.now() + DAY_MS);
    await bringToForeground(app);
  }

  const record = readStoredRecords(app.storage).get(app.reminder.id);
  expect(app.scheduler.getDeliveryTimes()).toHaveLength(60);
  expect(record?.notificationIds.length).toBeLessThan(20);
});
