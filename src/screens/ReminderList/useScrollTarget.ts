import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState } from 'react';
import type { RefObject } from 'react';
import { getListItemKey } from '../../domain/listItems';
import type { ListItem } from '../../domain/listItems';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { scrollTargetChanged } from '../../redux/slices/listSlice';

/** Where a revealed row ends up, from 0 at the top of the list to 1 at the bottom. */
const REVEALED_VIEW_POSITION = 0.4;
/**
 * Over more items than this, `scrollToIndex` is slow and misses, because FlashList's estimates of
 * the heights in between keep changing. The list is then mounted again at the target.
 */
const MAX_SCROLL_ITEM_COUNT = 40;
/** The items above the target in a list that is mounted again. */
const LEADING_ITEM_COUNT = 2;

function isRowVisible(list: FlashListRef<ListItem>, index: number, bottomInset: number) {
  const layout = list.getLayout(index);
  const visibleTop = list.getAbsoluteLastScrollOffset();
  const visibleBottom = visibleTop + list.getWindowSize().height - bottomInset;
  return (
    layout !== undefined && layout.y >= visibleTop && layout.y + layout.height <= visibleBottom
  );
}

interface ScrollTargetOptions {
  items: readonly ListItem[];
  /** True while `items` lacks the latest change of the reminders or the filter. */
  areItemsStale: boolean;
  bottomInset: number;
  onBeforeScroll: () => void;
}

/** Scrolls a saved or selected row into view, once the list is the focused screen. */
export function useScrollTarget(
  listRef: RefObject<FlashListRef<ListItem> | null>,
  { items, areItemsStale, bottomInset, onBeforeScroll }: ScrollTargetOptions,
) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const targetId = useAppSelector((state) => state.list.scrollTargetId);
  const [mountOptions, setMountOptions] = useState<{
    listKey: number;
    initialScrollIndex?: number;
  }>({ listKey: 0 });

  const revealTarget = useEffectEvent(() => {
    const list = listRef.current;
    const index = items.findIndex((item) => getListItemKey(item) === targetId);
    dispatch(scrollTargetChanged(null));
    if (!list || index === -1 || isRowVisible(list, index, bottomInset)) return;

    onBeforeScroll();
    if (Math.abs(index - list.getFirstVisibleIndex()) <= MAX_SCROLL_ITEM_COUNT) {
      void list.scrollToIndex({ index, viewPosition: REVEALED_VIEW_POSITION });
    } else {
      setMountOptions({
        listKey: mountOptions.listKey + 1,
        initialScrollIndex: Math.max(index - LEADING_ITEM_COUNT, 0),
      });
    }
  });

  useEffect(() => {
    if (targetId === null || !isFocused || areItemsStale) return;
    // The list measures its new rows in this frame.
    const frameId = requestAnimationFrame(() => revealTarget());
    return () => cancelAnimationFrame(frameId);
  }, [areItemsStale, isFocused, targetId]);

  return mountOptions;
}
