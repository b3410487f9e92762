import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

// Each of these formats has a fixed width, so string order equals chronological order.

/** `YYYY-MM-DD` */
export type IsoDate = string;
/** `HH:mm` */
export type ClockTime = string;
/** `YYYY-MM-DDTHH:mm:ss.sssZ` */
export type Timestamp = string;

export interface WallClock {
  readonly date: IsoDate;
  readonly time: ClockTime;
}

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const ISO_DATE_FORMAT = 'YYYY-MM-DD';
export const CLOCK_TIME_FORMAT = 'HH:mm';

/** The range of a stored date. It ends early, so that date arithmetic never reaches a fifth digit. */
export const MIN_DATE: IsoDate = '1000-01-01';
export const MAX_DATE: IsoDate = '8999-12-31';

export function clampDate(date: IsoDate): IsoDate {
  if (date < MIN_DATE) return MIN_DATE;
  return date > MAX_DATE ? MAX_DATE : date;
}

export function toTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}

/** Reads `date` in UTC, where no day is shortened or skipped. */
export function toCalendarDay(date: IsoDate): dayjs.Dayjs {
  return dayjs.utc(date);
}

/** A day that the target month lacks becomes its last: 31 January + 1 month is 28 February. */
export function addToDate(date: IsoDate, amount: number, unit: CalendarUnit): IsoDate {
  return toCalendarDay(date).add(amount, unit).toISOString().slice(0, ISO_DATE_FORMAT.length);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return addToDate(date, dayCount, 'day');
}
