import type { Chrono } from 'chrono-node/en';
import type { DateFields, DayPart } from './dateFields';

/**
 * Regular expression source in the language's own spelling. Letter case and accents are ignored,
 * `.` is literal, groups do not capture, and a space is optional except between two Latin or
 * Cyrillic letters.
 *
 * Table keys may contain placeholders. `{hour}`, `{day}`, `{dayCount}` and the other numeric
 * `DateFields` match a number and set that field. `{shortYear}` matches 27 for 2027, and
 * `{hourAndMinute}` matches 930 for 9:30. `Vocabulary` documents the rest.
 */
export type Pattern = string;

/** Where an ambiguous phrase must stand to count as part of a date. */
export type Position =
  /** Next to another fragment: "in the morning". */
  | 'besideFragment'
  /** After another fragment: "Friday night", but not "movie night Friday". */
  | 'afterFragment'
  /** Before a time or a day of the month: "sun 3pm", but not "sun cream". */
  | 'beforeTime'
  /** Where no noun follows: "on the 3rd", but not "on the 3rd floor". */
  | 'clauseEnd'
  /** As `clauseEnd`, or first in the text, or after another fragment: "at 3". */
  | 'clauseEdge';

export interface Meaning extends DateFields {
  position?: Position;
}

/** A placeholder's value overrides the same field of the entry. */
export type PatternTable = Record<Pattern, Meaning>;

export interface Vocabulary {
  /** The chrono-node locale that reads a day with its month. */
  locale?: Chrono;
  /** `{monthName}`, from January. */
  months?: Pattern[];
  /** Number words by value. */
  numbers: Record<number, Pattern>;
  /** `{weekday}`, from Monday. */
  weekdays: Pattern[];
  /** `{shortWeekday}`, from Monday: abbreviations, which may also be words or names. */
  shortWeekdays?: Pattern[];
  /** `{dayPart}` */
  dayParts: Partial<Record<DayPart, Pattern>>;
  /** `{localTime}`; `{time}` adds 3, 3:30 and 3.30. The first match wins: longer forms go first. */
  times: PatternTable;
  /** `{duration}`. The first match wins: longer forms go first. */
  durations: PatternTable;
  /** Each entry becomes a parser. Adjacent matches merge, in any order. */
  phrases: PatternTable;

  /** Connecting words that are removed with the phrase after them. */
  prefixes?: Pattern[];
  /** Connecting words, particles and case endings that are removed with the phrase before them. */
  suffixes?: Pattern[];
  /** Words that connect only between two fragments: "a las 5 del viernes". */
  infixes?: Pattern[];
  /** Words that start a new clause, so a number before them is not a quantity. */
  clauseStarters?: Pattern[];
  /** Words that make the phrase after them unsupported: "every", "last". */
  blockingPrefixes: Pattern[];
  /** Words that make the phrase before them unsupported: "pasado". */
  blockingSuffixes: Pattern[];
  /** Names and idioms that only look like dates. Parsers never see them. */
  exclusions: Pattern[];
  /** Whether ordinary nouns are capitalized, so that capitals do not indicate a title. */
  capitalizesNouns?: boolean;
}
