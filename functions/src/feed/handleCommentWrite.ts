import type { Comment } from '@clubroom/domain';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteRemovedAttachments } from '../media/deleteRemovedAttachments';
import { sendCommentNotification } from '../notifications/contentNotifications';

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
  if (before === null) await sendCommentNotification(context, comment);
}
