import { ParsingResult } from 'chrono-node/en';
import type { ParsedResult, Refiner } from 'chrono-node/en';
import type { Grammar } from './compileGrammar';
import type { DateFields } from './dateFields';
import { matchAt } from './patterns';
import type { Meaning, Position } from './vocabulary';

export type ParsingContext = Parameters<Refiner['refine']>[0];

/** `start` is inclusive and `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/**
 * A part of a date phrase, such as a weekday or a time. It carries unresolved `fields`, because
 * chrono-node's own components are computed with local `Date` getters.
 */
export class Fragment extends ParsingResult {
  readonly fields: DateFields;
  readonly position: Position | undefined;
  readonly innerSpan: Span;
  /** `innerSpan` with the connecting words around it. */
  readonly outerSpan: Span;

  constructor(context: ParsingContext, grammar: Grammar, innerSpan: Span, meaning: Meaning) {
    const { start, end } = innerSpan;
    super(context.reference, start, context.text.slice(start, end));

    const { position, ...fields } = meaning;
    const prefixes = matchAt(grammar.prefixes, context.text, start)?.[1] ?? '';
    const suffixes = matchAt(grammar.suffixes, context.text, end)?.[0] ?? '';
    this.fields = fields;
    this.position = position;
    this.innerSpan = innerSpan;
    this.outerSpan = { start: start - prefixes.length, end: end + suffixes.length };
  }
}

export function isFragment(result: ParsedResult): result is Fragment {
  return result instanceof Fragment;
}

export function areAdjacent(
  first: Fragment,
  second: Fragment,
  text: string,
  grammar: Grammar,
): boolean {
  return grammar.separator.test(text.slice(first.outerSpan.end, second.outerSpan.start));
}
