import { z } from 'zod';
import { DAY_MS, timestampSchema } from '../time';

export const EMAIL_UNDO_PERIOD_DAYS = 7;
export const EMAIL_UNDO_PERIOD_MS = EMAIL_UNDO_PERIOD_DAYS * DAY_MS;

/** A change of address that `oldEmail` can undo. Its id is the hash of the undo link's secret. */
export const emailChangeSchema = z.object({
  memberId: z.string(),
  oldEmail: z.string(),
  newEmail: z.string(),
  changedAt: timestampSchema,
});

export type EmailChange = z.infer<typeof emailChangeSchema>;
