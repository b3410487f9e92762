export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const POPOVER_WIDTH = 360;
export const POPOVER_HEIGHT = 560;
const MARGIN = 6;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.round(Math.max(minimum, Math.min(value, maximum)));
}

/** Returns the popover's top left corner: beside `iconBounds`, or centered without a tray icon. */
export function getPopoverPosition(iconBounds: Rectangle | null, workArea: Rectangle) {
  const anchor = iconBounds ?? workArea;
  const x = anchor.x + (anchor.width - POPOVER_WIDTH) / 2;
  let y = anchor.y + (anchor.height - POPOVER_HEIGHT) / 2;
  if (iconBounds) {
    const isInTopHalf = iconBounds.y < workArea.y + workArea.height / 2;
    y = iconBounds.y + (isInTopHalf ? iconBounds.height + MARGIN : -POPOVER_HEIGHT - MARGIN);
  }
  return {
    x: clamp(x, workArea.x + MARGIN, workArea.x + workArea.width - POPOVER_WIDTH - MARGIN),
    y: clamp(y, workArea.y + MARGIN, workArea.y + workArea.height - POPOVER_HEIGHT - MARGIN),
  };
}
