import { getPopoverPosition } from './getPopoverPosition';

const WORK_AREA = { x: 0, y: 30, width: 1920, height: 1020 };

it.each([
  ['below an icon in a top panel', { x: 1000, y: 0 }, { x: 835, y: 36 }],
  ['above an icon in a bottom panel', { x: 1000, y: 1050 }, { x: 835, y: 484 }],
  ['inside the right edge', { x: 1890, y: 0 }, { x: 1554, y: 36 }],
  ['inside the left edge', { x: 0, y: 0 }, { x: 6, y: 36 }],
  ['beside a vertical panel', { x: 1920, y: 500 }, { x: 1554, y: 484 }],
])('positions the popover %s', (_description, iconPosition, expectedPosition) => {
  const iconBounds = { ...iconPosition, width: 30, height: 30 };

  expect(getPopoverPosition(iconBounds, WORK_AREA)).toEqual(expectedPosition);
});

it('centers the popover on its monitor when there is no tray', () => {
  expect(getPopoverPosition(null, { ...WORK_AREA, x: 1920 })).toEqual({ x: 2700, y: 260 });
});
