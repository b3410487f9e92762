import type { Reminder } from '../src/domain/reminder';

let reminderCount = 0;

/** Returns a valid UUID that sorts by `index`. */
export function buildId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  reminderCount += 1;
  return {
    id: buildId(reminderCount),
    text: 'Call the plumber',
    dueDate: null,
    dueTime: null,
    leadMinutes: 0,
    done: false,
    completedAt: null,
    createdAt: '2027-01-01T08:00:00.000Z',
    updatedAt: '2027-01-01T08:00:00.000Z',
    deleted: false,
    deletedAt: null,
    ...overrides,
  };
}

export function buildReminders(count: number): Reminder[] {
  return Array.from({ length: count }, () => buildReminder());
}

export function buildTombstone(reminder: Reminder, deletedAt = reminder.updatedAt): Reminder {
  return { ...reminder, deleted: true, deletedAt, updatedAt: deletedAt };
}
