import type { Draft } from '../../src/domain/draft';
import type { Reminder } from '../../src/domain/reminder';
import type { NotificationActionType } from '../../src/platform/NotificationScheduler';
import { draftChanged } from '../../src/redux/slices/editorSlice';
import { openReminder, saveDraft } from '../../src/redux/thunks/editorThunks';
import { buildReminder } from '../buildReminder';
import { createTestApp, flushPromises, setLocalTime } from '../createTestApp';
import type { TestApp, TestAppOptions } from '../createTestApp';
import { FakeCloudStore } from '../fakes/FakeCloudStore';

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
  return createTestApp({ cloudStore: new FakeCloudStore(app.cloudStore.cloud) });
}

export async function bringToForeground(app: TestApp) {
  app.lifecycle.setActive(true);
  await flushPromises();
}

/** Changes a reminder as the Editor does. */
export async function editReminder({ store }: TestApp, id: string, patch: Partial<Draft>) {
  store.dispatch(openReminder(id));
  store.dispatch(draftChanged(patch));
  await store.dispatch(saveDraft());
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
