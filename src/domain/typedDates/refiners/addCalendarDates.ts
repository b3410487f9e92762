import type { Chrono, ParsedResult } from 'chrono-node/en';
import type { Grammar } from '../compileGrammar';
import type { DateFields } from '../dateFields';
import { Fragment } from '../Fragment';
import type { ParsingContext, Span } from '../Fragment';
import { maskText } from '../patterns';

const NUMERIC_DATE_PATTERN = /^[\d\s./-]+$/;

function isDayOnly({ fields }: Fragment): boolean {
  return fields.day !== undefined && fields.month === undefined;
}

/** Returns what the locale reads in place of `fragment`. The length is unchanged. */
function rewriteFragment(fragment: Fragment): string {
  const { text, fields, position } = fragment;
  // The locales would read the hour in "15 March 20:00" as a year.
  if (fields.hour !== undefined && (!position || fields.minute !== undefined)) {
    return maskText(text);
  }
  // They also miss a day that is spelled out or hyphenated: "premier", "15-го".
  if (isDayOnly(fragment) && /^\D+$|-/.test(text)) {
    return String(fields.day).padStart(text.length, maskText(text));
  }
  return text;
}

function rewriteText(text: string, fragments: readonly Fragment[]): string {
  return fragments.reduce((result, fragment) => {
    const replacement = rewriteFragment(fragment);
    if (replacement === fragment.text) return result;
    return (
      result.slice(0, fragment.innerSpan.start) + replacement + result.slice(fragment.innerSpan.end)
    );
  }, text);
}

/** Relative results are left out because the locale computes them in the host's time zone. */
function isCalendarDate(result: ParsedResult): boolean {
  return (
    result.start.isCertain('day') &&
    result.start.isCertain('month') &&
    !result.tags().has('result/relativeDate') &&
    !NUMERIC_DATE_PATTERN.test(result.text)
  );
}

function readFields({ start, end }: ParsedResult): DateFields {
  const fields: DateFields = end ? { isUnsupported: true } : {};
  for (const name of ['year', 'month', 'day'] as const) {
    const value = start.get(name);
    if (value !== null && start.isCertain(name)) fields[name] = value;
  }
  return fields;
}

function getSpan({ index, text }: ParsedResult, days: readonly Fragment[]): Span {
  const rewrittenDay = days.find(
    ({ innerSpan }) => innerSpan.start < index && index < innerSpan.end,
  );
  return { start: rewrittenDay?.index ?? index, end: index + text.trimEnd().length };
}

/** Adds each day with its month that the chrono-node `locale` finds. */
export function addCalendarDates(
  fragments: Fragment[],
  context: ParsingContext,
  grammar: Grammar,
  locale: Chrono,
): Fragment[] {
  const days = fragments.filter(isDayOnly);
  const calendarDates = locale
    .parse(rewriteText(context.text, fragments))
    .filter(isCalendarDate)
    .map((result) => new Fragment(context, grammar, getSpan(result, days), readFields(result)));
  return [...fragments, ...calendarDates].sort((first, second) => first.index - second.index);
}
