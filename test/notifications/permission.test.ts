import { enableNotifications } from '../../src/redux/thunks/notificationThunks';
import { addReminder } from '../../src/redux/thunks/reminderThunks';
import { buildDraft } from '../buildDraft';
import { createTestApp, readStoredReminders } from '../createTestApp';
import { bringToForeground, buildTimedReminder, countCalls } from './notificationSteps';

const reminders = [buildTimedReminder()];

it.each([
  ['granted', 1],
  ['inexact', 1],
  ['denied', 0],
  ['undetermined', 0],
])('with the permission %s, schedules %i of 1 alerts', async (permission, expectedCount) => {
  const { scheduler } = await createTestApp({ reminders, permission });

  expect(scheduler.getScheduled()).toHaveLength(expectedCount);
});

it('saves a dated reminder while the permission is denied', async () => {
  const { store, storage } = await createTestApp({ permission: 'denied' });

  await store.dispatch(addReminder(buildDraft({ dueDate: '2027-01-09' })));

  expect(readStoredReminders(storage)).toMatchObject([{ dueDate: '2027-01-09' }]);
});

it('schedules every alert once the permission is granted in the system settings', async () => {
  const app = await createTestApp({
    reminders: [buildTimedReminder(), buildTimedReminder({ dueDate: '2027-01-09' })],
    permission: 'denied',
  });

  app.scheduler.permission = 'granted';
  await bringToForeground(app);

  expect(app.scheduler.getScheduledTimes()).toEqual(['2027-01-08T11:00', '2027-01-09T11:00']);
});

it.each([
  ['inexact', 'granted'],
  ['granted', 'inexact'],
])('sets an alarm again when the permission goes from %s to %s', async (permission, next) => {
  const app = await createTestApp({ reminders, permission });

  app.scheduler.permission = next;
  await bringToForeground(app);

  expect(countCalls(app, 'schedule')).toBe(2);
});

it('logs a system prompt that fails', async () => {
  const { store, scheduler, logger } = await createTestApp({ permission: 'undetermined' });
  scheduler.shouldFail = ({ methodName }) => methodName === 'requestPermission';

  await store.dispatch(enableNotifications());

  expect(logger.warnings).toMatchObject([{ message: 'Enabling notifications failed.' }]);
});
