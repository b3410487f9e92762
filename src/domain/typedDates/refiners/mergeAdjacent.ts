import type { Grammar } from '../compileGrammar';
import { mergeFields } from '../dateFields';
import { Fragment, areAdjacent } from '../Fragment';
import type { ParsingContext } from '../Fragment';

/** Merges each run of adjacent fragments into one that covers the whole phrase. */
export function mergeAdjacent(
  fragments: Fragment[],
  context: ParsingContext,
  grammar: Grammar,
): Fragment[] {
  const results: Fragment[] = [];
  for (const fragment of fragments) {
    const previous = results[results.length - 1];
    if (previous && areAdjacent(previous, fragment, context.text, grammar)) {
      const span = { start: previous.innerSpan.start, end: fragment.innerSpan.end };
      const fields = mergeFields(previous.fields, fragment.fields);
      results[results.length - 1] = new Fragment(context, grammar, span, fields);
    } else {
      results.push(fragment);
    }
  }
  return results;
}
