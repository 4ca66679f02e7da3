import { z } from 'zod';
import { MAX_TEXT_LENGTH, MIN_NAME_LENGTH } from './limits';

const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
/** A pair, or a lone surrogate, which JSON would expand to six bytes. */
const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const WHITESPACE_OR_CONTROL_PATTERN = /[\s\p{Cc}]+/gu;
/** Bidirectional overrides would reorder the text that follows a name. */
const BIDI_OVERRIDE_PATTERN = /[\u202A-\u202E\u2066-\u2069]/g;
/** U+2800 is the blank Braille pattern. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;
/** Arabic, Persian and full-width digits. Each range starts at a multiple of 16. */
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

/** A numeric keypad types the digits of the keyboard's language. */
export function toAsciiDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** Shortens `text` to at most `maxLength` code points, the last of them an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

/** Accepts at most `maxLength` code points. An issue's message is its error code. */
export function createTextSchema(maxLength: number = MAX_TEXT_LENGTH): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, 'too_long');
}

/** Accepts one line of at most `maxLength` code points. A line with nothing visible becomes empty. */
export function createLineSchema(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .overwrite((text) => {
      const line = text
        .replace(BIDI_OVERRIDE_PATTERN, '')
        .replace(WHITESPACE_OR_CONTROL_PATTERN, ' ')
        .replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : ''));
      return VISIBLE_CHARACTER_PATTERN.test(line) ? line : '';
    })
    .pipe(createTextSchema(maxLength));
}

/** Accepts one visible line of `MIN_NAME_LENGTH` to `maxLength` code points. */
export function createNameSchema(maxLength: number): z.ZodType<string, string> {
  return createLineSchema(maxLength).refine(
    (name) => countCodePoints(name) >= MIN_NAME_LENGTH,
    'too_short',
  );
}
