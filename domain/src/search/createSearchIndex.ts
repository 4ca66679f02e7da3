import { once } from 'es-toolkit/function/once';
import { getSearchTerms, normalizeSearchText } from './normalizeSearchText';
import { searchCorpus } from './rankedSearch';
import { createSearchText } from './searchText';

const NO_KEYWORDS: never[] = [];

/** A blank query matches every item. */
export interface SearchIndex<T> {
  /** Returns the items whose text contains every word of `query`, in their original order. */
  filter: (query: string) => T[];
  /**
   * Ranks the matches, and tolerates other spellings and typing errors. Only the items that pass
   * `isIncluded` decide whether there are too few exact matches.
   */
  search: (query: string, options?: { isIncluded?: (item: T) => boolean }) => T[];
}

/**
 * Normalizes the text of `items` once and scans it per query. A scan builds faster and is smaller
 * than an inverted index, and matches inside words and in scripts that have no spaces.
 */
export function createSearchIndex<T>(
  items: readonly T[],
  getText: (item: T) => string,
): SearchIndex<T> {
  const texts = items.map((item) => normalizeSearchText(getText(item)));
  const getRecords = once(() =>
    items.map((item, index) => ({
      item,
      name: createSearchText(getText(item), texts[index]),
      keywordReferences: NO_KEYWORDS,
    })),
  );

  return {
    filter(query) {
      const terms = getSearchTerms(query);
      const matches: T[] = [];
      // Indexed loops: without a JIT, a callback or an iterator per row costs more than the match.
      for (let index = 0; index < texts.length; index++) {
        const text = texts[index] as string;
        let termIndex = 0;
        while (termIndex < terms.length && text.includes(terms[termIndex] as string)) termIndex++;
        if (termIndex === terms.length) matches.push(items[index] as T);
      }
      return matches;
    },
    search(query, { isIncluded } = {}) {
      const records = isIncluded
        ? getRecords().filter(({ item }) => isIncluded(item))
        : getRecords();
      return searchCorpus({ records, keywords: NO_KEYWORDS }, query);
    },
  };
}
