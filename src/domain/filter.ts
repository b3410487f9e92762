import type { Reminder } from './reminder';

const NON_ASCII_PATTERN = /[^\0-\x7f]/;
/** Latin, Greek and Cyrillic accents and Arabic vowel marks. Kana voicing marks are not accents. */
const ACCENT_PATTERN = /[\u0300-\u036f]|[\u064b-\u065f]|\u0640|\u0670/g;
/** Letters that Unicode does not decompose, and the apostrophes that keyboards substitute. */
const FOLDED_CHARACTERS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  '’': "'",
  ʼ: "'",
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');

/** Removes the differences of case, accent and character width from `text`. */
export function normalizeText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(ACCENT_PATTERN, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(FOLDED_CHARACTER_PATTERN, (character) => FOLDED_CHARACTERS[character] ?? character);
}

const normalizedTexts = new WeakMap<Reminder, string>();

/** Returns `normalizeText(reminder.text)`, computed once for each version of a reminder. */
export function getNormalizedText(reminder: Reminder): string {
  let normalizedText = normalizedTexts.get(reminder);
  if (normalizedText === undefined) {
    normalizedText = normalizeText(reminder.text);
    normalizedTexts.set(reminder, normalizedText);
  }
  return normalizedText;
}

/** Returns the predicate for `filterText`, or `null` when a blank filter keeps everything. */
export function createFilter(filterText: string): ((reminder: Reminder) => boolean) | null {
  const query = normalizeText(filterText).trim();
  return query === '' ? null : (reminder) => getNormalizedText(reminder).includes(query);
}
