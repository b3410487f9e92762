import { DAY_MS, addDays, toTimestamp } from '../src/domain/calendar';
import type { IsoDate } from '../src/domain/calendar';
import { EMPTY_DRAFT, createReminderFromDraft } from '../src/domain/draft';
import type { Draft } from '../src/domain/draft';
import type { Reminder } from '../src/domain/reminder';
import { buildId } from '../test/buildReminder';

interface Sample extends Partial<Draft> {
  dueInDays?: number;
  completedDaysAgo?: number;
}

const SAMPLES: Sample[] = [
  { text: 'Return the library books', dueInDays: -1 },
  { text: 'Call the plumber', dueInDays: 0, dueTime: '11:00', leadMinutes: 30 },
  { text: 'Pick up the parcel', dueInDays: 0, dueTime: '18:30' },
  { text: 'Renew the permit at example.org', dueInDays: 0 },
  { text: 'Water the plants', dueInDays: 0, completedDaysAgo: 0 },
  { text: 'Farmers’ market', dueInDays: 1, dueTime: '09:30', frequency: 'weekly' },
  { text: 'Send the tax form', dueInDays: 6 },
  { text: 'Dentist', dueInDays: 13, dueTime: '15:00', leadMinutes: 60 },
  { text: 'Try the new café by the station' },
  { text: 'Buy batteries for the smoke alarm' },
  { text: 'Book the train tickets', dueInDays: -1, completedDaysAgo: 1 },
  { text: 'Pay the electricity bill', dueInDays: -3, completedDaysAgo: 3 },
];

const SAMPLE_AGE_MS = 7 * DAY_MS;

export function createSampleReminders(today: IsoDate, nowMs: number): Reminder[] {
  return SAMPLES.map(({ dueInDays, completedDaysAgo, ...fields }, index) => {
    const dueDate = dueInDays === undefined ? null : addDays(today, dueInDays);
    const draft = { ...EMPTY_DRAFT, ...fields, dueDate };
    const reminder = createReminderFromDraft(buildId(index), draft, nowMs - SAMPLE_AGE_MS);
    if (completedDaysAgo === undefined) return reminder;
    return { ...reminder, done: true, completedAt: toTimestamp(nowMs - completedDaysAgo * DAY_MS) };
  });
}
