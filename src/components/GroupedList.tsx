import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef } from 'react';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getListItemKey, isSection } from '../domain/listItems';
import type { ListItem } from '../domain/listItems';
import { useLayoutGapRecovery } from '../hooks/useLayoutGapRecovery';
import { EmptyState } from './EmptyState';

/** Anchoring would scroll along with a row that moves, and hide a section added at the top. */
const SCROLL_ANCHORING = { disabled: true };

function getItemType(item: ListItem) {
  return isSection(item) ? 'section' : 'reminder';
}

interface GroupedListProps extends FlashListProps<ListItem> {
  listRef: RefObject<FlashListRef<ListItem> | null>;
  filterText: string;
  /** The height of whatever floats over the end of the list. */
  bottomInset: number;
  /** Shown when the list is empty without a filter. */
  emptyState: ReactElement;
}

/** A filtered list of section headers and reminders. */
export function GroupedList(props: GroupedListProps) {
  const { listRef, filterText, bottomInset, emptyState, onScroll, ...listProps } = props;
  const { t } = useTranslation();

  const renderIfInGap = useLayoutGapRecovery(listRef);
  const previousFilterTextRef = useRef(filterText);

  useEffect(() => {
    if (filterText === previousFilterTextRef.current) return;
    previousFilterTextRef.current = filterText;
    listRef.current?.scrollToTop({ animated: false });
  }, [filterText, listRef]);

  const noMatchState = (
    <EmptyState
      icon={SearchX}
      title={t('filter.noMatchTitle')}
      message={t('filter.noMatchMessage')}
    />
  );
  return (
    <FlashList
      {...listProps}
      ref={listRef}
      keyExtractor={getListItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScroll={(event) => {
        onScroll?.(event);
        renderIfInGap();
      }}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
      ListEmptyComponent={filterText.trim() === '' ? emptyState : noMatchState}
    />
  );
}
