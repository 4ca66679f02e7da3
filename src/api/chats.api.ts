import {
  channelSchema,
  chatPrefSchema,
  collections,
  isChannelAccessible,
  MAX_IN_FILTER_SIZE,
  MAX_UNREAD_COUNT,
  type Cursor,
  type UnreadRange,
} from '@clubroom/domain';
import { chunk } from 'es-toolkit/array/chunk';
import {
  collection,
  doc,
  documentId,
  endAt,
  getCountFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  where,
  type DocumentData,
  type Query,
} from 'firebase/firestore';
import type { AppServices } from '../services/AppServices';
import { baseApi } from './baseApi';
import { createRequest } from './core/createRequest';
import { createSubscriptionSource } from './core/createSubscription';
import { MAX_QUERY_LIMIT, toTimestamp } from './core/documents';
import { combineObservables, observeQuery } from './core/observe';
import { withTimeout } from './core/withTimeout';
import type { MemberArgument } from './StoreServices';

const MAX_OWN_MESSAGE_COUNT = 5000;

interface ChatArgument extends MemberArgument {
  channelId: string;
}

interface GroupsArgument extends MemberArgument {
  groupIds: string[];
}

export const directChannelsSource = createSubscriptionSource({
  observe: (firestore, { memberId, maxCount }: MemberArgument & { maxCount: number }) =>
    observeQuery(
      query(
        collection(firestore, collections.channels.getPath()),
        where('memberIds', 'array-contains', memberId),
        orderBy('updatedAt', 'desc'),
        limit(Math.min(maxCount, MAX_QUERY_LIMIT)),
      ),
      channelSchema,
    ),
  cache: { getKey: () => 'chats/directChannels', schema: channelSchema.array() },
});

export const groupChannelsSource = createSubscriptionSource({
  observe: (firestore, { groupIds }: GroupsArgument) =>
    combineObservables(
      chunk(groupIds, MAX_IN_FILTER_SIZE).map((ids) =>
        observeQuery(
          query(
            collection(firestore, collections.channels.getPath()),
            where('groupId', 'in', ids),
            limit(ids.length),
          ),
          channelSchema,
        ),
      ),
      (chunks) => chunks.flat(),
    ),
  cache: { getKey: () => 'chats/groupChannels', schema: channelSchema.array() },
});

/** Omits the preferences of groups that the member has left, so that none of them is cached. */
export const chatPrefsSource = createSubscriptionSource({
  observe: (firestore, { memberId, groupIds }: GroupsArgument) => {
    const ownPrefs = query(
      collection(firestore, collections.chatPrefs.getPath()),
      where('memberId', '==', memberId),
      limit(MAX_QUERY_LIMIT),
    );
    return combineObservables([observeQuery(ownPrefs, chatPrefSchema)], (results) =>
      results.flat().filter(({ channelId }) => isChannelAccessible(channelId, groupIds)),
    );
  },
  cache: { getKey: () => 'chats/prefs', schema: chatPrefSchema.array() },
});

async function countDocuments(documents: Query, maxCount: number): Promise<number> {
  return (await withTimeout(getCountFromServer(query(documents, limit(maxCount))))).data().count;
}

/** Counts the undeleted messages of other members in `range`, up to `MAX_UNREAD_COUNT`. */
export async function countUnreadMessages(
  { firebase }: AppServices,
  { memberId, channelId }: ChatArgument,
  { start, end }: UnreadRange,
): Promise<number> {
  const messages = query(
    collection(firebase.firestore, collections.messages.getPath(channelId)),
    where('deletedAt', '==', null),
    orderBy('createdAt'),
    orderBy(documentId()),
    ...(start === null ? [] : [startAfter(toTimestamp(start.createdAt), start.id)]),
    endAt(toTimestamp(end.createdAt), end.id),
  );
  const ownMessages = query(messages, where('senderId', '==', memberId));
  const ownCount = await countDocuments(ownMessages, MAX_OWN_MESSAGE_COUNT);
  const totalCount = await countDocuments(messages, MAX_UNREAD_COUNT + ownCount);
  return Math.max(totalCount - ownCount, 0);
}

/** Merges `fields`, so that two devices that change different fields keep both changes. */
function updateChatPref(
  { firebase }: AppServices,
  { memberId, channelId }: ChatArgument,
  fields: DocumentData,
): Promise<void> {
  const reference = doc(
    firebase.firestore,
    collections.chatPrefs.getDocumentPath(memberId, channelId),
  );
  return withTimeout(setDoc(reference, { memberId, channelId, ...fields }, { merge: true }));
}

export function saveReadCursor(
  services: AppServices,
  chat: ChatArgument,
  { createdAt, id }: Cursor,
): Promise<void> {
  const lastReadCursor = { createdAt: toTimestamp(createdAt), messageId: id };
  return updateChatPref(services, chat, { lastReadCursor });
}

export const chatsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    setChatArchived: build.mutation(
      createRequest((services, { archived, ...chat }: ChatArgument & { archived: boolean }) =>
        updateChatPref(services, chat, {
          archived,
          archivedAt: archived ? serverTimestamp() : null,
        }),
      ),
    ),
    setChatMutedUntil: build.mutation(
      createRequest(
        (services, { mutedUntil, ...chat }: ChatArgument & { mutedUntil: number | null }) =>
          updateChatPref(services, chat, {
            mutedUntil: mutedUntil === null ? null : toTimestamp(mutedUntil),
          }),
      ),
    ),
  }),
});
