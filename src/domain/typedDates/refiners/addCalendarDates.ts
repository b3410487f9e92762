import type { Chrono, ParsedResult } from 'chrono-node/en';
import type { Grammar } from '../compileGrammar';
import { Fragment } from '../Fragment';
import type { ParsingContext } from '../Fragment';
import { maskText } from '../patterns';
import type { Meaning } from '../vocabulary';

const NUMERIC_DATE_PATTERN = /^[\d\s./-]+$/;
/** A month of three letters may be a word or a name: "Call Jan 2 more times". */
const SHORT_MONTH_PATTERN = /^(?!.*[a-z]{4})[ -~]+$/;
/** Some locales include the separators around a date in its text. */
const TRIMMED_TEXT_PATTERN = /[^ ,].*[^ ,]/;

/** The locales would read the hour in "15 March 20:00" as a year. */
function maskTimes(text: string, fragments: readonly Fragment[]): string {
  return fragments
    .filter(
      ({ fields, position }) => fields.hour !== undefined && (!position || 'minute' in fields),
    )
    .reduce(
      (result, { innerSpan, text: time }) =>
        result.slice(0, innerSpan.start) + maskText(time) + result.slice(innerSpan.end),
      text,
    );
}

function isCalendarDate(result: ParsedResult): boolean {
  return (
    result.start.isCertain('day') &&
    result.start.isCertain('month') &&
    !result.tags().has('result/relativeDate') &&
    !NUMERIC_DATE_PATTERN.test(result.text)
  );
}

function readMeaning({ start, end, text }: ParsedResult): Meaning {
  const meaning: Meaning = end ? { isUnsupported: true } : {};
  for (const name of ['year', 'month', 'day'] as const) {
    const value = start.get(name);
    if (value !== null && start.isCertain(name)) meaning[name] = value;
  }
  return SHORT_MONTH_PATTERN.test(text) ? { ...meaning, position: 'clauseEdge' } : meaning;
}

/** Adds each day and month that `locale` finds. Only components that the text states are read. */
export function addCalendarDates(
  fragments: Fragment[],
  context: ParsingContext,
  grammar: Grammar,
  locale: Chrono,
): Fragment[] {
  const calendarDates = locale
    // With this reference, an untagged relative result lies in the past and is never offered.
    .parse(maskTimes(context.text, fragments), new Date(0))
    .filter(isCalendarDate)
    .map((result) => {
      const text = TRIMMED_TEXT_PATTERN.exec(result.text)?.[0] ?? result.text;
      const start = result.index + result.text.indexOf(text);
      return new Fragment(
        context,
        grammar,
        { start, end: start + text.length },
        readMeaning(result),
      );
    });
  return [...fragments, ...calendarDates].sort((first, second) => first.index - second.index);
}
