import type { Language } from '../../src/domain/language';
import type { ColorScheme } from '../../src/domain/settings';
import type { SystemAppearance } from '../../src/platform/SystemAppearance';

export class FakeSystemAppearance implements SystemAppearance {
  colorScheme: ColorScheme | null = null;
  language: Language | null = null;

  setColorScheme(colorScheme: ColorScheme) {
    this.colorScheme = colorScheme;
  }

  setLanguage(language: Language) {
    this.language = language;
  }
}
