import { getSearchTerms, normalizeSearchText } from './normalizeSearchText';

const VARIABLE_CHARACTER_PATTERN = /['`.\u0080-\uFFFF-]/;
const DIGRAPH_LETTER_PATTERN = /[äöüøå]|[aou]\u0308|a\u030A/gi;
const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
const JOINING_PUNCTUATION_PATTERN = /['.-]/g;
const KATAKANA_PATTERN = /[\u30A1-\u30F6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

/** A text, or a word of a query, in the two forms that the ranked search compares. */
export interface SearchText {
  /** The result of `normalizeSearchText`. */
  normalized: string;
  /** The other common spelling: "mueller" for Müller, "obrien" for O’Brien, やまだ for ヤマダ. */
  variant: string;
}

export const SEARCH_FORMS = ['normalized', 'variant'] as const;

/** A `replace` with a callback is several times slower than `search`, also without a match. */
function replaceMatches(text: string, pattern: RegExp, replace: (match: string) => string): string {
  return text.search(pattern) === -1 ? text : text.replace(pattern, replace);
}

function expandDigraphs(text: string): string {
  return replaceMatches(
    text,
    DIGRAPH_LETTER_PATTERN,
    (letter) => DIGRAPHS[letter] ?? DIGRAPHS[letter.normalize('NFC').toLowerCase()] ?? letter,
  );
}

function foldPunctuationAndKana(normalizedText: string): string {
  return replaceMatches(
    normalizedText.replace(JOINING_PUNCTUATION_PATTERN, ''),
    KATAKANA_PATTERN,
    (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
  );
}

export function createSearchText(text: string, normalized = normalizeSearchText(text)): SearchText {
  if (!VARIABLE_CHARACTER_PATTERN.test(text)) return { normalized, variant: normalized };
  const expandedText = expandDigraphs(text);
  return {
    normalized,
    variant: foldPunctuationAndKana(
      expandedText === text ? normalized : normalizeSearchText(expandedText),
    ),
  };
}

/** Returns the words of `query`. */
export function parseSearchQuery(query: string): SearchText[] {
  const expandedTerms = getSearchTerms(expandDigraphs(query));
  return getSearchTerms(query).map((normalized, index) => ({
    normalized,
    variant: foldPunctuationAndKana(expandedTerms[index] ?? '') || normalized,
  }));
}
