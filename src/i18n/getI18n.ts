// Hermes lacks Intl.PluralRules, without which i18next uses only the forms "one" and "other".
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { i18n } from 'i18next';
import type { Language } from '../domain/language';
import { addTimePrefix } from './addTimePrefix';
import { en } from './locales/en';
import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const instances = new Map<Language, i18n>();

/** Returns the i18next instance that is fixed to `language`. */
export function getI18n(language: Language): i18n {
  let instance = instances.get(language);
  if (!instance) {
    instance = createInstance();
    void instance.init({
      lng: language,
      fallbackLng: 'en',
      resources: { en: { translation: en }, [language]: { translation: TRANSLATIONS[language] } },
      initAsync: false,
      // Strings are never rendered as HTML.
      interpolation: { escapeValue: false },
    });
    instance.services.formatter?.add('timePrefix', (time: string) => addTimePrefix(time, language));
    instances.set(language, instance);
  }
  return instance;
}
