import { z } from 'zod';
import { contentSchema } from '../content';
import { newsFieldsSchema } from '../news/news';
import { DAY_MS, timestampSchema } from '../time';
import { commentLockSchema, threadFieldsSchema } from './thread';

export const MAX_PINNED_POST_COUNT = 3;
const MAX_NEW_POST_AGE_MS = 30 * DAY_MS;

export const postSchema = contentSchema.extend({
  authorId: z.string(),
  groupId: z.string().nullable(),
  isNews: z.boolean(),
  ...newsFieldsSchema.shape,
  /** Only for news, and fixed at its creation. */
  isOfficialNotice: z.boolean().optional(),
  isPublicPreviewEnabled: z.boolean(),
  commentCount: z.number(),
  commentLock: commentLockSchema.optional(),
  /** Absent unless the post is pinned, so that ordering by it selects the pins. */
  pinnedAt: timestampSchema.optional(),
  pinnedBy: z.string().optional(),
});

export const commentSchema = contentSchema.extend({
  ...threadFieldsSchema.shape,
  authorId: z.string(),
  /** A comment of the same thread that is not itself a reply. */
  replyToId: z.string().optional(),
});

export type Post = z.infer<typeof postSchema>;
export type Comment = z.infer<typeof commentSchema>;

export function isPostPinned({ pinnedAt, deletedAt }: Post): boolean {
  return pinnedAt !== undefined && deletedAt === null;
}

interface PostReadState {
  memberId: string;
  /** When the member joined the post's group. */
  joinedAt: number;
  postsReadAt: number | undefined;
}

/** The age limit keeps an inactive group that the member never opens from being marked permanently. */
export function isNewPost(
  { authorId, createdAt }: Post,
  { memberId, joinedAt, postsReadAt = 0 }: PostReadState,
  nowMs: number,
): boolean {
  return (
    authorId !== memberId &&
    createdAt > Math.max(joinedAt, postsReadAt, nowMs - MAX_NEW_POST_AGE_MS)
  );
}
