import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SectionHeader } from '../../../components/SectionHeader';
import type { Section } from '../../../domain/grouping';
import { findPartitionIndex } from '../../../domain/sortedArray';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { moveOverdueToToday } from '../../../redux/thunks/reminderThunks';

export function DueSectionHeader({ section: { heading, reminders } }: { section: Section }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openCount = findPartitionIndex(reminders, ({ done }) => !done);
  return (
    <SectionHeader heading={heading} count={openCount}>
      {heading.kind === 'overdue' && (
        <Button
          variant="plain"
          label={t('list.moveToToday')}
          onPress={() => void dispatch(moveOverdueToToday())}
        />
      )}
    </SectionHeader>
  );
}
