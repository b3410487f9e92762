import type { RecurrenceRule, Reminder } from '../../src/domain/reminder';

// The oracle of the property test. It uses Intl and a day-by-day search, and no code of the app.

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const SERIES_ALERT_COUNT = 7;

const formatsByZone = new Map();
const instantsByLocalTime = new Map();

function getOffsetMs(epochMs: number, timeZone: string): number {
  if (!formatsByZone.has(timeZone)) {
    const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
    formatsByZone.set(timeZone, format);
  }
  const offset = formatsByZone.get(timeZone).format(epochMs).split('GMT')[1] || 'Z';
  return -Date.parse(`1970-01-01T00:00${offset}`);
}

/** Returns the first instant that reads `localTime`. A skipped time keeps the earlier offset. */
function findInstant(localTime: string, timeZone: string): number {
  const localMs = Date.parse(`${localTime}Z`);
  const candidates = [localMs - DAY_MS, localMs + DAY_MS].map(
    (nearbyMs) => localMs - getOffsetMs(nearbyMs, timeZone),
  );
  const isMatch = (epochMs: number) => epochMs + getOffsetMs(epochMs, timeZone) === localMs;
  return candidates.find(isMatch) ?? candidates[0];
}

function getAlertTimeMs(date: string, { dueTime, leadMinutes }, timeZone: string): number {
  const localTime = `${date}T${dueTime ?? '09:00'}`;
  const key = localTime + timeZone;
  if (!instantsByLocalTime.has(key)) instantsByLocalTime.set(key, findInstant(localTime, timeZone));
  return instantsByLocalTime.get(key) - (dueTime ? leadMinutes * MINUTE_MS : 0);
}

function isSeriesDay({ frequency, startDate }: RecurrenceRule, dayMs: number): boolean {
  const day = new Date(dayMs);
  const start = new Date(startDate);
  const isMonthEnd = new Date(dayMs + DAY_MS).getUTCDate() === 1;
  const isSameDayOfMonth =
    day.getUTCDate() === start.getUTCDate() ||
    (isMonthEnd && day.getUTCDate() < start.getUTCDate());
  const isMatchByFrequency = {
    daily: true,
    weekdays: day.getUTCDay() >= 1 && day.getUTCDay() <= 5,
    weekly: day.getUTCDay() === start.getUTCDay(),
    monthly: isSameDayOfMonth,
    yearly: isSameDayOfMonth && day.getUTCMonth() === start.getUTCMonth(),
  };
  return day >= start && isMatchByFrequency[frequency];
}

function getAlertTimes(reminder: Reminder, nowMs: number, timeZone: string): number[] {
  const { dueDate, snoozedUntil, recurrenceRule } = reminder;
  if (reminder.done || reminder.deleted || dueDate === null) return [];

  const seriesTimes: number[] = [];
  let dayMs = Date.parse(dueDate);
  while (recurrenceRule && seriesTimes.length < SERIES_ALERT_COUNT) {
    dayMs += DAY_MS;
    if (!isSeriesDay(recurrenceRule, dayMs)) continue;
    const date = new Date(dayMs).toISOString().slice(0, 10);
    const alertTimeMs = getAlertTimeMs(date, recurrenceRule, timeZone);
    if (alertTimeMs > nowMs) seriesTimes.push(alertTimeMs);
  }

  const ownTimeMs = snoozedUntil
    ? Date.parse(snoozedUntil)
    : getAlertTimeMs(dueDate, reminder, timeZone);
  return ownTimeMs > nowMs ? [ownTimeMs, ...seriesTimes] : seriesTimes;
}

/** Returns every future alert of `reminders`, earliest first, without the limit of 50. */
export function getExpectedAlerts(reminders: Reminder[], nowMs: number, timeZone: string) {
  return reminders
    .flatMap((reminder) =>
      getAlertTimes(reminder, nowMs, timeZone).map((alertTimeMs) => ({
        reminderId: reminder.id,
        title: reminder.text,
        alertTimeMs,
      })),
    )
    .sort((first, second) => first.alertTimeMs - second.alertTimeMs);
}
