import dayjs from 'dayjs';
import { DayPicker } from 'react-day-picker';
import type { DayPickerLocale } from 'react-day-picker';
import { ar, de, enGB, es, fr, it, ja, ko, ptBR, tr, uk, zhCN } from 'react-day-picker/locale';
import 'react-day-picker/style.css';
import { ISO_DATE_FORMAT } from '../../src/domain/calendar';
import type { Language } from '../../src/domain/language';
import { useAppSelector } from '../../src/hooks/useAppStore';
import type { DateTimePickerProps } from '../../src/platform/DateTimePicker';
import { selectToday } from '../../src/redux/selectors/listSelectors';
import { selectLanguage } from '../../src/redux/selectors/settingsSelectors';
import { useTheme } from '../../src/theme/theme';

const LOCALES: Record<Language, DayPickerLocale> = {
  en: enGB,
  uk,
  zh: zhCN,
  es,
  pt: ptBR,
  ja,
  tr,
  fr,
  de,
  it,
  ar,
  ko,
};

export function Calendar({ value, onChange }: Pick<DateTimePickerProps, 'value' | 'onChange'>) {
  const { direction } = useTheme();
  const language = useAppSelector(selectLanguage);
  const today = useAppSelector(selectToday);
  return (
    <DayPicker
      mode="single"
      required
      locale={LOCALES[language]}
      dir={direction}
      today={dayjs(today).toDate()}
      selected={dayjs(value).toDate()}
      defaultMonth={dayjs(value).toDate()}
      onSelect={(date) => onChange(dayjs(date).format(ISO_DATE_FORMAT))}
    />
  );
}
