import { timestampSchema } from '@clubroom/domain';
import {
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  startAt,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';
import type { ReplicatedDocument } from '../../../services/storage/ReplicaStore';
import { countDocuments } from '../countDocuments';
import { CHANGE_OVERLAP_MS, parseWithId, toTimestamp } from '../documents';
import { INCLUDE_METADATA } from '../observe';
import { toAppError } from '../toAppError';

const WINDOW_SIZE = 100;
/** Bounds the overlap of two windows after a bulk write. */
const MAX_OVERLAP_COUNT = 2000;
/** Past this many changes, reading the visible pages again costs less. */
const MAX_CHANGE_COUNT = 500;

interface ChangeOptions<TDocument> {
  source: Query;
  schema: z.ZodType<TDocument>;
  /** The server time up to which the changes are known. */
  cursor: number;
  /** A server time that precedes this call. */
  openedAt: number;
  /** Returns true while this device has an unconfirmed write to the collection. */
  hasPendingWrites: () => boolean;
  /** Receives all changes up to the present at once, so that no list has a gap in between. */
  onChanges: (documents: TDocument[], cursor: number, hasPendingWrites: boolean) => void;
  onStale: () => void;
  /** Called if the listener opens while the SDK has no connection. */
  onUnreachable: () => void;
  /** If given, it is called in place of reading more than `MAX_CHANGE_COUNT` changes at once. */
  onOverflow?: () => void;
  onError: (error: unknown) => void;
}

function getUpdatedAt(doc: QueryDocumentSnapshot): number {
  return timestampSchema.catch(0).parse(doc.get('updatedAt'));
}

function countTimesFrom(times: number[], startMs: number): number {
  return times.filter((timeMs) => timeMs >= startMs).length;
}

/**
 * Reports every document of `source` that is written after `cursor`. The listener is bounded: a full
 * window reopens `CHANGE_OVERLAP_MS` before its end. Returns the unsubscribe function.
 */
export function watchChanges<TDocument extends ReplicatedDocument>(
  options: ChangeOptions<TDocument>,
): () => void {
  const { schema, openedAt, onChanges, onStale, onOverflow, onError } = options;
  const changeQuery = query(options.source, orderBy('updatedAt'));
  const changedIds = new Set<string>();
  const bufferedDocuments = new Map<string, TDocument>();
  let { cursor } = options;
  let start = startAfter(toTimestamp(Math.max(0, cursor - CHANGE_OVERLAP_MS)));
  let windowSize = WINDOW_SIZE;
  let isFirstSnapshot = true;
  let isClosed = false;

  const createWindowQuery = (): Query => query(changeQuery, start, limit(windowSize));
  const openWindow = (): (() => void) =>
    onSnapshot(createWindowQuery(), INCLUDE_METADATA, handleSnapshot, onError);

  async function reopenWindow(docs: QueryDocumentSnapshot[]): Promise<void> {
    unsubscribe();
    const updateTimes = docs.map(getUpdatedAt);
    const lastUpdatedAt = Math.max(...updateTimes);
    const overlapStart = Math.max(openedAt, lastUpdatedAt) - CHANGE_OVERLAP_MS;
    const overlapCount = Math.min(countTimesFrom(updateTimes, overlapStart), MAX_OVERLAP_COUNT);
    if (overlapCount < docs.length) start = startAfter(docs.at(-1 - overlapCount));
    // Doubling keeps the repeated reads linear in the size of a bulk write.
    windowSize = WINDOW_SIZE + 2 * overlapCount;
    // A count has no implicit order by id, so the server rejects a document as its start.
    const remainingChanges = query(changeQuery, startAt(toTimestamp(lastUpdatedAt)));
    const bufferedTimes = [...bufferedDocuments.values()].map(({ updatedAt }) => updatedAt);
    const receivedCount = Math.max(
      countTimesFrom(updateTimes, lastUpdatedAt),
      countTimesFrom(bufferedTimes, lastUpdatedAt),
    );
    const maxCount = receivedCount + Math.max(MAX_CHANGE_COUNT - bufferedDocuments.size, 1);
    const count = onOverflow ? await countDocuments(remainingChanges, maxCount) : 0;
    if (isClosed) return;
    if (count === maxCount) onOverflow?.();
    else unsubscribe = openWindow();
  }

  /**
   * A snapshot from the SDK's cache does not tell a missing connection from a response that is on
   * its way. This read does. It shares the listener's target, so the server does not receive it.
   */
  function checkConnection(): void {
    getDocsFromServer(createWindowQuery()).catch((error: unknown) => {
      if (!isClosed && toAppError(error).code === 'unavailable') options.onUnreachable();
    });
  }

  function handleSnapshot(snapshot: QuerySnapshot): void {
    const { fromCache, hasPendingWrites } = snapshot.metadata;
    if (isFirstSnapshot && fromCache) checkConnection();
    isFirstSnapshot = false;
    for (const { doc } of snapshot.docChanges(INCLUDE_METADATA)) changedIds.add(doc.id);
    // After a merging write, the SDK's cache can hold only the written fields of a document.
    if (fromCache) {
      onStale();
      return;
    }

    const { docs } = snapshot;
    for (const doc of docs) {
      const isChanged = !doc.metadata.hasPendingWrites && changedIds.delete(doc.id);
      const document = isChanged && parseWithId(doc, schema);
      if (document) bufferedDocuments.set(doc.id, document);
    }

    // A pending write hides the server's version of its document, so no position may pass it.
    if (docs.length === windowSize) {
      if (!hasPendingWrites)
        reopenWindow(docs).catch((error: unknown) => {
          if (!isClosed) onError(error);
        });
      onStale();
      return;
    }
    const documents = [...bufferedDocuments.values()];
    bufferedDocuments.clear();
    if (!hasPendingWrites && !options.hasPendingWrites())
      cursor = Math.max(cursor, openedAt, ...docs.slice(-1).map(getUpdatedAt));
    onChanges(documents, cursor, hasPendingWrites);
  }

  let unsubscribe = openWindow();
  return () => {
    isClosed = true;
    unsubscribe();
  };
}
