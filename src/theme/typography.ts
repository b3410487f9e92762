import type { TextStyle } from 'react-native';
import { getLanguageDirection } from '../domain/language';
import type { Language } from '../domain/language';
import type { Density } from '../platform/PlatformServices';

const INTER_FAMILIES = {
  500: 'Inter-Medium',
  600: 'Inter-SemiBold',
  700: 'Inter-Bold',
  800: 'Inter-ExtraBold',
};

/** Inter has no glyphs for these languages, and their scripts take no letter spacing. */
const SYSTEM_FONT_LANGUAGES: readonly Language[] = ['ar', 'ja', 'ko', 'zh'];

/** Limits the system's text size in parts that cannot grow or scroll, such as headers. */
export const MAX_FIXED_FONT_SCALE = 1.3;

const INTER_LINE_HEIGHT_RATIO = 1.28;
const SYSTEM_FONT_LINE_HEIGHT_RATIO = 1.45;

interface TextSpec extends Record<Density, number> {
  weight: keyof typeof INTER_FAMILIES;
  letterSpacing?: number;
}

const TEXT_SPECS = {
  title: { regular: 32, compact: 20, weight: 800, letterSpacing: -0.6 },
  narrowTitle: { regular: 25, compact: 20, weight: 800, letterSpacing: -0.6 },
  heading: { regular: 21, compact: 16, weight: 800, letterSpacing: -0.4 },
  section: { regular: 19, compact: 14, weight: 800, letterSpacing: -0.3 },
  input: { regular: 19, compact: 15, weight: 600, letterSpacing: -0.2 },
  sheetTitle: { regular: 17, compact: 14, weight: 800, letterSpacing: -0.2 },
  row: { regular: 16, compact: 13, weight: 600, letterSpacing: -0.1 },
  field: { regular: 16, compact: 13, weight: 500 },
  body: { regular: 15, compact: 12, weight: 500 },
  button: { regular: 15, compact: 13, weight: 700 },
  label: { regular: 14, compact: 12, weight: 600 },
  caption: { regular: 13, compact: 11, weight: 600 },
  badge: { regular: 13, compact: 11, weight: 700 },
  detail: { regular: 13, compact: 11, weight: 500 },
  overline: { regular: 12, compact: 10, weight: 800, letterSpacing: 1.1 },
  tiny: { regular: 12, compact: 9, weight: 800, letterSpacing: -0.2 },
} satisfies Record<string, TextSpec>;

export type TextVariant = keyof typeof TEXT_SPECS;
export type Typography = Record<TextVariant, TextStyle>;

function createTextStyle(spec: TextSpec, density: Density, language: Language): TextStyle {
  const fontSize = spec[density];
  const writingDirection = getLanguageDirection(language);
  if (SYSTEM_FONT_LANGUAGES.includes(language)) {
    const lineHeight = Math.round(fontSize * SYSTEM_FONT_LINE_HEIGHT_RATIO);
    return { fontSize, lineHeight, writingDirection, fontWeight: spec.weight };
  }
  return {
    fontSize,
    lineHeight: Math.round(fontSize * INTER_LINE_HEIGHT_RATIO),
    writingDirection,
    fontFamily: INTER_FAMILIES[spec.weight],
    letterSpacing: spec.letterSpacing,
  };
}

export function createTypography(density: Density, language: Language): Typography {
  const entries = Object.entries(TEXT_SPECS).map(([variant, spec]) => [
    variant,
    createTextStyle(spec, density, language),
  ]);
  return Object.fromEntries(entries) as Typography;
}
