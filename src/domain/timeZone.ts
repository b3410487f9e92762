import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import { CLOCK_TIME_FORMAT, ISO_DATE_FORMAT, toTimestamp } from './calendar';
import type { IsoDate, Timestamp, WallClock } from './calendar';
import { createCache } from './createCache';

// The plugin goes through Intl and is slow: do not call this module once per reminder.
dayjs.extend(timezone);

const getCachedEpochMs = createCache<number>();

export function toWallClock(epochMs: number, timeZone: string): WallClock {
  const zonedTime = dayjs(epochMs).tz(timeZone);
  return { date: zonedTime.format(ISO_DATE_FORMAT), time: zonedTime.format(CLOCK_TIME_FORMAT) };
}

/** A time that daylight saving skips moves forward by the gap; a repeated time is its first. */
export function toEpochMs({ date, time }: WallClock, timeZone: string): number {
  const localTime = `${date}T${time}`;
  return getCachedEpochMs(localTime + timeZone, () => dayjs.tz(localTime, timeZone).valueOf());
}

export function getStartOfDay(date: IsoDate, timeZone: string): Timestamp {
  return toTimestamp(toEpochMs({ date, time: '00:00' }, timeZone));
}
