import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSetting } from '../../hooks/useSetting';
import type { DateTimePickerProps } from '../../platform/DateTimePicker';
import { selectLanguage } from '../../redux/selectors/settingsSelectors';
import { useTheme } from '../../theme/theme';
import { usePickerValue } from './usePickerValue';

/** `UIDatePicker` takes its clock format only from the locale's `hours` keyword. */
const HOUR_CYCLES = { '12h': 'h12', '24h': 'h23' };

const styles = StyleSheet.create({ picker: { alignSelf: 'center', maxWidth: '100%' } });

/** A calendar for the date and a wheel for the time, inside the Editor's card. */
export function IosDateTimePicker(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const language = useAppSelector(selectLanguage);
  const [clockFormat] = useSetting('clock');
  const pickerValue = usePickerValue(props);
  const isDateMode = props.mode === 'date';

  return (
    <NativeDateTimePicker
      {...pickerValue}
      accessibilityLabel={t(isDateMode ? 'editor.date' : 'editor.time')}
      display={isDateMode ? 'inline' : 'spinner'}
      locale={`${language}@hours=${HOUR_CYCLES[clockFormat]};numbers=latn`}
      themeVariant={colorScheme}
      accentColor={colors.accentStrong}
      style={styles.picker}
    />
  );
}
