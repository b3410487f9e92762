import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A wall-clock value: `YYYY-MM-DD` in `date` mode, `HH:mm` in `time` mode. */
  value: string;
  onChange: (value: string) => void;
  /** Called when the picker closes itself, as Android's dialog does. */
  onClose: () => void;
}

/** Open while it is mounted. It reads the language, clock format and theme from the app's hooks. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
