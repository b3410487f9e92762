import notifee, { AlarmType, AndroidImportance, TriggerType } from '@notifee/react-native';
import type { TimestampTrigger } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Logger } from '../../platform/Logger';
import type {
  NotificationLabels,
  NotificationScheduler,
} from '../../platform/NotificationScheduler';
import { ANDROID_CHANNEL_ID, BUTTON_IDS, IOS_CATEGORY_ID } from './identifiers';
import {
  canScheduleExactAlarms,
  getPermission,
  openSystemSettings,
  requestPermission,
} from './notificationPermission';
import { readNotificationData } from './readNotificationData';
import { subscribeToActions } from './subscribeToActions';
import { toNotifeeNotification } from './toNotifeeNotification';

async function registerLabels(labels: NotificationLabels) {
  if (Platform.OS === 'ios') {
    const actions = BUTTON_IDS.map((id) => ({ id, title: labels[id], foreground: false }));
    await notifee.setNotificationCategories([{ id: IOS_CATEGORY_ID, actions }]);
    return;
  }
  await notifee.createChannel({
    id: ANDROID_CHANNEL_ID,
    name: labels.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

async function createTrigger(timestamp: number): Promise<TimestampTrigger> {
  if (Platform.OS === 'ios') return { type: TriggerType.TIMESTAMP, timestamp };
  // Without the permission, Notifee reports success for an exact alarm and schedules nothing.
  const alarmType = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type: alarmType } };
}

export function createNotifeeScheduler(logger: Logger): NotificationScheduler {
  let currentLabels: NotificationLabels | null = null;

  return {
    requiresRescheduleOnLaunch: Platform.OS === 'android',
    async setLabels(labels) {
      await registerLabels(labels);
      currentLabels = labels;
    },
    async schedule(notification) {
      if (!currentLabels) throw new Error('schedule was called before setLabels.');
      await notifee.createTriggerNotification(
        toNotifeeNotification(notification, currentLabels),
        await createTrigger(notification.alertTimeMs),
      );
    },
    cancel: (ids) => notifee.cancelAllNotifications([...ids]),
    async getPending() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.flatMap(({ notification }) => readNotificationData(notification) ?? []);
    },
    onAction: (handler) => subscribeToActions(handler, logger),
    getPermission,
    requestPermission,
    openSystemSettings,
  };
}
