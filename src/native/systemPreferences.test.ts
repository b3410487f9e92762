import { Appearance } from 'react-native';
import { getLocales, uses24HourClock } from 'react-native-localize';
import { systemPreferences } from './systemPreferences';

jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  [null, 'light'],
])('reads the color scheme %s as %s', (colorScheme, expected) => {
  jest.spyOn(Appearance, 'getColorScheme').mockReturnValue(colorScheme);

  expect(systemPreferences.getColorScheme()).toBe(expected);
});

it.each([
  [true, '24h'],
  [false, '12h'],
])('reads uses24HourClock %s as %s', (is24Hour, expected) => {
  uses24HourClock.mockReturnValue(is24Hour);

  expect(systemPreferences.getClockFormat()).toBe(expected);
});

it('returns the language tags in order of preference', () => {
  getLocales.mockReturnValue([{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }]);

  expect(systemPreferences.getLanguageTags()).toEqual(['pt-BR', 'en-US']);
});
