import type { Clock } from '../clock';
import { createCache } from '../createCache';
import type { Language } from '../language';
import { isValidText } from '../reminder';
import { createPhraseFinder } from './createPhraseFinder';
import type { Phrase, PhraseFinder } from './createPhraseFinder';
import { hasDayField, hasTimeField, mergeFields } from './dateFields';
import type { DateFields } from './dateFields';
import { isPartOfTitle } from './isPartOfTitle';
import { removeSpan } from './removeSpan';
import { resolveDue } from './resolveDue';
import type { Due } from './resolveDue';
import { VOCABULARIES } from './vocabularies';

export interface TypedDate extends Due {
  /** The input without its date phrase. */
  text: string;
}

const getCachedPhraseFinder = createCache<PhraseFinder>();

function findPhrases(input: string, language: Language): Phrase[] {
  const vocabulary = VOCABULARIES[language];
  const phraseFinder = getCachedPhraseFinder(language, () => createPhraseFinder(vocabulary));
  return phraseFinder(input).filter(
    (phrase) => vocabulary.capitalizesNouns || !isPartOfTitle(input, phrase),
  );
}

/** Compiles the patterns of `language`, which would otherwise delay the first keystroke. */
export function prepareTypedDates(language: Language) {
  findPhrases('1', language);
}

/** A part of the day is not usable alone: "Run in the morning" states no day. */
function isUsable({ fields }: Phrase): boolean {
  return !fields.isUnsupported && (hasDayField(fields) || hasTimeField(fields));
}

/** Whether an unsupported phrase holds the day or time that `fields` lack: "Every Monday gym at 6". */
function isIncomplete(fields: DateFields, phrases: readonly Phrase[]): boolean {
  const unsupportedFields = phrases
    .map((phrase) => phrase.fields)
    .filter(({ isUnsupported }) => isUnsupported);
  if (!hasDayField(fields)) return unsupportedFields.length > 0;
  return !hasTimeField(fields) && unsupportedFields.some(hasTimeField);
}

/**
 * Returns the due date that `input` states and the text that remains, or `null` if there is no
 * date, no remaining text, or doubt about the date: a wrong date is worse than none.
 */
export function parseTypedDate(input: string, language: Language, now: Clock): TypedDate | null {
  if (!isValidText(input)) return null;

  const trimmedInput = input.trim();
  const phrases = findPhrases(trimmedInput, language);
  const usablePhrases = phrases.filter(isUsable);
  if (usablePhrases.length === 0) return null;

  const fields = usablePhrases.map((phrase) => phrase.fields).reduce(mergeFields);
  if (isIncomplete(fields, phrases)) return null;

  const due = resolveDue(fields, now);
  const text = usablePhrases.reduceRight(removeSpan, trimmedInput);
  return due && text !== '' ? { text, ...due } : null;
}
