import type { DateFormatter } from '../i18n/DateFormatter';
import { selectDateFormatter } from '../redux/selectors/settingsSelectors';
import { useAppSelector } from './useAppStore';

export function useDateFormatter(): DateFormatter {
  return useAppSelector(selectDateFormatter);
}
