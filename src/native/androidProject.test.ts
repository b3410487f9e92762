import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES, matchLanguage } from '../domain/language';
import { getColors } from '../theme/colors';
import { LAUNCH_SCREEN } from '../theme/launchScreen';

function findInResource(resourcePath, pattern) {
  const filePath = path.join(__dirname, '../../android/app/src/main/res', resourcePath);
  return Array.from(readFileSync(filePath, 'utf8').matchAll(pattern), (match) => match.slice(1));
}

function readColors(directory) {
  return Object.fromEntries(findInResource(`${directory}/colors.xml`, /name="(\w+)">(#\w+)/g));
}

it('declares every language of the app', () => {
  const localeMatches = findInResource('xml/locales_config.xml', /android:name="([\w-]+)"/g);

  expect(localeMatches.map(([tag]) => matchLanguage([tag]))).toEqual(LANGUAGES);
});

it('launches on the color of the loading screen', () => {
  expect(readColors('values').launch_background).toBe(LAUNCH_SCREEN.backgroundColor);
});

it.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])("has the %s theme's colors in %s", (colorScheme, directory) => {
  const { accentStrong, background } = getColors(colorScheme, 'green');

  expect(readColors(directory)).toMatchObject({ accent: accentStrong, background });
});
