import type { TFunction } from 'i18next';
import type { Alert } from '../../domain/alerts';
import type { DateFormatter } from '../../i18n/DateFormatter';
import type { ReminderNotification } from '../../platform/NotificationScheduler';
import { getNotificationId } from './notificationId';

function getBody({ reminder, dueTime, seriesDate }: Alert, t: TFunction, formatter: DateFormatter) {
  if (seriesDate === null && reminder.snoozedUntil !== undefined) return t('notification.snoozed');
  if (dueTime === null) return t('notification.dueToday');
  return t('notification.dueAt', { time: formatter.formatTime(dueTime) });
}

export function createNotification(
  alert: Alert,
  t: TFunction,
  formatter: DateFormatter,
): ReminderNotification {
  return {
    id: getNotificationId(alert),
    reminderId: alert.reminder.id,
    title: alert.reminder.text,
    body: getBody(alert, t, formatter),
    alertTimeMs: alert.alertTimeMs,
  };
}
