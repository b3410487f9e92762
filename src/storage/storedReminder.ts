import type { Reminder } from '../domain/reminder';
import { isJsonObject, isReminder } from '../domain/reminderSchema';

/** A reminder with its local-only fields. They share one storage key, so they change atomically. */
export interface StoredReminder {
  readonly reminder: Reminder;
  /** The notifications that this device has scheduled for it, pending or delivered. */
  readonly notificationIds: readonly string[];
  /** Orders the upload queue. `null` means that the cloud has held this version. */
  readonly queueSequence: number | null;
}

export function isStoredReminder(value: unknown): value is StoredReminder {
  return (
    isJsonObject(value) &&
    isReminder(value.reminder) &&
    Array.isArray(value.notificationIds) &&
    (value.queueSequence === null || typeof value.queueSequence === 'number')
  );
}
