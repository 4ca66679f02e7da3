import { z } from 'zod';
import { contentSchema } from '../content';
import { reactionCountsSchema } from '../reaction';

/** A change of a multi-person chat. The message's sender made it, and it concerns `memberIds`. */
const chatNoticeSchema = z.object({
  type: z.enum(['created', 'added', 'removed', 'left', 'renamed']),
  memberIds: z.array(z.string()),
});

export const messageSchema = contentSchema.extend({
  channelId: z.string(),
  senderId: z.string(),
  replyToId: z.string().nullable(),
  isForwarded: z.literal(true).optional(),
  reactionCounts: reactionCountsSchema.default({}),
  /**
   * Only the server writes a notice, and without `deletedAt`. So no query or rule for undeleted
   * messages matches it: it is never unread, previewed, edited, deleted or reacted to.
   */
  notice: chatNoticeSchema.optional(),
  deletedAt: contentSchema.shape.deletedAt.default(null),
});

export type ChatNotice = z.infer<typeof chatNoticeSchema>;
export type Message = z.infer<typeof messageSchema>;

/** Returns false for a deleted message and for a notice. */
export function hasMessageContent({
  deletedAt,
  notice,
}: Pick<Message, 'deletedAt' | 'notice'>): boolean {
  return deletedAt === null && notice === undefined;
}
