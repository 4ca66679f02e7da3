import { collections, messageSchema, type Message } from '@clubroom/domain';
import { collection, doc, type DocumentReference, type Firestore } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { createRequest } from './core/createRequest';
import { createSubscription } from './core/createSubscription';
import { observeDocument } from './core/observe';
import { deleteContent, editContent } from './core/writeContent';
import type { MemberArgument, StoreServices } from './StoreServices';

/** Opening at a message reads one page in each direction. */
export const MESSAGE_PAGE_SIZE = 50;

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
  const key = getMessagesPath({ channelId });
  return (await offlineCache.read(memberId, key, messageSchema.array())) ?? [];
}

export const messagesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMessages: build.query(
      createPaginatedList<Message, ListArgument & { channelId: string }>({
        schema: messageSchema,
        pageSize: MESSAGE_PAGE_SIZE,
        getSources: (firestore, argument) => [collection(firestore, getMessagesPath(argument))],
        getCacheKey: getMessagesPath,
      }),
    ),

    getMessage: build.query(
      createSubscription({
        observe: (firestore, argument: MemberArgument & MessageArgument) =>
          observeDocument(getMessageReference(firestore, argument), messageSchema),
        cache: {
          getKey: ({ channelId, messageId }) =>
            collections.messages.getDocumentPath(channelId, messageId),
          schema: messageSchema.nullable(),
        },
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
