import { MAX_DATE, MINUTE_MS, addDays } from './calendar';
import type { ClockTime, IsoDate } from './calendar';
import type { Clock } from './clock';
import { countDueBy } from './grouping';
import { getNextSeriesDate } from './recurrence';
import type { Reminder, Schedule } from './reminder';
import { toEpochMs } from './timeZone';

/** The alert time of a reminder that has a date and no time. */
export const UNTIMED_ALERT_TIME = '09:00';
/** An open occurrence also alerts for this many later ones, so that missing it silences nothing. */
const SERIES_ALERT_COUNT = 7;

export interface Alert {
  reminder: Reminder;
  alertTimeMs: number;
  dueTime: ClockTime | null;
  /** The date of a later occurrence of the series; `null` for the reminder's own alert. */
  seriesDate: IsoDate | null;
}

function getAlertTimeMs(
  date: IsoDate,
  { dueTime, leadMinutes }: Omit<Schedule, 'dueDate'>,
  timeZone: string,
): number {
  if (dueTime === null) return toEpochMs({ date, time: UNTIMED_ALERT_TIME }, timeZone);
  return toEpochMs({ date, time: dueTime }, timeZone) - leadMinutes * MINUTE_MS;
}

/** Returns the alerts of the open `reminder` after `nowMs`: its own, then those of its series. */
export function getUpcomingAlerts(
  reminder: Reminder,
  { timeZone, yesterday }: Clock,
  nowMs: number,
  lastSeriesDate: IsoDate = MAX_DATE,
): Alert[] {
  const { dueDate, dueTime, snoozedUntil, recurrenceRule: rule } = reminder;
  if (dueDate === null) return [];

  const ownTimeMs = snoozedUntil
    ? Date.parse(snoozedUntil)
    : getAlertTimeMs(dueDate, reminder, timeZone);
  const ownAlerts =
    ownTimeMs > nowMs ? [{ reminder, alertTimeMs: ownTimeMs, dueTime, seriesDate: null }] : [];
  if (!rule) return ownAlerts;

  const seriesAlerts: Alert[] = [];
  let seriesDate = getNextSeriesDate(rule, dueDate > yesterday ? dueDate : yesterday);
  while (seriesAlerts.length < SERIES_ALERT_COUNT && seriesDate <= lastSeriesDate) {
    const alertTimeMs = getAlertTimeMs(seriesDate, rule, timeZone);
    if (alertTimeMs > nowMs) {
      seriesAlerts.push({ reminder, alertTimeMs, dueTime: rule.dueTime, seriesDate });
    }
    seriesDate = getNextSeriesDate(rule, seriesDate);
  }
  return [...ownAlerts, ...seriesAlerts];
}

/** Returns a date after which no occurrence has one of the earliest `alertCount` alerts. */
function getLastRelevantDate(open: readonly Reminder[], clock: Clock, alertCount: number): IsoDate {
  let futureAlertCount = 0;
  // A reminder due after tomorrow has an alert in the future, unless a snooze replaces it.
  for (const { dueDate, snoozedUntil } of open.slice(countDueBy(open, clock.tomorrow))) {
    if (dueDate === null) break;
    if (snoozedUntil === undefined) futureAlertCount += 1;
    // A lead time can move an alert of the next day to before midnight.
    if (futureAlertCount === alertCount) return addDays(dueDate, 1);
  }
  return MAX_DATE;
}

/** Returns the earliest `alertCount` alerts of `open`, which is in `compareBySchedule` order. */
export function getEarliestAlerts(
  open: readonly Reminder[],
  clock: Clock,
  nowMs: number,
  alertCount: number,
): Alert[] {
  const lastDate = getLastRelevantDate(open, clock, alertCount);
  const isCandidate = ({ dueDate, snoozedUntil, recurrenceRule }: Reminder) => {
    if (snoozedUntil !== undefined) return true;
    if (dueDate === null || dueDate > lastDate) return false;
    // Daylight saving can move yesterday's alert past midnight: Nuuk skips 23:00 to 23:59.
    return dueDate >= clock.yesterday || recurrenceRule !== undefined;
  };
  return open
    .filter(isCandidate)
    .flatMap((reminder) => getUpcomingAlerts(reminder, clock, nowMs, lastDate))
    .sort((first, second) => first.alertTimeMs - second.alertTimeMs)
    .slice(0, alertCount);
}
