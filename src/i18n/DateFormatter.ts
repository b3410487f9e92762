import dayjs from 'dayjs';
import 'dayjs/locale/ar';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/it';
import 'dayjs/locale/ja';
import 'dayjs/locale/ko';
import 'dayjs/locale/pt-br';
import 'dayjs/locale/tr';
import 'dayjs/locale/uk';
import 'dayjs/locale/zh';
import advancedFormat from 'dayjs/plugin/advancedFormat';
import type { TFunction } from 'i18next';
import { addDays, toCalendarDay } from '../domain/calendar';
import type { ClockTime, IsoDate } from '../domain/calendar';
import { NOON_HOUR } from '../domain/clockDigits';
import type { Language } from '../domain/language';
import type { ClockFormat } from '../domain/settings';
import { getI18n } from './getI18n';

// Adds the token `Do`, for the French "1er janvier".
dayjs.extend(advancedFormat);

type DateStyle = 'compactDate' | 'shortDate' | 'longDate';

const YEAR_LENGTH = 4;

/** dayjs's `pt` locale omits the accent of "sáb". */
function getDayjsLocale(language: Language): string {
  return language === 'pt' ? 'pt-br' : language;
}

/** Japanese counts each half of the day from 0 (午後0:30); the other languages count from 12. */
function toTwelveHour(hour: number, language: Language): number {
  const halfDayHour = hour % NOON_HOUR;
  return halfDayHour === 0 && language !== 'ja' ? NOON_HOUR : halfDayHour;
}

/** Formats wall-clock values in one language and clock format, relative to `today`. */
export class DateFormatter {
  private readonly t: TFunction;
  private readonly relativeDayNames: ReadonlyMap<IsoDate, string>;

  constructor(
    private readonly language: Language,
    private readonly clockFormat: ClockFormat,
    private readonly today: IsoDate,
  ) {
    this.t = getI18n(language).t;
    this.relativeDayNames = new Map([
      [addDays(today, -1), this.t('common.yesterday')],
      [today, this.t('common.today')],
      [addDays(today, 1), this.t('common.tomorrow')],
    ]);
  }

  /** The meridiem comes from the translations: dayjs's Arabic labels 12:30 as morning. */
  formatTime(time: ClockTime): string {
    if (this.clockFormat === '24h') return time;
    const hour = Number(time.slice(0, 2));
    const key = hour < NOON_HOUR ? 'formats.timeBeforeNoon' : 'formats.timeAfterNoon';
    return this.t(key, { time: `${toTwelveHour(hour, this.language)}${time.slice(2)}` });
  }

  formatWeekday(date: IsoDate): string {
    return this.formatPattern(date, 'dddd');
  }

  formatDayAndMonth(date: IsoDate): string {
    return this.formatPattern(date, this.t('formats.dayAndMonth'));
  }

  /** Includes the year when it is not the current one. */
  formatDate(date: IsoDate, style: DateStyle): string {
    const isCurrentYear = date.startsWith(this.today.slice(0, YEAR_LENGTH));
    const pattern = this.t(isCurrentYear ? `formats.${style}` : `formats.${style}WithYear`);
    return this.formatPattern(date, pattern);
  }

  /** Returns "Yesterday", "Today" or "Tomorrow" where one applies, and the date otherwise. */
  formatRelativeDate(date: IsoDate, style: DateStyle): string {
    return this.relativeDayNames.get(date) ?? this.formatDate(date, style);
  }

  /** Returns "Today, 8 January" or "Thursday, 14 January". */
  formatNamedDate(date: IsoDate): string {
    const dayName = this.relativeDayNames.get(date);
    if (dayName === undefined) return this.formatDate(date, 'longDate');
    return this.t('formats.dayAndDetail', { day: dayName, detail: this.formatDayAndMonth(date) });
  }

  formatDateAndTime(date: IsoDate, time: ClockTime | null, style: DateStyle): string {
    const day = this.formatRelativeDate(date, style);
    if (time === null) return day;
    return this.t('formats.dayAndDetail', { day, detail: this.formatTime(time) });
  }

  private formatPattern(date: IsoDate, pattern: string): string {
    const text = toCalendarDay(date).locale(getDayjsLocale(this.language)).format(pattern);
    return text.charAt(0).toUpperCase() + text.slice(1);
  }
}
