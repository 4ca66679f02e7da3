import { z } from 'zod';
import type { OrganizationEvent } from '../events/event';
import type { Comment, Post } from './post';

/** Who closed the comments. Only a moderator removes a moderator's lock. */
export const commentLockSchema = z.enum(['author', 'moderator']);

export const threadKeySchema = z.object({ kind: z.enum(['post', 'event']), id: z.string() });

/** Exactly one of these names the thread in a stored document. */
export const threadFieldsSchema = z.object({ postId: z.string(), eventId: z.string() }).partial();

/** Without a document, only the thread's author follows it. A first comment creates one. */
export const threadFollowSchema = threadFieldsSchema.extend({
  memberId: z.string(),
  isFollowing: z.boolean(),
});

export type ThreadKey = z.infer<typeof threadKeySchema>;

/** A post or an event, as the parent of comments. */
export interface Thread extends ThreadKey {
  groupId: string | null;
  authorId: string;
  commentLock: z.infer<typeof commentLockSchema> | null;
  isDeleted: boolean;
}

export function toThread(parent: Post | OrganizationEvent): Thread {
  const { id, groupId, commentLock = null } = parent;
  const fields = { id, groupId, commentLock, isDeleted: typeof parent.deletedAt === 'number' };
  return 'authorId' in parent
    ? { ...fields, kind: 'post', authorId: parent.authorId }
    : { ...fields, kind: 'event', authorId: parent.createdBy };
}

export function getThreadKey({
  postId = '',
  eventId,
}: Pick<Comment, 'postId' | 'eventId'>): ThreadKey {
  return eventId === undefined ? { kind: 'post', id: postId } : { kind: 'event', id: eventId };
}

export function getThreadFields({ kind, id }: ThreadKey): z.infer<typeof threadFieldsSchema> {
  return { [`${kind}Id`]: id };
}
