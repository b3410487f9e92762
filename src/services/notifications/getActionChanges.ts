import type { Clock } from '../../domain/clock';
import { completeReminder } from '../../domain/completion';
import type { CompletionContext } from '../../domain/completion';
import { isOpen } from '../../domain/reminder';
import type { Reminder } from '../../domain/reminder';
import { snoozeReminder, updateReminder } from '../../domain/reminderEdits';
import type { NotificationAction } from '../../platform/NotificationScheduler';
import { getSeriesDate, isNotificationCurrent } from './notificationId';

interface ActionContext extends CompletionContext {
  now: Clock;
  snoozeMinutes: number;
}

/** Returns the records that a notification's button changes. A second delivery changes none. */
export function getActionChanges(action: NotificationAction, context: ActionContext): Reminder[] {
  const { type, notificationId, reminderId } = action;
  const { now, nowMs, snoozeMinutes, findReminder } = context;
  const reminder = findReminder(reminderId);
  if (!reminder || !isOpen(reminder)) return [];
  // Snooze or Tomorrow on an outdated notification would revert the newer schedule.
  if (!isNotificationCurrent(notificationId, reminder)) {
    return type === 'done' ? completeReminder(reminder, context) : [];
  }

  switch (type) {
    case 'done': {
      // Done on the alert of a later occurrence completes that one, and skips those missed.
      const dueDate = getSeriesDate(notificationId) ?? reminder.dueDate;
      return completeReminder({ ...reminder, dueDate }, context);
    }
    case 'snooze':
      return [snoozeReminder(reminder, snoozeMinutes, nowMs)];
    case 'tomorrow':
      if (reminder.dueDate === now.tomorrow) return [];
      return [updateReminder(reminder, { dueDate: now.tomorrow }, nowMs)];
    case 'open':
      return [];
  }
}
