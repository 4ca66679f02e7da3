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
import { CHANGE_OVERLAP_MS, parseDocuments, toTimestamp } from '../documents';
import { INCLUDE_METADATA } from '../observe';

const WINDOW_SIZE = 100;
/** A reopened window repeats this many documents, in case an earlier write commits late. */
const OVERLAP_COUNT = 20;

interface ListChanges<TItem> {
  items: TItem[];
  isSynchronized: boolean;
}

/**
 * Reports every document of `source` that is written after `sinceMs`. The listener is bounded:
 * when its window fills, it reopens near the end of that window. Returns the unsubscribe function.
 */
export function watchChanges<TItem>(
  source: Query,
  schema: z.ZodType<TItem>,
  sinceMs: number,
  onChanges: (changes: ListChanges<TItem>) => void,
  onError: (error: unknown) => void,
): () => void {
  const openWindow = (start: QueryConstraint): (() => void) => {
    const windowQuery = query(source, orderBy('updatedAt'), start, limit(WINDOW_SIZE));
    return onSnapshot(windowQuery, INCLUDE_METADATA, handleSnapshot, onError);
  };

  function handleSnapshot(snapshot: QuerySnapshot): void {
    const { fromCache } = snapshot.metadata;
    const isFull = snapshot.size === WINDOW_SIZE;
    const changes = snapshot.docChanges(INCLUDE_METADATA);
    const writtenChanges = changes.filter(
      ({ type, doc }) => type !== 'removed' && !doc.metadata.hasPendingWrites,
    );
    onChanges({
      items: parseDocuments(
        writtenChanges.map(({ doc }) => doc),
        schema,
      ),
      isSynchronized: !fromCache && !isFull,
    });
    if (!isFull || fromCache) return;
    const storedDocs = snapshot.docs.filter(({ metadata }) => !metadata.hasPendingWrites);
    const nextStart = storedDocs.at(-1 - OVERLAP_COUNT);
    if (nextStart === undefined) return;
    unsubscribe();
    unsubscribe = openWindow(startAfter(nextStart));
  }

  let unsubscribe = openWindow(startAfter(toTimestamp(Math.max(0, sinceMs - CHANGE_OVERLAP_MS))));
  return () => {
    unsubscribe();
  };
}
