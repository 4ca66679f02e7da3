import { z } from 'zod';
import { MAX_TEXT_LENGTH } from './limits';
import { attachmentListSchema } from './media/attachment';
import { countContentLength } from './mentions';
import { pollSchema, pollTallySchema } from './polls/poll';
import { reactionCountsSchema } from './reaction';
import { timestampSchema } from './time';

export const contentTextSchema = z
  .string()
  .trim()
  .refine((text) => countContentLength(text) <= MAX_TEXT_LENGTH, 'too_long');

/** The fields that posts, comments and messages share. */
export const contentSchema = z.object({
  id: z.string(),
  /** Holds a token for each mention: see `mentions.ts`. */
  text: z.string(),
  /** The members whom `text` mentions, for queries. Absent if there are none. */
  mentionIds: z.array(z.string()).optional().catch(undefined),
  attachments: attachmentListSchema,
  /** Never in a comment or a direct message. */
  poll: pollSchema.optional().catch(undefined),
  pollTally: pollTallySchema.optional(),
  /** The event that was created from `poll`. */
  pollEventId: z.string().optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
  deletedAt: timestampSchema.nullable(),
  isRemovedByAdmin: z.boolean().optional(),
  reactionCounts: reactionCountsSchema.optional(),
});

/** The Firestore path of a post, comment or message. */
export const contentPathSchema = z
  .string()
  .regex(/^(posts|comments|channels\/[\w-]{36,76}\/messages)\/[\da-f-]{36}$/);

export type Content = z.infer<typeof contentSchema>;
