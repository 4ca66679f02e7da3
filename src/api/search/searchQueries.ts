import { messageSchema, type Message, type MessageSearchScope } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';
import { CHANGE_OVERLAP_MS, parseDocuments, toTimestamp } from '../core/documents';
import { toAppError } from '../core/toAppError';
import { withTimeout } from '../core/withTimeout';

const CHANGE_PAGE_SIZE = 100;

interface MessagePage {
  messages: Message[];
  /** Null after the last page. */
  nextQuery: Query | null;
}

export function createScopeQuery(
  messagesQuery: Query,
  { senderId, startMs, endMs }: MessageSearchScope,
): Query {
  const filters = compact([
    senderId !== null && where('senderId', '==', senderId),
    startMs !== null && where('createdAt', '>=', toTimestamp(startMs)),
    endMs !== null && where('createdAt', '<', toTimestamp(endMs)),
  ]);
  return query(messagesQuery, ...filters, orderBy('createdAt', 'desc'));
}

export async function readMessagePage(source: Query, pageSize: number): Promise<MessagePage> {
  try {
    const { docs } = await withTimeout(getDocsFromServer(query(source, limit(pageSize))));
    // The SDK adds this device's unconfirmed writes, which have no server timestamps yet.
    const storedDocs = docs.filter(({ metadata }) => !metadata.hasPendingWrites);
    const lastDoc = docs.length === pageSize ? storedDocs.at(-1) : undefined;
    return {
      messages: parseDocuments(storedDocs, messageSchema),
      nextQuery: lastDoc ? query(source, startAfter(lastDoc)) : null,
    };
  } catch (error) {
    // Access to this channel was revoked during the search. The other chats are still searched.
    if (toAppError(error).code === 'permission_denied') return { messages: [], nextQuery: null };
    throw error;
  }
}

/** Reads the messages of `messagesQuery` that were sent, edited or deleted after `sinceMs`. */
export async function readChangedMessages(
  messagesQuery: Query,
  sinceMs: number,
): Promise<Message[]> {
  const messages: Message[] = [];
  let source: Query | null = query(
    messagesQuery,
    where('updatedAt', '>', toTimestamp(sinceMs - CHANGE_OVERLAP_MS)),
    orderBy('updatedAt'),
  );
  while (source !== null) {
    const page = await readMessagePage(source, CHANGE_PAGE_SIZE);
    messages.push(...page.messages);
    source = page.nextQuery;
  }
  return messages;
}
