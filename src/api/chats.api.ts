import {
  channelSchema,
  chatPrefSchema,
  collections,
  EVERYONE_MENTION_ID,
  listMultiChannelIds,
  MAX_IN_FILTER_SIZE,
  MAX_UNREAD_COUNT,
  WEEK_MS,
  type Account,
  type Channel,
  type Cursor,
  type UnreadRange,
} from '@clubroom/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { omit } from 'es-toolkit/object/omit';
import {
  documentId,
  endAt,
  or,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';
import type { AppServices } from '../services/AppServices';
import { invokeCallable } from '../services/firebase/invokeCallable';
import { baseApi } from './baseApi';
import { countDocuments } from './core/countDocuments';
import { createListSubscription } from './core/createListSubscription';
import { createCallableMutation, createRequest } from './core/createRequest';
import { toTimestamp } from './core/documents';
import { withTimeout } from './core/withTimeout';
import { createMessagesQuery } from './createMessagesQuery';
import { mergeChatPref } from './mergeChatPref';
import type { MemberArgument } from './StoreServices';

const MAX_OWN_MESSAGE_COUNT = 5000;

/** An idle chat has been counted. Without its recent messages, over 1,000 fit into a cache entry. */
const cachedChannelSchema = channelSchema.transform((channel): Channel =>
  channel.updatedAt > Date.now() - WEEK_MS ? channel : omit(channel, ['recentMessages']),
);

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

/** The chats without a group share a query with those of the first groups. */
function createChannelQueries(channels: Query, { id, groupIds }: Account): Query[] {
  const filters = [
    where('memberIds', 'array-contains', id),
    ...groupIds.map((groupId) => where('groupId', '==', groupId)),
  ];
  return chunk(filters, MAX_IN_FILTER_SIZE).map((disjuncts) => query(channels, or(...disjuncts)));
}

function createPrefQueries(prefs: Query, { id }: Account): Query[] {
  return [query(prefs, where('memberId', '==', id))];
}

export const chatsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listChannels: build.query(
      createListSubscription({
        schema: cachedChannelSchema,
        getPath: () => collections.channels.getPath(),
        getQueries: (channels, _argument: undefined, account) =>
          createChannelQueries(channels, account),
        getScope: (channels, _argument, account) => ({
          name: 'own',
          // A departure or an account move removes the member from `memberIds`.
          version: [account.groupIds, listMultiChannelIds(account).sort(), account.movedAt].join(),
          queries: createChannelQueries(channels, account),
        }),
        getCacheKey: () => 'own',
      }),
    ),

    listChatPrefs: build.query(
      createListSubscription({
        schema: chatPrefSchema,
        getPath: () => collections.chatPrefs.getPath(),
        getQueries: (prefs, _argument: undefined, account) => createPrefQueries(prefs, account),
        getScope: (prefs, _argument, account) => ({
          name: 'own',
          queries: createPrefQueries(prefs, account),
        }),
        getCacheKey: () => 'own',
      }),
    ),

    getDirectChatPermission: build.query(
      createRequest(({ firebase }, input: { memberId: string }) =>
        invokeCallable(firebase, 'getDirectChatPermission', input),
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
