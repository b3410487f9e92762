import { Appearance, I18nManager } from 'react-native';
import { getLanguageDirection } from '../domain/language';
import type { SystemAppearance } from '../platform/SystemAppearance';

export const systemAppearance: SystemAppearance = {
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
  // Both flags apply from the next launch. Until then the theme's `direction` mirrors the screens.
  setLanguage(language) {
    const isRightToLeft = getLanguageDirection(language) === 'rtl';
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },
};
