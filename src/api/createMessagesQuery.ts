import { collections, getChatHistoryStart, type Account } from '@clubroom/domain';
import { collection, query, where, type Firestore, type Query } from 'firebase/firestore';
import { toTimestamp } from './core/documents';

/**
 * Returns the messages of `channelId` that `account` may read. Every message query extends this
 * one, because the rules deny a query that could match a message before the history start.
 */
export function createMessagesQuery(
  firestore: Firestore,
  account: Account,
  channelId: string,
): Query {
  const messages = collection(firestore, collections.messages.getPath(channelId));
  const startMs = getChatHistoryStart(account, channelId);
  return startMs === null
    ? messages
    : query(messages, where('createdAt', '>=', toTimestamp(startMs)));
}
