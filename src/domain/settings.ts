import type { Timestamp } from './calendar';
import { LANGUAGES } from './language';

export const COLOR_SCHEMES = ['light', 'dark'] as const;
export type ColorScheme = (typeof COLOR_SCHEMES)[number];

export const ACCENTS = ['green', 'blue', 'purple', 'orange', 'pink'] as const;
export type Accent = (typeof ACCENTS)[number];

export const CLOCK_FORMATS = ['12h', '24h'] as const;
export type ClockFormat = (typeof CLOCK_FORMATS)[number];

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

export const SNOOZE_MINUTES = [15, 30, 60] as const;
type SnoozeMinutes = (typeof SNOOZE_MINUTES)[number];

/** Stored on each device and never synced. */
export interface Settings {
  theme: ColorScheme;
  accent: Accent;
  clock: ClockFormat;
  language: LanguageSetting;
  snoozeMinutes: SnoozeMinutes;
  lastSyncAt: Timestamp | null;
  /** True once the user has answered the explanation that precedes the permission prompt. */
  hasSeenPermissionExplanation: boolean;
}

/** On first run, the system's values replace `theme` and `clock`. */
export const DEFAULT_SETTINGS: Settings = {
  theme: 'light',
  accent: 'green',
  clock: '24h',
  language: 'system',
  snoozeMinutes: 15,
  lastSyncAt: null,
  hasSeenPermissionExplanation: false,
};
