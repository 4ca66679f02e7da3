import {
  collections,
  getChannelKind,
  getDirectChannelId,
  getMentionFields,
  MINUTE_MS,
  MUTED_FOREVER,
  type Message,
} from '@clubroom/domain';
import { countBy, difference, identity, invariant, uniq, without } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { updateChannel } from '../../functions/src/chats/updateChannel';
import { toTimestamp } from '../../functions/src/core/documents';
import { adminFirestore } from '../emulators/adminContext';
import { storeSampleAttachments } from '../media/samples/storeSamples';
import { TEST_LOGIN_IDS, TEST_LOGINS } from '../testLogins/testLogins';
import { buildMessage } from './buildMessage';
import type { SampleChat, SampleMessage } from './SampleChat';
import { SAMPLE_DIRECT_CHATS } from './sampleDirectChats';
import { SAMPLE_GROUP_CHATS } from './sampleGroupChats';
import { SAMPLE_MULTI_CHATS } from './sampleMultiChats';
import type { SeedData } from './SeedData';
import { writeChatPrefs } from './writeChatPrefs';
import { writeDocuments, type DocumentEntry } from './writeDocuments';
import { writeMessages } from './writeMessages';
import { writeMultiChat } from './writeMultiChat';

const LOGINS = Object.values(TEST_LOGINS);

interface SampleChannel {
  channelId: string;
  participantIds: string[];
  getSenderId: (message: SampleMessage) => string;
}

function resolveChannel(
  { groupId, multiChat, messages }: SampleChat,
  { members, groups }: SeedData,
): SampleChannel {
  const groupMemberIds = groups.find(({ id }) => id === groupId)?.memberIds ?? [];
  const otherMemberIds = difference(groupMemberIds, TEST_LOGIN_IDS);

  function getSenderId([, sender]: SampleMessage): string {
    const senderId =
      typeof sender === 'number'
        ? otherMemberIds[sender]
        : members.find(({ displayName }) => displayName === sender)?.id;
    invariant(senderId, `No seeded member matches sender ${sender}`);
    return senderId;
  }

  if (groupId !== undefined)
    return { channelId: groupId, participantIds: groupMemberIds, getSenderId };
  const senderIds = uniq(messages.map(getSenderId));
  if (multiChat) return { channelId: multiChat.channelId, participantIds: senderIds, getSenderId };
  const [firstId, secondId] = senderIds;
  invariant(firstId && secondId, 'A sample direct chat needs two senders');
  return {
    channelId: getDirectChannelId(firstId, secondId),
    participantIds: [firstId, secondId],
    getSenderId,
  };
}

async function seedMessages(
  chat: SampleChat,
  { channelId, participantIds, getSenderId }: SampleChannel,
): Promise<Message[]> {
  const messages: Message[] = [];
  const reactionEntries: DocumentEntry[] = [];
  for (const sample of chat.messages) {
    const [ageMinutes, , text, { attachments = [], reactions = [], replyToIndex, isEdited } = {}] =
      sample;
    const senderId = getSenderId(sample);
    const createdAt = Date.now() - ageMinutes * MINUTE_MS;
    const message = buildMessage({
      channelId,
      senderId,
      text,
      ...getMentionFields(text),
      ...(sample[3]?.isForwarded && { isForwarded: true }),
      createdAt,
      attachments: await storeSampleAttachments(senderId, attachments),
      replyToId: replyToIndex === undefined ? null : (messages[replyToIndex]?.id ?? null),
      editedAt: isEdited ? createdAt : null,
      reactionCounts: countBy(reactions, identity),
    });
    messages.push(message);
    for (const [index, memberId] of without(participantIds, senderId)
      .slice(0, reactions.length)
      .entries()) {
      reactionEntries.push([
        collections.reactions.getDocumentPath(channelId, message.id, memberId),
        { messageId: message.id, memberId, emoji: reactions[index] },
      ]);
    }
  }
  await Promise.all([writeMessages(messages), writeDocuments(reactionEntries)]);
  return messages;
}

async function seedChat(chat: SampleChat, seedData: SeedData): Promise<void> {
  const channel = resolveChannel(chat, seedData);
  const { channelId, participantIds } = channel;
  const messages = await seedMessages(chat, channel);
  if (chat.multiChat) {
    await writeMultiChat(chat.multiChat, participantIds, (messages[0]?.createdAt ?? 0) - MINUTE_MS);
  }
  await updateChannel(adminFirestore, channelId, Date.now());
  const pins = messages
    .filter((_message, index) => chat.messages[index]?.[3]?.isPinned)
    .map(({ id, createdAt }) => ({ messageId: id, createdAt: toTimestamp(createdAt) }));
  if (pins.length > 0)
    await adminFirestore
      .doc(collections.channels.getDocumentPath(channelId))
      .update({ pins, updatedAt: FieldValue.serverTimestamp() });

  const readers = (chat.groupId === undefined ? seedData.members : LOGINS).filter(({ id }) =>
    participantIds.includes(id),
  );
  for (const { id: memberId, displayName } of readers) {
    const {
      unreadCount = 0,
      isArchived,
      isMuted,
      isPinned = false,
    } = chat.states?.[displayName] ?? {};
    const lastRead = messages.at(-1 - unreadCount);
    invariant(lastRead, `unreadCount must be below ${messages.length}, received ${unreadCount}`);
    await writeChatPrefs([
      {
        memberId,
        channelId,
        archivedAt: isArchived ? Date.now() : null,
        mutedUntil: isMuted ? MUTED_FOREVER : null,
        isPinned,
        lastReadCursor: { createdAt: lastRead.createdAt, messageId: lastRead.id },
      },
    ]);
    if (getChannelKind(channelId) !== 'direct') continue;
    await adminFirestore
      .doc(collections.participantStates.getDocumentPath(channelId, memberId))
      .set({ readAt: toTimestamp(lastRead.createdAt), typingAt: null });
  }
}

export async function seedChats(seedData: SeedData): Promise<void> {
  await Promise.all(
    [...SAMPLE_DIRECT_CHATS, ...SAMPLE_MULTI_CHATS, ...SAMPLE_GROUP_CHATS].map((chat) =>
      seedChat(chat, seedData),
    ),
  );
}
