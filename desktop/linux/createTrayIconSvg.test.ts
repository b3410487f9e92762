import { createTrayIconSvg } from './createTrayIconSvg';

it.each([
  [0, undefined],
  [4, '4'],
  [99, '99'],
  [100, '99+'],
])('labels a count of %i with %s', (dueCount, expectedText) => {
  const svg = createTrayIconSvg('<svg />', dueCount);

  expect(/>([^>]*)<\/text>/.exec(svg)?.[1]).toBe(expectedText);
});
