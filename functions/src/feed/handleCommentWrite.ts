import {
  accountSchema,
  canCommentOnPost,
  collections,
  commentSchema,
  type Comment,
} from '@clubroom/domain';
import { readPost } from '../content/readPost';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteRemovedAttachments } from '../media/deleteRemovedAttachments';
import { sendPush } from '../push/sendPush';
import { describeContent } from './describeContent';

async function notifyPostAuthor(context: FunctionsContext, { id, postId }: Comment): Promise<void> {
  const { firestore } = context;
  const comment = parseDocument(
    await firestore.doc(collections.comments.getDocumentPath(id)).get(),
    commentSchema,
  );
  const post = await readPost(context, postId);
  if (post === null || comment?.deletedAt !== null) return;
  // An author who has left the group must not receive what its members write.
  const author = parseDocument(
    await firestore.doc(collections.accounts.getDocumentPath(post.authorId)).get(),
    accountSchema,
  );
  if (author === null || !canCommentOnPost(author, post)) return;

  await sendPush(context, {
    audience: { memberIds: [author.id] },
    kind: 'comments',
    actorId: comment.authorId,
    groupId: post.groupId,
    target: { type: 'post', id: postId },
    collapseId: id,
    createText: ({ actorName }) => ({
      title: `${actorName} commented on your post`,
      body: describeContent(comment),
    }),
  });
}

export async function handleCommentWrite(
  context: FunctionsContext,
  before: Comment | null,
  after: Comment | null,
): Promise<void> {
  const comment = after ?? before;
  if (comment === null) return;
  await Promise.all([
    deleteRemovedAttachments(
      context,
      comment.authorId,
      before?.attachments ?? [],
      after?.attachments ?? [],
    ),
  ]);
  // The push comes last, so that a retry after a failure above does not repeat it.
  if (before === null) await notifyPostAuthor(context, comment);
}
