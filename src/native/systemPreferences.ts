import { Appearance } from 'react-native';
import { getLocales, uses24HourClock } from 'react-native-localize';
import type { SystemPreferences } from '../platform/SystemPreferences';

export const systemPreferences: SystemPreferences = {
  // This is the system's value only until `Appearance.setColorScheme` overrides it.
  getColorScheme: () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
  getClockFormat: () => (uses24HourClock() ? '24h' : '12h'),
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};
