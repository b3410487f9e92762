import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { getPermission, openSystemSettings, requestPermission } from './notificationPermission';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

function setDevice({ system, apiLevel = 34, status, alarm = 'ENABLED', isChannelBlocked = false }) {
  Platform.OS = system;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
    android: { alarm: AndroidNotificationSetting[alarm] },
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  // Notifee's mock lacks this method.
  notifee.openAlarmPermissionSettings = jest.fn();
  await createAsyncStorage('notification-prompt').clear();
});

describe('getPermission', () => {
  it.each([
    ['undetermined', { system: 'ios', status: 'NOT_DETERMINED' }],
    ['granted', { system: 'ios', status: 'AUTHORIZED' }],
    ['denied', { system: 'ios', status: 'DENIED' }],
    ['undetermined', { system: 'android', status: 'DENIED', apiLevel: 33 }],
    ['denied', { system: 'android', status: 'DENIED', apiLevel: 32 }],
    ['granted', { system: 'android', status: 'AUTHORIZED' }],
    ['inexact', { system: 'android', status: 'AUTHORIZED', alarm: 'DISABLED' }],
    ['denied', { system: 'android', status: 'AUTHORIZED', isChannelBlocked: true }],
  ])('returns %s for %j', async (expected, device) => {
    setDevice(device);

    expect(await getPermission()).toBe(expected);
  });

  it("returns denied after Android's prompt was refused", async () => {
    setDevice({ system: 'android', status: 'DENIED' });

    await requestPermission();

    expect(await getPermission()).toBe('denied');
  });
});

describe('requestPermission', () => {
  it("returns the user's answer to the prompt", async () => {
    setDevice({ system: 'ios', status: 'NOT_DETERMINED' });
    notifee.requestPermission.mockImplementationOnce(async () =>
      setDevice({ system: 'ios', status: 'AUTHORIZED' }),
    );

    expect(await requestPermission()).toBe('granted');
  });
});

describe('openSystemSettings', () => {
  it("opens the app's settings on iOS", async () => {
    setDevice({ system: 'ios', status: 'DENIED' });

    await openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('opens the notification settings while Android blocks notifications', async () => {
    setDevice({ system: 'android', status: 'DENIED', alarm: 'DISABLED' });

    await openSystemSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalled();
  });

  it('opens the alarm settings while Android blocks only exact alarms', async () => {
    setDevice({ system: 'android', status: 'AUTHORIZED', alarm: 'DISABLED' });

    await openSystemSettings();

    expect(notifee.openAlarmPermissionSettings).toHaveBeenCalled();
  });
});
