import type { Span } from './Fragment';

const SEPARATORS = '\\s,;:،、，；：·|–—-';
/** The lookbehind keeps the search linear in a long run of separators. */
const TRAILING_SEPARATORS_PATTERN = new RegExp(`(?<![${SEPARATORS}])[${SEPARATORS}]+$`);
/** A full stop is a separator unless it starts a word, as in ".env". */
const LEADING_SEPARATORS_PATTERN = new RegExp(`^(?:[。${SEPARATORS}]|\\.(?!\\w))+`);
const OPENING_BRACKET_PATTERN = /[([（【¡¿]$/;
const CLOSING_PUNCTUATION_PATTERN = /^[)\]）】!?！？؟]+/;

/** Returns `text` without `span` and without the spaces and punctuation that it leaves dangling. */
export function removeSpan(text: string, { start, end }: Span): string {
  const before = text.slice(0, start).replace(TRAILING_SEPARATORS_PATTERN, '');
  const after = text.slice(end).replace(LEADING_SEPARATORS_PATTERN, '');
  const afterIndex = text.length - after.length;
  const isOpened = OPENING_BRACKET_PATTERN.test(before);
  const isClosed = CLOSING_PUNCTUATION_PATTERN.test(after);

  if (isOpened && isClosed) {
    return removeSpan(text, { start: before.length - 1, end: afterIndex + 1 });
  }
  if (before === '') return after.replace(CLOSING_PUNCTUATION_PATTERN, '').trimStart();
  if (after === '' || isOpened || isClosed) return before + after;

  const leftGap = text.slice(before.length, start);
  const rightGap = text.slice(end, afterIndex);
  // Two commas enclosed the span. Other punctuation still divides the remaining text.
  if (leftGap.includes(',') && rightGap.includes(',')) return `${before} ${after}`;
  const hasRightDivider = /[^ ]/.test(rightGap);
  return before + (hasRightDivider ? rightGap : leftGap || rightGap) + after;
}
