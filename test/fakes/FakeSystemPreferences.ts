import type { ClockFormat, ColorScheme } from '../../src/domain/settings';
import type { SystemPreferences } from '../../src/platform/SystemPreferences';

export class FakeSystemPreferences implements SystemPreferences {
  colorScheme: ColorScheme = 'light';
  clockFormat: ClockFormat = '24h';
  languageTags = ['en-GB'];

  getColorScheme(): ColorScheme {
    return this.colorScheme;
  }

  getClockFormat(): ClockFormat {
    return this.clockFormat;
  }

  getLanguageTags(): readonly string[] {
    return this.languageTags;
  }
}
