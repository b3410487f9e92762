import type { Density } from '../platform/PlatformServices';

const REGULAR_METRICS = {
  spacing: { xxs: 2, xs: 4, sm: 6, md: 8, lg: 12, xl: 16, screen: 20, xxl: 24, xxxl: 32 },
  radii: { badge: 10, chip: 12, toast: 18, row: 20, card: 24, sheet: 28, header: 32, full: 999 },
  sizes: {
    /** The smallest width and height of a control. */
    target: 44,
    row: 54,
    settingsRow: 56,
    field: 48,
    quickAddButton: 48,
    textArea: 96,
    checkbox: 26,
    swatch: 24,
    iconTile: 34,
    iconSmall: 13,
    icon: 18,
    iconLarge: 22,
    iconHuge: 38,
    illustration: 132,
    dialogIcon: 56,
    swipeAction: 88,
    grabber: 36,
    /** Below this window width, titles are smaller and dates shorter. */
    narrowWindow: 375,
    /** Below this height, as on a phone in landscape with its keyboard, the list has no header. */
    shortPane: 260,
    listPane: 400,
    dialog: 340,
    message: 320,
    readableWidth: 600,
  },
  strokes: { hairline: 1, outline: 2, progress: 4 },
};

export type Metrics = typeof REGULAR_METRICS;

const COMPACT_METRICS: Metrics = {
  spacing: { xxs: 1, xs: 3, sm: 4, md: 6, lg: 8, xl: 10, screen: 12, xxl: 16, xxxl: 20 },
  radii: { badge: 7, chip: 8, toast: 12, row: 12, card: 14, sheet: 18, header: 20, full: 999 },
  sizes: {
    target: 30,
    row: 36,
    settingsRow: 38,
    field: 32,
    quickAddButton: 30,
    textArea: 60,
    checkbox: 18,
    swatch: 16,
    iconTile: 24,
    iconSmall: 11,
    icon: 14,
    iconLarge: 16,
    iconHuge: 26,
    illustration: 96,
    dialogIcon: 40,
    swipeAction: 72,
    grabber: 28,
    narrowWindow: 280,
    shortPane: 0,
    listPane: 360,
    dialog: 280,
    message: 260,
    readableWidth: 480,
  },
  strokes: { hairline: 1, outline: 1.5, progress: 3 },
};

export const METRICS: Record<Density, Metrics> = {
  regular: REGULAR_METRICS,
  compact: COMPACT_METRICS,
};

/** From this window width, the list and the Editor are side by side. */
export const SPLIT_LAYOUT_MIN_WIDTH = 768;
