import { MINUTE_MS, addDays } from './calendar';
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
const LAST_DATE = '9999-12-31';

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
  lastSeriesDate: IsoDate = LAST_DATE,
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
  // Each of these has an alert in the future.
  const laterReminders = open
    .slice(countDueBy(open, clock.tomorrow))
    .filter(({ snoozedUntil }) => snoozedUntil === undefined);
  const dueDate = laterReminders[alertCount - 1]?.dueDate;
  // A lead time can move an alert of the next day to before midnight.
  return dueDate ? addDays(dueDate, 1) : LAST_DATE;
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
    return dueDate >= clock.date || recurrenceRule !== undefined;
  };
  return open
    .filter(isCandidate)
    .flatMap((reminder) => getUpcomingAlerts(reminder, clock, nowMs, lastDate))
    .sort((first, second) => first.alertTimeMs - second.alertTimeMs)
    .slice(0, alertCount);
}
