import { WORD_BOUNDARY, WORD_CHARACTER, compilePattern, joinAlternatives } from './patterns';
import {
  COMMON_BLOCKING_PREFIXES,
  COMMON_BLOCKING_SUFFIXES,
  COMMON_EXCLUSIONS,
} from './vocabularies/common';
import type { Pattern, Vocabulary } from './vocabulary';

/** A vocabulary's word lists as regular expressions. The sticky ones are for `matchAt`. */
export interface Grammar {
  /** Sticky. Captures the connecting words that end at the index. */
  prefixes: RegExp;
  /** Sticky. Matches the connecting words that start at the index, up to a word boundary. */
  suffixes: RegExp;
  /** Matches the whole text between two adjacent fragments. */
  separator: RegExp;
  /** Sticky. */
  clauseEnd: RegExp;
  /** Sticky. */
  blockingPrefix: RegExp;
  /** Sticky. */
  blockingSuffix: RegExp;
  /** Global. */
  exclusions: RegExp;
}

const MAX_CONNECTOR_COUNT = 3;

function compileWords(patterns: Pattern[] = [], commonPatterns: Pattern[] = []): string {
  return joinAlternatives([...patterns, ...commonPatterns].map(compilePattern));
}

export function compileGrammar(vocabulary: Vocabulary): Grammar {
  const prefix = compileWords(vocabulary.prefixes, ['@']);
  const suffix = compileWords(vocabulary.suffixes);
  const infix = compileWords(vocabulary.infixes);
  const clauseStarter = compileWords(vocabulary.clauseStarters);
  const blockingPrefix = compileWords(vocabulary.blockingPrefixes, COMMON_BLOCKING_PREFIXES);
  const blockingSuffix = compileWords(vocabulary.blockingSuffixes);
  const attachedSuffix = compileWords(COMMON_BLOCKING_SUFFIXES);
  const exclusion = compileWords(vocabulary.exclusions, COMMON_EXCLUSIONS);
  const repetition = `{0,${MAX_CONNECTOR_COUNT}}`;

  return {
    prefixes: new RegExp(`(?<=((?:${WORD_BOUNDARY}${prefix} ?)${repetition}))`, 'y'),
    suffixes: new RegExp(`(?: ?${suffix})${repetition}${WORD_BOUNDARY}`, 'y'),
    separator: new RegExp(`^[ ,،、()–-]*(?:${infix} ?)?$`),
    clauseEnd: new RegExp(
      `$| ?[,.;:!?()،؟]| (?:(?!${WORD_CHARACTER})|${clauseStarter}${WORD_BOUNDARY})`,
      'y',
    ),
    blockingPrefix: new RegExp(`(?<=${WORD_BOUNDARY}${blockingPrefix} ?)`, 'y'),
    blockingSuffix: new RegExp(`${attachedSuffix}| ?${blockingSuffix}${WORD_BOUNDARY}`, 'y'),
    exclusions: new RegExp(`${WORD_BOUNDARY}${exclusion}${WORD_BOUNDARY}`, 'g'),
  };
}
