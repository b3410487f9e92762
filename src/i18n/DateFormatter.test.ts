import { addDays } from '../domain/calendar';
import { LANGUAGES } from '../domain/language';
import { DateFormatter } from './DateFormatter';

const TODAY = '2027-01-08';
const CURRENT_YEAR_DATE = '2027-03-18';
const NEXT_YEAR_DATE = '2028-02-05';

function createFormatter(language, { clockFormat = '24h', today = TODAY } = {}) {
  return new DateFormatter(language, clockFormat, today);
}

describe('formatTime', () => {
  const TIMES = ['00:30', '09:05', '12:00', '12:30', '18:30'];

  it.each([
    ['en', ['12:30 AM', '9:05 AM', '12:00 PM', '12:30 PM', '6:30 PM']],
    ['uk', ['12:30 дп', '9:05 дп', '12:00 пп', '12:30 пп', '6:30 пп']],
    ['zh', ['上午12:30', '上午9:05', '下午12:00', '下午12:30', '下午6:30']],
    ['es', ['12:30 a.m.', '9:05 a.m.', '12:00 p.m.', '12:30 p.m.', '6:30 p.m.']],
    ['pt', ['12:30 AM', '9:05 AM', '12:00 PM', '12:30 PM', '6:30 PM']],
    ['ja', ['午前0:30', '午前9:05', '午後0:00', '午後0:30', '午後6:30']],
    ['tr', ['ÖÖ 12:30', 'ÖÖ 9:05', 'ÖS 12:00', 'ÖS 12:30', 'ÖS 6:30']],
    ['fr', ['12:30 AM', '9:05 AM', '12:00 PM', '12:30 PM', '6:30 PM']],
    ['de', ['12:30 AM', '9:05 AM', '12:00 PM', '12:30 PM', '6:30 PM']],
    ['it', ['12:30 AM', '9:05 AM', '12:00 PM', '12:30 PM', '6:30 PM']],
    ['ar', ['12:30 ص', '9:05 ص', '12:00 م', '12:30 م', '6:30 م']],
    ['ko', ['오전 12:30', '오전 9:05', '오후 12:00', '오후 12:30', '오후 6:30']],
  ])('formats the 12-hour clock in %s', (language, expected) => {
    const formatter = createFormatter(language, { clockFormat: '12h' });

    expect(TIMES.map((time) => formatter.formatTime(time))).toEqual(expected);
  });

  it.each(LANGUAGES)('formats the 24-hour clock as HH:mm in %s', (language) => {
    const formatter = createFormatter(language);

    expect(TIMES.map((time) => formatter.formatTime(time))).toEqual(TIMES);
  });
});

describe('formatDate', () => {
  describe.each([
    ['en', 'compactDate', '18 Mar', '5 Feb 2028'],
    ['en', 'shortDate', 'Thu, 18 Mar', 'Sat, 5 Feb 2028'],
    ['en', 'longDate', 'Thursday, 18 March', 'Saturday, 5 February 2028'],
    ['uk', 'compactDate', '18 бер.', '5 лют. 2028'],
    ['uk', 'shortDate', 'Чт, 18 бер.', 'Сб, 5 лют. 2028'],
    ['uk', 'longDate', 'Четвер, 18 березня', 'Субота, 5 лютого 2028 р.'],
    ['zh', 'compactDate', '3月18日', '2028年2月5日'],
    ['zh', 'shortDate', '3月18日 周四', '2028年2月5日 周六'],
    ['zh', 'longDate', '3月18日 星期四', '2028年2月5日 星期六'],
    ['es', 'compactDate', '18 mar', '5 feb 2028'],
    ['es', 'shortDate', 'Jue. 18 mar', 'Sáb. 5 feb 2028'],
    ['es', 'longDate', 'Jueves, 18 de marzo', 'Sábado, 5 de febrero de 2028'],
    ['pt', 'compactDate', '18 mar.', '5 fev. 2028'],
    ['pt', 'shortDate', 'Qui., 18 de mar.', 'Sáb., 5 de fev. de 2028'],
    ['pt', 'longDate', 'Quinta-feira, 18 de março', 'Sábado, 5 de fevereiro de 2028'],
    ['ja', 'compactDate', '3月18日', '2028年2月5日'],
    ['ja', 'shortDate', '3月18日(木)', '2028年2月5日(土)'],
    ['ja', 'longDate', '3月18日 木曜日', '2028年2月5日 土曜日'],
    ['tr', 'compactDate', '18 Mar', '5 Şub 2028'],
    ['tr', 'shortDate', '18 Mar Perşembe', '5 Şub 2028 Cumartesi'],
    ['tr', 'longDate', '18 Mart Perşembe', '5 Şubat 2028 Cumartesi'],
    ['fr', 'compactDate', '18 mars', '5 févr. 2028'],
    ['fr', 'shortDate', 'Jeu. 18 mars', 'Sam. 5 févr. 2028'],
    ['fr', 'longDate', 'Jeudi 18 mars', 'Samedi 5 février 2028'],
    ['de', 'compactDate', '18. März', '5. Feb. 2028'],
    ['de', 'shortDate', 'Do., 18. März', 'Sa., 5. Feb. 2028'],
    ['de', 'longDate', 'Donnerstag, 18. März', 'Samstag, 5. Februar 2028'],
    ['it', 'compactDate', '18 mar', '5 feb 2028'],
    ['it', 'shortDate', 'Gio 18 mar', 'Sab 5 feb 2028'],
    ['it', 'longDate', 'Giovedì 18 marzo', 'Sabato 5 febbraio 2028'],
    ['ar', 'compactDate', '18 مارس', '5 فبراير 2028'],
    ['ar', 'shortDate', 'الخميس، 18 مارس', 'السبت، 5 فبراير 2028'],
    ['ar', 'longDate', 'الخميس، 18 مارس', 'السبت، 5 فبراير 2028'],
    ['ko', 'compactDate', '3월 18일', '2028년 2월 5일'],
    ['ko', 'shortDate', '3월 18일 (목)', '2028년 2월 5일 (토)'],
    ['ko', 'longDate', '3월 18일 목요일', '2028년 2월 5일 토요일'],
  ])('%s %s', (language, style, expectedWithoutYear, expectedWithYear) => {
    it('omits the current year', () => {
      expect(createFormatter(language).formatDate(CURRENT_YEAR_DATE, style)).toBe(
        expectedWithoutYear,
      );
    });

    it('includes a later year', () => {
      expect(createFormatter(language).formatDate(NEXT_YEAR_DATE, style)).toBe(expectedWithYear);
    });
  });

  it('includes an earlier year', () => {
    expect(createFormatter('en').formatDate('2026-12-31', 'compactDate')).toBe('31 Dec 2026');
  });

  it('writes the first of a month as an ordinal in French', () => {
    expect(createFormatter('fr').formatDate('2027-05-01', 'longDate')).toBe('Samedi 1er mai');
  });
});

describe.each(LANGUAGES)('the %s names', (language) => {
  /** The GB region gives English the day-first order. The app uses Latin digits in Arabic too. */
  function formatWithIntl(date, options) {
    const locale = language === 'en' ? 'en-GB' : `${language}-u-nu-latn`;
    return new Date(date).toLocaleDateString(locale, { ...options, timeZone: 'UTC' });
  }

  it('match CLDR for every month', () => {
    const dates = Array.from({ length: 12 }, (_, index) => addDays('2027-01-20', index * 30));
    const expected = dates.map((date) => formatWithIntl(date, { day: 'numeric', month: 'long' }));
    const formatter = createFormatter(language);

    expect(dates.map((date) => formatter.formatDayAndMonth(date))).toEqual(expected);
  });

  it('match CLDR for every weekday', () => {
    const dates = Array.from({ length: 7 }, (_, index) => addDays(TODAY, index));
    // dayjs uses other accepted spellings of Arabic Monday and of the Ukrainian apostrophe.
    const expected = dates.map((date) =>
      formatWithIntl(date, { weekday: 'long' })
        .toLowerCase()
        .replace('الاثنين', 'الإثنين')
        .replace('\u02bc', '’'),
    );
    const formatter = createFormatter(language);

    expect(dates.map((date) => formatter.formatWeekday(date).toLowerCase())).toEqual(expected);
  });
});

describe('formatWeekday', () => {
  it('capitalizes a weekday that the language writes in lower case', () => {
    expect(createFormatter('uk').formatWeekday(TODAY)).toBe('П’ятниця');
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['en', ['Yesterday', 'Today', 'Tomorrow']],
    ['uk', ['Учора', 'Сьогодні', 'Завтра']],
    ['zh', ['昨天', '今天', '明天']],
    ['es', ['Ayer', 'Hoy', 'Mañana']],
    ['pt', ['Ontem', 'Hoje', 'Amanhã']],
    ['ja', ['昨日', '今日', '明日']],
    ['tr', ['Dün', 'Bugün', 'Yarın']],
    ['fr', ['Hier', 'Aujourd’hui', 'Demain']],
    ['de', ['Gestern', 'Heute', 'Morgen']],
    ['it', ['Ieri', 'Oggi', 'Domani']],
    ['ar', ['أمس', 'اليوم', 'غدًا']],
    ['ko', ['어제', '오늘', '내일']],
  ])('names the days within one of today in %s', (language, expected) => {
    const formatter = createFormatter(language);
    const dates = ['2027-01-07', TODAY, '2027-01-09'];

    expect(dates.map((date) => formatter.formatRelativeDate(date, 'shortDate'))).toEqual(expected);
  });

  it.each([
    ['2027-01-06', 'Wed, 6 Jan'],
    ['2027-01-10', 'Sun, 10 Jan'],
  ])('formats %s, two days from today, as a date', (date, expected) => {
    expect(createFormatter('en').formatRelativeDate(date, 'shortDate')).toBe(expected);
  });

  it('names tomorrow across the end of a year', () => {
    const formatter = createFormatter('en', { today: '2027-12-31' });

    expect(formatter.formatRelativeDate('2028-01-01', 'shortDate')).toBe('Tomorrow');
  });
});

describe('formatNamedDate', () => {
  it.each([
    ['en', TODAY, 'Today, 8 January'],
    ['en', '2027-01-14', 'Thursday, 14 January'],
    ['es', '2027-01-09', 'Mañana, 9 de enero'],
    ['ja', TODAY, '今日 1月8日'],
  ])('formats the %s date %s', (language, date, expected) => {
    expect(createFormatter(language).formatNamedDate(date)).toBe(expected);
  });
});

describe('formatDateAndTime', () => {
  it.each([
    ['en', 'Tomorrow, 6:30 PM'],
    ['zh', '明天 下午6:30'],
    ['ar', 'غدًا، 6:30 م'],
  ])('appends the time with the %s separator', (language, expected) => {
    const formatter = createFormatter(language, { clockFormat: '12h' });

    expect(formatter.formatDateAndTime('2027-01-09', '18:30', 'shortDate')).toBe(expected);
  });

  it('returns only the date when time is null', () => {
    expect(createFormatter('en').formatDateAndTime('2027-01-14', null, 'compactDate')).toBe(
      '14 Jan',
    );
  });
});
