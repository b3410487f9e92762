import { buildReminder } from '../../test/buildReminder';
import { createFilter } from './filter';

function matchesFilter(filterText, text) {
  return createFilter(filterText)(buildReminder({ text }));
}

it.each([
  ['en', 'PAR', 'Collect the parcel'],
  ['en', "mom's", 'Mom’s birthday'],
  ['en', '"dune"', 'Return “Dune”'],
  ['en', 'c++ (', 'Learn C++ (again)'],
  ['uk', 'київ', 'Квитки в КИЇВ'],
  ['uk', "м'ясо", 'Купити мʼясо'],
  ['uk', 'замок', 'Замінити замо\u0301к'],
  ['uk', 'чай', 'Купити чаи\u0306'],
  ['zh', '牛奶', '买牛奶'],
  ['zh', 'a4', '买Ａ４纸'],
  ['es', 'manana', 'Mañana'],
  ['pt', 'reuniao as', 'Reunião às 9'],
  ['ja', 'バス', 'ﾊﾞｽに乗る'],
  ['ja', 'ぱん', 'パンを買う'],
  ['ja', 'りんご', 'りんごを買う'],
  ['tr', 'ilac', 'İlaç'],
  ['tr', 'ışık', 'Işık'],
  ['tr', 'ISIK', 'ışık'],
  ['fr', 'cafe', 'Café'],
  ['fr', ' CAFÉ ', 'Café'],
  ['fr', 'café', 'Cafe'],
  ['fr', 'café', 'Cafe\u0301'],
  ['fr', 'oeufs', 'Œufs'],
  ['fr', '10 h', 'À 10\u202fh'],
  ['de', 'strasse', 'Hauptstraße'],
  ['de', 'straße', 'HAUPTSTRASSE'],
  ['de', 'muller', 'Müller'],
  ['it', 'perche', 'Perché'],
  ['ar', 'محمد', 'مُحَمَّد'],
  ['ar', 'احمد', 'أحمد'],
  ['ar', 'كتاب', 'كتـــاب'],
  ['ar', 'مدرسه', 'المدرسة'],
  ['ar', 'مستشفي', 'المستشفى'],
  ['ar', '305', 'غرفة ٣٠٥'],
  ['ko', '우유', '우유를 사기'],
  ['ko', '한글', '한글'.normalize('NFD')],
])('%s: "%s" matches "%s"', (_language, filterText, text) => {
  expect(matchesFilter(filterText, text)).toBe(true);
});

it.each([
  ['en', 'a.c', 'abc'],
  ['en', 'milk buy', 'Buy milk'],
  ['uk', 'йод', 'Періодика, приодягтися'],
  ['uk', 'їж', 'Купити ніж'],
  ['zh', '买', '卖车'],
  ['ja', 'バス', 'パス'],
  ['ja', 'ハ', 'バス'],
  ['ja', 'かき', 'かぎ'],
  ['ja', 'ビル', 'ビール'],
  ['ar', 'حبر', 'خبز'],
  ['ko', '사', '산책'],
])('%s: "%s" does not match "%s"', (_language, filterText, text) => {
  expect(matchesFilter(filterText, text)).toBe(false);
});

it.each(['', '  ', '\u3000'])('returns no predicate for the blank filter %j', (filterText) => {
  expect(createFilter(filterText)).toBeNull();
});

it('matches the new text of an edited reminder', () => {
  const reminder = buildReminder({ text: 'Form' });
  const matchesParcel = createFilter('parcel');
  matchesParcel(reminder);

  expect(matchesParcel({ ...reminder, text: 'Parcel' })).toBe(true);
});
