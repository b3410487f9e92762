import type { Accent, ColorScheme } from '../domain/settings';

export interface Colors {
  background: string;
  surface: string;
  /** A `surface` under the finger or the pointer. */
  surfacePressed: string;
  text: string;
  textMuted: string;
  border: string;
  checkboxBorder: string;
  danger: string;
  dangerTint: string;
  /** For decoration only: on a light background it is too pale for text. */
  accent: string;
  accentTint: string;
  accentStrong: string;
  /** Text on `accentTint`. */
  onTint: string;
  /** Text on `accentStrong` and on `danger`. */
  onFill: string;
  switchThumb: string;
  scrim: string;
}

export type ColorName = keyof Colors;

type AccentPalette<Name extends ColorName> = Record<Accent, Record<Name, string>>;
type TintedName = 'accent' | 'accentTint' | 'background' | 'surfacePressed';

// prettier-ignore
const LIGHT_PALETTES: AccentPalette<TintedName | 'accentStrong'> = {
  green:  { accent: '#10B981', accentTint: '#D1FAE5', accentStrong: '#047857', background: '#F6F8F7', surfacePressed: '#ECF1EE' },
  blue:   { accent: '#3B82F6', accentTint: '#DBEAFE', accentStrong: '#1D4ED8', background: '#F5F7FA', surfacePressed: '#ECF0F6' },
  purple: { accent: '#8B5CF6', accentTint: '#EDE9FE', accentStrong: '#6D28D9', background: '#F7F6FA', surfacePressed: '#F0EEF6' },
  orange: { accent: '#F97316', accentTint: '#FFEDD5', accentStrong: '#B93C0B', background: '#FAF7F4', surfacePressed: '#F5F0EA' },
  pink:   { accent: '#EC4899', accentTint: '#FCE7F3', accentStrong: '#BE185D', background: '#FAF6F8', surfacePressed: '#F6EEF2' },
};

// prettier-ignore
const DARK_PALETTES: AccentPalette<TintedName | 'surface' | 'border' | 'checkboxBorder'> = {
  green:  { accent: '#34D399', accentTint: '#064E3B', background: '#0B110D', surface: '#15201A', surfacePressed: '#1D2C24', border: '#273F32', checkboxBorder: '#62786B' },
  blue:   { accent: '#60A5FA', accentTint: '#1E3A8A', background: '#0B0E14', surface: '#151B27', surfacePressed: '#1D2636', border: '#28344B', checkboxBorder: '#66738B' },
  purple: { accent: '#A78BFA', accentTint: '#4C1D95', background: '#0F0C15', surface: '#1C1728', surfacePressed: '#272037', border: '#362C4D', checkboxBorder: '#776C90' },
  orange: { accent: '#FBBF24', accentTint: '#78350F', background: '#120E0A', surface: '#221B14', surfacePressed: '#2F251B', border: '#423425', checkboxBorder: '#82715E' },
  pink:   { accent: '#F472B6', accentTint: '#831843', background: '#130B0F', surface: '#24161D', surfacePressed: '#321E28', border: '#462938', checkboxBorder: '#896A79' },
};

function getLightColors(accent: Accent): Colors {
  const palette = LIGHT_PALETTES[accent];
  return {
    ...palette,
    surface: '#FFFFFF',
    text: '#111827',
    textMuted: '#5F6875',
    border: '#E5E7EB',
    checkboxBorder: '#8A939F',
    danger: '#C81E1E',
    dangerTint: '#FEE2E2',
    onTint: palette.accentStrong,
    onFill: '#FFFFFF',
    switchThumb: '#FFFFFF',
    scrim: 'rgba(17, 24, 39, 0.45)',
  };
}

function getDarkColors(accent: Accent): Colors {
  const palette = DARK_PALETTES[accent];
  return {
    ...palette,
    text: '#F9FAFB',
    textMuted: '#9CA3AF',
    danger: '#F87171',
    dangerTint: '#3B1A1A',
    accentStrong: palette.accent,
    onTint: LIGHT_PALETTES[accent].accentTint,
    onFill: palette.background,
    switchThumb: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.7)',
  };
}

export function getColors(colorScheme: ColorScheme, accent: Accent): Colors {
  return colorScheme === 'dark' ? getDarkColors(accent) : getLightColors(accent);
}
