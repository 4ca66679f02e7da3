import { z } from 'zod';
import { timestampSchema } from '../time';

/** The latest outcomes of a scheduled job. */
export const serviceStatusSchema = z.object({
  id: z.string(),
  succeededAt: timestampSchema.nullable().default(null),
  failedAt: timestampSchema.nullable().default(null),
});
