import measureEditDistance from 'damerau-levenshtein';
import { uniq } from 'es-toolkit/array/uniq';
import { memoize } from 'es-toolkit/function/memoize';
import { range } from 'es-toolkit/math/range';
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';
import { SEARCH_FORMS, type SearchText } from './searchText';

/** Best first. */
export const MATCH_QUALITIES = {
  word: 0,
  prefix: 1,
  infix: 2,
  variant: 3,
  /** One edit in a whole word that is not short, or omitted spaces. */
  typo: 4,
  /** One edit in a short word or in a word's prefix, or two edits in a long word. */
  weakTypo: 5,
} as const;

/** A shorter term occurs by chance inside many words, and is one edit away from many others. */
const MIN_DISTINCTIVE_LENGTH = 5;
/** The term lengths from which one edit and two edits are allowed. */
const MIN_LENGTHS_PER_EDIT = [3, 8];
const MAX_FUZZY_LENGTH = 60;

/**
 * The scripts from Latin to Sinhala, which separate words by spaces. In the others, each character
 * counts as a word, and one edit gives a different name.
 */
const WORD_PATTERN = /[a-z\u00C0-\u0DFF]+/g;
const WHOLE_WORD_PATTERN = new RegExp(`^${WORD_PATTERN.source}$`);

export interface TermMatch {
  quality: (typeof MATCH_QUALITIES)[keyof typeof MATCH_QUALITIES];
  /** The form of the text to which `start` and `end` refer. */
  form: keyof SearchText;
  start: number;
  end: number;
}

export type TermMatcher = (text: SearchText) => TermMatch | null;

/** Tests for a digit or a character of `WORD_PATTERN`. A pattern is too slow for each occurrence. */
function isWordCharacter(text: string, offset: number): boolean {
  if (offset < 0 || offset >= text.length) return false;
  const code = text.charCodeAt(offset);
  return (
    (code >= 0x61 && code <= 0x7a) ||
    (code >= 0x30 && code <= 0x39) ||
    (code >= 0xc0 && code <= 0xdff)
  );
}

function chooseBetterMatch(left: TermMatch | null, right: TermMatch | null): TermMatch | null {
  return left === null || (right !== null && right.quality < left.quality) ? right : left;
}

function findOccurrence(text: string, term: string, form: keyof SearchText): TermMatch | null {
  let match: TermMatch | null = null;
  for (let start = text.indexOf(term); start !== -1; start = text.indexOf(term, start + 1)) {
    const end = start + term.length;
    const kind = isWordCharacter(text, end) ? 'prefix' : 'word';
    const quality = MATCH_QUALITIES[isWordCharacter(text, start - 1) ? 'infix' : kind];
    match = chooseBetterMatch(match, { quality, form, start, end });
  }
  return match;
}

function hasVariant(text: SearchText, term: SearchText): boolean {
  return text.variant !== text.normalized || term.variant !== term.normalized;
}

/** Finds `term` as typed, or in its other spelling. */
function findExactTerm(text: SearchText, term: SearchText): TermMatch | null {
  const match = findOccurrence(text.normalized, term.normalized, 'normalized');
  if (match || !hasVariant(text, term)) return match;
  const variantMatch = findOccurrence(text.variant, term.variant, 'variant');
  return variantMatch === null || isChanceMatch(variantMatch)
    ? null
    : { ...variantMatch, quality: MATCH_QUALITIES.variant };
}

/** Returns true for a short term inside a word, such as "art" in "department". */
export function isChanceMatch({ quality, start, end }: TermMatch): boolean {
  return quality === MATCH_QUALITIES.infix && end - start < MIN_DISTINCTIVE_LENGTH;
}

/** Each character of `term` that `text` lacks needs an edit, which rules out most words cheaply. */
function hasEnoughCharacters(text: string, term: string, maxEditCount: number): boolean {
  let missingCount = 0;
  for (let offset = 0; offset < term.length && missingCount <= maxEditCount; offset++) {
    if (!text.includes(term.charAt(offset))) missingCount++;
  }
  return missingCount <= maxEditCount;
}

function isWithinDistance(word: string, term: string, maxEditCount: number): boolean {
  return (
    Math.abs(word.length - term.length) <= maxEditCount &&
    hasEnoughCharacters(word, term, maxEditCount) &&
    measureEditDistance(word, term).steps <= maxEditCount
  );
}

function getTypoQuality(
  word: string,
  term: string,
  maxEditCount: number,
): TermMatch['quality'] | null {
  if (!hasEnoughCharacters(word, term, maxEditCount)) return null;
  const { typo, weakTypo } = MATCH_QUALITIES;
  const isShort = term.length < MIN_DISTINCTIVE_LENGTH;
  if (isWithinDistance(word, term, 1)) return isShort ? weakTypo : typo;
  if (isShort) return null;
  const isWeakMatch =
    (maxEditCount > 1 && isWithinDistance(word, term, maxEditCount)) ||
    isWithinDistance(word.slice(0, term.length), term, 1) ||
    isWithinDistance(word.slice(0, term.length + 1), term, 1) ||
    (term.length > MIN_DISTINCTIVE_LENGTH &&
      isWithinDistance(word.slice(0, term.length - 1), term, 1));
  return isWeakMatch ? weakTypo : null;
}

function findTypo(
  text: string,
  term: string,
  form: keyof SearchText,
  getWordQuality: (word: string) => TermMatch['quality'] | null,
): TermMatch | null {
  let match: TermMatch | null = null;
  let end = 0;
  for (const word of text.match(WORD_PATTERN) ?? []) {
    const start = text.indexOf(word, end);
    end = start + word.length;
    const joinedEnd = term.startsWith(word) ? findJoinedEnd(text, start, term) : null;
    if (joinedEnd !== null) return { quality: MATCH_QUALITIES.typo, form, start, end: joinedEnd };
    const quality = getWordQuality(word);
    if (quality !== null) match = chooseBetterMatch(match, { quality, form, start, end });
  }
  return match;
}

/** Returns where `term` ends if `text` has it at `start`, spaces aside: "vander" in "van der". */
function findJoinedEnd(text: string, start: number, term: string): number | null {
  let offset = start;
  for (const character of term) {
    if (text[offset] === ' ') offset++;
    if (text[offset++] !== character) return null;
  }
  return offset;
}

/**
 * Splits `term` into one more piece than it may have edits, so a match keeps one piece intact. The
 * character between two pieces is omitted, because a transposition there would change both.
 */
function listPiecePatterns(term: string, maxEditCount: number): string[] {
  if (maxEditCount === 0) return [escapeRegExp(term.slice(0, MAX_FUZZY_LENGTH))];
  const getOffset = (index: number): number =>
    Math.round((index * (term.length + 1)) / (maxEditCount + 1));
  return range(maxEditCount + 1).map((index) =>
    Array.from(term.slice(getOffset(index), getOffset(index + 1) - 1)).join(' ?'),
  );
}

function getMaxEditCount(term: string, editLimit: number): number {
  // A number or an address that differs in one character belongs to someone else.
  if (term.length > MAX_FUZZY_LENGTH || !WHOLE_WORD_PATTERN.test(term)) return 0;
  return MIN_LENGTHS_PER_EDIT.slice(0, editLimit).filter((minLength) => term.length >= minLength)
    .length;
}

/** One pattern rules out most texts. Every match of `term`, exact or not, passes it. */
function createCandidateFilter(term: SearchText, editLimit: number): (text: SearchText) => boolean {
  const pieces = SEARCH_FORMS.flatMap((form) =>
    listPiecePatterns(term[form], getMaxEditCount(term[form], editLimit)),
  );
  const pattern = new RegExp(uniq(pieces).join('|'));
  return ({ normalized, variant }) =>
    pattern.test(normalized) || (variant !== normalized && pattern.test(variant));
}

function createTypoMatcher(
  term: string,
  form: keyof SearchText,
  editLimit: number,
): (text: string) => TermMatch | null {
  const maxEditCount = getMaxEditCount(term, editLimit);
  if (maxEditCount === 0) return () => null;
  // Many texts share a word, such as a first name.
  const getWordQuality = memoize((word: string) => getTypoQuality(word, term, maxEditCount));
  return (text) => findTypo(text, term, form, getWordQuality);
}

/** The matcher finds the best occurrence of `term` with at most `editLimit` typing errors. */
export function createTermMatcher(
  term: SearchText,
  editLimit = MIN_LENGTHS_PER_EDIT.length,
): TermMatcher {
  if (editLimit === 0) return (text) => findExactTerm(text, term);
  const isCandidate = createCandidateFilter(term, editLimit);
  const matchNormalized = createTypoMatcher(term.normalized, 'normalized', editLimit);
  const matchVariant = createTypoMatcher(term.variant, 'variant', editLimit);
  return (text) => {
    if (!isCandidate(text)) return null;
    return (
      findExactTerm(text, term) ??
      chooseBetterMatch(
        matchNormalized(text.normalized),
        hasVariant(text, term) ? matchVariant(text.variant) : null,
      )
    );
  };
}
