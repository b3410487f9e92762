import { removeSpan } from './removeSpan';

it.each([
  ['Call X now', 'Call now'],
  ['X: call', 'call'],
  ['Call - X.', 'Call'],
  ['Call X!', 'Call!'],
  ['X! Call', 'Call'],
  ['Call X, then write', 'Call, then write'],
  ['Call, X, about it', 'Call about it'],
  ['Call (X) about it', 'Call about it'],
  ['Call (X or so)', 'Call (or so)'],
  ['X .env update', '.env update'],
  ['母にX電話', '母に電話'],
  ['Call X\nBring notes', 'Call\nBring notes'],
  ['(X)', ''],
])('reduces %j to %j without X', (text, expected) => {
  const start = text.indexOf('X');

  expect(removeSpan(text, { start, end: start + 1 })).toBe(expected);
});
