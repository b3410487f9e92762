import { ACCENTS, COLOR_SCHEMES } from '../domain/settings';
import { getColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** The text colors on each background. The Undo toast is a `surface` of the other scheme. */
const TEXT_COLORS_BY_BACKGROUND = {
  background: ['text', 'textMuted', 'accentStrong', 'danger'],
  surface: ['text', 'textMuted', 'accentStrong', 'danger'],
  surfacePressed: ['text', 'textMuted', 'accentStrong', 'danger'],
  accentTint: ['text', 'onTint'],
  dangerTint: ['danger'],
  accentStrong: ['onFill'],
  danger: ['onFill'],
};

/** The relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexDigits) => {
    const value = parseInt(hexDigits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['#000000', 21],
  ['#777777', 4.48],
])('measures %s on white as %d:1', (color, expected) => {
  expect(getContrast(color, '#FFFFFF')).toBeCloseTo(expected);
});

describe.each(COLOR_SCHEMES)('the %s scheme', (colorScheme) => {
  it.each(ACCENTS)('has no text below 4.5:1 with the %s accent', (accent) => {
    const colors = getColors(colorScheme, accent);

    const pairs = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, textColors]) =>
      textColors.map((text) => {
        const contrast = getContrast(colors[text], colors[background]);
        return { text, background, contrast };
      }),
    );

    expect(pairs.filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST)).toEqual([]);
  });
});
