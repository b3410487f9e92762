import type { Language } from '../domain/language';
import { ar } from './locales/ar';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { ja } from './locales/ja';
import { ko } from './locales/ko';
import { pt } from './locales/pt';
import { tr } from './locales/tr';
import { uk } from './locales/uk';
import { zh } from './locales/zh';
import type { Translation } from './Translation';

export const TRANSLATIONS: Record<Language, Translation<'other'>> = {
  en,
  uk,
  zh,
  es,
  pt,
  ja,
  tr,
  fr,
  de,
  it,
  ar,
  ko,
};
