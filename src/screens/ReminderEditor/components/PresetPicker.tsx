import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chip, ChipGroup } from '../../../components/Chip';
import { usePlatform } from '../../../hooks/usePlatform';
import type { DateTimePickerProps } from '../../../platform/DateTimePicker';

interface Preset {
  text: string;
  isSelected: boolean;
  onPress: () => void;
}

interface PresetPickerProps extends Omit<DateTimePickerProps, 'onClose'> {
  presets: Preset[];
}

/** Chips for the common dates or times, and one that opens the platform's picker. */
export function PresetPicker({ presets, ...pickerProps }: PresetPickerProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDateMode = pickerProps.mode === 'date';

  return (
    <>
      <ChipGroup>
        {presets.map(({ text, isSelected, onPress }) => (
          <Chip
            key={text}
            text={text}
            isSelected={isSelected && !isPickerOpen}
            onPress={() => {
              setIsPickerOpen(false);
              onPress();
            }}
          />
        ))}
        <Chip
          text={t('editor.pick')}
          label={t(isDateMode ? 'editor.pickDate' : 'editor.pickTime')}
          isSelected={isPickerOpen || !presets.some(({ isSelected }) => isSelected)}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(!isPickerOpen);
          }}
        />
      </ChipGroup>
      {isPickerOpen && <DateTimePicker {...pickerProps} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
