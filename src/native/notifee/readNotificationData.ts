import type { Notification } from '@notifee/react-native';
import * as v from 'valibot';
import type { ReminderNotification } from '../../platform/NotificationScheduler';

const notificationDataSchema = v.object({
  id: v.string(),
  reminderId: v.string(),
  title: v.string(),
  body: v.string(),
  alertTimeMs: v.number(),
});

/** Returns the value that was passed to `schedule`, or `null` for any other notification. */
export function readNotificationData(notification?: Notification): ReminderNotification | null {
  const result = v.safeParse(notificationDataSchema, notification?.data);
  return result.success ? result.output : null;
}
