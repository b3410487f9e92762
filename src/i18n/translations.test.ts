import { LANGUAGES } from '../domain/language';
import { TRANSLATIONS } from './translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const VARIABLE = /\{\{(\w+)[^}]*\}\}/g;

/** Arabic expresses these counts through the noun's form, without a digit. */
const ARABIC_IMPLICIT_COUNT_SUFFIX = /_(zero|one|two)$/;

/** Date patterns, product names and abbreviations that many languages share. */
const LANGUAGE_NEUTRAL_KEY =
  /^(formats\..+|common\.ok|picker\.[ap]m|settings\.version|sync\.title)$/;

/** The keys whose correct translation is spelled as in English. */
const COGNATE_KEYS = {
  de: ['common.minutes', 'picker.minute', 'settings.accent.orange', 'settings.systemLanguage'],
  es: ['common.minutes', 'settings.color'],
  fr: ['common.minutes', 'editor.date', 'settings.accent.orange', 'settings.notifications'],
  it: ['common.minutes'],
  pt: ['common.minutes'],
};

/** Returns `[dottedKey, text]` pairs. */
function flattenTranslation(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTranslation(value, `${prefix}${key}.`),
  );
}

function getVariableNames(text) {
  return [...text.matchAll(VARIABLE)].map(([, name]) => name).sort();
}

const englishTexts = new Map(flattenTranslation(TRANSLATIONS.en));

/** A plural form that English lacks maps to its `other` form. */
function getEnglishText(key) {
  return englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
}

describe.each(LANGUAGES)('the %s strings', (language) => {
  const entries = flattenTranslation(TRANSLATIONS[language]);

  it('have the English keys in exactly the CLDR plural categories', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    const keys = entries.map(([key]) => key);

    expect(keys.sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('are never blank', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('have no malformed placeholder', () => {
    const validPlaceholder = /\{\{(\w+|time, timePrefix)\}\}/g;

    const malformedEntries = entries.filter(([, text]) =>
      /[{}]/.test(text.replace(validPlaceholder, '')),
    );

    expect(malformedEntries).toEqual([]);
  });
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))(
  'the %s translation',
  (language) => {
    const entries = flattenTranslation(TRANSLATIONS[language]);

    it('interpolates the same variables as English', () => {
      const expectedVariables = entries.map(([key]) => {
        const hasImplicitCount = language === 'ar' && ARABIC_IMPLICIT_COUNT_SUFFIX.test(key);
        const names = getVariableNames(getEnglishText(key));
        return [key, hasImplicitCount ? names.filter((name) => name !== 'count') : names];
      });

      const variables = entries.map(([key, text]) => [key, getVariableNames(text)]);

      expect(variables).toEqual(expectedVariables);
    });

    it('leaves no string in English', () => {
      const identicalKeys = entries
        .filter(([key, text]) => text === getEnglishText(key) && !LANGUAGE_NEUTRAL_KEY.test(key))
        .map(([key]) => key);

      expect(identicalKeys).toEqual(COGNATE_KEYS[language] ?? []);
    });
  },
);

it.each([
  ['es', /\blas? \{\{time/i],
  ['it', /\ball(e |’)\{\{time/i],
  ['pt', /às? \{\{time/i],
  ['uk', /(^| )об? \{\{time/i],
  ['tr', /\}\}[’'\p{L}]/u],
  ['ko', /\}\}[을를이가은는과와으로]/],
])('fixes no %s word form that depends on a variable’s value', (language, fixedForm) => {
  const entries = flattenTranslation(TRANSLATIONS[language]);

  expect(entries.filter(([, text]) => fixedForm.test(text))).toEqual([]);
});
