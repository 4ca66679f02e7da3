import { collections, messageSchema, type Message } from '@clubroom/domain';
import { doc, type DocumentReference, type Firestore } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { createRequest } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';
import { deleteContent, editContent } from './core/writeContent';
import type { StoreServices } from './StoreServices';

/** Opening at a message reads one page in each direction. */
export const MESSAGE_PAGE_SIZE = 50;
const NEWEST_PAGE_CACHE_KEY = 'newest';

export interface MessageArgument {
  channelId: string;
  messageId: string;
}

function getMessagesPath({ channelId }: { channelId: string }): string {
  return collections.messages.getPath(channelId);
}

function getMessageReference(
  firestore: Firestore,
  { channelId, messageId }: MessageArgument,
): DocumentReference {
  return doc(firestore, collections.messages.getDocumentPath(channelId, messageId));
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
        getQueries: (messages) => [messages],
        getCacheKey: () => NEWEST_PAGE_CACHE_KEY,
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

    editMessage: build.mutation(
      createRequest(({ firebase }, { text, ...argument }: MessageArgument & { text: string }) =>
        editContent(getMessageReference(firebase.firestore, argument), { text }),
      ),
    ),

    deleteMessage: build.mutation(
      createRequest(({ firebase }, argument: MessageArgument) =>
        deleteContent(getMessageReference(firebase.firestore, argument)),
      ),
    ),
  }),
});
