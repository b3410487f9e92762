import type { FlashListRef } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { FilterField } from '../../components/FilterField';
import { GroupedList } from '../../components/GroupedList';
import { SectionHeader } from '../../components/SectionHeader';
import { SubScreen } from '../../components/SubScreen';
import { UndoToasts } from '../../components/UndoToasts';
import { isSection } from '../../domain/listItems';
import type { ListItem } from '../../domain/listItems';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFilteredItems } from '../../hooks/useFilteredItems';
import { useFilterPreparation } from '../../hooks/useFilterPreparation';
import { selectCompletedSections } from '../../redux/selectors/listSelectors';
import { useStyles } from './CompletedScreen.styles';
import { CompletedRow } from './components/CompletedRow';

function renderItem({ item }: { item: ListItem }) {
  if (!isSection(item)) return <CompletedRow reminder={item} />;
  return <SectionHeader heading={item.heading} count={item.reminders.length} />;
}

export function CompletedScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const sections = useAppSelector(selectCompletedSections);
  const prepareFilter = useFilterPreparation(selectCompletedSections);
  const [typedText, setTypedText] = useState('');
  const { items, filterText } = useFilteredItems(sections, typedText);

  return (
    <SubScreen title={t('completed.title')}>
      <FilterField value={typedText} onChangeText={setTypedText} onFocus={prepareFilter} />
      <GroupedList
        listRef={listRef}
        data={items}
        renderItem={renderItem}
        filterText={filterText}
        bottomInset={insets.bottom}
        emptyState={
          <EmptyState
            icon={CheckCheck}
            title={t('completed.emptyTitle')}
            message={t('completed.emptyMessage')}
          />
        }
      />
      <View style={[styles.toasts, { marginBottom: insets.bottom }]}>
        <UndoToasts />
      </View>
    </SubScreen>
  );
}
