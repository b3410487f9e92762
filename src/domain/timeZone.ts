import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import { DAY_MS, MINUTE_MS, toTimestamp } from './calendar';
import type { IsoDate, Timestamp, WallClock } from './calendar';
import { createCache } from './createCache';

// The plugin goes through Intl and is slow. It is asked for the offset at the start of each week,
// and about a single instant only in a week during which the offset changes.
dayjs.extend(timezone);

const WEEK_MS = 7 * DAY_MS;
const getCachedOffsetMs = createCache<number>();
const getCachedEpochMs = createCache<number>();

function computeOffsetMs(epochMs: number, timeZone: string): number {
  return dayjs(epochMs).tz(timeZone).utcOffset() * MINUTE_MS;
}

function getWeekOffsetMs(weekIndex: number, timeZone: string): number {
  const key = `${timeZone} ${weekIndex}`;
  return getCachedOffsetMs(key, () => computeOffsetMs(weekIndex * WEEK_MS, timeZone));
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  const weekIndex = Math.floor(epochMs / WEEK_MS);
  const offsetMs = getWeekOffsetMs(weekIndex, timeZone);
  const isConstant = offsetMs === getWeekOffsetMs(weekIndex + 1, timeZone);
  return isConstant ? offsetMs : computeOffsetMs(epochMs, timeZone);
}

export function toWallClock(epochMs: number, timeZone: string): WallClock {
  const localTimestamp = toTimestamp(epochMs + getOffsetMs(epochMs, timeZone));
  return { date: localTimestamp.slice(0, 10), time: localTimestamp.slice(11, 16) };
}

function computeEpochMs(localTime: string, timeZone: string): number {
  const localMs = Date.parse(`${localTime}Z`);
  const offsetMs = getOffsetMs(localMs - DAY_MS, timeZone);
  const isConstant = offsetMs === getOffsetMs(localMs + DAY_MS, timeZone);
  return isConstant ? localMs - offsetMs : dayjs.tz(localTime, timeZone).valueOf();
}

/** A time that daylight saving skips moves forward by the gap; a repeated time is its first. */
export function toEpochMs({ date, time }: WallClock, timeZone: string): number {
  const localTime = `${date}T${time}`;
  return getCachedEpochMs(localTime + timeZone, () => computeEpochMs(localTime, timeZone));
}

export function getStartOfDay(date: IsoDate, timeZone: string): Timestamp {
  return toTimestamp(toEpochMs({ date, time: '00:00' }, timeZone));
}
