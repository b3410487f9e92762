import type { Fragment } from '../Fragment';

function containsFragment({ outerSpan }: Fragment, other: Fragment): boolean {
  return outerSpan.start <= other.outerSpan.start && outerSpan.end >= other.outerSpan.end;
}

function chooseFragment(first: Fragment, second: Fragment): Fragment {
  const isFirstContained = containsFragment(second, first);
  const isSecondContained = containsFragment(first, second);
  if (isFirstContained !== isSecondContained) return isFirstContained ? second : first;
  return first.position && !second.position ? second : first;
}

/** Of two overlapping fragments, keeps the enclosing one, else the unambiguous one, else the first. */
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
