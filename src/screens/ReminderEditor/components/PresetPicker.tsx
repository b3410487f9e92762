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

interface PresetPickerProps extends Pick<DateTimePickerProps, 'mode' | 'onChange'> {
  value: string | null;
  presets: Preset[];
  /** Called when the picker opens while `value` is `null`. */
  onValueNeeded?: () => void;
}

/** Chips for the common dates or times, and one that opens the platform's picker. */
export function PresetPicker({ value, presets, onValueNeeded, ...pickerProps }: PresetPickerProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (isPickerOpen && value === null) setIsPickerOpen(false);
  const isCustomValue = value !== null && !presets.some(({ isSelected }) => isSelected);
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
          isSelected={isPickerOpen || isCustomValue}
          onPress={() => {
            Keyboard.dismiss();
            if (value === null) onValueNeeded?.();
            setIsPickerOpen(!isPickerOpen);
          }}
        />
      </ChipGroup>
      {isPickerOpen && value !== null && (
        <DateTimePicker {...pickerProps} value={value} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
