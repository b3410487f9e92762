import type { TFunction } from 'i18next';
import type { Alert } from '../../domain/alerts';
import { createCache } from '../../domain/createCache';
import type { DateFormatter } from '../../i18n/DateFormatter';
import type { ReminderNotification } from '../../platform/NotificationScheduler';
import { getNotificationId } from './notificationId';

/** Turns alerts into notifications in one language and clock format. */
export class NotificationFactory {
  /** Without a JIT, translating 50 bodies takes longer than the rest of a reconciliation. */
  private readonly getCachedBody = createCache<string>();

  constructor(
    private readonly t: TFunction,
    readonly formatter: DateFormatter,
  ) {}

  createNotification(alert: Alert): ReminderNotification {
    return {
      id: getNotificationId(alert),
      reminderId: alert.reminder.id,
      title: alert.reminder.text,
      body: this.getBody(alert),
      alertTimeMs: alert.alertTimeMs,
    };
  }

  private getBody({ reminder, dueTime, seriesDate }: Alert): string {
    const { t, formatter, getCachedBody } = this;
    if (seriesDate === null && reminder.snoozedUntil) return t('notification.snoozed');
    if (dueTime === null) return getCachedBody('untimed', () => t('notification.dueToday'));
    return getCachedBody(dueTime, () =>
      t('notification.dueAt', { time: formatter.formatTime(dueTime) }),
    );
  }
}
