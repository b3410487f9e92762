import type { Language } from '../../domain/language';
import { DateFormatter } from '../../i18n/DateFormatter';
import type { RootState } from '../rootReducer';
import { createSelector } from './createSelector';
import { selectToday } from './listSelectors';

/** The language in use: the chosen one, or the system's. */
export function selectLanguage({ settings, system }: RootState): Language {
  return settings.language === 'system' ? system.language : settings.language;
}

export const selectDateFormatter = createSelector(
  [selectLanguage, (state: RootState) => state.settings.clock, selectToday],
  (language, clockFormat, today) => new DateFormatter(language, clockFormat, today),
);
