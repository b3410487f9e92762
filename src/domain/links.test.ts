import fc from 'fast-check';
import { splitLinks } from './links';

function findLinks(text) {
  return splitLinks(text).filter(({ url }) => url !== null);
}

function findLinkTexts(text) {
  return findLinks(text).map((link) => link.text);
}

it.each([
  'https://example.com/a?b=c&d=e#f',
  'http://192.168.1.1:8080/setup',
  'https://en.wikipedia.org/wiki/Mercury_(planet)',
  'https://en.wikipedia.org/wiki/Bose–Einstein_condensate',
  'https://ja.wikipedia.org/wiki/東京',
  'https://example.com/search?q=서울',
  'https://ar.wikipedia.org/wiki/الأمم_المتحدة',
  'https://web.archive.org/web/2020/https://example.com',
  'https://docs.rs',
  'docs.rs/serde',
  'www.example.zip',
  'example.co.uk',
  'example.com:8080',
  'repubblica.it',
  'notion.so',
  'mastodon.social',
  'münchen.de',
  'сайт.укр',
  '12306.cn',
  '58.com',
  'EXAMPLE.COM',
  'SPIEGEL.DE',
  'Amazon.Com',
])('links the whole of %s', (linkText) => {
  expect(findLinkTexts(`See ${linkText} today`)).toEqual([linkText]);
});

it.each([
  ['Pay at example.com.', 'example.com'],
  ['(see linear.app/docs)', 'linear.app/docs'],
  ['Seen example.com/a?', 'example.com/a'],
  ['Link:https://example.com/a!', 'https://example.com/a'],
  ['"https://example.com/a"', 'https://example.com/a'],
  ['“https://example.com/a”', 'https://example.com/a'],
  ['«example.com/a»', 'example.com/a'],
  ['„example.com/a“', 'example.com/a'],
  ['example.com/a…', 'example.com/a'],
  ['example.com/a—then reply', 'example.com/a'],
  ['example.com/a’ya bak', 'example.com/a'],
  ['زر https://example.com/a، ثم رد', 'https://example.com/a'],
  ['هل زرت example.com/a؟', 'example.com/a'],
  ['「example.com/a」。', 'example.com/a'],
  ['（example.com/a），', 'example.com/a'],
])('leaves the punctuation of %s out of the link', (text, expected) => {
  expect(findLinkTexts(text)).toEqual([expected]);
});

it.each([
  ['请看https://example.com/a然后回复', 'https://example.com/a'],
  ['请看https://example.com/然后回复', 'https://example.com/'],
  ['詳細はexample.comを見て', 'example.com'],
  ['https://example.com/docs/を確認', 'https://example.com/docs/'],
  ['example.com/a에서 확인', 'example.com/a'],
  ['افتح البريد وexample.com', 'example.com'],
  ['راجع الـexample.com', 'example.com'],
  ['\u200fhttps://example.com/a\u200f', 'https://example.com/a'],
  ['👉example.com', 'example.com'],
  ['➡️example.com', 'example.com'],
  ['https://example.com/a🙂', 'https://example.com/a'],
  ['Readhttp://example.com/a', 'http://example.com/a'],
])('leaves the neighbors in %s out of the link', (text, expected) => {
  expect(findLinkTexts(text)).toEqual([expected]);
});

it.each([
  'notes.txt',
  'program.py',
  'README.md',
  'photos.2026.ZIP',
  'id_rsa.pub',
  'libssl.so',
  '/Applications/Notes.app',
  'C:\\Logos\\draft.ai',
])('does not link the file name %s', (fileName) => {
  expect(findLinks(`Send ${fileName} to Ann`)).toEqual([]);
});

it.each([
  'Call mom.It is late',
  'Chiama Luca.Se puoi',
  'Comprar pan.No olvidar',
  'feed the cat.buy milk',
  'PAY RENT.NOW',
  '1.do laundry 2.shop',
  'Leave at 5.pm',
  'Costs 3.50, v1.2.3',
])('does not take the missing space in "%s" for a domain', (text) => {
  expect(findLinks(text)).toEqual([]);
});

it.each([
  'ann@example.com',
  'mailto:ann@example.com',
  'javascript:x',
  'javascript://example.com/%0aalert(1)',
  'file:///a',
  'ftp://example.com/a',
  'smb://nas.example.com/share',
  'jotbell://add?text=example.com',
  'tel:+15550100',
])('does not link %s, which is not http(s)', (text) => {
  expect(findLinks(text)).toEqual([]);
});

it.each([
  ['example.com', 'https://example.com'],
  ['http://example.com', 'http://example.com'],
  ['Https://example.com/A', 'https://example.com/A'],
  ['HTTP://EXAMPLE.COM/A', 'http://EXAMPLE.COM/A'],
])('opens %s as %s', (text, url) => {
  expect(splitLinks(text)).toEqual([{ text, url }]);
});

it('splits a text at each of its links', () => {
  expect(splitLinks('🙂 a.com/x, b.org!')).toEqual([
    { text: '🙂 ', url: null },
    { text: 'a.com/x', url: 'https://a.com/x' },
    { text: ', ', url: null },
    { text: 'b.org', url: 'https://b.org' },
    { text: '!', url: null },
  ]);
});

describe('for any text', () => {
  const fragments = ['https://', 'ftp://', 'javascript:', 'a', '.com', ...'/.@( 東をو،🙂\n'];
  const texts = fc.array(fc.constantFrom(...fragments)).map((parts) => parts.join(''));
  const parameters = { seed: 1, numRuns: 500 };

  it('returns segments that join back into the text', () => {
    const property = fc.property(texts, (text) => {
      const segmentTexts = splitLinks(text).map((segment) => segment.text);

      expect(segmentTexts.join('')).toBe(text);
    });

    fc.assert(property, parameters);
  });

  it('returns only http(s) URLs', () => {
    const property = fc.property(texts, (text) => {
      expect(findLinks(text).filter(({ url }) => !/^https?:\/\//.test(url))).toEqual([]);
    });

    fc.assert(property, parameters);
  });
});
