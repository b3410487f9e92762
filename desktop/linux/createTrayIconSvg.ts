export const BADGE_COLOR = '#C81E1E';
const VIEW_BOX_SIZE = 24;
/** GTK rasterizes the image at this size, then scales it to the tray and the display's density. */
const RASTER_SIZE = 96;
const MAX_BADGE_COUNT = 99;
const BADGE_PADDING = 6;
const BADGE_CHARACTER_WIDTH = 6;

function createBadge(dueCount: number): string {
  const text = dueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(dueCount);
  const width = BADGE_PADDING + text.length * BADGE_CHARACTER_WIDTH;
  const x = VIEW_BOX_SIZE - width;
  return `
    <rect x="${x}" y="12" width="${width}" height="12" rx="6" fill="${BADGE_COLOR}" />
    <text x="${x + width / 2}" y="21.4" text-anchor="middle" fill="#FFFFFF"
      font-family="sans-serif" font-size="9.5" font-weight="bold">${text}</text>`;
}

/**
 * Draws `bellSvg` with `dueCount` as a badge, because an X11 tray shows a square image and no text.
 * The tray does not report the panel's color, so the bell has a background of its own.
 */
export function createTrayIconSvg(bellSvg: string, dueCount: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${RASTER_SIZE}" height="${RASTER_SIZE}"
    viewBox="0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}">
    <rect x="1" y="1" width="22" height="22" rx="6" fill="#047857" />
    <g color="#FFFFFF" transform="translate(3.6 3.6) scale(0.7)">${bellSvg}</g>
    ${dueCount > 0 ? createBadge(dueCount) : ''}
  </svg>`;
}
