import type { Reminder } from '../../src/domain/reminder';
import type { NotificationActionType } from '../../src/platform/NotificationScheduler';
import { deleteReminder, setReminderDone } from '../../src/redux/thunks/reminderThunks';
import { buildReminder } from '../buildReminder';
import { createTestApp, flushPromises, setLocalTime } from '../createTestApp';
import type { TestApp, TestAppOptions } from '../createTestApp';
import { launchDevice } from '../sync/syncFixtures';

export const CLOSING_CHANGES = [
  ['completed', (id: string) => setReminderDone(id, true)],
  ['deleted', deleteReminder],
];

/** Returns a reminder that is due at 11:00 today, one hour after the tests start. */
export function buildTimedReminder(overrides: Partial<Reminder> = {}): Reminder {
  return buildReminder({ dueDate: '2027-01-08', dueTime: '11:00', ...overrides });
}

/** Launches an app that has one reminder, then moves the clock to its delivery at 11:00. */
export async function createAlertedApp(options: TestAppOptions = {}) {
  const reminder = buildTimedReminder();
  const app = await createTestApp({ reminders: [reminder], ...options });
  const [notification] = app.scheduler.getScheduled();
  setLocalTime('2027-01-08T11:00');
  return { ...app, reminder, notification };
}

export function createSecondDevice(app: TestApp) {
  return launchDevice(app.cloudStore.cloud);
}

export async function bringToForeground(app: TestApp) {
  app.lifecycle.setActive(true);
  await flushPromises();
}

export async function pressOnLatestNotification(app: TestApp, type: NotificationActionType) {
  const notification = app.scheduler.getDelivered().at(-1);
  if (!notification) throw new Error('No notification has been delivered.');
  await app.scheduler.fireAction(type, notification);
  await flushPromises();
}

export function countCalls({ scheduler }: TestApp, methodName: string): number {
  return scheduler.calls.filter((call) => call.methodName === methodName).length;
}
