import { z } from 'zod';
import { timestampSchema } from '../time';

export const rosterEntrySchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string().nullable(),
  /** `YYYY-MM-DD`. */
  memberSince: z.string().nullable(),
  membershipNumber: z.string().nullable(),
  /** Null until the first sign-in. */
  memberId: z.string().nullable(),
  updatedAt: timestampSchema,
});

export type RosterEntry = z.infer<typeof rosterEntrySchema>;
