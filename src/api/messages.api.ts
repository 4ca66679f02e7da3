import {
  collections,
  hasSharedKind,
  messageSchema,
  type Message,
  type SharedKind,
} from '@clubroom/domain';
import { query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';
import { createMessagesQuery } from './createMessagesQuery';
import { findStoredMessage, MESSAGE_LIST } from './messageHistory';

/** Opening at a message reads one page in each direction. */
export const MESSAGE_PAGE_SIZE = 50;
export const SHARED_PAGE_SIZE = 24;

export interface MessageArgument {
  channelId: string;
  messageId: string;
}

export const messagesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMessages: build.query(
      createPaginatedList<Message, ListArgument & { channelId: string }>({
        ...MESSAGE_LIST,
        pageSize: MESSAGE_PAGE_SIZE,
      }),
    ),

    listSharedMessages: build.query(
      createPaginatedList<Message, ListArgument & { channelId: string; kind: SharedKind }>({
        ...MESSAGE_LIST,
        pageSize: SHARED_PAGE_SIZE,
        getQueries: ({ firestore }, { channelId, kind }, account) => [
          query(
            createMessagesQuery(firestore, account, channelId),
            where('sharedKinds', 'array-contains', kind),
          ),
        ],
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

    findStoredMessage: build.query({ ...createRequest(findStoredMessage), keepUnusedDataFor: 0 }),

    setMessagePinned: build.mutation(createCallableMutation('setMessagePinned')),
  }),
});
