import type { Grammar } from '../compileGrammar';
import { areAdjacent } from '../Fragment';
import type { Fragment, ParsingContext } from '../Fragment';
import { matchAt } from '../patterns';

/** Removes each ambiguous fragment that does not stand in its required `position`. */
export function filterByPosition(
  fragments: Fragment[],
  { text }: ParsingContext,
  grammar: Grammar,
): Fragment[] {
  return fragments.filter((fragment, index) => {
    if (!fragment.position) return true;

    const previous = fragments[index - 1];
    const next = fragments[index + 1];
    const hasPrevious = previous !== undefined && areAdjacent(previous, fragment, text, grammar);
    const hasNext = next !== undefined && areAdjacent(fragment, next, text, grammar);
    const isClauseEnd =
      hasNext || matchAt(grammar.clauseEnd, text, fragment.outerSpan.end) !== null;

    switch (fragment.position) {
      case 'besideFragment':
        return hasPrevious || hasNext;
      case 'afterFragment':
        return hasPrevious;
      case 'beforeTime':
        return hasNext && ['hour', 'dayPart', 'day'].some((name) => name in next.fields);
      case 'clauseEnd':
        return isClauseEnd;
      case 'clauseEdge':
        return isClauseEnd || hasPrevious || fragment.outerSpan.start === 0;
    }
  });
}
