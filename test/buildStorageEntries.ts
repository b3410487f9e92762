import type { Reminder } from '../src/domain/reminder';
import { ReminderRepository } from '../src/storage/ReminderRepository';

/** Returns the storage entries of `reminders` as saved on this device and not yet uploaded. */
export function buildStorageEntries(reminders: readonly Reminder[]): Map<string, string> {
  const { entries } = new ReminderRepository().applyChanges({ queued: reminders });
  return new Map([...entries].filter((entry): entry is [string, string] => entry[1] !== null));
}
