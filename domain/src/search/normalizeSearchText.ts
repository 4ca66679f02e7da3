import { deburr } from 'es-toolkit';

/** Anything but ASCII, and the backtick, which members type for an apostrophe. */
const FOLDABLE_CHARACTER_PATTERN = /[`\u0080-\uFFFF]/;
/** Accents, Hebrew points, Arabic vowel marks and tatweel. Indic and Thai marks spell the word. */
const ACCENT_PATTERN =
  /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7\u064B-\u065F\u0670\u1AB0-\u1AFF\u1DC0-\u1DFF]|\u0640/g;
const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
/** Typed for an apostrophe. NFKD would turn it into a space and a combining accent. */
const SPACING_ACUTE_PATTERN = /[\u00B4\u1FFD]/g;
const APOSTROPHE_PATTERN = /[`\u02B9\u02BB\u02BC\u2018\u2019\u201B\u2032]/g;
/** Letters such as ß, ø and ł, which have no Unicode decomposition. */
const EXTENDED_LATIN_PATTERN = /[\u00DF-\u017F]/g;

/**
 * Folds the case, accents, width and apostrophe style of `text`. The folded length of a code point
 * does not depend on its neighbours, which `findHighlightRanges` relies on.
 */
export function normalizeSearchText(text: string): string {
  if (!FOLDABLE_CHARACTER_PATTERN.test(text)) return text.toLowerCase();
  return text
    .replace(SPACING_ACUTE_PATTERN, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(EXTENDED_LATIN_PATTERN, deburr)
    .replaceAll('ς', 'σ');
}

/** Splits `query` into its normalized words. */
export function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}
