import { addReminder } from '../../src/redux/thunks/reminderThunks';
import { buildDraft } from '../buildDraft';
import { buildReminder } from '../buildReminder';
import { createTestApp, flushPromises, restartTestApp } from '../createTestApp';
import { bringToForeground, buildTimedReminder, countCalls } from './notificationSteps';

function getAlertInstants({ scheduler }) {
  return scheduler.getScheduled().map(({ alertTimeMs }) => new Date(alertTimeMs));
}

it.each([
  ['2027-01-09', null, 0, '2027-01-09T09:00'],
  ['2027-01-08', '12:00', 0, '2027-01-08T12:00'],
  ['2027-01-08', '12:00', 15, '2027-01-08T11:45'],
  ['2027-01-08', '12:00', 30, '2027-01-08T11:30'],
  ['2027-01-08', '12:00', 45, '2027-01-08T11:15'],
  ['2027-01-08', '12:00', 60, '2027-01-08T11:00'],
  ['2027-01-09', '00:15', 30, '2027-01-08T23:45'],
])('schedules %s %s with lead %i at %s', async (dueDate, dueTime, leadMinutes, expectedTime) => {
  const { store, scheduler } = await createTestApp();

  await store.dispatch(addReminder(buildDraft({ dueDate, dueTime, leadMinutes })));
  await flushPromises();

  expect(scheduler.getScheduledTimes()).toEqual([expectedTime]);
});

it.each([
  ['has no date', {}],
  ['was due yesterday', { dueDate: '2027-01-07', dueTime: '18:00' }],
  ['is due today without a time, after 09:00', { dueDate: '2027-01-08' }],
  ['is due at this instant', { dueDate: '2027-01-08', dueTime: '10:00' }],
  ['is within its lead time', { dueDate: '2027-01-08', dueTime: '10:20', leadMinutes: 30 }],
  ['is completed', { dueDate: '2027-01-09', done: true }],
  ['is deleted', { dueDate: '2027-01-09', deleted: true }],
])('schedules nothing for a reminder that %s', async (_description, fields) => {
  const app = await createTestApp({ reminders: [buildReminder(fields)] });

  expect(countCalls(app, 'schedule')).toBe(0);
});

it('delivers one notification for a reminder due today without a time', async () => {
  const reminders = [buildReminder({ dueDate: '2027-01-08' })];
  const app = await createTestApp({ now: '2027-01-08T08:59', reminders });

  await jest.advanceTimersByTimeAsync(5 * 60_000);
  const { scheduler } = await restartTestApp(app, { now: '2027-01-09T12:00' });

  expect(scheduler.getDeliveryTimes()).toEqual(['2027-01-08T09:00']);
});

describe('daylight saving', () => {
  const timeZone = 'Europe/Berlin';

  it('keeps the wall-clock time across the change', async () => {
    const reminders = [buildReminder({ dueDate: '2027-03-28' })];

    const app = await createTestApp({ timeZone, reminders });

    expect(getAlertInstants(app)).toEqual([new Date('2027-03-28T09:00+02:00')]);
  });

  it('schedules a skipped time once, an hour later', async () => {
    const reminders = [buildReminder({ dueDate: '2027-03-28', dueTime: '02:30' })];

    const { scheduler } = await createTestApp({ timeZone, reminders });

    expect(scheduler.getScheduledTimes()).toEqual(['2027-03-28T03:30']);
  });

  it('keeps an alert that a skipped hour moves past midnight', async () => {
    const { scheduler } = await createTestApp({
      timeZone: 'America/Nuuk',
      now: '2027-03-28T00:10',
      reminders: [buildReminder({ dueDate: '2027-03-27', dueTime: '23:30' })],
    });

    expect(scheduler.getScheduledTimes()).toEqual(['2027-03-28T00:30']);
  });

  it('counts a lead time across the change in elapsed minutes', async () => {
    const reminders = [buildReminder({ dueDate: '2027-03-28', dueTime: '03:15', leadMinutes: 30 })];

    const { scheduler } = await createTestApp({ timeZone, reminders });

    expect(scheduler.getScheduledTimes()).toEqual(['2027-03-28T01:45']);
  });

  it('delivers a repeated time once, also after a launch between its two instants', async () => {
    const reminders = [buildReminder({ dueDate: '2027-10-31', dueTime: '02:30' })];
    const app = await createTestApp({ timeZone, reminders });

    jest.setSystemTime(new Date('2027-10-31T02:10+01:00'));
    const { scheduler } = await restartTestApp(app);
    jest.setSystemTime(new Date('2027-10-31T04:00+01:00'));

    expect(scheduler.getDeliveryTimes()).toEqual(['2027-10-31T02:30']);
  });
});

describe('a time zone change', () => {
  const reminders = [buildReminder({ dueDate: '2027-01-09', dueTime: '10:00' })];

  it('reschedules on the next foreground', async () => {
    const app = await createTestApp({ timeZone: 'Asia/Tokyo', reminders });

    app.timeProvider.timeZone = 'Asia/Singapore';
    await bringToForeground(app);

    expect(getAlertInstants(app)).toEqual([new Date('2027-01-09T10:00+08:00')]);
  });

  it('reschedules within a minute while the app is open', async () => {
    const app = await createTestApp({ timeZone: 'Asia/Tokyo', reminders });

    app.timeProvider.timeZone = 'Asia/Singapore';
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getAlertInstants(app)).toEqual([new Date('2027-01-09T10:00+08:00')]);
  });

  it('reschedules on the next launch', async () => {
    const app = await createTestApp({ timeZone: 'Asia/Tokyo', reminders });

    const restartedApp = await restartTestApp(app, { timeZone: 'Asia/Singapore' });

    expect(getAlertInstants(restartedApp)).toEqual([new Date('2027-01-09T10:00+08:00')]);
  });

  it('cancels an alert whose time has passed in the new zone', async () => {
    const app = await createTestApp({ reminders: [buildTimedReminder()] });

    app.timeProvider.timeZone = 'Asia/Tokyo';
    await bringToForeground(app);

    expect(app.scheduler.getScheduled()).toEqual([]);
  });
});
