import { getMessagePath, messageSchema, type Message } from '@clubroom/domain';
import {
  collection,
  doc,
  serverTimestamp,
  updateDoc,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { createRequest } from './core/createRequest';
import { createSubscription } from './core/createSubscription';
import { observeDocument } from './core/observe';
import { withTimeout } from './core/withTimeout';
import type { MemberArgument, StoreServices } from './StoreServices';

/** Opening at a message reads one page in each direction. */
export const MESSAGE_PAGE_SIZE = 50;

export interface MessageArgument {
  channelId: string;
  messageId: string;
}

function getMessagesPath({ channelId }: { channelId: string }): string {
  return `channels/${channelId}/messages`;
}

function updateMessage(
  firestore: Firestore,
  { channelId, messageId }: MessageArgument,
  changes: DocumentData,
): Promise<void> {
  const reference = doc(firestore, getMessagePath(channelId, messageId));
  return withTimeout(updateDoc(reference, { ...changes, updatedAt: serverTimestamp() }));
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
        observe: (firestore, { channelId, messageId }: MemberArgument & MessageArgument) =>
          observeDocument(doc(firestore, getMessagePath(channelId, messageId)), messageSchema),
        cache: {
          getKey: ({ channelId, messageId }) => getMessagePath(channelId, messageId),
          schema: messageSchema.nullable(),
        },
      }),
    ),

    editMessage: build.mutation(
      createRequest(({ firebase }, { text, ...argument }: MessageArgument & { text: string }) =>
        updateMessage(firebase.firestore, argument, { text, editedAt: serverTimestamp() }),
      ),
    ),

    deleteMessage: build.mutation(
      createRequest(({ firebase }, argument: MessageArgument) =>
        updateMessage(firebase.firestore, argument, {
          text: '',
          attachments: [],
          deletedAt: serverTimestamp(),
        }),
      ),
    ),
  }),
});
