import { z } from 'zod';
import { MAX_DISPLAY_NAME_LENGTH } from '../limits';
import { createNameSchema, createTextSchema } from '../text';
import { HOUR_MS } from '../time';

export const MIN_JOIN_YEAR = 1900;
/** The new year begins this much earlier in the easternmost time zone than on the server. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

function isValidJoinYear(year: number): boolean {
  return year >= MIN_JOIN_YEAR && year <= new Date(Date.now() + MAX_UTC_OFFSET_MS).getUTCFullYear();
}

export const profileSchema = z.object({
  displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH),
  photoUrl: createTextSchema().nullable(),
  bio: createTextSchema(),
  joinYear: z.int('invalid_join_year').refine(isValidJoinYear, 'invalid_join_year').nullable(),
});

export type Profile = z.infer<typeof profileSchema>;
