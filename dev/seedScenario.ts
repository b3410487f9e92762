import type { IsoDate } from '../src/domain/calendar';
import type { Reminder } from '../src/domain/reminder';
import { toWallClock } from '../src/domain/timeZone';
import type { PlatformServices } from '../src/platform/PlatformServices';
import { buildStorageEntries } from '../test/buildStorageEntries';
import { createSampleReminders } from './createSampleReminders';
import { generateReminders } from './generateReminders';

const SCENARIOS: Record<string, (today: IsoDate, nowMs: number) => Reminder[]> = {
  sample: createSampleReminders,
  empty: () => [],
  large: (_today, nowMs) => generateReminders({ count: 10_000, seed: 1, nowMs }),
};

/** Stores the reminders of `scenario` on its first device. Later devices get them through sync. */
export async function seedScenario(scenario: string, { storage, timeProvider }: PlatformServices) {
  const createReminders = SCENARIOS[scenario];
  if (!createReminders) {
    throw new Error(
      `scenario is "${scenario}"; expected one of ${Object.keys(SCENARIOS).join(', ')}.`,
    );
  }
  const seededKey = `jotbell-${scenario}-seeded`;
  if (localStorage.getItem(seededKey) !== null) return;

  const nowMs = timeProvider.getNowMs();
  const { date } = toWallClock(nowMs, timeProvider.getTimeZone());
  await storage.setMany(buildStorageEntries(createReminders(date, nowMs)));
  localStorage.setItem(seededKey, 'true');
}
