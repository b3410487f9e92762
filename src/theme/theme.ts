import { createContext, useContext } from 'react';
import { getLanguageDirection } from '../domain/language';
import type { Direction, Language } from '../domain/language';
import type { Accent, ColorScheme } from '../domain/settings';
import type { Density } from '../platform/PlatformServices';
import { getColors } from './colors';
import type { Colors } from './colors';
import { METRICS } from './metrics';
import type { Metrics } from './metrics';
import { createTypography } from './typography';
import type { Typography } from './typography';

interface ThemeOptions {
  colorScheme: ColorScheme;
  accent: Accent;
  density: Density;
  language: Language;
}

export interface Theme extends Metrics {
  colorScheme: ColorScheme;
  density: Density;
  direction: Direction;
  colors: Colors;
  /** The colors of the other scheme, for toasts. */
  inverseColors: Colors;
  typography: Typography;
}

export function createTheme({ colorScheme, accent, density, language }: ThemeOptions): Theme {
  return {
    ...METRICS[density],
    colorScheme,
    density,
    direction: getLanguageDirection(language),
    colors: getColors(colorScheme, accent),
    inverseColors: getColors(colorScheme === 'dark' ? 'light' : 'dark', accent),
    typography: createTypography(density, language),
  };
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme was called outside ThemeContext.');
  return theme;
}
