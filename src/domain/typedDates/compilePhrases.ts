import type { DayPart } from './dateFields';
import { compilePattern, joinAlternatives } from './patterns';
import { COMMON_PHRASES, NUMERIC_TIMES } from './vocabularies/common';
import type { Meaning, Pattern, PatternTable, Vocabulary } from './vocabulary';

/** A compiled table entry. `source` has one capture group for each placeholder. */
export interface Rule {
  source: string;
  readMatch: (match: RegExpMatchArray) => Meaning;
}

/** `source` has no capture group; `readText` receives the text that it matched. */
interface Placeholder {
  source: string;
  readText: (text: string) => Meaning;
}

type Placeholders = Record<string, Placeholder>;

const PLACEHOLDER_PATTERN = /\{([a-z]+)\}/i;
const CAPTURE_GROUP_PATTERN = /\((?!\?)/g;

function compileRule(pattern: Pattern, meaning: Meaning, placeholders: Placeholders): Rule {
  const groups: Placeholder[] = [];
  // Splitting at a capture group puts the placeholder names at the odd indexes.
  const sources = pattern.split(PLACEHOLDER_PATTERN).map((part, index) => {
    if (index % 2 === 0) return compilePattern(part);
    const placeholder = placeholders[part];
    if (!placeholder) throw new Error(`Unknown placeholder {${part}} in pattern "${pattern}".`);
    groups.push(placeholder);
    return `(${placeholder.source})`;
  });

  return {
    source: `(?:${sources.join('')})`,
    readMatch: (match) =>
      groups.reduce((result, placeholder, index) => {
        const text = match[index + 1];
        return text === undefined ? result : { ...result, ...placeholder.readText(text) };
      }, meaning),
  };
}

function compileTable(table: PatternTable, placeholders: Placeholders): Rule[] {
  return Object.entries(table).map(([pattern, meaning]) =>
    compileRule(pattern, meaning, placeholders),
  );
}

function createPlaceholder(rules: readonly Rule[]): Placeholder {
  const anchoredRules = rules.map((rule) => ({ ...rule, regExp: new RegExp(`^${rule.source}$`) }));
  return {
    source: joinAlternatives(
      rules.map(({ source }) => source.replace(CAPTURE_GROUP_PATTERN, '(?:')),
    ),
    readText: (text) => {
      for (const { regExp, readMatch } of anchoredRules) {
        const match = regExp.exec(text);
        if (match) return readMatch(match);
      }
      return { isUnsupported: true };
    },
  };
}

function createListPlaceholder(
  patterns: readonly Pattern[] = [],
  getMeaning: (index: number) => Meaning,
): Placeholder {
  return createPlaceholder(
    patterns.map((pattern, index) => compileRule(pattern, getMeaning(index), {})),
  );
}

function createNumberPlaceholders(numbers: Vocabulary['numbers']): Placeholders {
  // Descending order tries "twenty five" before "twenty".
  const words = Object.entries(numbers)
    .reverse()
    .map(([value, pattern]) => {
      const source = compilePattern(pattern);
      return { value: Number(value), source, regExp: new RegExp(`^(?:${source})$`) };
    });
  const wordSources = words.map(({ source }) => source);

  const parseNumber = (text: string) =>
    words.find(({ regExp }) => regExp.test(text))?.value ?? Number(text.replace(',', '.'));
  const createNumber = (
    name: keyof Meaning,
    digits: string,
    alternatives = wordSources,
  ): Placeholder => ({
    source: joinAlternatives([`(?<!\\d)${digits}(?!\\d)`, ...alternatives]),
    readText: (text) => ({ [name]: parseNumber(text) }),
  });
  const readHour = (text: string) => ({
    hour: parseNumber(text),
    hasLeadingZero: text.startsWith('0'),
  });

  return {
    year: createNumber('year', '(?:19|20)\\d\\d', []),
    shortYear: { source: '[2-4]\\d', readText: (text) => ({ year: Number(`20${text}`) }) },
    month: createNumber('month', '(?:0?[1-9]|1[0-2])'),
    day: createNumber('day', '(?:0?[1-9]|[12]\\d|3[01])'),
    hour: { ...createNumber('hour', '\\d\\d?'), readText: readHour },
    minute: createNumber('minute', '\\d\\d?'),
    minutesBefore: createNumber('minutesBefore', '[12]?\\d'),
    minuteCount: createNumber('minuteCount', '\\d{1,3}'),
    hourCount: createNumber('hourCount', '\\d\\d?(?:[.,]5)?'),
    dayCount: createNumber('dayCount', '\\d{1,3}'),
    weekCount: createNumber('weekCount', '\\d\\d?'),
    monthCount: createNumber('monthCount', '\\d\\d?'),
    yearCount: createNumber('yearCount', '\\d\\d?'),
    hourAndMinute: {
      source: '\\d{3,4}',
      readText: (text) => ({ ...readHour(text.slice(0, -2)), minute: Number(text.slice(-2)) }),
    },
  };
}

/** Compiles the common phrases and those of `vocabulary`, which override them. */
export function compilePhrases(vocabulary: Vocabulary): Rule[] {
  const numbers = createNumberPlaceholders(vocabulary.numbers);
  const localTimeRules = compileTable(vocabulary.times, numbers);
  const dayPartRules = Object.entries(vocabulary.dayParts).map(([dayPart, pattern]) =>
    compileRule(pattern, { dayPart: dayPart as DayPart }, {}),
  );

  return compileTable(
    { ...COMMON_PHRASES, ...vocabulary.phrases },
    {
      ...numbers,
      monthName: createListPlaceholder(vocabulary.months, (index) => ({ month: index + 1 })),
      weekday: createListPlaceholder(vocabulary.weekdays, (weekday) => ({ weekday })),
      shortWeekday: createListPlaceholder(vocabulary.shortWeekdays, (weekday) => ({ weekday })),
      dayPart: createPlaceholder(dayPartRules),
      localTime: createPlaceholder(localTimeRules),
      time: createPlaceholder([...localTimeRules, ...compileTable(NUMERIC_TIMES, numbers)]),
      duration: createPlaceholder(compileTable(vocabulary.durations, numbers)),
    },
  );
}
