import { foldSpelling } from './normalizeText';
import type { Pattern } from './vocabulary';

const CASED_LETTERS = 'a-z\\u00df-\\u024f\\u0400-\\u04ff';
export const WORD_CHARACTER = `[0-9${CASED_LETTERS}\\u0621-\\u064a]`;
const HANGUL_SYLLABLE = '[\\uac00-\\ud7a3]';
const OPTIONAL_SPACE = ` ?(?!(?<=[${CASED_LETTERS}])[${CASED_LETTERS}])`;

/** `\b` for every supported script. Any position in Chinese or Japanese text is a boundary. */
export const WORD_BOUNDARY = `(?!(?<=${WORD_CHARACTER})${WORD_CHARACTER}|(?<=${HANGUL_SYLLABLE})${HANGUL_SYLLABLE})`;

/** Returns the regular expression source for `pattern`. It must contain no placeholder. */
export function compilePattern(pattern: Pattern): string {
  return foldSpelling(pattern)
    .replace(/\((?!\?)/g, '(?:')
    .replace(/\./g, '\\.')
    .replace(/ /g, OPTIONAL_SPACE);
}

/** Returns a group that matches any of `sources`, or nothing if there are none. */
export function joinAlternatives(sources: readonly string[]): string {
  return sources.length > 0 ? `(?:${sources.join('|')})` : '(?:(?!))';
}

/** `stickyRegExp` must have the `y` flag. Its lookarounds see all of `text`. */
export function matchAt(stickyRegExp: RegExp, text: string, index: number): RegExpExecArray | null {
  stickyRegExp.lastIndex = index;
  return stickyRegExp.exec(text);
}

/** Returns a string as long as `text` that no pattern matches. */
export function maskText(text: string): string {
  return '\ufffc'.repeat(text.length);
}
