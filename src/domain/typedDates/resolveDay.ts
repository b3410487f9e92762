import { ISO_DATE_FORMAT, addDays, addToDate, toCalendarDay } from '../calendar';
import type { IsoDate } from '../calendar';
import type { DateFields } from './dateFields';

const WEEK_DAYS = 7;
const YEAR_MONTHS = 12;
/** Leap years are at most 8 years apart. */
const MAX_SEARCH_STEP_COUNT = 8;

/** 0 is Monday. */
function getWeekday(date: IsoDate): number {
  return (toCalendarDay(date).day() + WEEK_DAYS - 1) % WEEK_DAYS;
}

/** Returns the first date from `today` on with `day` and the month and year that `fields` state. */
function resolveDayOfMonth(day: number, fields: DateFields, today: IsoDate): IsoDate | null {
  const { year, yearOffset, month, monthOffset } = fields;
  const hasYear = year !== undefined || yearOffset !== undefined;
  if (hasYear && month === undefined) return null;

  const currentMonth = toCalendarDay(today).startOf('month');
  const yearDistance = year === undefined ? (yearOffset ?? 0) : year - currentMonth.year();
  const monthDistance = month === undefined ? (monthOffset ?? 0) : month - 1 - currentMonth.month();
  const firstMonth = currentMonth.add(yearDistance * YEAR_MONTHS + monthDistance, 'month');

  const stepCount = hasYear || monthOffset !== undefined ? 0 : MAX_SEARCH_STEP_COUNT;
  for (let step = 0; step <= stepCount; step++) {
    const candidate = firstMonth.add(step, month === undefined ? 'month' : 'year').date(day);
    const date = candidate.format(ISO_DATE_FORMAT);
    // A day that the month lacks overflows into the next month.
    if (candidate.date() === day && date >= today) return date;
  }
  return null;
}

function resolveWeekday(
  weekday: number,
  fields: DateFields,
  today: IsoDate,
  isTimeAhead: boolean,
): IsoDate {
  const { weekOffset, occurrence } = fields;
  const distance = weekday - getWeekday(today);
  if (weekOffset !== undefined) return addDays(today, weekOffset * WEEK_DAYS + distance);

  const includesToday = occurrence ? occurrence === 'current' : isTimeAhead;
  const isThisWeek = distance > 0 || (distance === 0 && includesToday);
  return addDays(today, isThisWeek ? distance : distance + WEEK_DAYS);
}

function findDay(fields: DateFields, today: IsoDate, isTimeAhead: boolean): IsoDate | null {
  const { day, weekday, weekOffset, dayCount, weekCount, monthCount, yearCount } = fields;
  if (day === undefined && (fields.monthOffset ?? fields.yearOffset) !== undefined) return null;

  if ((dayCount ?? weekCount ?? monthCount ?? yearCount) !== undefined) {
    const totalMonths = (yearCount ?? 0) * YEAR_MONTHS + (monthCount ?? 0);
    const totalDays = (weekCount ?? weekOffset ?? 0) * WEEK_DAYS + (dayCount ?? 0);
    const date = addDays(addToDate(today, totalMonths, 'month'), totalDays);
    return day === undefined || date === resolveDayOfMonth(day, fields, today) ? date : null;
  }
  if (day !== undefined) return resolveDayOfMonth(day, fields, today);
  if (weekday !== undefined) return resolveWeekday(weekday, fields, today, isTimeAhead);
  if (weekOffset !== undefined) return addDays(today, weekOffset * WEEK_DAYS);
  // "This week" names no day.
  if (fields.occurrence) return null;
  return isTimeAhead ? today : addDays(today, 1);
}

/**
 * Returns the day that `fields` state or imply, or `null` if it is impossible, past or at odds
 * with the stated weekday. `isTimeAhead` is whether they state a time that today has not reached.
 */
export function resolveDay(
  fields: DateFields,
  today: IsoDate,
  isTimeAhead: boolean,
): IsoDate | null {
  const date = findDay(fields, today, isTimeAhead);
  if (date === null || fields.weekday === undefined) return date;
  return getWeekday(date) === fields.weekday ? date : null;
}
