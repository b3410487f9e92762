import { DEFAULT_SETTINGS } from '../domain/settings';
import { parseSettings } from './storedSettings';

it.each([undefined, '{', 'null', '[]', '{}'])('reads %s as the defaults', (json) => {
  expect(parseSettings(json, DEFAULT_SETTINGS)).toEqual(DEFAULT_SETTINGS);
});

it('replaces only the invalid setting with its default', () => {
  const settings = parseSettings('{"theme":"sepia","clock":"12h"}', DEFAULT_SETTINGS);

  expect(settings).toEqual({ ...DEFAULT_SETTINGS, clock: '12h' });
});

it('keeps unknown settings', () => {
  expect(parseSettings('{"weekStart":1}', DEFAULT_SETTINGS)).toMatchObject({ weekStart: 1 });
});
