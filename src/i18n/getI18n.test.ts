import { getI18n } from './getI18n';

it('keeps an instance in its language after another is created', () => {
  const german = getI18n('de');

  getI18n('ja');

  expect(german.t('common.today')).toBe('Heute');
});

it('returns the same instance for the same language', () => {
  expect(getI18n('fr')).toBe(getI18n('fr'));
});

it.each([
  '{{x}}',
  '{{text}}',
  '{{- text}}',
  '{{text, timePrefix}}',
  '$t(x)',
  '$t(common.delete)',
  '$t(list.toDo, {"count": 2})',
  '$& $1 $$',
  '<b>Q&A</b> "1/2"',
])('interpolates the user text %s literally', (text) => {
  expect(getI18n('en').t('row.edit', { text })).toBe(`Edit ${text}`);
});

it.each([
  ['es', '01:00', 'Hecho a la 01:00'],
  ['es', '1:30 p.m.', 'Hecho a la 1:30 p.m.'],
  ['es', '13:00', 'Hecho a las 13:00'],
  ['it', '1:00 PM', 'Fatto all’1:00 PM'],
  ['it', '11:00', 'Fatto alle 11:00'],
  ['pt', '00:30', 'Concluído à 00:30'],
  ['pt', '01:00', 'Concluído à 01:00'],
  ['pt', '10:00', 'Concluído às 10:00'],
  ['uk', '11:15', 'Виконано об 11:15'],
  ['uk', '11:15 пп', 'Виконано об 11:15 пп'],
  ['uk', '23:15', 'Виконано о 23:15'],
])('inflects the %s word before the time %s', (language, time, expected) => {
  expect(getI18n(language).t('completed.doneAt', { time })).toBe(expected);
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const nativeDescriptor = Object.getOwnPropertyDescriptor(Intl, 'PluralRules');
  let getPolyfilledI18n;

  beforeAll(() => {
    delete Intl.PluralRules;
    jest.isolateModules(() => {
      getPolyfilledI18n = jest.requireActual('./getI18n').getI18n;
    });
  });

  afterAll(() => {
    Object.defineProperty(Intl, 'PluralRules', nativeDescriptor);
  });

  it.each([
    [1, '1 справа'],
    [2, '2 справи'],
    [5, '5 справ'],
    [11, '11 справ'],
    [12, '12 справ'],
    [21, '21 справа'],
    [24, '24 справи'],
  ])('selects the Ukrainian form for %i', (count, expected) => {
    expect(getPolyfilledI18n('uk').t('list.toDo', { count })).toBe(expected);
  });

  it.each([
    [0, 'لم يتم حذف أي تذكير'],
    [1, 'تم حذف تذكير واحد'],
    [2, 'تم حذف تذكيرين'],
    [3, 'تم حذف 3 تذكيرات'],
    [11, 'تم حذف 11 تذكيرًا'],
    [100, 'تم حذف 100 تذكير'],
    [103, 'تم حذف 103 تذكيرات'],
  ])('selects the Arabic form for %i', (count, expected) => {
    expect(getPolyfilledI18n('ar').t('undo.deleted', { count })).toBe(expected);
  });

  it.each([
    ['zh', '1项待办'],
    ['ja', '残り1件'],
    ['ko', '할 일 1개'],
  ])('selects the only %s form for 1', (language, expected) => {
    expect(getPolyfilledI18n(language).t('list.toDo', { count: 1 })).toBe(expected);
  });
});
