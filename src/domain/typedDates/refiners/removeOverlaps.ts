import type { Fragment } from '../Fragment';
import type { Position } from '../vocabulary';

/** The stricter its required position, the more ambiguous a fragment is. */
const AMBIGUITIES: Record<Position, number> = {
  clauseEdge: 1,
  clauseEnd: 2,
  besideFragment: 3,
  afterFragment: 4,
  beforeTime: 4,
};

function getAmbiguity({ position }: Fragment): number {
  return position ? AMBIGUITIES[position] : 0;
}

function containsFragment({ outerSpan }: Fragment, other: Fragment): boolean {
  return outerSpan.start <= other.outerSpan.start && outerSpan.end >= other.outerSpan.end;
}

function chooseFragment(first: Fragment, second: Fragment): Fragment {
  const isFirstContained = containsFragment(second, first);
  const isSecondContained = containsFragment(first, second);
  if (isFirstContained !== isSecondContained) return isFirstContained ? second : first;
  return getAmbiguity(second) < getAmbiguity(first) ? second : first;
}

/** Of two overlapping fragments, keeps the enclosing one, or else the less ambiguous one. */
export function removeOverlaps(fragments: Fragment[]): Fragment[] {
  const results: Fragment[] = [];
  for (const fragment of fragments) {
    const previous = results[results.length - 1];
    if (previous && fragment.innerSpan.start < previous.innerSpan.end) {
      results[results.length - 1] = chooseFragment(previous, fragment);
    } else {
      results.push(fragment);
    }
  }
  return results;
}
