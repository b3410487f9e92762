import { AndroidCategory, AndroidImportance, AndroidStyle } from '@notifee/react-native';
import type { Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  NotificationLabels,
  ReminderNotification,
} from '../../platform/NotificationScheduler';
import { LAUNCH_SCREEN } from '../../theme/launchScreen';
import { ANDROID_CHANNEL_ID, BODY_PRESS_ID, BUTTON_IDS, IOS_CATEGORY_ID } from './identifiers';

/** A drawable in android/app/src/main/res. */
const ANDROID_SMALL_ICON = 'ic_notification';
/** Latin characters that fit in one line of a title on a narrow phone. */
const MAX_TITLE_WIDTH = 30;
const DOUBLE_WIDTH_PATTERN = /[\u2E80-\uD7AF\uFF01-\uFF60]/g;

function fitsInTitle(text: string): boolean {
  const width = text.length + (text.match(DOUBLE_WIDTH_PATTERN)?.length ?? 0);
  return width <= MAX_TITLE_WIDTH && !text.includes('\n');
}

/** Both systems truncate a title and expand only the body, so a long `title` is swapped with it. */
function arrangeText({ title, body }: ReminderNotification) {
  return fitsInTitle(title) ? { title, body } : { title: body, body: title };
}

/** Notifee parses every text of an Android notification as HTML. */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\r?\n/g, '<br>');
}

export function toNotifeeNotification(
  notification: ReminderNotification,
  labels: NotificationLabels,
): Notification {
  const { id } = notification;
  const { title, body } = arrangeText(notification);
  const data = { ...notification };
  if (Platform.OS === 'ios') {
    return { id, title, body, data, ios: { categoryId: IOS_CATEGORY_ID, sound: 'default' } };
  }

  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data,
    android: {
      channelId: ANDROID_CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      // Android 7 has no channels and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      smallIcon: ANDROID_SMALL_ICON,
      color: LAUNCH_SCREEN.backgroundColor,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
      pressAction: { id: BODY_PRESS_ID },
      actions: BUTTON_IDS.map((buttonId) => ({
        title: escapeHtml(labels[buttonId]),
        pressAction: { id: buttonId },
      })),
    },
  };
}
