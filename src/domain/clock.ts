import { MINUTE_MS, addDays } from './calendar';
import type { IsoDate, Timestamp, WallClock } from './calendar';
import { getStartOfDay, toWallClock } from './timeZone';

/** The current minute in the device's time zone. */
export interface Clock extends WallClock {
  readonly timeZone: string;
  readonly yesterday: IsoDate;
  readonly tomorrow: IsoDate;
  readonly minuteStartMs: number;
  readonly startOfToday: Timestamp;
  readonly startOfTomorrow: Timestamp;
}

export function createClock(nowMs: number, timeZone: string): Clock {
  const { date, time } = toWallClock(nowMs, timeZone);
  const tomorrow = addDays(date, 1);
  return {
    date,
    time,
    timeZone,
    yesterday: addDays(date, -1),
    tomorrow,
    minuteStartMs: nowMs - (nowMs % MINUTE_MS),
    startOfToday: getStartOfDay(date, timeZone),
    startOfTomorrow: getStartOfDay(tomorrow, timeZone),
  };
}

export function isClockCurrent(clock: Clock, nowMs: number, timeZone: string): boolean {
  const elapsedMs = nowMs - clock.minuteStartMs;
  return clock.timeZone === timeZone && elapsedMs >= 0 && elapsedMs < MINUTE_MS;
}
