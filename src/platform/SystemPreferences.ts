import type { ClockFormat, ColorScheme } from '../domain/settings';

export interface SystemPreferences {
  getColorScheme(): ColorScheme;
  getClockFormat(): ClockFormat;
  /** Returns BCP 47 tags, most preferred first. */
  getLanguageTags(): readonly string[];
}
