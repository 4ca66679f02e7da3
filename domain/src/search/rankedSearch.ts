import { uniq } from 'es-toolkit/array/uniq';
import { listHangulContinuations } from './listHangulContinuations';
import {
  isChanceMatch,
  MATCH_QUALITIES,
  matchExactTerm,
  matchFuzzyTerm,
  type TermMatch,
  type TermMatcher,
} from './matchTerm';
import { normalizeSearchText } from './normalizeSearchText';
import { createSearchText, parseSearchQuery, type SearchText } from './searchText';

/** By match quality. Exact matches precede typing errors, and within each, names precede keywords. */
const NAME_RANKS = [0, 1, 2, 3, 8, 10] as const;
const KEYWORD_RANKS = [4, 5, 6, 7, 9, 11] as const;
const NO_MATCH_RANK = 12;
/** With this many exact matches, a query is taken to be spelled as intended. */
const SUFFICIENT_MATCH_COUNT = 10;
const MIN_FUZZY_QUERY_LENGTH = 4;

export interface SearchRecord<T> {
  item: T;
  name: SearchText;
  /** Indices into `keywords`. */
  keywordIndices: readonly number[];
}

export interface SearchCorpus<T> {
  records: readonly SearchRecord<T>[];
  /** Texts that records share, such as a city. A query is compared once with each. */
  keywords: readonly SearchText[];
}

function getNameRank(match: TermMatch | null): number {
  return match === null ? NO_MATCH_RANK : NAME_RANKS[match.quality];
}

function getKeywordRank(match: TermMatch | null): number {
  return match === null || isChanceMatch(match) ? NO_MATCH_RANK : KEYWORD_RANKS[match.quality];
}

/** Orders by the worst term, then by the best, then by whether the name starts with `query`. */
function rankRecords<T>(
  { records, keywords }: SearchCorpus<T>,
  query: string,
  matchTerm: TermMatcher,
): T[] {
  const terms = parseSearchQuery(query);
  const phrase = normalizeSearchText(query).trim().replace(/\s+/g, ' ');
  // Filled on demand, so that a term costs nothing for the records that an earlier term excludes.
  const keywordRanks = new Uint8Array(terms.length * keywords.length);

  // Indexed loops: without a JIT, a callback or an iterator per row costs more than the match.
  function getTermRank({ name, keywordIndices }: SearchRecord<T>, termIndex: number): number {
    const term = terms[termIndex] as SearchText;
    let rank = getNameRank(matchTerm(name, term));
    for (let index = 0; index < keywordIndices.length && rank > KEYWORD_RANKS[0]; index++) {
      const keywordIndex = keywordIndices[index] as number;
      const keywordRank = (keywordRanks[termIndex * keywords.length + keywordIndex] ||=
        getKeywordRank(matchTerm(keywords[keywordIndex] as SearchText, term)));
      if (keywordRank < rank) rank = keywordRank;
    }
    return rank;
  }

  const itemsByScore: T[][] = [];
  for (let index = 0; index < records.length; index++) {
    const record = records[index] as SearchRecord<T>;
    let worstRank = 0;
    let bestRank = NO_MATCH_RANK;
    for (let termIndex = 0; termIndex < terms.length && worstRank < NO_MATCH_RANK; termIndex++) {
      const rank = getTermRank(record, termIndex);
      if (rank > worstRank) worstRank = rank;
      if (rank < bestRank) bestRank = rank;
    }
    if (worstRank === NO_MATCH_RANK) continue;
    const score = getScore(worstRank, bestRank, record.name.normalized.startsWith(phrase));
    (itemsByScore[score] ??= []).push(record.item);
  }

  const minWeakScore = getScore(NAME_RANKS[MATCH_QUALITIES.weakTypo], 0, true);
  const strongMatches = itemsByScore.slice(0, minWeakScore).flat();
  return strongMatches.length > 0 ? strongMatches : itemsByScore.flat();
}

function getScore(worstRank: number, bestRank: number, isNamePrefix: boolean): number {
  return 2 * (worstRank * NO_MATCH_RANK + bestRank) + (isNamePrefix ? 0 : 1);
}

/**
 * Returns the items that match every word of `query` in their name or a keyword, best first. Equal
 * matches keep their order. Those that complete a partly typed Hangul syllable are last.
 */
export function searchCorpus<T>(corpus: SearchCorpus<T>, query: string): T[] {
  if (parseSearchQuery(query).length === 0) return corpus.records.map(({ item }) => item);
  const exactMatches = rankRecords(corpus, query, matchExactTerm);
  const matches =
    exactMatches.length < SUFFICIENT_MATCH_COUNT && query.trim().length >= MIN_FUZZY_QUERY_LENGTH
      ? rankRecords(corpus, query, matchFuzzyTerm)
      : exactMatches;
  const continuedMatches = listHangulContinuations(query).flatMap((continuation) =>
    rankRecords(corpus, continuation, matchExactTerm),
  );
  return continuedMatches.length === 0 ? matches : uniq(matches.concat(continuedMatches));
}

/** Returns, for `name` and each of `keywords`, the words of `query` that match best there. */
export function attributeQuery(
  query: string,
  name: string,
  keywords: string[],
): { nameQuery: string; keywordQueries: string[] } {
  const texts = [name, ...keywords];
  const wordsByText = texts.map((): string[] => []);
  for (const word of query.split(/\s+/)) {
    const [term] = parseSearchQuery(word);
    if (term === undefined) continue;
    const ranks = texts.map((text, index) =>
      (index === 0 ? getNameRank : getKeywordRank)(matchFuzzyTerm(createSearchText(text), term)),
    );
    wordsByText[ranks.indexOf(Math.min(...ranks))]?.push(word);
  }
  const [nameQuery = '', ...keywordQueries] = wordsByText.map((words) => words.join(' '));
  return { nameQuery, keywordQueries };
}
