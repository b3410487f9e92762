import { getTextDirection } from './textDirection';

it.each([
  ['شراء iPhone', 'rtl'],
  ['3 كتب', 'rtl'],
  ['🛒 (شراء)', 'rtl'],
  ['לקנות חלב', 'rtl'],
  ['iPhone شراء', 'ltr'],
  ['٣ books', 'ltr'],
  ['Купити хліб', 'ltr'],
  ['牛乳を買う', 'ltr'],
  ['10:30 🙂', null],
  ['', null],
])('gives %j the direction %s', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});
