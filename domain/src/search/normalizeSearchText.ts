import { deburr } from 'es-toolkit/string/deburr';

/** Anything but ASCII, and the backtick, which members type for an apostrophe. */
const FOLDABLE_CHARACTER_PATTERN = /[`\u0080-\uFFFF]/;
/** Accents, Hebrew points, Arabic vowel marks and tatweel. Indic and Thai marks spell the word. */
const ACCENT_PATTERN =
  /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7\u064B-\u065F\u0670\u1AB0-\u1AFF\u1DC0-\u1DFF]|\u0640/g;
const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
/** Typed for an apostrophe. NFKD would turn it into a space and a combining accent. */
const SPACING_ACUTE_PATTERN = /[\u00B4\u1FFD]/g;
const APOSTROPHE_PATTERN = /[`\u02B9\u02BB\u02BC\u2018\u2019\u201B\u2032]/g;
const DASH_PATTERN = /[\u2010-\u2015]/g;
/** Persian and Arabic keyboards type different code points for these two letters. */
const KAF = { persian: '\u06A9', arabic: '\u0643' };
const YEH = { persian: '\u06CC', arabic: '\u064A' };
/** Letters such as ß, ø and ł, which have no Unicode decomposition. */
const EXTENDED_LATIN_PATTERN = /[\u00DF-\u017F]/g;
const MARK_PATTERN = /\p{M}/u;
const TRAILING_COMMA_PATTERN = /([^\s,]),(?!\S)/g;
const BACKTICK_CODE_POINT = 0x60;
const MAX_ASCII_CODE_POINT = 0x7f;
const MAX_BMP_CODE_POINT = 0xffff;

interface Folding {
  /** Null if the code point folds to itself. */
  replacement: string | null;
  hasMark: boolean;
}

/** Text has few distinct code points, and one look-up is faster than the passes of `addFolding`. */
const foldingsByCodePoint = new Map<number, Folding>();

function addFolding(codePoint: number): Folding {
  const character = String.fromCodePoint(codePoint);
  const foldedText = character
    .replace(SPACING_ACUTE_PATTERN, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(DASH_PATTERN, '-')
    .replace(EXTENDED_LATIN_PATTERN, deburr)
    .replace(KAF.persian, KAF.arabic)
    .replace(YEH.persian, YEH.arabic)
    .replace('ς', 'σ');
  const folding = {
    replacement: foldedText === character ? null : foldedText,
    hasMark: FOLDABLE_CHARACTER_PATTERN.test(foldedText) && MARK_PATTERN.test(foldedText),
  };
  foldingsByCodePoint.set(codePoint, folding);
  return folding;
}

/**
 * Folds the case, accents, width, apostrophes and dashes of `text`. The folded length of a code point
 * does not depend on its neighbours, which `findHighlightRanges` relies on.
 */
export function normalizeSearchText(text: string): string {
  let offset = text.search(FOLDABLE_CHARACTER_PATTERN);
  if (offset === -1) return text.toLowerCase();

  let foldedPrefix = '';
  let prefixEnd = 0;
  let hasMark = false;
  while (offset < text.length) {
    const start = offset;
    const codePoint = text.codePointAt(start) as number;
    offset += codePoint > MAX_BMP_CODE_POINT ? 2 : 1;
    if (codePoint <= MAX_ASCII_CODE_POINT && codePoint !== BACKTICK_CODE_POINT) continue;
    const folding = foldingsByCodePoint.get(codePoint) ?? addFolding(codePoint);
    hasMark ||= folding.hasMark;
    if (folding.replacement === null) continue;
    foldedPrefix += text.slice(prefixEnd, start) + folding.replacement;
    prefixEnd = offset;
  }
  const foldedText = (foldedPrefix + text.slice(prefixEnd)).toLowerCase();
  // NFD puts adjacent marks, such as a Thai vowel and tone, in canonical order.
  return hasMark ? foldedText.normalize('NFD') : foldedText;
}

/** Splits `query` into its normalized words. The comma in "Sample, Ada" belongs to neither. */
export function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query).replace(TRAILING_COMMA_PATTERN, '$1').match(/\S+/g) ?? [];
}
