import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/platform/DateTimePicker';

/** A field labelled "date picker" or "time picker" whose text is the picked value. */
export function FakeDateTimePicker({ mode, value, onChange }: DateTimePickerProps) {
  return <TextInput aria-label={`${mode} picker`} value={value} onChangeText={onChange} />;
}
