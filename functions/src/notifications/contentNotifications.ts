import {
  collections,
  EVERYONE_MENTION_ID,
  getChannelGroupId,
  getOtherMemberId,
  listMentionedMemberIds,
  messageSchema,
  type Message,
  type NotificationAudience,
  type NotificationRequest,
  type Post,
} from '@clubroom/domain';
import { difference } from 'es-toolkit';
import type { ContentRecord } from '../content/readContent';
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
  const groupId = getChannelGroupId(channelId);
  const envelope = { parameters: { channelId, messageId: id }, actorId: senderId, groupId };
  if (recipientId !== null) {
    const audience: NotificationAudience = { type: 'members', memberIds: [recipientId] };
    await sendNotification(context, { ...envelope, type: 'directMessage', audience });
    return;
  }

  const mentionedIds = isForwarded ? [] : listMentionedMemberIds(text);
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

export async function sendPostNotification(
  context: FunctionsContext,
  { id, authorId, groupId, text, mentionIds }: Post,
): Promise<void> {
  const envelope = { parameters: { postId: id }, actorId: authorId, groupId };
  const memberIds = listMentionedMemberIds(text);
  await sendNotification(
    context,
    // News excludes nobody, because a block stops a mention but must not stop the news.
    groupId === null
      ? { ...envelope, type: 'news', audience: { type: 'everyone' } }
      : {
          ...envelope,
          type: mentionIds?.includes(EVERYONE_MENTION_ID) ? 'postEveryoneMention' : 'post',
          audience: { type: 'group', groupId },
          excludedMemberIds: memberIds,
        },
  );
  if (memberIds.length === 0) return;
  const audience = { type: 'members', memberIds } as const;
  await sendNotification(context, { ...envelope, type: 'postMention', audience });
}

/** Returns the notification to `memberIds` about a mention in, or a reaction to, `record`. */
export function createAddressedNotification(
  cause: 'Mention' | 'Reaction',
  { kind, content, groupId }: ContentRecord,
  actorId: string,
  memberIds: string[],
): NotificationRequest {
  const envelope = { actorId, groupId, audience: { type: 'members', memberIds } } as const;
  const { id } = content;
  if (kind === 'post') return { ...envelope, type: `post${cause}`, parameters: { postId: id } };
  if (kind === 'comment')
    return { ...envelope, type: `comment${cause}`, parameters: { commentId: id } };

  const { channelId } = content;
  return {
    ...envelope,
    type: `message${cause}`,
    parameters: { channelId, messageId: id },
    ...(groupId === null && { audience: { type: 'chat', channelId, memberIds } }),
  };
}

export function sendReactionNotification(
  context: FunctionsContext,
  record: ContentRecord,
  actorId: string,
): Promise<void> {
  const notification = createAddressedNotification('Reaction', record, actorId, [record.authorId]);
  return sendNotification(context, notification);
}
