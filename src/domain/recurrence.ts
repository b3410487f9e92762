import { addDays, addToDate, toCalendarDay } from './calendar';
import type { CalendarUnit, IsoDate, WallClock } from './calendar';
import { createCache } from './createCache';
import { isPastDue } from './grouping';
import type { Frequency, RecurrenceRule, Schedule } from './reminder';

const FREQUENCY_UNITS: Record<Frequency, CalendarUnit> = {
  daily: 'day',
  weekdays: 'day',
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
};
const SUNDAY = 0;
const SATURDAY = 6;

function isWeekend(date: IsoDate): boolean {
  const weekday = toCalendarDay(date).day();
  return weekday === SATURDAY || weekday === SUNDAY;
}

function computeNextSeriesDate(
  { frequency, startDate }: RecurrenceRule,
  afterDate: IsoDate,
): IsoDate {
  const unit = FREQUENCY_UNITS[frequency];
  // Each date is counted from `startDate`, so 28 February is followed by 31 March.
  let stepCount = Math.max(0, toCalendarDay(afterDate).diff(toCalendarDay(startDate), unit));
  let date = addToDate(startDate, stepCount, unit);
  while (date <= afterDate || (frequency === 'weekdays' && isWeekend(date))) {
    stepCount += 1;
    date = addToDate(startDate, stepCount, unit);
  }
  return date;
}

const getCachedDate = createCache<IsoDate>();

/** Returns the first date of the series that is later than `afterDate`. */
export function getNextSeriesDate(rule: RecurrenceRule, afterDate: IsoDate): IsoDate {
  const key = rule.frequency + rule.startDate + afterDate;
  return getCachedDate(key, () => computeNextSeriesDate(rule, afterDate));
}

/** Returns the first occurrence that is later than `afterDate` and not in the past. */
export function getNextOccurrence(
  rule: RecurrenceRule,
  afterDate: IsoDate,
  now: WallClock,
): Schedule & { dueDate: IsoDate } {
  const { dueTime, leadMinutes } = rule;
  const dueDate = getNextSeriesDate(rule, afterDate < now.date ? addDays(now.date, -1) : afterDate);
  if (!isPastDue({ dueDate, dueTime }, now)) return { dueDate, dueTime, leadMinutes };
  return { dueDate: getNextSeriesDate(rule, dueDate), dueTime, leadMinutes };
}
