import type { Post } from '@clubroom/domain';
import { readPost } from '../content/readPost';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteRemovedAttachments } from '../media/deleteRemovedAttachments';
import { sendPush } from '../push/sendPush';
import { describeContent } from './describeContent';

async function sendPostNotification(context: FunctionsContext, postId: string): Promise<void> {
  // A late trigger must not send text that has since been edited or removed.
  const post = await readPost(context, postId);
  if (post?.deletedAt !== null) return;
  const { groupId } = post;
  await sendPush(context, {
    audience: groupId === null ? 'everyone' : { groupId },
    kind: groupId === null ? 'news' : 'posts',
    actorId: post.authorId,
    groupId,
    target: { type: 'post', id: postId },
    collapseId: postId,
    createText: ({ actorName, groupName }) => ({
      title:
        groupId === null
          ? `News from ${context.getConfig().organizationName}`
          : `${actorName} in ${groupName}`,
      body: describeContent(post),
    }),
  });
}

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
    await sendPostNotification(context, after.id);
  }
}
