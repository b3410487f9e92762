import { useDeferredValue, useMemo } from 'react';
import type { Section } from '../domain/grouping';
import { buildListItems } from '../domain/listItems';

/** Filters in a deferred render, so that a keystroke shows before a screen of new rows does. */
export function useFilteredItems(sections: readonly Section[], typedText: string) {
  const filterText = useDeferredValue(typedText);
  const items = useMemo(() => buildListItems(sections, filterText), [sections, filterText]);
  return { items, filterText };
}
