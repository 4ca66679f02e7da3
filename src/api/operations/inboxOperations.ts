import { collections } from '@clubroom/domain';
import { retry } from 'es-toolkit/function/retry';
import {
  endAt,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAt,
  where,
  writeBatch,
  type Query,
} from 'firebase/firestore';
import { z } from 'zod';
import { toTimestamp } from '../core/documents';
import { toAppError } from '../core/toAppError';
import { withTimeout } from '../core/withTimeout';
import { defineOperation } from './defineOperation';

const BATCH_SIZE = 200;
/** The rules deny a batch if one of its entries was deleted after the read. */
const RETRY_OPTIONS = {
  retries: 2,
  shouldRetry: (error: unknown) => toAppError(error).code === 'permission_denied',
};

export function queryInboxEntries(entries: Query, memberId: string): Query {
  return query(entries, where('memberId', '==', memberId));
}

export function queryUnreadInboxEntries(entries: Query, memberId: string): Query {
  return query(queryInboxEntries(entries, memberId), where('isRead', '==', false));
}

export const inboxOperations = {
  /** An entry that has been renewed since `createdAt` stays unread. */
  markInboxRead: defineOperation({
    schema: z.object({ entryId: z.string(), createdAt: z.number(), includesOlder: z.boolean() }),
    getPath: ({ entryId }) => collections.inboxEntries.getDocumentPath(entryId),
    write: async (reference, { entryId, createdAt, includesOlder }, memberId) => {
      const unreadEntries = query(
        queryUnreadInboxEntries(reference.parent, memberId),
        orderBy('createdAt', 'desc'),
        startAt(toTimestamp(createdAt)),
        endAt(toTimestamp(includesOlder ? 0 : createdAt)),
        limit(BATCH_SIZE),
      );
      async function markPage(): Promise<boolean> {
        const { docs } = await withTimeout(getDocsFromServer(unreadEntries));
        const snapshots = docs.filter(({ id }) => includesOlder || id === entryId);
        const batch = writeBatch(reference.firestore);
        for (const { ref } of snapshots)
          batch.update(ref, { isRead: true, updatedAt: serverTimestamp() });
        await batch.commit();
        return snapshots.length === BATCH_SIZE;
      }
      let hasMore = true;
      while (hasMore) hasMore = await retry(markPage, RETRY_OPTIONS);
    },
  }),
};
