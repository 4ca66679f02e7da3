import { listHangulContinuations } from './listHangulContinuations';
import { getSearchTerms, normalizeSearchText } from './normalizeSearchText';

/** UTF-16 offsets; `end` is exclusive. */
interface TextRange {
  start: number;
  end: number;
}

/** A code point with its marks, skin tone and joined emoji. A highlight must not split these. */
const CLUSTER_PATTERN =
  /[^](?:[\p{M}\p{Emoji_Modifier}\uFF9E\uFF9F]|\u200D\p{Extended_Pictographic})*/gu;

/** Returns the words of `query`, or of its continuation if only that matches `normalizedText`. */
function getMatchedTerms(normalizedText: string, query: string): string[] {
  const isMatch = (terms: string[]): boolean =>
    terms.every((term) => normalizedText.includes(term));
  const typedTerms = getSearchTerms(query);
  if (isMatch(typedTerms)) return typedTerms;
  return listHangulContinuations(query).map(getSearchTerms).find(isMatch) ?? typedTerms;
}

/** Returns the sorted, disjoint ranges of `text` that match a word of `query`. */
export function findHighlightRanges(text: string, query: string): TextRange[] {
  const normalizedText = normalizeSearchText(text);
  const matchFlags = new Uint8Array(normalizedText.length);
  for (const term of getMatchedTerms(normalizedText, query)) {
    let offset = normalizedText.indexOf(term);
    while (offset !== -1) {
      matchFlags.fill(1, offset, offset + term.length);
      offset = normalizedText.indexOf(term, offset + 1);
    }
  }

  const ranges: TextRange[] = [];
  const lastMatchOffset = matchFlags.lastIndexOf(1);
  let normalizedStart = 0;
  for (const { 0: cluster, index: start } of text.matchAll(CLUSTER_PATTERN)) {
    if (normalizedStart > lastMatchOffset) break;
    const normalizedEnd = normalizedStart + normalizeSearchText(cluster).length;
    if (matchFlags.subarray(normalizedStart, normalizedEnd).includes(1)) {
      const previousRange = ranges.at(-1);
      const end = start + cluster.length;
      if (previousRange?.end === start) previousRange.end = end;
      else ranges.push({ start, end });
    }
    normalizedStart = normalizedEnd;
  }
  return ranges;
}
