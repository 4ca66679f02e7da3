import { tokenize } from 'linkifyjs';

const ADDRESS_CANDIDATE_PATTERN = /[^\s.]\.[^\s.]|:\/\//;
const WEB_URL_PATTERN = /^https?:\/\//i;
/** These top-level domains are far more often file extensions. */
const FILE_NAME_PATTERN = /^(?!www\.)[^/]+\.(?:zip|mov|md|py|sh|ps|pub|cab|java)$/i;
/** A missing space after a full stop, as in "See you there.It starts at 8". */
const JOINED_SENTENCES_PATTERN = /^[^/.]+\.[A-Z][a-z]+$/;

export type TextSegment =
  { kind: 'text'; text: string } | { kind: 'web' | 'email' | 'phone'; text: string; href: string };

export function mayHaveAddresses(text: string): boolean {
  return ADDRESS_CANDIDATE_PATTERN.test(text);
}

/** Splits `text` at its http(s) and e-mail addresses. A URL without a scheme gets `https`. */
export function splitAddresses(text: string): TextSegment[] {
  if (!mayHaveAddresses(text)) return [{ kind: 'text', text }];
  return tokenize(text).map((token) => {
    const { type, value, href, isLink } = token.toObject('https');
    if (type === 'email') return { kind: 'email', text: value, href };
    const isWebLink =
      isLink &&
      WEB_URL_PATTERN.test(href) &&
      !FILE_NAME_PATTERN.test(value) &&
      !JOINED_SENTENCES_PATTERN.test(value);
    return isWebLink ? { kind: 'web', text: value, href } : { kind: 'text', text: value };
  });
}
