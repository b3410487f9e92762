import type { TFunction } from 'i18next';
import type { Language } from '../domain/language';
import type { LanguageSetting } from '../domain/settings';

/** Each language's name in that language. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  uk: 'Українська',
  zh: '简体中文',
  es: 'Español',
  pt: 'Português',
  ja: '日本語',
  tr: 'Türkçe',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  ar: 'العربية',
  ko: '한국어',
};

export function getLanguageName(language: LanguageSetting, t: TFunction): string {
  return language === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[language];
}
