import {
  collections,
  getChatHistoryStart,
  hasSharedKind,
  messageSchema,
  type Account,
  type Message,
  type SharedKind,
} from '@clubroom/domain';
import { query, where, type Query } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { createCallableMutation } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';
import type { Scope } from './core/pagination/ListDefinition';
import { createMessagesQuery } from './createMessagesQuery';
import type { StoreServices } from './StoreServices';

/** Opening at a message reads one page in each direction. */
export const MESSAGE_PAGE_SIZE = 50;
export const SHARED_PAGE_SIZE = 24;
const NEWEST_PAGE_CACHE_KEY = 'newest';

export interface MessageArgument {
  channelId: string;
  messageId: string;
}

function getMessagesPath({ channelId }: { channelId: string }): string {
  return collections.messages.getPath(channelId);
}

function createMessageScope(
  { firestore }: Query,
  { channelId }: { channelId: string },
  account: Account,
): Scope<Message> {
  return {
    name: 'channel',
    version: String(getChatHistoryStart(account, channelId)),
    queries: [createMessagesQuery(firestore, account, channelId)],
    isHistory: () => true,
  };
}

/** Returns the messages of `channelId` in the offline cache, newest first. */
export async function readCachedMessages(
  { offlineCache }: StoreServices,
  memberId: string,
  channelId: string,
): Promise<Message[]> {
  const location = {
    schema: messageSchema,
    tableKey: getMessagesPath({ channelId }),
    resultKey: NEWEST_PAGE_CACHE_KEY,
  };
  return (await offlineCache.withView(memberId, location, (view) => view.readResult())) ?? [];
}

export const messagesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMessages: build.query(
      createPaginatedList<Message, ListArgument & { channelId: string }>({
        schema: messageSchema,
        pageSize: MESSAGE_PAGE_SIZE,
        getPath: getMessagesPath,
        getQueries: ({ firestore }, { channelId }, account) => [
          createMessagesQuery(firestore, account, channelId),
        ],
        getScope: createMessageScope,
        getCacheKey: () => NEWEST_PAGE_CACHE_KEY,
      }),
    ),

    listSharedMessages: build.query(
      createPaginatedList<Message, ListArgument & { channelId: string; kind: SharedKind }>({
        schema: messageSchema,
        pageSize: SHARED_PAGE_SIZE,
        getPath: getMessagesPath,
        getQueries: ({ firestore }, { channelId, kind }, account) => [
          query(
            createMessagesQuery(firestore, account, channelId),
            where('sharedKinds', 'array-contains', kind),
          ),
        ],
        getScope: createMessageScope,
        matches: (message, { kind }) => hasSharedKind(message, kind),
        getCacheKey: ({ kind }) => `shared/${kind}`,
      }),
    ),

    getMessage: build.query(
      createDocumentSubscription({
        schema: messageSchema,
        getPath: ({ channelId, messageId }: MessageArgument) =>
          collections.messages.getDocumentPath(channelId, messageId),
        isPersisted: true,
      }),
    ),

    setMessagePinned: build.mutation(createCallableMutation('setMessagePinned')),
  }),
});
