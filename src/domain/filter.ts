import type { Reminder } from './reminder';

const NON_ASCII_PATTERN = /[^\0-\x7f]/;
/** Latin, Greek and Cyrillic accents and Arabic vowel marks. Kana voicing marks are not accents. */
const ACCENTS = '\\u0300-\\u036f\\u064b-\\u065f\\u0670\\u0640';
/** Ukrainian й and ї, decomposed. They are letters of their own, so they keep their marks. */
const MARKED_LETTERS = 'и\\u0306|і\\u0308';
const FOLDED_CHARACTERS: Record<string, string> = {
  // Letters that Unicode does not decompose.
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  // Arabic final letters that are written with or without their dots, and Arabic-Indic digits.
  ة: 'ه',
  ى: 'ي',
  ...Object.fromEntries(Array.from('٠١٢٣٤٥٦٧٨٩', (digit, value) => [digit, String(value)])),
  // The apostrophes and quotation marks that keyboards substitute.
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
};
const ACCENT_OR_FOLDED_PATTERN = new RegExp(
  `[${ACCENTS}${Object.keys(FOLDED_CHARACTERS).join('')}](?<!${MARKED_LETTERS})`,
  'g',
);
const HIRAGANA_PATTERN = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 0x60;

/** Removes the differences of case, accent and character width from `text`. */
function normalizeText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_FOLDED_PATTERN, (character) => FOLDED_CHARACTERS[character] ?? '')
    .normalize('NFC');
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

function convertToKatakana(text: string): string {
  return text.replace(HIRAGANA_PATTERN, (hiragana) =>
    String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET),
  );
}

/** Returns the predicate for `filterText`, or `null` when a blank filter keeps everything. */
export function createFilter(filterText: string): ((reminder: Reminder) => boolean) | null {
  const query = normalizeText(filterText).trim();
  if (query === '') return null;
  // A Japanese keyboard types a katakana word in hiragana until the user converts it.
  const katakanaQuery = convertToKatakana(query);
  if (katakanaQuery === query) return (reminder) => getNormalizedText(reminder).includes(query);
  return (reminder) => {
    const text = getNormalizedText(reminder);
    return text.includes(query) || text.includes(katakanaQuery);
  };
}
