import { z } from 'zod';
import { timestampSchema } from '../time';

export const badgeSchema = z.enum(['admin', 'company']);

export const memberSchema = z.object({
  id: z.string(),
  authId: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  bio: z.string(),
  joinYear: z.number().nullable(),
  badges: z.array(badgeSchema),
  status: z.enum(['active', 'inactive']),
  /** True if the member has left the directory's lists, search and suggestions. */
  isUnlisted: z.boolean().default(false),
  joinedAt: timestampSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** Any document of `members`. Deletion leaves only `status` and `updatedAt`. */
export const memberDocumentSchema = z.discriminatedUnion('status', [
  memberSchema,
  z.object({ id: z.string(), status: z.literal('deleted'), updatedAt: timestampSchema }),
]);

export type Badge = z.infer<typeof badgeSchema>;
export type Member = z.infer<typeof memberSchema>;
export type MemberDocument = z.infer<typeof memberDocumentSchema>;
