import { truncateText } from '../text';
import { findHighlightRanges } from './findHighlightRanges';

/** Short enough that the first match falls within two lines on a narrow phone. */
const MAX_LEADING_LENGTH = 24;
const MAX_EXCERPT_LENGTH = 200;

/** Returns `text` on one line, starting a few words before the first match of `query`. */
export function createExcerpt(text: string, query: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const matchStart = findHighlightRanges(line, query)[0]?.start ?? 0;
  const leadingCodePoints = Array.from(line.slice(0, matchStart));
  if (leadingCodePoints.length <= MAX_LEADING_LENGTH) return truncateText(line, MAX_EXCERPT_LENGTH);
  const leadingWords = leadingCodePoints.slice(-MAX_LEADING_LENGTH).join('').replace(/^\S* /, '');
  return truncateText(`…${leadingWords}${line.slice(matchStart)}`, MAX_EXCERPT_LENGTH);
}
