import {
  collections,
  DomainError,
  getWriteRestriction,
  isPostPinned,
  MAX_PIN_CHANGES_PER_HOUR,
  MAX_PINNED_POST_COUNT,
  postSchema,
} from '@clubroom/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableInvocation } from '../core/CallableHandler';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { runGroupTransaction } from './groupTransaction';

/** Every query for pins omits deleted posts, so a deletion frees its pin without a write. */
export async function setPostPinned(
  context: FunctionsContext,
  { caller, input: { groupId, postId, isPinned } }: CallableInvocation<'setPostPinned'>,
): Promise<void> {
  const actorId = caller.id;
  const posts = context.firestore.collection(collections.posts.getPath());
  const pinnedPosts = posts
    .where('groupId', '==', groupId)
    .where('deletedAt', '==', null)
    .orderBy('pinnedAt', 'desc');
  await consumeRateLimit(context, `pins_${actorId}`, MAX_PIN_CHANGES_PER_HOUR);

  async function updatePin(transaction: Transaction): Promise<void> {
    const post = parseDocument(await transaction.get(posts.doc(postId)), postSchema);
    if (post?.groupId !== groupId || (isPinned && post.deletedAt !== null))
      throw new DomainError('not_found', `post not found: postId=${postId}`);
    if (isPostPinned(post) === isPinned) return;
    if (isPinned && (await transaction.get(pinnedPosts)).size >= MAX_PINNED_POST_COUNT)
      throw new DomainError('too_many_pinned_posts', `postId=${postId}`);

    transaction.update(posts.doc(postId), {
      pinnedAt: isPinned ? FieldValue.serverTimestamp() : FieldValue.delete(),
      pinnedBy: isPinned ? actorId : FieldValue.delete(),
      updatedAt: FieldValue.serverTimestamp(),
    });
    const action = isPinned ? 'post_pinned' : 'post_unpinned';
    writeAuditEntry(context, transaction, { groupId, actorId, action, targetId: post.authorId });
  }

  if (groupId === null) {
    if (!caller.isOrganizationAdmin)
      throw new DomainError('permission_denied', `caller cannot pin news: actorId=${actorId}`);
    return context.firestore.runTransaction(updatePin);
  }
  const authorization = { groupId, actorId, requiredRole: 'moderator' } as const;
  await runGroupTransaction(context, authorization, ({ transaction, group }, actor) => {
    if (getWriteRestriction(actor, group, 'post', Date.now())?.type === 'paused')
      throw new DomainError('writing_paused', `groupId=${groupId}, actorId=${actorId}`);
    return updatePin(transaction);
  });
}
