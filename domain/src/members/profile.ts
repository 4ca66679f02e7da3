import { z } from 'zod';
import { MAX_DISPLAY_NAME_LENGTH } from '../limits';
import { createNameSchema, createTextSchema, toAsciiDigits } from '../text';
import { HOUR_MS } from '../time';

const MIN_JOIN_YEAR = 1900;
/** The new year begins this much earlier in the easternmost time zone than on the server. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

export function parseJoinYear(digits: string): number | null {
  return digits === '' ? null : Number(digits);
}

function isValidJoinYear(year: number): boolean {
  return year >= MIN_JOIN_YEAR && year <= new Date(Date.now() + MAX_UTC_OFFSET_MS).getUTCFullYear();
}

export const profileSchema = z.object({
  displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH),
  photoUrl: createTextSchema().nullable(),
  bio: createTextSchema(),
  joinYear: z.int('invalid_join_year').refine(isValidJoinYear, 'invalid_join_year').nullable(),
});

/** The form holds the join year as typed. */
export const profileFormSchema = profileSchema.extend({
  joinYear: z
    .string()
    .trim()
    .overwrite(toAsciiDigits)
    .regex(/^\d*$/, 'invalid_join_year')
    .transform(parseJoinYear)
    .pipe(profileSchema.shape.joinYear),
  hasAcceptedTerms: z.boolean().refine(Boolean, 'terms_not_accepted'),
});

export type ProfileFormValues = z.input<typeof profileFormSchema>;
export type ProfileFormOutput = z.output<typeof profileFormSchema>;

export function toProfileFormValues({
  displayName,
  photoUrl,
  bio,
  joinYear,
}: z.infer<typeof profileSchema>): ProfileFormValues {
  return { displayName, photoUrl, bio, joinYear: String(joinYear ?? ''), hasAcceptedTerms: true };
}
