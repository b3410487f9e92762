import type { Reminder } from '../src/domain/reminder';
import type { Settings } from '../src/domain/settings';
import { toEpochMs } from '../src/domain/timeZone';
import type { NotificationPermission } from '../src/platform/NotificationScheduler';
import { createAppStore } from '../src/redux/createAppStore';
import { ReminderRepository } from '../src/storage/ReminderRepository';
import { SETTINGS_KEY } from '../src/storage/storageFormat';
import { buildStorageEntries } from './buildStorageEntries';
import { createFakeServices } from './fakes/createFakeServices';
import type { FakeServices } from './fakes/createFakeServices';
import { FakeCloudStore } from './fakes/FakeCloudStore';
import { FakeStorage } from './fakes/FakeStorage';
import { FakeTimeProvider } from './fakes/FakeTimeProvider';

/** Any other option replaces the fake of the same name. */
export interface TestAppOptions extends Partial<FakeServices> {
  /** Local `YYYY-MM-DDTHH:mm`. */
  now?: string;
  timeZone?: string;
  /** In storage before the launch, and queued for upload. */
  reminders?: readonly Reminder[];
  settings?: Partial<Settings>;
  permission?: NotificationPermission;
}

/** Sets the clock to the local `YYYY-MM-DDTHH:mm` in `timeZone`, without running timers. */
export function setLocalTime(localTime: string, timeZone = 'UTC') {
  const [date = '', time = ''] = localTime.split('T');
  jest.setSystemTime(toEpochMs({ date, time }, timeZone));
}

/** Runs the pending promise callbacks and the timers that are due now. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts the real store and services on fakes, and returns before storage has loaded. */
export function launchTestApp(options: TestAppOptions = {}) {
  const { now, timeZone, reminders = [], settings, permission, ...overrides } = options;
  const timeProvider = overrides.timeProvider ?? new FakeTimeProvider(timeZone);
  const services = { ...createFakeServices(timeProvider), ...overrides };
  if (now) setLocalTime(now, timeProvider.timeZone);
  buildStorageEntries(reminders).forEach((json, key) => services.storage.values.set(key, json));
  if (settings) services.storage.values.set(SETTINGS_KEY, JSON.stringify(settings));
  if (permission) services.scheduler.permission = permission;

  return { ...services, services, store: createAppStore(services) };
}

export type TestApp = ReturnType<typeof launchTestApp>;

/** Launches the real store and services on fakes, without a React tree. */
export async function createTestApp(options: TestAppOptions = {}) {
  const app = launchTestApp(options);
  await flushPromises();
  return app;
}

/** Kills `app` and starts it again on copies of its storage and notifications, without waiting. */
export function relaunchTestApp(app: TestApp, options: TestAppOptions = {}) {
  app.cloudStore.disconnect();
  app.lifecycle.setActive(false);
  const timeProvider =
    options.timeProvider ?? new FakeTimeProvider(options.timeZone ?? app.timeProvider.timeZone);
  return launchTestApp({
    storage: new FakeStorage(app.storage.values),
    cloudStore: new FakeCloudStore(app.cloudStore.cloud),
    scheduler: app.scheduler.copyForRelaunch(timeProvider),
    timeProvider,
    ...options,
  });
}

/** Launches the app again as after a kill, and waits until it is idle. */
export async function restartTestApp(app: TestApp, options: TestAppOptions = {}) {
  const restartedApp = relaunchTestApp(app, options);
  await flushPromises();
  return restartedApp;
}

/** Returns the records that a new launch would read from `storage`, by id. */
export function readStoredRecords(storage: FakeStorage) {
  const repository = new ReminderRepository();
  repository.load(storage.values);
  return repository.getReminders();
}

/** Returns the reminders in `storage`, tombstones included. */
export function readStoredReminders(storage: FakeStorage): Reminder[] {
  return Array.from(readStoredRecords(storage).values(), ({ reminder }) => reminder);
}
