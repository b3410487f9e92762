import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../../components/ActionRow';
import { Chip, ChipGroup } from '../../../components/Chip';
import { FREQUENCIES } from '../../../domain/reminder';
import { useDraftField } from '../useDraftField';

const OPTIONS = [null, ...FREQUENCIES];

export function RepeatField() {
  const { t } = useTranslation();
  const [frequency, setFrequency] = useDraftField('frequency');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ActionRow
        icon={Repeat}
        title={t('editor.repeat')}
        value={t(`repeat.${frequency ?? 'never'}`)}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <ChipGroup>
          {OPTIONS.map((option) => (
            <Chip
              key={option}
              text={t(`repeat.${option ?? 'never'}`)}
              isSelected={frequency === option}
              onPress={() => setFrequency(option)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
