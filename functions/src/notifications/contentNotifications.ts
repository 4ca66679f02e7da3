import {
  collections,
  EVERYONE_MENTION_ID,
  getChannelKind,
  getOtherMemberId,
  listMentionIds,
  messageSchema,
  type Comment,
  type Message,
  type NotificationAudience,
  type Post,
} from '@clubroom/domain';
import { difference, without } from 'es-toolkit';
import { readPost } from '../content/readPost';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { sendNotification } from './notificationQueue';

/** Lists the sender of the message that `message` replies to, if any. */
async function readQuotedSenderIds(
  { firestore }: FunctionsContext,
  { channelId, replyToId }: Message,
): Promise<string[]> {
  if (replyToId === null) return [];
  const reference = firestore.doc(collections.messages.getDocumentPath(channelId, replyToId));
  const quotedMessage = parseDocument(await reference.get(), messageSchema);
  return quotedMessage ? [quotedMessage.senderId] : [];
}

/** A mention or a reply replaces the ordinary notification for the participant whom it addresses. */
export async function sendMessageNotification(
  context: FunctionsContext,
  message: Message,
): Promise<void> {
  const { id, channelId, senderId, text, mentionIds, isForwarded } = message;
  const recipientId = getOtherMemberId(channelId, senderId);
  const groupId = getChannelKind(channelId) === 'group' ? channelId : null;
  const envelope = { parameters: { channelId, messageId: id }, actorId: senderId, groupId };
  if (recipientId !== null) {
    const audience: NotificationAudience = { type: 'members', memberIds: [recipientId] };
    await sendNotification(context, { ...envelope, type: 'directMessage', audience });
    return;
  }

  const mentionedIds = isForwarded ? [] : without(listMentionIds(text), EVERYONE_MENTION_ID);
  const quotedIds = difference(await readQuotedSenderIds(context, message), mentionedIds);
  // The rules check the sender's role for `mentionIds`, but not for a token in `text`.
  const groupType = mentionIds?.includes(EVERYONE_MENTION_ID) ? 'everyoneMention' : 'groupMessage';
  await sendNotification(context, {
    ...envelope,
    excludedMemberIds: [...mentionedIds, ...quotedIds],
    ...(groupId === null
      ? { type: 'directMessage', audience: { type: 'chat', channelId } }
      : { type: groupType, audience: { type: 'group', groupId } }),
  });
  for (const [type, memberIds] of [
    ['messageMention', mentionedIds],
    ['messageReply', quotedIds],
  ] as const) {
    if (memberIds.length === 0) continue;
    // `groupId`, or the chat's audience, omits a member who cannot read the message.
    await sendNotification(context, {
      ...envelope,
      type,
      audience:
        groupId === null ? { type: 'chat', channelId, memberIds } : { type: 'members', memberIds },
    });
  }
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
