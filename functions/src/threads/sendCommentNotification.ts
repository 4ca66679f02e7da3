import {
  collections,
  commentSchema,
  getThreadKey,
  listMentionedMemberIds,
  type Comment,
} from '@clubroom/domain';
import { difference } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { sendNotification } from '../notifications/notificationQueue';
import { readThread } from './readThread';
import { addFollower, readUnfollowerIds } from './threadFollows';

/** Lists the author of the undeleted comment that `comment` replies to, if any. */
async function readParentAuthorIds(
  firestore: Firestore,
  { replyToId }: Comment,
): Promise<string[]> {
  if (replyToId === undefined) return [];
  const reference = firestore.doc(collections.comments.getDocumentPath(replyToId));
  const parent = parseDocument(await reference.get(), commentSchema);
  return parent?.deletedAt === null ? [parent.authorId] : [];
}

/**
 * Makes the commenter a follower, and sends each other member the most specific notification that
 * applies. Only a mention reaches a member who has stopped following.
 */
export async function sendCommentNotification(
  context: FunctionsContext,
  comment: Comment,
): Promise<void> {
  const { firestore } = context;
  const actorId = comment.authorId;
  const threadKey = getThreadKey(comment);
  const thread = await readThread(firestore, threadKey);
  if (thread === null || thread.isDeleted) return;
  if (actorId !== thread.authorId) await addFollower(firestore, thread, actorId);

  const envelope = { parameters: { commentId: comment.id }, actorId, groupId: thread.groupId };
  const parentAuthorIds = await readParentAuthorIds(firestore, comment);
  const unfollowerIds = await readUnfollowerIds(firestore, thread, [
    thread.authorId,
    ...parentAuthorIds,
  ]);
  const excludedMemberIds = [actorId];
  for (const [type, candidateIds] of [
    ['commentReply', difference(parentAuthorIds, unfollowerIds)],
    ['commentMention', listMentionedMemberIds(comment.text)],
    ['comment', difference([thread.authorId], unfollowerIds)],
  ] as const) {
    const memberIds = difference(candidateIds, excludedMemberIds);
    if (memberIds.length === 0) continue;
    await sendNotification(context, {
      ...envelope,
      type,
      audience: { type: 'members', memberIds },
    });
    excludedMemberIds.push(...memberIds);
  }
  await sendNotification(context, {
    ...envelope,
    type: 'followedComment',
    audience: { type: 'followers', thread: threadKey },
    excludedMemberIds,
  });
}
