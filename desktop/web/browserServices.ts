import { getLanguageDirection } from '../../src/domain/language';
import type { PlatformServices } from '../../src/platform/PlatformServices';

/** The services that a web view provides by itself. */
export const browserServices = {
  timeProvider: {
    getNowMs: () => Date.now(),
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  connectivity: {
    onReconnect(handler) {
      window.addEventListener('online', handler);
      return () => window.removeEventListener('online', handler);
    },
  },
  haptics: { playTick: () => undefined },
  systemPreferences: {
    getColorScheme: () => (matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light'),
    getClockFormat() {
      const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
      return hour12 ? '12h' : '24h';
    },
    getLanguageTags: () => navigator.languages,
  },
  systemAppearance: {
    setColorScheme(colorScheme) {
      document.documentElement.style.colorScheme = colorScheme;
    },
    setLanguage(language) {
      document.documentElement.lang = language;
      document.documentElement.dir = getLanguageDirection(language);
    },
  },
  logger: console,
} satisfies Partial<PlatformServices>;
