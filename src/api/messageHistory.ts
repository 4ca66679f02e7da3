import {
  collections,
  getChatHistoryStart,
  isMessageInScope,
  messageSchema,
  type Account,
  type Message,
  type MessageSearchScope,
} from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { query, where } from 'firebase/firestore';
import { FULL_RANGE, getPosition } from '../services/storage/positions';
import { toTimestamp } from './core/documents';
import {
  bindListDefinition,
  type ListBinding,
  type ListDefinition,
} from './core/pagination/ListDefinition';
import { createMessagesQuery } from './createMessagesQuery';
import type { StoreServices } from './StoreServices';

type MessageFilter = Pick<MessageSearchScope, 'senderId' | 'startMs'>;

/** All messages of a channel. Its filtered lists extend this definition, and so share its replica. */
export const MESSAGE_LIST: ListDefinition<Message, { channelId: string }> = {
  schema: messageSchema,
  getPath: ({ channelId }) => collections.messages.getPath(channelId),
  getQueries: ({ firestore }, { channelId }, account) => [
    createMessagesQuery(firestore, account, channelId),
  ],
  getScope: (messages, { channelId }, account) => ({
    name: 'channel',
    version: String(getChatHistoryStart(account, channelId)),
    queries: MESSAGE_LIST.getQueries(messages, { channelId }, account),
    isHistory: () => true,
  }),
  getCacheKey: () => 'newest',
};

export function bindMessageList(
  services: StoreServices,
  account: Account,
  channelId: string,
  { senderId, startMs }: MessageFilter = { senderId: null, startMs: null },
): ListBinding<Message> {
  const filters = compact([
    senderId !== null && where('senderId', '==', senderId),
    startMs !== null && where('createdAt', '>=', toTimestamp(startMs)),
  ]);
  const definition: typeof MESSAGE_LIST = {
    ...MESSAGE_LIST,
    getQueries: ({ firestore }) => [
      query(createMessagesQuery(firestore, account, channelId), ...filters),
    ],
    matches: (message) => isMessageInScope(message, { channelId, senderId, startMs, endMs: null }),
    getCacheKey: () => ['search', senderId, startMs].join('/'),
  };
  return bindListDefinition(definition, 'createdAt', services, { channelId }, account).list;
}

/** Returns the message if a list can open around it without the server, and otherwise null. */
export async function findStoredMessage(
  services: StoreServices,
  { account, channelId, messageId }: { account: Account; channelId: string; messageId: string },
): Promise<Message | null> {
  const { scope, key, timeField } = bindMessageList(services, account, channelId);
  const { replica, release } = services.replicas.acquireReplica(scope);
  const { store } = replica;
  const findMessage = (): Message | undefined => store.documents.find(({ id }) => id === messageId);
  try {
    await store.loaded;
    while (!findMessage() && !store.isHistoryLoaded(FULL_RANGE.older))
      await store.loadOlderHistory();
    const message = findMessage();
    return message && store.findRange([key], getPosition(message, timeField)) ? message : null;
  } finally {
    release();
  }
}
