import { selectCompletedSections, selectSections } from '../../src/redux/selectors/listSelectors';
import {
  deleteReminder,
  moveReminderToTomorrow,
  setReminderDone,
} from '../../src/redux/thunks/reminderThunks';
import { syncNow } from '../../src/redux/thunks/syncThunks';
import { buildReminder } from '../buildReminder';
import { createTestApp, readStoredRecords, restartTestApp } from '../createTestApp';
import { importFileWith } from './transferSteps';

const MIN_TIMESTAMP = '1000-01-01T00:00:00.000Z';
const MAX_TIMESTAMP = '8999-12-31T23:59:59.999Z';
const REMINDER = buildReminder();

function buildDailySeries(dueDate, fields = {}) {
  const recurrenceRule = { frequency: 'daily', startDate: dueDate, dueTime: null, leadMinutes: 0 };
  return { ...REMINDER, dueDate, recurrenceRule, ...fields };
}

describe.each([
  ['the first date', buildDailySeries('1000-01-01')],
  ['the last date', buildDailySeries('8999-12-31')],
  ['the first updatedAt', buildDailySeries('2027-01-08', { updatedAt: MIN_TIMESTAMP })],
  ['the last updatedAt', buildDailySeries('2027-01-08', { updatedAt: MAX_TIMESTAMP })],
])('an imported series with %s', (_description, record) => {
  it.each([
    ['completed', setReminderDone(REMINDER.id, true)],
    ['postponed', moveReminderToTomorrow(REMINDER.id)],
    ['deleted', deleteReminder(REMINDER.id)],
  ])('is readable at the launch after it is %s', async (_change, thunk) => {
    const app = await createTestApp();
    await importFileWith(app, [record]);

    await app.store.dispatch(thunk);
    const { store, storage } = await restartTestApp(app);

    expect(store.getState().storage.unreadableCount).toBe(0);
    expect(readStoredRecords(storage).has(REMINDER.id)).toBe(true);
  });
});

it('syncs an edit of a reminder with the last updatedAt', async () => {
  const app = await createTestApp();
  await importFileWith(app, [{ ...REMINDER, updatedAt: MAX_TIMESTAMP }]);
  await app.store.dispatch(syncNow());

  await app.store.dispatch(moveReminderToTomorrow(REMINDER.id));
  await app.store.dispatch(syncNow());

  expect(app.cloudStore.cloud.getRecords()).toMatchObject([{ dueDate: '2027-01-09' }]);
});

it('keeps an edited successor readable when its series has the last createdAt', async () => {
  const app = await createTestApp();
  await importFileWith(app, [buildDailySeries('2027-01-20', { createdAt: MAX_TIMESTAMP })]);
  await app.store.dispatch(setReminderDone(REMINDER.id, true));
  const [{ id }] = app.store.getState().reminders.open;

  await app.store.dispatch(moveReminderToTomorrow(id));
  const { store } = await restartTestApp(app);

  expect(store.getState().reminders.open).toMatchObject([{ id, dueDate: '2027-01-09' }]);
});

it('schedules no alert of a series after the last date', async () => {
  const app = await createTestApp();

  await importFileWith(app, [buildDailySeries('8999-12-30')]);

  expect(app.scheduler.getScheduledTimes()).toEqual(['8999-12-30T09:00', '8999-12-31T09:00']);
});

it('schedules the next alert of a series from the first date', async () => {
  const app = await createTestApp({ timeZone: 'Asia/Tokyo' });

  await importFileWith(app, [buildDailySeries('1000-01-01')]);

  expect(app.scheduler.getScheduledTimes()[0]).toBe('2027-01-09T09:00');
});

describe.each([
  [MIN_TIMESTAMP, 'America/New_York', '0999-12-31'],
  ['2027-01-09T00:00:00.000Z', 'UTC', '2027-01-09'],
  [MAX_TIMESTAMP, 'Asia/Tokyo', '9000-01-01'],
])('a reminder with the completedAt %s in %s', (completedAt, timeZone, date) => {
  const records = [{ ...REMINDER, done: true, completedAt }];

  it('is absent from the list', async () => {
    const app = await createTestApp({ timeZone });

    await importFileWith(app, records);

    expect(selectSections(app.store.getState())).toEqual([]);
  });

  it('is under its local date in Completed', async () => {
    const app = await createTestApp({ timeZone });

    await importFileWith(app, records);

    expect(selectCompletedSections(app.store.getState())).toMatchObject([{ heading: { date } }]);
  });
});
