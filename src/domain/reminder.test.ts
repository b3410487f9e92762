import { isValidText } from './reminder';

it.each([
  [1000, 'a', true],
  [1001, 'a', false],
  [1000, '🙂', true],
  [1001, '🙂', false],
  [500, 'a🙂', true],
  [501, 'a🙂', false],
  [0, 'a', false],
  [3, ' \n\u3000', false],
])('reports %i times %j as valid text: %s', (repeatCount, unit, expected) => {
  expect(isValidText(unit.repeat(repeatCount))).toBe(expected);
});
