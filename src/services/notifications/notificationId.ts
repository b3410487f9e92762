import type { Alert } from '../../domain/alerts';
import type { IsoDate } from '../../domain/calendar';
import { isOpen } from '../../domain/reminder';
import type { Reminder } from '../../domain/reminder';

const SERIES_DATE_SEPARATOR = '@';

/** Changes whenever the reminder is rescheduled, and not with its text or the time zone. */
function getIdPrefix(reminder: Reminder): string {
  const { id, dueDate, dueTime, leadMinutes, snoozedUntil, recurrenceRule } = reminder;
  const fields = [id, dueDate, dueTime, leadMinutes, snoozedUntil, recurrenceRule?.frequency];
  return fields.join('_') + SERIES_DATE_SEPARATOR;
}

export function getNotificationId({ reminder, seriesDate }: Alert): string {
  return getIdPrefix(reminder) + (seriesDate ?? '');
}

/** False once `reminder` has been completed, deleted, snoozed or rescheduled. */
export function isNotificationCurrent(notificationId: string, reminder: Reminder): boolean {
  return isOpen(reminder) && notificationId.startsWith(getIdPrefix(reminder));
}

/** Returns the `seriesDate` of the alert that `notificationId` stands for. */
export function getSeriesDate(notificationId: string): IsoDate | null {
  return notificationId.split(SERIES_DATE_SEPARATOR)[1] || null;
}
