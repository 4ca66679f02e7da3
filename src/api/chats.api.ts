import {
  channelSchema,
  chatPrefSchema,
  collections,
  EVERYONE_MENTION_ID,
  MAX_IN_FILTER_SIZE,
  MAX_UNREAD_COUNT,
  type Account,
  type Cursor,
  type UnreadRange,
} from '@clubroom/domain';
import { chunk } from 'es-toolkit/array/chunk';
import {
  documentId,
  endAt,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';
import type { AppServices } from '../services/AppServices';
import { baseApi } from './baseApi';
import { countDocuments } from './core/countDocuments';
import { callFunction, createCallableMutation, createRequest } from './core/createRequest';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';
import { MAX_QUERY_LIMIT, toTimestamp } from './core/documents';
import { withTimeout } from './core/withTimeout';
import { createMessagesQuery } from './createMessagesQuery';
import { mergeChatPref } from './mergeChatPref';
import type { MemberArgument } from './StoreServices';

export const CHAT_PAGE_SIZE = 50;
const MAX_OWN_MESSAGE_COUNT = 5000;

interface ChatArgument extends MemberArgument {
  channelId: string;
}

function createRangeQuery(
  { firebase }: AppServices,
  account: Account,
  channelId: string,
  { start, end }: UnreadRange,
): Query {
  return query(
    createMessagesQuery(firebase.firestore, account, channelId),
    orderBy('createdAt'),
    orderBy(documentId()),
    ...(start === null ? [] : [startAfter(toTimestamp(start.createdAt), start.id)]),
    endAt(toTimestamp(end.createdAt), end.id),
  );
}

/** Returns true if a message in `range` mentions `account`. A deletion removes `mentionIds`. */
export async function hasMentionInRange(
  services: AppServices,
  account: Account,
  channelId: string,
  range: UnreadRange,
): Promise<boolean> {
  const mentions = query(
    createRangeQuery(services, account, channelId, range),
    where('mentionIds', 'array-contains-any', [account.id, EVERYONE_MENTION_ID]),
  );
  return (await countDocuments(mentions, 1)) > 0;
}

/** Counts the undeleted messages of other members in `range`, up to `MAX_UNREAD_COUNT`. */
export async function countUnreadMessages(
  services: AppServices,
  account: Account,
  channelId: string,
  range: UnreadRange,
): Promise<number> {
  const messages = query(
    createRangeQuery(services, account, channelId, range),
    where('deletedAt', '==', null),
  );
  const ownMessages = query(messages, where('senderId', '==', account.id));
  const ownCount = await countDocuments(ownMessages, MAX_OWN_MESSAGE_COUNT);
  const totalCount = await countDocuments(messages, MAX_UNREAD_COUNT + ownCount);
  return Math.max(totalCount - ownCount, 0);
}

export function saveReadCursor(
  { firebase }: AppServices,
  { memberId, channelId }: ChatArgument,
  { createdAt, id }: Cursor,
): Promise<void> {
  const lastReadCursor = { createdAt: toTimestamp(createdAt), messageId: id };
  return withTimeout(mergeChatPref(firebase.firestore, memberId, { channelId, lastReadCursor }));
}

export const chatsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listDirectChannels: build.query(
      createQuerySubscription({
        schema: channelSchema,
        pageSize: CHAT_PAGE_SIZE,
        getPath: () => collections.channels.getPath(),
        getQueries: (channels, _argument: undefined, account) => [
          query(
            channels,
            where('memberIds', 'array-contains', account.id),
            orderBy('updatedAt', 'desc'),
          ),
        ],
        getCacheKey: () => 'direct',
      }),
    ),

    listGroupChannels: build.query(
      createQuerySubscription({
        schema: channelSchema,
        getPath: () => collections.channels.getPath(),
        getQueries: (channels, _argument: undefined, { groupIds }) =>
          chunk(groupIds, MAX_IN_FILTER_SIZE).map((ids) =>
            query(channels, where('groupId', 'in', ids), limit(ids.length)),
          ),
        getCacheKey: () => 'groups',
      }),
    ),

    getChannel: build.query(
      createDocumentSubscription({
        schema: channelSchema,
        getPath: ({ channelId }: { channelId: string }) =>
          collections.channels.getDocumentPath(channelId),
        isPersisted: true,
      }),
    ),

    listChatPrefs: build.query(
      createQuerySubscription({
        schema: chatPrefSchema,
        getPath: () => collections.chatPrefs.getPath(),
        getQueries: (prefs, _argument: undefined, account) => [
          query(prefs, where('memberId', '==', account.id), limit(MAX_QUERY_LIMIT)),
        ],
        getCacheKey: () => 'own',
      }),
    ),

    getDirectChatPermission: build.query(
      createRequest((services, input: { memberId: string }) =>
        callFunction(services, 'getDirectChatPermission', input),
      ),
    ),

    createChat: build.mutation(createCallableMutation('createChat')),
    addChatParticipants: build.mutation(createCallableMutation('addChatParticipants')),
    removeChatParticipant: build.mutation(createCallableMutation('removeChatParticipant')),
    leaveChat: build.mutation(createCallableMutation('leaveChat')),
    renameChat: build.mutation(createCallableMutation('renameChat')),
    repairChannel: build.mutation(createCallableMutation('repairChannel')),
  }),
});
