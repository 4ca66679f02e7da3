import { tokenize } from 'linkifyjs';

export interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

/** Every link has a dot or colon before another character. Most text skips the tokenizer. */
const LINK_CANDIDATE_PATTERN = /[.:][^\s.]/;
const ALLOWED_URL_PATTERN = /^(https?:\/\/|mailto:)/i;

/** Splits `text` into plain segments and http, https and mailto links. */
export function splitLinks(text: string): TextSegment[] {
  if (!LINK_CANDIDATE_PATTERN.test(text)) return [{ text, url: null }];
  return tokenize(text).map((token) => {
    const url = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), url: ALLOWED_URL_PATTERN.test(url) ? url : null };
  });
}
