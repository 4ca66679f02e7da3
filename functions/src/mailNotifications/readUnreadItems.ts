import {
  canReadMessage,
  channelSchema,
  chatPrefSchema,
  collections,
  inboxEntrySchema,
  inboxTypeSchema,
  isChannelMuted,
  isCursorAfter,
  listReceivedMessages,
  listVisibleInboxEntries,
  messageSchema,
  type Account,
  type Channel,
  type InboxEntry,
  type Message,
} from '@clubroom/domain';
import { compact, partition, uniq } from 'es-toolkit';
import type { DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';
import { parseDocuments, readDocuments, readSnapshots, toTimestamp } from '../core/documents';
import { notificationCatalog } from '../notifications/catalog';

const MAX_MESSAGES_PER_CHAT = 10;

export interface UnreadItem {
  kind: 'directMessages' | 'mentions';
  senderId: string;
  createdAt: number;
}

type ReceivedMessage = Pick<Message, 'id' | 'channelId' | 'createdAt'> & { memberId: string };

/** Keeps the `messages` that their recipient has neither read nor muted. */
async function filterUnread<TMessage extends ReceivedMessage>(
  firestore: Firestore,
  messages: TMessage[],
): Promise<TMessage[]> {
  const getPrefPath = ({
    memberId,
    channelId,
  }: Omit<ReceivedMessage, 'id' | 'createdAt'>): string =>
    collections.chatPrefs.getDocumentPath(memberId, channelId);
  const prefs = await readDocuments(firestore, messages.map(getPrefPath), chatPrefSchema);
  const prefsByPath = new Map(prefs.map((pref) => [getPrefPath(pref), pref]));
  return messages.filter((message) => {
    const { mutedUntil = null, lastReadCursor = null } =
      prefsByPath.get(getPrefPath(message)) ?? {};
    const readCursor = lastReadCursor && { ...lastReadCursor, id: lastReadCursor.messageId };
    return !isChannelMuted(mutedUntil, Date.now()) && isCursorAfter(message, readCursor);
  });
}

function queryChannels(firestore: Firestore, sinceMs: number): Query {
  return firestore
    .collection(collections.channels.getPath())
    .where('updatedAt', '>', toTimestamp(sinceMs))
    .orderBy('updatedAt', 'desc');
}

function queryMentions(firestore: Firestore, sinceMs: number): Query {
  const types = inboxTypeSchema.options.filter(
    (type) => notificationCatalog[type].kind === 'mentions',
  );
  return firestore
    .collection(collections.inboxEntries.getPath())
    .where('isRead', '==', false)
    .where('type', 'in', types)
    .where('createdAt', '>', toTimestamp(sinceMs));
}

/** Lists the last message that each participant received. A group's channel has no `memberIds`. */
function listLastMessages(channel: Channel): ReceivedMessage[] {
  const { id: channelId, memberIds, lastMessage } = channel;
  if (lastMessage === null || memberIds === null) return [];
  return memberIds.map((memberId) => ({
    // A read cursor is not saved for the member's own messages.
    ...(listReceivedMessages(channel, memberId, null)[0] ?? lastMessage),
    channelId,
    memberId,
  }));
}

/** Lists the members who may have unread items. Its reads grow with the activity, not the roster. */
export async function findUnreadMemberIds(
  firestore: Firestore,
  sinceMs: number,
): Promise<string[]> {
  const [channels, mentions] = await Promise.all([
    queryChannels(firestore, sinceMs).get(),
    queryMentions(firestore, sinceMs).get(),
  ]);
  const lastMessages = parseDocuments(channels.docs, channelSchema).flatMap(listLastMessages);
  const candidates = [
    ...(await filterUnread(firestore, lastMessages)),
    ...parseDocuments(mentions.docs, inboxEntrySchema),
  ];
  return uniq(candidates.map(({ memberId }) => memberId));
}

async function readDirectMessages(
  firestore: Firestore,
  memberId: string,
  sinceMs: number,
): Promise<DocumentSnapshot[]> {
  const { docs } = await queryChannels(firestore, sinceMs)
    .where('memberIds', 'array-contains', memberId)
    .get();
  const lastMessages = parseDocuments(docs, channelSchema)
    .flatMap(listLastMessages)
    .filter((message) => message.memberId === memberId);
  const results = await Promise.all(
    (await filterUnread(firestore, lastMessages)).map(({ channelId }) =>
      firestore
        .collection(collections.messages.getPath(channelId))
        .where('deletedAt', '==', null)
        .where('createdAt', '>', toTimestamp(sinceMs))
        .orderBy('createdAt', 'desc')
        .limit(MAX_MESSAGES_PER_CHAT)
        .get(),
    ),
  );
  return results.flatMap((result) => result.docs);
}

async function listMessageItems(
  firestore: Firestore,
  account: Account,
  kind: UnreadItem['kind'],
  snapshots: DocumentSnapshot[],
): Promise<UnreadItem[]> {
  const messages = parseDocuments(snapshots, messageSchema)
    .filter((message) => message.deletedAt === null && canReadMessage(account, message))
    .map((message) => ({ ...message, memberId: account.id }));
  return (await filterUnread(firestore, messages)).map(({ senderId, createdAt }) => ({
    kind,
    senderId,
    createdAt,
  }));
}

/** A mention in a chat is also read once that chat is. */
async function listMentionItems(
  firestore: Firestore,
  account: Account,
  entries: InboxEntry[],
): Promise<UnreadItem[]> {
  const [chatEntries, otherEntries] = partition(entries, ({ target }) => target.type === 'channel');
  const messagePaths = compact(chatEntries.map(({ contentPaths }) => contentPaths[0]));
  const snapshots = await readSnapshots(firestore, messagePaths);
  return [
    ...(await listMessageItems(firestore, account, 'mentions', snapshots)),
    ...otherEntries.flatMap(({ actorIds, createdAt }) =>
      actorIds.map((senderId): UnreadItem => ({ kind: 'mentions', senderId, createdAt })),
    ),
  ];
}

/** Lists the direct messages and mentions after `sinceMs` that `account` can read and has not. */
export async function readUnreadItems(
  firestore: Firestore,
  account: Account,
  silencedGroupIds: string[],
  sinceMs: number,
): Promise<UnreadItem[]> {
  const [blocks, mentions, directMessages] = await Promise.all([
    firestore.collection(collections.blocks.getPath()).where('memberId', '==', account.id).get(),
    queryMentions(firestore, sinceMs).where('memberId', '==', account.id).get(),
    readDirectMessages(firestore, account.id, sinceMs),
  ]);
  const blockedIds = new Set(blocks.docs.map((block) => String(block.get('blockedMemberId'))));
  const entries = listVisibleInboxEntries(
    parseDocuments(mentions.docs, inboxEntrySchema),
    account,
    blockedIds,
    Date.now(),
  ).filter(({ groupId }) => groupId === null || !silencedGroupIds.includes(groupId));
  const items = await Promise.all([
    listMessageItems(firestore, account, 'directMessages', directMessages),
    listMentionItems(firestore, account, entries),
  ]);
  return items
    .flat()
    .filter(({ senderId }) => senderId !== account.id && !blockedIds.has(senderId));
}
