const ADD_LINK_PATTERN = /^jotbell:\/\/add\/?(?:\?([^#]*))?(?:#.*)?$/i;
const TEXT_PARAMETER_PATTERN = /(?:^|&)text=([^&]*)/;
const ESCAPE_SEQUENCE_PATTERN = /(?:%[0-9a-f]{2})+/gi;

function decodeEscapeSequence(sequence: string): string {
  try {
    return decodeURIComponent(sequence);
  } catch {
    // The bytes are not UTF-8, so the sequence is literal text.
    return sequence;
  }
}

/**
 * Returns the text of a `jotbell://add?text=…` link, or `null` for any other URL. React Native's
 * `URLSearchParams` is not used because it throws on a literal `%` ("50% off").
 */
export function parseAddLink(url: string): string | null {
  const match = ADD_LINK_PATTERN.exec(url);
  if (!match) return null;
  const encodedText = TEXT_PARAMETER_PATTERN.exec(match[1] ?? '')?.[1] ?? '';
  return encodedText.replace(/\+/g, ' ').replace(ESCAPE_SEQUENCE_PATTERN, decodeEscapeSequence);
}
