export const LANGUAGES = [
  'en',
  'uk',
  'zh',
  'es',
  'pt',
  'ja',
  'tr',
  'fr',
  'de',
  'it',
  'ar',
  'ko',
] as const;
export type Language = (typeof LANGUAGES)[number];

export type Direction = 'ltr' | 'rtl';

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
  for (const tag of languageTags) {
    const [primarySubtag] = tag.toLowerCase().split(/[-_]/);
    const language = LANGUAGES.find((candidate) => candidate === primarySubtag);
    if (language) return language;
  }
  return 'en';
}

export function getLanguageDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}
