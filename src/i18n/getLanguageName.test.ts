import { getI18n } from './getI18n';
import { getLanguageName } from './getLanguageName';

it('names a language in that language', () => {
  expect(getLanguageName('uk', getI18n('fr').t)).toBe('Українська');
});

it('names the system option in the current language', () => {
  expect(getLanguageName('system', getI18n('fr').t)).toBe('Système');
});
