import { listHangulContinuations } from './listHangulContinuations';
import { createTermMatcher } from './matchTerm';
import { createSearchText, parseSearchQuery, SEARCH_FORMS, type SearchText } from './searchText';

/** UTF-16 offsets; `end` is exclusive. */
interface TextRange {
  start: number;
  end: number;
}

/** A code point with its marks, skin tone and joined emoji. A highlight must not split these. */
const CLUSTER_PATTERN =
  /[^](?:[\p{M}\p{Emoji_Modifier}\uFF9E\uFF9F]|\u200D\p{Extended_Pictographic})*/gu;

/** Returns the words of `query`, or of its continuation if only that matches `text`. */
function getMatchedTerms(text: SearchText, query: string): SearchText[] {
  const isMatch = (terms: SearchText[]): boolean =>
    terms.every((term) => text.normalized.includes(term.normalized));
  const typedTerms = parseSearchQuery(query);
  if (isMatch(typedTerms)) return typedTerms;
  return listHangulContinuations(query).map(parseSearchQuery).find(isMatch) ?? typedTerms;
}

/** Returns, for each form of `text`, a 1 at every offset that a word of `query` covers. */
function flagMatches(
  text: SearchText,
  query: string,
  isFuzzy: boolean,
): Record<keyof SearchText, Uint8Array> {
  const flags = {
    normalized: new Uint8Array(text.normalized.length),
    variant: new Uint8Array(text.variant.length),
  };
  for (const term of getMatchedTerms(text, query)) {
    let offset = text.normalized.indexOf(term.normalized);
    const fuzzyMatch = isFuzzy && offset === -1 && createTermMatcher(term)(text);
    if (fuzzyMatch) flags[fuzzyMatch.form].fill(1, fuzzyMatch.start, fuzzyMatch.end);
    while (offset !== -1) {
      flags.normalized.fill(1, offset, offset + term.normalized.length);
      offset = text.normalized.indexOf(term.normalized, offset + 1);
    }
  }
  return flags;
}

/**
 * Returns the sorted, disjoint ranges of `text` that match a word of `query`. With `isFuzzy`, a word
 * that `text` does not contain is located as the ranked search does.
 */
export function findHighlightRanges(text: string, query: string, isFuzzy = false): TextRange[] {
  const flags = flagMatches(createSearchText(text), query, isFuzzy);
  const cursors = SEARCH_FORMS.map((form) => ({
    form,
    offset: 0,
    lastMatchOffset: flags[form].lastIndexOf(1),
  }));

  const ranges: TextRange[] = [];
  for (const { 0: cluster, index: start } of text.matchAll(CLUSTER_PATTERN)) {
    if (cursors.every(({ offset, lastMatchOffset }) => offset > lastMatchOffset)) break;
    const foldedCluster = createSearchText(cluster);
    let isMatch = false;
    for (const cursor of cursors) {
      const { form, offset } = cursor;
      cursor.offset += foldedCluster[form].length;
      // A cluster that folds to nothing, such as a hyphen, joins the matches on both sides.
      isMatch ||=
        cursor.offset === offset
          ? flags[form][offset - 1] === 1 && flags[form][offset] === 1
          : flags[form].subarray(offset, cursor.offset).includes(1);
    }
    if (!isMatch) continue;
    const previousRange = ranges.at(-1);
    const end = start + cluster.length;
    if (previousRange?.end === start) previousRange.end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}
