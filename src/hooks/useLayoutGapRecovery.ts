import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useState } from 'react';
import type { RefObject } from 'react';

/**
 * FlashList corrects the estimated offsets of 250 items in each render, which leaves a gap after the
 * last corrected item. A drag of the scroll bar can end in that gap, where nothing renders. The
 * returned `onScroll` handler then renders the list once a frame until an item is visible.
 */
export function useLayoutGapRecovery<Item>(listRef: RefObject<FlashListRef<Item> | null>) {
  const [renderCount, setRenderCount] = useState(0);

  const renderIfInGap = useCallback(() => {
    if (!listRef.current) return;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    if (endIndex >= 0 && startIndex > endIndex) setRenderCount((count) => count + 1);
  }, [listRef]);

  useEffect(() => {
    if (renderCount === 0) return;
    const frameId = requestAnimationFrame(renderIfInGap);
    return () => cancelAnimationFrame(frameId);
  }, [renderCount, renderIfInGap]);

  return renderIfInGap;
}
