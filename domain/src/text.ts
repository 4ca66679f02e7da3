import { z } from 'zod';
import { MAX_TEXT_LENGTH, MIN_NAME_LENGTH } from './limits';

const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const WHITESPACE_OR_CONTROL_PATTERN = /[\s\p{Cc}]+/gu;
/** Bidirectional overrides would reorder the text that follows a name. */
const BIDI_OVERRIDE_PATTERN = /[\u202A-\u202E\u2066-\u2069]/g;
/** U+2800 is the blank Braille pattern. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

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

/** Accepts one visible line of `MIN_NAME_LENGTH` to `maxLength` code points. */
export function createNameSchema(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .overwrite((name) =>
      name.replace(BIDI_OVERRIDE_PATTERN, '').replace(WHITESPACE_OR_CONTROL_PATTERN, ' '),
    )
    .pipe(
      createTextSchema(maxLength).refine(
        (name) => countCodePoints(name) >= MIN_NAME_LENGTH && VISIBLE_CHARACTER_PATTERN.test(name),
        'too_short',
      ),
    );
}
