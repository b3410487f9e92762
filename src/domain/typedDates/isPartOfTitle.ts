import type { Span } from './Fragment';

/** "The Day After Tomorrow" is a title by itself; "Next Friday" is not. */
const MIN_TITLE_WORD_COUNT = 4;
const SENTENCE_START_PATTERN = /(?:^|[.!?:,–—-])$/;

function isCapitalized(word: string): boolean {
  const initial = word.charAt(0);
  return initial !== initial.toLowerCase() && word !== word.toUpperCase();
}

/** Whether `span` is capitalized inside a sentence like "Watch Friday Night Lights". */
export function isPartOfTitle(text: string, { start, end }: Span): boolean {
  if (SENTENCE_START_PATTERN.test(text.slice(0, start).trimEnd())) return false;

  const words = text.slice(start, end).split(' ');
  const nextWord = /^ (\S+)/.exec(text.slice(end))?.[1] ?? '';
  return (
    words.every(isCapitalized) && (words.length >= MIN_TITLE_WORD_COUNT || isCapitalized(nextWord))
  );
}
