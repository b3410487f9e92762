import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import type { NotificationPermission } from '../../platform/NotificationScheduler';
import { ANDROID_CHANNEL_ID } from './identifiers';

/** Android 13, the first version with a prompt for `POST_NOTIFICATIONS`. */
const FIRST_API_LEVEL_WITH_PROMPT = 33;
const HAS_PROMPTED_KEY = 'hasPrompted';

/** Android's backup rules exclude this database by name: a new device has not shown the prompt. */
const promptStorage = createAsyncStorage('notification-prompt');

/** Android reports `DENIED` both before its prompt and after a refusal. */
async function isAndroidPromptAvailable(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < FIRST_API_LEVEL_WITH_PROMPT) return false;
  return (await promptStorage.getItem(HAS_PROMPTED_KEY)) === null;
}

/** Always true on iOS and before Android 12. */
export async function canScheduleExactAlarms(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

export async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return (await isAndroidPromptAvailable()) ? 'undetermined' : 'denied';
  }
  if (await notifee.isChannelBlocked(ANDROID_CHANNEL_ID)) return 'denied';
  return (await canScheduleExactAlarms()) ? 'granted' : 'inexact';
}

export async function requestPermission(): Promise<NotificationPermission> {
  await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  if (Platform.OS === 'android') await promptStorage.setItem(HAS_PROMPTED_KEY, 'true');
  return getPermission();
}

export async function openSystemSettings(): Promise<void> {
  if (Platform.OS === 'ios') return Linking.openSettings();
  if ((await getPermission()) === 'inexact') return notifee.openAlarmPermissionSettings();
  return notifee.openNotificationSettings();
}
