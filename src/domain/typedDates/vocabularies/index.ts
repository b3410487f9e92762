import type { Language } from '../../language';
import type { Vocabulary } from '../vocabulary';
import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import { pt } from './pt';
import { tr } from './tr';
import { uk } from './uk';
import { zh } from './zh';

export const VOCABULARIES: Record<Language, Vocabulary> = {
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
