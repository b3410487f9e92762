export interface NormalizedText {
  text: string;
  /** The input index of each UTF-16 unit of `text`. */
  inputIndexes: number[];
}

/** Accents, Arabic diacritics and hamza marks, then tatweel and bidirectional controls. */
const IGNORED_PATTERN = /[\u0300-\u036f\u064b-\u065f\u0670]|[\u0640\u061c\u200e\u200f]/g;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
/** Both Arabic-Indic digit blocks start at a multiple of 16. */
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const WHITESPACE_PATTERN = /\s/;
const LAST_ASCII_CHARACTER = '\x7f';

/** Reduces the spellings that keyboards produce for one word to a single lower-case form. */
export function foldSpelling(text: string): string {
  return text
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_PATTERN, '')
    .normalize('NFC')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(/ı/g, 'i')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي');
}

function foldCharacter(character: string): string {
  if (WHITESPACE_PATTERN.test(character)) return ' ';
  const isPlainAscii = character <= LAST_ASCII_CHARACTER && character !== '`';
  return isPlainAscii ? character.toLowerCase() : foldSpelling(character);
}

/** Also collapses whitespace, on which several chrono-node patterns backtrack polynomially. */
export function normalizeText(input: string): NormalizedText {
  const units: string[] = [];
  const inputIndexes: number[] = [];
  for (let index = 0; index < input.length; index++) {
    for (const unit of foldCharacter(input.charAt(index)).split('')) {
      if (unit === ' ' && units[units.length - 1] === ' ') continue;
      units.push(unit);
      inputIndexes.push(index);
    }
  }
  return { text: units.join(''), inputIndexes };
}
