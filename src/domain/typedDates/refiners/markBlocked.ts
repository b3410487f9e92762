import type { Grammar } from '../compileGrammar';
import { Fragment } from '../Fragment';
import type { ParsingContext } from '../Fragment';
import { matchAt } from '../patterns';

/** Marks a fragment as unsupported when the word before or after it changes its meaning. */
export function markBlocked(
  fragments: Fragment[],
  context: ParsingContext,
  grammar: Grammar,
): Fragment[] {
  return fragments.map((fragment) => {
    const { fields, innerSpan, outerSpan } = fragment;
    const blocker =
      matchAt(grammar.blockingPrefix, context.text, innerSpan.start) ??
      matchAt(grammar.blockingSuffix, context.text, outerSpan.end);
    if (!blocker) return fragment;
    return new Fragment(context, grammar, innerSpan, { ...fields, isUnsupported: true });
  });
}
