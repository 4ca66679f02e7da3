import { uniq } from 'es-toolkit/array/uniq';
import { listHangulContinuations } from './listHangulContinuations';
import { getSearchTerms, normalizeSearchText } from './normalizeSearchText';

/** An item matches if its text contains every word of the query. A blank query matches all. */
export interface SearchIndex<T> {
  /** Returns the matches in their original order. */
  filter: (query: string) => T[];
  /**
   * Ranks the matches: texts that start with `query`, then word starts, then the rest. Those that
   * complete a partly typed Hangul syllable are last.
   */
  search: (query: string) => T[];
}

/**
 * Normalizes the text of `items` once and scans it per query. A scan builds faster and is smaller
 * than an inverted index, and matches inside words and in scripts that have no spaces.
 */
export function createSearchIndex<T>(
  items: readonly T[],
  getText: (item: T) => string,
): SearchIndex<T> {
  return indexNormalizedTexts(
    items,
    items.map((item) => normalizeSearchText(getText(item))),
  );
}

/** `texts` holds the result of `normalizeSearchText` for each of `items`. */
export function indexNormalizedTexts<T>(
  items: readonly T[],
  texts: readonly string[],
): SearchIndex<T> {
  function forEachMatch(terms: string[], onMatch: (item: T, text: string) => void): void {
    // Indexed loops: without a JIT, a callback or an iterator per row costs more than the match.
    for (let index = 0; index < texts.length; index++) {
      const text = texts[index] as string;
      let termIndex = 0;
      while (termIndex < terms.length && text.includes(terms[termIndex] as string)) termIndex++;
      if (termIndex === terms.length) onMatch(items[index] as T, text);
    }
  }

  function rankMatches(query: string): T[] {
    const terms = getSearchTerms(query);
    if (terms.length === 0) return items.slice();
    const phrase = normalizeSearchText(query).trim().replace(/\s+/g, ' ');
    const firstTerm = terms[0] ?? '';
    const wordStart = ` ${firstTerm}`;
    const prefixMatches: T[] = [];
    const wordStartMatches: T[] = [];
    const otherMatches: T[] = [];
    forEachMatch(terms, (item, text) => {
      if (text.startsWith(phrase)) prefixMatches.push(item);
      else if (text.startsWith(firstTerm) || text.includes(wordStart)) wordStartMatches.push(item);
      else otherMatches.push(item);
    });
    return prefixMatches.concat(wordStartMatches, otherMatches);
  }

  return {
    filter(query) {
      const matches: T[] = [];
      forEachMatch(getSearchTerms(query), (item) => matches.push(item));
      return matches;
    },
    search(query) {
      const matches = rankMatches(query);
      const continuedMatches = listHangulContinuations(query).flatMap(rankMatches);
      return continuedMatches.length === 0 ? matches : uniq(matches.concat(continuedMatches));
    },
  };
}
