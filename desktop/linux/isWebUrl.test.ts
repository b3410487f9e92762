import { isWebUrl } from './isWebUrl';

it.each([
  ['https://example.org/a', true],
  ['HTTP://example.org', true],
  ['file:///notes.txt', false],
  ['javascript:x//https://example.org', false],
  ['jotbell://add?text=https://example.org', false],
  ['example.org', false],
])('isWebUrl(%j) is %s', (url, expected) => {
  expect(isWebUrl(url)).toBe(expected);
});
