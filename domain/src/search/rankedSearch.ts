import { uniq } from 'es-toolkit/array/uniq';
import { listHangulContinuations } from './listHangulContinuations';
import {
  createTermMatcher,
  isChanceMatch,
  MATCH_QUALITIES,
  type TermMatch,
  type TermMatcher,
} from './matchTerm';
import { normalizeSearchText } from './normalizeSearchText';
import { createSearchText, parseSearchQuery, type SearchText } from './searchText';

/** By match quality. Exact matches precede typing errors, and within each, names precede keywords. */
const NAME_RANKS = [0, 1, 2, 3, 8, 10] as const;
const KEYWORD_RANKS = [4, 5, 6, 7, 9, 11] as const;
const NO_MATCH_RANK = 12;
const MIN_TYPO_SCORE = getScore(NAME_RANKS[MATCH_QUALITIES.typo], 0, true);
const MIN_WEAK_TYPO_SCORE = getScore(NAME_RANKS[MATCH_QUALITIES.weakTypo], 0, true);
/** With this many exact matches, a query is taken to be spelled as intended. */
const SUFFICIENT_MATCH_COUNT = 10;
const MIN_FUZZY_QUERY_LENGTH = 4;

interface SearchRecord<T> {
  item: T;
  name: SearchText;
  /** Each `index` refers to `keywords`. */
  keywordReferences: readonly { index: number }[];
}

interface SearchCorpus<T> {
  records: readonly SearchRecord<T>[];
  /** Texts that records share, such as a city. A query is compared once with each. */
  keywords: readonly SearchText[];
}

interface RankedTerm {
  matchTerm: TermMatcher;
  /** By keyword index. A rank is 0 until a record needs it. */
  keywordRanks: Uint8Array;
}

function getNameRank(match: TermMatch | null): number {
  return match === null ? NO_MATCH_RANK : NAME_RANKS[match.quality];
}

function getKeywordRank(match: TermMatch | null): number {
  return match === null || isChanceMatch(match) ? NO_MATCH_RANK : KEYWORD_RANKS[match.quality];
}

function getTermRank(
  { name, keywordReferences }: SearchRecord<unknown>,
  keywords: readonly SearchText[],
  { matchTerm, keywordRanks }: RankedTerm,
): number {
  let rank = getNameRank(matchTerm(name));
  for (let offset = 0; offset < keywordReferences.length && rank > KEYWORD_RANKS[0]; offset++) {
    const { index } = keywordReferences[offset] as { index: number };
    const keywordRank = (keywordRanks[index] ||= getKeywordRank(
      matchTerm(keywords[index] as SearchText),
    ));
    if (keywordRank < rank) rank = keywordRank;
  }
  return rank;
}

/** Returns null if a term does not match. */
function scoreRecord(
  record: SearchRecord<unknown>,
  keywords: readonly SearchText[],
  terms: RankedTerm[],
  phrase: string,
): number | null {
  let worstRank = 0;
  let bestRank = NO_MATCH_RANK;
  for (let index = 0; index < terms.length; index++) {
    const rank = getTermRank(record, keywords, terms[index] as RankedTerm);
    if (rank === NO_MATCH_RANK) return null;
    if (rank > worstRank) worstRank = rank;
    if (rank < bestRank) bestRank = rank;
  }
  return getScore(worstRank, bestRank, record.name.normalized.startsWith(phrase));
}

/**
 * Orders by the worst term, then by the best, then by whether the name starts with `query`. At
 * `SUFFICIENT_MATCH_COUNT` exact matches, it restarts with an `editLimit` of 0.
 */
function rankRecords<T>(
  { records, keywords }: SearchCorpus<T>,
  query: string,
  editLimit: number,
): T[] {
  const terms = parseSearchQuery(query).map((term): RankedTerm => ({
    matchTerm: createTermMatcher(term, editLimit),
    keywordRanks: new Uint8Array(keywords.length),
  }));
  const phrase = normalizeSearchText(query).trim().replace(/\s+/g, ' ');
  const itemsByScore: T[][] = [];
  let exactMatchCount = 0;
  // Indexed loops: without a JIT, a callback or an iterator per row costs more than the match.
  for (let index = 0; index < records.length; index++) {
    const record = records[index] as SearchRecord<T>;
    const score = scoreRecord(record, keywords, terms, phrase);
    if (score === null) continue;
    if (editLimit > 0 && score < MIN_TYPO_SCORE && ++exactMatchCount === SUFFICIENT_MATCH_COUNT)
      return rankRecords({ records, keywords }, query, 0);
    (itemsByScore[score] ??= []).push(record.item);
  }

  const strongMatches = itemsByScore.slice(0, MIN_WEAK_TYPO_SCORE).flat();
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
  const isFuzzy = query.trim().length >= MIN_FUZZY_QUERY_LENGTH;
  let matches = rankRecords(corpus, query, isFuzzy ? 1 : 0);
  if (isFuzzy && matches.length === 0) matches = rankRecords(corpus, query, 2);
  const continuedMatches = listHangulContinuations(query).flatMap((continuation) =>
    rankRecords(corpus, continuation, 0),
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
    const matchTerm = createTermMatcher(term);
    const ranks = texts.map((text, index) =>
      (index === 0 ? getNameRank : getKeywordRank)(matchTerm(createSearchText(text))),
    );
    wordsByText[ranks.indexOf(Math.min(...ranks))]?.push(word);
  }
  const [nameQuery = '', ...keywordQueries] = wordsByText.map((words) => words.join(' '));
  return { nameQuery, keywordQueries };
}
