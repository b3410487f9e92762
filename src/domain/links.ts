import { find } from 'linkifyjs';

export interface TextSegment {
  text: string;
  /** The http(s) URL to open, or `null` for plain text. */
  url: string | null;
}

const CJK_LETTERS = '\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
/**
 * Chinese, Japanese and Korean put no space around a link. Their punctuation always ends one, and
 * so do their letters, unless they start a path segment or a value (`/wiki/東京`).
 */
const CJK_BOUNDARY_PATTERN = new RegExp(
  `[\\u3000-\\u303f\\uff00-\\uffef]|(?<![/=#${CJK_LETTERS}])[${CJK_LETTERS}]+`,
  'g',
);
const WEB_SCHEME_PATTERN = /^https?:\/\//i;
/** These top-level domains are far more often file extensions. */
const FILE_NAME_PATTERN = /^(?!www\.)[^/]+\.(?:cc|java|md|mm|mov|ps|py|rs|sh|so|tf|zip)$/i;

/** Splits `text` at its http(s) URLs and bare domains. The segments join back into `text`. */
export function splitLinks(text: string): TextSegment[] {
  const maskedText = text.replace(CJK_BOUNDARY_PATTERN, (match) => ' '.repeat(match.length));
  const links = find(maskedText, 'url', { defaultProtocol: 'https' }).filter(
    ({ href, value }) => WEB_SCHEME_PATTERN.test(href) && !FILE_NAME_PATTERN.test(value),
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
