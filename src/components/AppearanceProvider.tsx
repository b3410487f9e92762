import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useAppSelector } from '../hooks/useAppStore';
import { usePlatform } from '../hooks/usePlatform';
import { getI18n } from '../i18n/getI18n';
import { selectLanguage } from '../redux/selectors/settingsSelectors';
import { ThemeContext, createTheme } from '../theme/theme';

/** Provides the theme and the translations that the settings call for. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { density } = usePlatform();
  const colorScheme = useAppSelector((state) => state.settings.theme);
  const accent = useAppSelector((state) => state.settings.accent);
  const language = useAppSelector(selectLanguage);
  const theme = useMemo(
    () => createTheme({ colorScheme, accent, density, language }),
    [colorScheme, accent, density, language],
  );
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}
