import fc from 'fast-check';
import { parseAddLink } from './addLink';

it.each([
  ['jotbell://add?text=Buy%20milk', 'Buy milk'],
  ['jotbell://add?text=Buy+milk', 'Buy milk'],
  ['jotbell://add/?text=Milk', 'Milk'],
  ['Jotbell://ADD?text=Milk', 'Milk'],
  ['jotbell://add?context=a&text=Milk&source=b#top', 'Milk'],
  ['jotbell://add?text=牛奶', '牛奶'],
  ['jotbell://add?text=example.com/?a=b', 'example.com/?a=b'],
  ['jotbell://add?text=%2520', '%20'],
])('reads the text of %s', (url, expected) => {
  expect(parseAddLink(url)).toBe(expected);
});

it.each(['50% off', '100%', 'caf%E9'])('keeps the invalid escape in "%s" as text', (text) => {
  expect(parseAddLink(`jotbell://add?text=${text}`)).toBe(text);
});

it.each(['jotbell://add', 'jotbell://add?text=', 'jotbell://add?title=Milk'])(
  'reads %s as an empty text',
  (url) => {
    expect(parseAddLink(url)).toBe('');
  },
);

it.each([
  '',
  'jotbell://',
  'jotbell://address?text=Milk',
  'jotbell://add/more?text=Milk',
  'https://example.com/jotbell://add?text=Milk',
])('returns null for %j', (url) => {
  expect(parseAddLink(url)).toBeNull();
});

it('returns any text that encodeURIComponent encoded', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    expect(parseAddLink(`jotbell://add?text=${encodeURIComponent(`${text}+&#%`)}`)).toBe(
      `${text}+&#%`,
    );
  });

  fc.assert(property, { seed: 1 });
});
