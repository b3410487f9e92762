import { CLOCK_TIME_FORMAT, ISO_DATE_FORMAT, MINUTE_MS, toCalendarDay } from '../calendar';
import type { ClockTime, IsoDate } from '../calendar';
import type { Clock } from '../clock';
import { toWallClock } from '../timeZone';
import { hasDayField } from './dateFields';
import type { DateFields } from './dateFields';
import { resolveDay } from './resolveDay';
import { HOUR_MINUTES, resolveTime } from './resolveTime';

export interface Due {
  dueDate: IsoDate;
  dueTime: ClockTime | null;
}

function toMinutes(time: ClockTime): number {
  return Number(time.slice(0, 2)) * HOUR_MINUTES + Number(time.slice(3));
}

/** Returns the date and time that `fields` mean at `now`, or `null` if they mean none. */
export function resolveDue(fields: DateFields, now: Clock): Due | null {
  const { hourCount, minuteCount } = fields;
  if (fields.isUnsupported) return null;
  const isToday = fields.dayCount === 0 || !hasDayField(fields);

  if ((hourCount ?? minuteCount) !== undefined) {
    if (!isToday || fields.hour !== undefined) return null;
    // Elapsed time differs from wall clock time across a daylight saving change.
    const durationMs = ((hourCount ?? 0) * HOUR_MINUTES + (minuteCount ?? 0)) * MINUTE_MS;
    const { date, time } = toWallClock(now.minuteStartMs + durationMs, now.timeZone);
    return { dueDate: date, dueTime: time };
  }

  if (fields.hour === undefined && !fields.dayPart) {
    const dueDate = resolveDay(fields, now.date, false);
    return dueDate === null ? null : { dueDate, dueTime: null };
  }

  const elapsedMinutes = toMinutes(now.time);
  const minutes = resolveTime(fields, isToday ? elapsedMinutes : null);
  if (minutes === null) return null;
  const date = resolveDay(fields, now.date, minutes > elapsedMinutes);
  if (date === null) return null;

  const due = toCalendarDay(date).add(minutes, 'minute');
  return { dueDate: due.format(ISO_DATE_FORMAT), dueTime: due.format(CLOCK_TIME_FORMAT) };
}
