import { buildReminder } from '../../test/buildReminder';
import { buildStorageEntries } from '../../test/buildStorageEntries';
import { flushPromises, readStoredReminders } from '../../test/createTestApp';
import { FakeStorage } from '../../test/fakes/FakeStorage';
import { adaptAsyncStorage } from '../storage/adaptAsyncStorage';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));
// A background launch uses none of these.
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('../App', () => ({}));

/** Runs index.js with one reminder in storage, due tomorrow at 09:00, and mounts nothing. */
async function launchInBackground() {
  jest.resetModules();
  const notifee = jest.requireMock('@notifee/react-native').default;
  const { createAsyncStorage } = jest.requireMock('@react-native-async-storage/async-storage');
  const { getTimeZone } = jest.requireMock('react-native-localize');
  const { AppRegistry } = jest.requireActual('react-native');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const storage = adaptAsyncStorage(createAsyncStorage('jotbell'));
  await storage.setMany(buildStorageEntries([buildReminder({ dueDate: '2027-01-09' })]));
  getTimeZone.mockReturnValue('UTC');

  jest.requireActual('../../index');
  await flushPromises();
  return { notifee, storage, getTimeZone, tasks: new Map(registerHeadlessTask.mock.calls) };
}

it('stores Done before the background event resolves', async () => {
  const { notifee, storage } = await launchInBackground();
  const [notification] = notifee.createTriggerNotification.mock.lastCall;
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await handleEvent({
    type: notifee.EventType.ACTION_PRESS,
    detail: { notification, pressAction: { id: 'done' } },
  });

  const reminders = readStoredReminders(new FakeStorage(await storage.getAll()));
  expect(reminders).toMatchObject([{ done: true }]);
});

it('reschedules for the new time zone before the headless task resolves', async () => {
  const { notifee, getTimeZone, tasks } = await launchInBackground();
  const runTask = tasks.get('ReconcileNotifications')();
  getTimeZone.mockReturnValue('Asia/Tokyo');

  await runTask();

  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(trigger.timestamp).toBe(Date.parse('2027-01-09T09:00+09:00'));
});
