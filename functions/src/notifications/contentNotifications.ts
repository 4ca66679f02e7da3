import {
  getChannelKind,
  getOtherMemberId,
  type Comment,
  type Message,
  type Post,
} from '@clubroom/domain';
import { readPost } from '../content/readPost';
import type { FunctionsContext } from '../core/FunctionsContext';
import { sendNotification } from './notificationQueue';

export function sendMessageNotification(
  context: FunctionsContext,
  { id, channelId, senderId }: Pick<Message, 'id' | 'channelId' | 'senderId'>,
): Promise<void> {
  const recipientId = getOtherMemberId(channelId, senderId);
  return sendNotification(context, {
    parameters: { channelId, messageId: id },
    actorId: senderId,
    ...(getChannelKind(channelId) === 'group'
      ? {
          type: 'groupMessage',
          audience: { type: 'group', groupId: channelId },
          groupId: channelId,
        }
      : {
          type: 'directMessage',
          audience:
            recipientId === null
              ? { type: 'chat', channelId }
              : { type: 'members', memberIds: [recipientId] },
          groupId: null,
        }),
  });
}

export function sendPostNotification(
  context: FunctionsContext,
  { id, authorId, groupId }: Pick<Post, 'id' | 'authorId' | 'groupId'>,
): Promise<void> {
  return sendNotification(context, {
    type: groupId === null ? 'news' : 'post',
    parameters: { postId: id },
    audience: groupId === null ? { type: 'everyone' } : { type: 'group', groupId },
    actorId: authorId,
    groupId,
  });
}

export async function sendCommentNotification(
  context: FunctionsContext,
  { id, authorId, postId }: Pick<Comment, 'id' | 'authorId' | 'postId'>,
): Promise<void> {
  const post = await readPost(context, postId);
  if (post === null || post.authorId === authorId) return;
  await sendNotification(context, {
    type: 'comment',
    parameters: { commentId: id },
    audience: { type: 'members', memberIds: [post.authorId] },
    actorId: authorId,
    groupId: post.groupId,
  });
}
