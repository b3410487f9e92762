import type { Meaning, Pattern, PatternTable } from '../vocabulary';

export const TODAY: Meaning = { dayCount: 0 };
export const TONIGHT: Meaning = { dayCount: 0, dayPart: 'night' };
export const THIS_MORNING: Meaning = { dayCount: 0, dayPart: 'morning' };
export const TOMORROW: Meaning = { dayCount: 1 };
export const DAY_AFTER_TOMORROW: Meaning = { dayCount: 2 };
export const UNSUPPORTED: Meaning = { isUnsupported: true };
/** For a word that elsewhere describes a noun: "daily at 8", but "send the daily report at 8". */
export const UNSUPPORTED_IF_ADJACENT: Meaning = { isUnsupported: true, position: 'besideFragment' };

/** Day before month is certain if the day is over 12 or the month has a leading zero. */
export const IF_DAY_FIRST: Pattern = '(?=1[3-9]|[23]\\d|\\d+[./]0)';
/** "15h" is a time of day, and "2h" is more often a duration. */
export const IF_NOT_DURATION: Pattern = '(?=[7-9](?!\\d)|[01]\\d|2[0-3])';

export const NUMERIC_TIMES: PatternTable = {
  '{hour}[:.](?=\\d\\d){minute}': {},
  '{hour}': {},
};

export const COMMON_PHRASES: PatternTable = {
  '{weekday}': {},
  '(?=[a-zа-я]){shortWeekday}.?': { position: 'beforeTime' },
  '{year}[./-]{month}[./-]{day}(t{hour}:{minute}(:00)?)?': {},
  // An ambiguous or impossible numeric date, and a range of hours.
  '\\d\\d?/\\d\\d?(/\\d+)?|\\d{4}-\\d\\d-\\d\\d': UNSUPPORTED_IF_ADJACENT,
  '\\d\\d?([:.h]\\d\\d)? [–~〜-] \\d\\d?([:.h]\\d\\d)?( [ap]m|h)?': UNSUPPORTED_IF_ADJACENT,
  '(?=\\d\\d:\\d\\d|\\d:\\d[05]){hour}:{minute}': {},
  // "3:16" may be a verse or a ratio, and "12.50" a price.
  '(?=\\d:\\d\\d){hour}:{minute}': { position: 'besideFragment' },
  '(?=\\d+.\\d[05]){hour}.{minute}': { position: 'afterFragment' },
  '{localTime}': { position: 'besideFragment' },
  // A number that ends the text: "tomorrow 9".
  '(?=\\d){hour}$': { position: 'afterFragment' },
};

export const MERIDIEM_PHRASES: PatternTable = {
  '({time}|{hourAndMinute}) (am|a. m.?)': { meridiem: 'am' },
  '({time}|{hourAndMinute}) (pm|p. m.?)': { meridiem: 'pm' },
};

/** For the languages that write 25/12. */
export const DAY_FIRST_PHRASES: PatternTable = {
  '{day}[./-]{month}[./-]{year}': {},
  [`${IF_DAY_FIRST}{day}/{month}(/{shortYear})?`]: { position: 'clauseEdge' },
};

/** For the languages that write 12/25. */
export const MONTH_FIRST_PHRASES: PatternTable = {
  '{month}/(?=1[3-9]|[23]\\d){day}(/({year}|{shortYear}))?': { position: 'clauseEdge' },
};

/** The phrase continues a range, a number or a compound: "3-4pm", "Mon-Fri", "today's". */
export const COMMON_BLOCKING_PREFIXES: Pattern[] = [
  '\\d+([.:/-]| [–~〜])(?<!\\s)',
  '\\w+[/-](?=\\w)',
];
export const COMMON_BLOCKING_SUFFIXES: Pattern[] = ["['/–-][\\wа-я]", '[.:]\\d', ' [~〜] \\d'];

export const COMMON_EXCLUSIONS: Pattern[] = [
  // Quoted text, e-mail addresses, file names, identifiers, hashtags and non-web URLs.
  '["“„«「『《〈][^"“”»」』》〉]{1,80}["“”»」』》〉]',
  '(?<![\\w.+-])[\\w.+-]+@[a-z][\\w.-]*',
  '(?<![\\w-])[\\w-]+.(pdf|docx?|xlsx?|pptx?|txt|md|csv|png|jpe?g|zip|mp[34]|mov|js|ts|py)',
  '(?<!\\w)(?=\\w*_)\\w+|[#@][a-zа-я]+|#\\d+|://\\S+',
  // Prices, measures and ratios.
  '[$€£¥₩₴₺]\\d+([.,]\\d+)?|\\d+([.,]\\d+)? ([%€$£₴₺]|°[cf]|euros?|eur|usd|kg|km|cm|ml)',
  '24/7|16[:/](9|10)',
];

/** Returns the Chinese numerals from 1 to 59, which Japanese shares. */
export function listHanNumerals(): Record<number, Pattern> {
  const digits = ['', ...'一二三四五六七八九'];
  const tens = ['', '十', '二十', '三十', '四十', '五十'];
  const numerals = tens.flatMap((ten) => digits.map((digit) => ten + digit));
  return Object.fromEntries([...numerals.entries()].slice(1));
}
