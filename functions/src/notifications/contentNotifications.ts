import {
  EVERYONE_MENTION_ID,
  getChannelKind,
  getOtherMemberId,
  listMentionIds,
  type Comment,
  type Message,
  type NotificationAudience,
  type Post,
} from '@clubroom/domain';
import { without } from 'es-toolkit';
import { readPost } from '../content/readPost';
import type { FunctionsContext } from '../core/FunctionsContext';
import { sendNotification } from './notificationQueue';

/** A mentioned participant receives the mention in place of the ordinary notification. */
export async function sendMessageNotification(
  context: FunctionsContext,
  { id, channelId, senderId, text, mentionIds, isForwarded }: Message,
): Promise<void> {
  const recipientId = getOtherMemberId(channelId, senderId);
  const groupId = getChannelKind(channelId) === 'group' ? channelId : null;
  const envelope = { parameters: { channelId, messageId: id }, actorId: senderId, groupId };
  if (recipientId !== null) {
    const audience: NotificationAudience = { type: 'members', memberIds: [recipientId] };
    await sendNotification(context, { ...envelope, type: 'directMessage', audience });
    return;
  }

  const memberIds = isForwarded ? [] : without(listMentionIds(text), EVERYONE_MENTION_ID);
  // The rules check the sender's role for `mentionIds`, but not for a token in `text`.
  const groupType = mentionIds?.includes(EVERYONE_MENTION_ID) ? 'everyoneMention' : 'groupMessage';
  await sendNotification(context, {
    ...envelope,
    excludedMemberIds: memberIds,
    ...(groupId === null
      ? { type: 'directMessage', audience: { type: 'chat', channelId } }
      : { type: groupType, audience: { type: 'group', groupId } }),
  });
  if (memberIds.length === 0) return;
  // `groupId`, or the chat's audience, omits a mentioned member who cannot read the message.
  await sendNotification(context, {
    ...envelope,
    type: 'messageMention',
    audience:
      groupId === null ? { type: 'chat', channelId, memberIds } : { type: 'members', memberIds },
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
