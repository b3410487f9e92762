import { find } from 'linkifyjs';

export interface TextSegment {
  text: string;
  /** The http(s) URL to open, or `null` for plain text. */
  url: string | null;
}

const HIRAGANA = '\\u3040-\\u309f';
const CJK_LETTERS = `${HIRAGANA}\\u30a0-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\uff00-\\uffef`;

/** Text that can touch a link without being part of it. linkifyjs would include it. */
const BOUNDARY_PATTERNS = [
  // Non-ASCII punctuation, emoji and direction marks. Page titles contain the en dash.
  /(?![\0-\x7f–])[\p{P}\p{S}\p{Cf}]|\ufe0f/gu,
  // CJK letters, unless they start a path segment or a value (`/wiki/東京`).
  new RegExp(`(?<![/=#${CJK_LETTERS}])[${CJK_LETTERS}]+`, 'g'),
  // After the slash of a home page, or from a Japanese particle on, they continue the sentence.
  new RegExp(`(?:(?<=\\.[a-z]+/)|(?<=/)(?=[${HIRAGANA}]))[${CJK_LETTERS}]+`, 'gi'),
  // Arabic attaches its conjunctions and prepositions to the next word.
  /[\u0621-\u064a](?=[a-z])/gi,
  // The end of a word that a URL was pasted after.
  /\p{L}(?=https?:\/\/)/gu,
];

const WEB_SCHEME_PATTERN = /^https?:\/\//i;
const CERTAIN_DOMAIN_PATTERN = /^www\.|\.(?:com|net|org)$|\//i;
/** Text that ends in a top-level domain by coincidence. */
const FALSE_DOMAIN_PATTERNS = [
  // A file name.
  /\.(?:cc|java|map|md|mm|mobi|mov|ps|pub|py|rs|sh|tf|zip)$|^lib.+\.so$/i,
  // A sentence that starts without a space after the period: by its capital or by its first word.
  /\.[A-Z][a-z]+$/,
  /\.(?:book|buy|call|how|meet|next|now|pay|read|today|you)$/i,
  // A list number or an hour (`1.do`, `5.pm`).
  /^\d\d?\.[^.]+$/,
];
const PATH_SEPARATOR_PATTERN = /[/\\]/;

/** Replaces each boundary with as many spaces, so that indexes still apply to `text`. */
function maskBoundaries(text: string): string {
  return BOUNDARY_PATTERNS.reduce(
    (maskedText, pattern) => maskedText.replace(pattern, (match) => ' '.repeat(match.length)),
    text,
  );
}

function isWebLink(linkText: string, precedingText: string): boolean {
  if (WEB_SCHEME_PATTERN.test(linkText)) return true;
  // Inside a file path or a URL of another scheme, a domain is not a link of its own.
  if (PATH_SEPARATOR_PATTERN.test(precedingText.split(/\s/).at(-1) ?? '')) return false;
  if (CERTAIN_DOMAIN_PATTERN.test(linkText)) return true;
  return !FALSE_DOMAIN_PATTERNS.some((pattern) => pattern.test(linkText));
}

/** Splits `text` at its http(s) URLs and bare domains. The segments join back into `text`. */
export function splitLinks(text: string): TextSegment[] {
  const maskedText = maskBoundaries(text);
  const links = find(maskedText, 'url', { defaultProtocol: 'https' }).filter(
    ({ href, value, start }) =>
      WEB_SCHEME_PATTERN.test(href) && isWebLink(value, maskedText.slice(0, start)),
  );

  const segments: TextSegment[] = [];
  let index = 0;
  for (const { start, end, href } of links) {
    if (start > index) segments.push({ text: text.slice(index, start), url: null });
    // Android matches a scheme case-sensitively, and keyboards capitalize the first letter.
    const url = href.replace(WEB_SCHEME_PATTERN, (scheme) => scheme.toLowerCase());
    segments.push({ text: text.slice(start, end), url });
    index = end;
  }
  if (index < text.length) segments.push({ text: text.slice(index), url: null });
  return segments;
}
