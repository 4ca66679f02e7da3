import type { Post } from '@clubroom/domain';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteRemovedAttachments } from '../media/deleteRemovedAttachments';
import { sendPostNotification } from '../notifications/contentNotifications';

export async function handlePostWrite(
  context: FunctionsContext,
  before: Post | null,
  after: Post | null,
): Promise<void> {
  if (before !== null) {
    await deleteRemovedAttachments(
      context,
      before.authorId,
      before.attachments,
      after?.attachments ?? [],
    );
  } else if (after !== null) {
    await sendPostNotification(context, after);
  }
}
