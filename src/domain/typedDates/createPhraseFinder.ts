import { Chrono } from 'chrono-node/en';
import type { Parser, Refiner } from 'chrono-node/en';
import { splitLinks } from '../links';
import { compileGrammar } from './compileGrammar';
import type { Grammar } from './compileGrammar';
import { compilePhrases } from './compilePhrases';
import type { Rule } from './compilePhrases';
import type { DateFields } from './dateFields';
import { Fragment, isFragment } from './Fragment';
import type { ParsingContext, Span } from './Fragment';
import { normalizeText } from './normalizeText';
import { WORD_BOUNDARY, maskText, matchAt } from './patterns';
import { addCalendarDates } from './refiners/addCalendarDates';
import { filterByPosition } from './refiners/filterByPosition';
import { markBlocked } from './refiners/markBlocked';
import { mergeAdjacent } from './refiners/mergeAdjacent';
import { removeOverlaps } from './refiners/removeOverlaps';
import type { Vocabulary } from './vocabulary';

/** A date phrase with its connecting words. The span indexes the input as it was typed. */
export interface Phrase extends Span {
  fields: DateFields;
}

export type PhraseFinder = (input: string) => Phrase[];

type RefinerStep = (fragments: Fragment[], context: ParsingContext, grammar: Grammar) => Fragment[];

const WORD_BOUNDARY_PATTERN = new RegExp(WORD_BOUNDARY, 'y');

function createParser({ source, readMatch }: Rule, grammar: Grammar): Parser {
  const regExp = new RegExp(`${WORD_BOUNDARY}${source}(?=${grammar.suffixes.source})`);
  return {
    pattern: () => regExp,
    extract: (context, match) => {
      const start = match.index ?? 0;
      // Chrono resumes on a slice of the text, whose first index always looks like a boundary.
      if (!matchAt(WORD_BOUNDARY_PATTERN, context.text, start)) return null;
      return new Fragment(
        context,
        grammar,
        { start, end: start + match[0].length },
        readMatch(match),
      );
    },
  };
}

function createRefiner(step: RefinerStep, grammar: Grammar): Refiner {
  return { refine: (context, results) => step(results.filter(isFragment), context, grammar) };
}

function createChrono(vocabulary: Vocabulary, grammar: Grammar): Chrono {
  const steps: RefinerStep[] = [removeOverlaps, filterByPosition, mergeAdjacent, markBlocked];
  if (vocabulary.locale) {
    // The locale's refiners would discard "30 February", and its time would then stand alone.
    const locale = new Chrono({ parsers: vocabulary.locale.parsers, refiners: [] });
    steps.unshift((fragments, context) => addCalendarDates(fragments, context, grammar, locale));
  }
  return new Chrono({
    parsers: compilePhrases(vocabulary).map((rule) => createParser(rule, grammar)),
    refiners: steps.map((step) => createRefiner(step, grammar)),
  });
}

function maskLinks(input: string): string {
  return splitLinks(input)
    .map(({ text, url }) => (url === null ? text : maskText(text)))
    .join('');
}

export function createPhraseFinder(vocabulary: Vocabulary): PhraseFinder {
  const grammar = compileGrammar(vocabulary);
  const chrono = createChrono(vocabulary, grammar);

  return (input) => {
    const { text, inputIndexes } = normalizeText(maskLinks(input));
    return chrono
      .parse(text.replace(grammar.exclusions, maskText))
      .filter(isFragment)
      .map(({ fields, outerSpan }) => ({
        fields,
        start: inputIndexes[outerSpan.start] ?? input.length,
        end: inputIndexes[outerSpan.end] ?? input.length,
      }));
  };
}
