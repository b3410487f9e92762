import { useEffect, useState } from 'react';
import { getNormalizedText } from '../domain/filter';
import type { Section } from '../domain/grouping';
import type { RootState } from '../redux/rootReducer';
import { useAppStore } from './useAppStore';

/** Normalizing this many texts takes a fraction of a frame. */
const CHUNK_SIZE = 500;

/**
 * Returns the `onFocus` handler of a filter field. It normalizes the texts of `selectSections`
 * between frames, so that the first keystroke only compares them.
 */
export function useFilterPreparation(selectSections: (state: RootState) => readonly Section[]) {
  const store = useAppStore();
  const [focusCount, setFocusCount] = useState(0);

  useEffect(() => {
    if (focusCount === 0) return;
    const remaining = selectSections(store.getState()).flatMap(({ reminders }) => reminders);
    let timer = setTimeout(function normalizeChunk() {
      remaining.splice(-CHUNK_SIZE).forEach(getNormalizedText);
      if (remaining.length > 0) timer = setTimeout(normalizeChunk, 0);
    }, 0);
    return () => clearTimeout(timer);
  }, [focusCount, selectSections, store]);

  return () => setFocusCount((count) => count + 1);
}
