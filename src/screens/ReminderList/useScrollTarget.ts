import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect } from 'react';
import type { RefObject } from 'react';
import { getListItemKey } from '../../domain/listItems';
import type { ListItem } from '../../domain/listItems';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { scrollTargetChanged } from '../../redux/slices/listSlice';

/** Where a revealed row ends up, from 0 at the top of the list to 1 at the bottom. */
const REVEALED_VIEW_POSITION = 0.4;

function revealRow(list: FlashListRef<ListItem>, index: number, bottomInset: number) {
  const layout = list.getLayout(index);
  const visibleTop = list.getAbsoluteLastScrollOffset();
  const visibleBottom = visibleTop + list.getWindowSize().height - bottomInset;
  if (layout && layout.y >= visibleTop && layout.y + layout.height <= visibleBottom) return;
  void list.scrollToIndex({ index, viewPosition: REVEALED_VIEW_POSITION });
}

/** Scrolls a saved or selected row into view, once the list is the focused screen. */
export function useScrollTarget(
  listRef: RefObject<FlashListRef<ListItem> | null>,
  items: readonly ListItem[],
  bottomInset: number,
) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const targetId = useAppSelector((state) => state.list.scrollTargetId);

  useEffect(() => {
    if (targetId === null || !isFocused) return;
    // The list measures its new rows in this frame.
    const frameId = requestAnimationFrame(() => {
      const index = items.findIndex((item) => getListItemKey(item) === targetId);
      if (index !== -1 && listRef.current) revealRow(listRef.current, index, bottomInset);
      dispatch(scrollTargetChanged(null));
    });
    return () => cancelAnimationFrame(frameId);
  }, [bottomInset, dispatch, isFocused, items, listRef, targetId]);
}
