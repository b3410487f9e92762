import type { DateFields, DayPart } from './dateFields';

export const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

const DEFAULT_HOURS: Record<DayPart, number | null> = {
  dawn: null,
  morning: 9,
  noon: 12,
  afternoon: 15,
  evening: 18,
  night: 20,
};
/** "At 6" is 18:00, and "at 7" is 07:00. */
const LAST_IMPLIED_AFTERNOON_HOUR = 6;
/** "5 at night" is 05:00, and "6 at night" is 18:00. */
const LAST_NIGHT_HOUR = 5;

/** `hour` is 1 to 12. A result of 24 or more lies on the following day. */
function applyDayPart(hour: number, dayPart: DayPart, isToday: boolean): number {
  switch (dayPart) {
    case 'dawn':
      return hour % 12;
    case 'morning':
      return hour;
    case 'noon':
      return hour <= LAST_IMPLIED_AFTERNOON_HOUR ? hour + 12 : hour;
    case 'afternoon':
      return (hour % 12) + 12;
    case 'evening':
      return hour + 12;
    case 'night':
      if (hour > LAST_NIGHT_HOUR) return hour + 12;
      return isToday ? hour + 24 : hour;
  }
}

/**
 * Returns the minutes from the start of the stated day, or `null` for an impossible time.
 * `elapsedMinutes` is the current time of day if that day is today or unstated, otherwise `null`.
 */
export function resolveTime(fields: DateFields, elapsedMinutes: number | null): number | null {
  const { dayPart, meridiem, minutesBefore } = fields;
  if (fields.hour === undefined) {
    const defaultHour = dayPart ? DEFAULT_HOURS[dayPart] : null;
    return defaultHour === null ? null : defaultHour * HOUR_MINUTES;
  }

  // "Quarter to 1" is 12:45.
  const hour = minutesBefore ? fields.hour - 1 || 12 : fields.hour;
  const minute = minutesBefore ? HOUR_MINUTES - minutesBefore : (fields.minute ?? 0);
  const toMinutes = (resolvedHour: number) => resolvedHour * HOUR_MINUTES + minute;
  if (hour < 0 || minute >= HOUR_MINUTES || toMinutes(hour) > DAY_MINUTES) return null;
  if (hour > 12) return meridiem === 'am' ? null : toMinutes(hour);

  const isToday = elapsedMinutes !== null;
  if (meridiem === 'pm') return toMinutes((hour % 12) + 12);
  if (meridiem === 'am' || hour === 0) {
    const isTonight = isToday && dayPart === 'night';
    return toMinutes((hour % 12) + (isTonight ? 24 : 0));
  }
  if (dayPart) return toMinutes(applyDayPart(hour, dayPart, isToday));
  if (fields.hasLeadingZero || hour === 12) return toMinutes(hour);

  const isOnlyEveningAhead =
    isToday && toMinutes(hour) <= elapsedMinutes && toMinutes(hour + 12) > elapsedMinutes;
  return toMinutes(hour <= LAST_IMPLIED_AFTERNOON_HOUR || isOnlyEveningAhead ? hour + 12 : hour);
}
