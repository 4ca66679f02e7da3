import {
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  type Query,
  type QueryConstraint,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';
import type { ReplicatedDocument } from '../../../services/storage/ReplicaStore';
import { countDocuments } from '../countDocuments';
import { CHANGE_OVERLAP_MS, parseWithId, toTimestamp } from '../documents';
import { INCLUDE_METADATA } from '../observe';

const WINDOW_SIZE = 100;
/** A reopened window repeats up to this many documents, in case an earlier write commits late. */
const OVERLAP_COUNT = 20;
/** Past this many changes, reading the visible pages again costs less. */
const MAX_CHANGE_COUNT = 500;

interface ChangeOptions<TDocument> {
  source: Query;
  schema: z.ZodType<TDocument>;
  /** The server time up to which the changes are known. */
  cursor: number;
  /** A server time that precedes this call. */
  openedAt: number;
  /** Receives all changes up to the present at once, so that no list has a gap in between. */
  onChanges: (documents: TDocument[], cursor: number) => void;
  onStale: (isUnreachable: boolean) => void;
  /** If given, it is called in place of reading more than `MAX_CHANGE_COUNT` changes at once. */
  onOverflow?: () => void;
  onError: (error: unknown) => void;
}

/**
 * Reports every document of `source` that is written after `cursor`. The listener is bounded:
 * when its window fills, it reopens near the end of that window. Returns the unsubscribe function.
 */
export function watchChanges<TDocument extends ReplicatedDocument>(
  options: ChangeOptions<TDocument>,
): () => void {
  const { schema, openedAt, onChanges, onStale, onOverflow, onError } = options;
  const changeQuery = query(options.source, orderBy('updatedAt'));
  const changedIds = new Set<string>();
  const bufferedDocuments = new Map<string, TDocument>();
  let { cursor } = options;
  let isFirstSnapshot = true;
  let isClosed = false;

  const openWindow = (start: QueryConstraint): (() => void) =>
    onSnapshot(
      query(changeQuery, start, limit(WINDOW_SIZE)),
      INCLUDE_METADATA,
      handleSnapshot,
      onError,
    );

  async function reopenWindow(start: QueryConstraint): Promise<void> {
    unsubscribe();
    const maxCount = Math.max(MAX_CHANGE_COUNT - bufferedDocuments.size, 1);
    const count = onOverflow ? await countDocuments(query(changeQuery, start), maxCount) : 0;
    if (isClosed) return;
    if (count === maxCount) onOverflow?.();
    else unsubscribe = openWindow(start);
  }

  function handleSnapshot(snapshot: QuerySnapshot): void {
    const { fromCache, hasPendingWrites } = snapshot.metadata;
    // The SDK emits an empty first result from its cache only while it has no connection.
    const isUnreachable = isFirstSnapshot && fromCache && snapshot.empty;
    isFirstSnapshot = false;
    for (const { doc } of snapshot.docChanges(INCLUDE_METADATA)) changedIds.add(doc.id);
    // After a merging write, the SDK's cache can hold only the written fields of a document.
    if (fromCache) return onStale(isUnreachable);

    const storedDocs = snapshot.docs.filter(({ metadata }) => !metadata.hasPendingWrites);
    for (const doc of storedDocs) {
      const document = changedIds.delete(doc.id) && parseWithId(doc, schema);
      if (document) bufferedDocuments.set(doc.id, document);
    }

    if (snapshot.size === WINDOW_SIZE) {
      const lastSettledDoc = storedDocs.findLast(
        ({ id }, index) =>
          index < storedDocs.length - OVERLAP_COUNT ||
          (bufferedDocuments.get(id)?.updatedAt ?? Infinity) < openedAt - CHANGE_OVERLAP_MS,
      );
      onStale(false);
      if (lastSettledDoc === undefined) return;
      reopenWindow(startAfter(lastSettledDoc)).catch((error: unknown) => {
        if (!isClosed) onError(error);
      });
      return;
    }

    const documents = [...bufferedDocuments.values()];
    bufferedDocuments.clear();
    // A pending write hides the server's version of its document.
    if (!hasPendingWrites)
      cursor = Math.max(cursor, openedAt, ...documents.map(({ updatedAt }) => updatedAt));
    onChanges(documents, cursor);
  }

  let unsubscribe = openWindow(startAfter(toTimestamp(Math.max(0, cursor - CHANGE_OVERLAP_MS))));
  return () => {
    isClosed = true;
    unsubscribe();
  };
}
