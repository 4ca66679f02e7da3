import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  waitForPendingWrites,
  where,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { toTimestamp } from '../documents';
import type { PageDirection } from '../LiveController';
import { withTimeout } from '../withTimeout';

/**
 * Reads up to `pageSize` documents of `source` as the server stores them. The SDK applies this
 * device's unconfirmed writes to every result, and no listener would report that one was rejected.
 */
export async function readConfirmedPage(
  source: Query,
  direction: PageDirection,
  pageSize: number,
  start: QueryConstraint[] = [],
): Promise<QueryDocumentSnapshot[]> {
  const order = direction === 'older' ? 'desc' : 'asc';
  const pageQuery = query(
    source,
    // Excludes unconfirmed new documents, which have no `createdAt` yet.
    where('createdAt', '>=', toTimestamp(0)),
    orderBy('createdAt', order),
    orderBy(documentId(), order),
    ...start,
    limit(pageSize),
  );
  const { docs } = await withTimeout(getDocsFromServer(pageQuery));
  if (docs.every(({ metadata }) => !metadata.hasPendingWrites)) return docs;
  await withTimeout(waitForPendingWrites(source.firestore));
  return readConfirmedPage(source, direction, pageSize, start);
}
