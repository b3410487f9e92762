import type { FlashListRef } from '@shopify/flash-list';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/GroupedList';
import { isSection } from '../../../domain/listItems';
import type { ListItem } from '../../../domain/listItems';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useFilteredItems } from '../../../hooks/useFilteredItems';
import { syncNow } from '../../../redux/thunks/syncThunks';
import { useTheme } from '../../../theme/theme';
import { useRowMotion } from '../useRowMotion';
import { useScrollTarget } from '../useScrollTarget';
import { useSwipeDismissal } from '../useSwipeDismissal';
import { AnimatedCell, RowMotionContext } from './AnimatedCell';
import { DueSectionHeader } from './DueSectionHeader';
import { ReminderRow } from './ReminderRow';

function renderItem({ item }: { item: ListItem }) {
  return isSection(item) ? <DueSectionHeader section={item} /> : <ReminderRow reminder={item} />;
}

/** `bottomInset` is the height of the controls that float over the end of the list. */
export function ReminderList({ bottomInset }: { bottomInset: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const { sections, areSectionsStale, isRowMotionEnabled, stopRowMotion } = useRowMotion(listRef);
  const typedText = useAppSelector((state) => state.list.filterText);
  const { items, filterText } = useFilteredItems(sections, typedText);
  const { listKey, initialScrollIndex } = useScrollTarget(listRef, {
    items,
    areItemsStale: areSectionsStale || filterText !== typedText,
    bottomInset,
    onBeforeScroll: stopRowMotion,
  });
  const closeSwipedRow = useSwipeDismissal();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleScroll = () => {
    stopRowMotion();
    closeSwipedRow();
  };
  const handleRefresh = async () => {
    setIsRefreshing(true);
    await dispatch(syncNow());
    setIsRefreshing(false);
  };

  return (
    <RowMotionContext value={isRowMotionEnabled}>
      <GroupedList
        key={listKey}
        listRef={listRef}
        initialScrollIndex={initialScrollIndex}
        data={items}
        renderItem={renderItem}
        filterText={filterText}
        bottomInset={bottomInset}
        CellRendererComponent={AnimatedCell}
        onScroll={handleScroll}
        emptyState={
          <EmptyState
            icon={BellRing}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void handleRefresh()}
            tintColor={colors.accentStrong}
            colors={[colors.accentStrong]}
            progressBackgroundColor={colors.surface}
          />
        }
      />
    </RowMotionContext>
  );
}
