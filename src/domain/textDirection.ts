import type { Direction } from './language';

const LETTER_PATTERN = /\p{L}/u;
/** Hebrew, Arabic and their neighboring blocks, with their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Returns the direction of the first letter in `text`, or `null` when it has no letter. */
export function getTextDirection(text: string): Direction | null {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0];
  if (firstLetter === undefined) return null;
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}
