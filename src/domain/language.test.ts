import { matchLanguage } from './language';

it.each([
  [['pt-BR'], 'pt'],
  [['zh-Hans-CN'], 'zh'],
  [['uk_UA'], 'uk'],
  [['AR'], 'ar'],
  [['sv-SE', 'de-DE'], 'de'],
  [['sv-SE'], 'en'],
  [[], 'en'],
])('matches the tags %j to %s', (languageTags, expected) => {
  expect(matchLanguage(languageTags)).toBe(expected);
});
