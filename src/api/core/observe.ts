import { isEqual } from 'es-toolkit/predicate/isEqual';
import {
  onSnapshot,
  type DocumentReference,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { z } from 'zod';
import { parseWithId, type WithId } from './documents';

type Metadata = Pick<SnapshotMetadata, 'fromCache' | 'hasPendingWrites'>;

/** Opens Firestore listeners and returns the function that closes them. */
export type Observable<TDocument> = (
  onValue: (documents: TDocument[], metadata: Metadata) => void,
  onError: (error: unknown) => void,
) => () => void;

export const INCLUDE_METADATA = { includeMetadataChanges: true };

/** Emits the parsed document, or no document while it is missing. */
export function observeDocument<T>(
  reference: DocumentReference,
  schema: z.ZodType<T>,
): Observable<WithId<T>> {
  return (onValue, onError) =>
    onSnapshot(
      reference,
      INCLUDE_METADATA,
      (snapshot) => {
        const document = parseWithId(snapshot, schema);
        onValue(document === null ? [] : [document], snapshot.metadata);
      },
      onError,
    );
}

/** Emits the parsed results of `query`. An unchanged document keeps its identity. */
export function observeQuery<T>(query: Query, schema: z.ZodType<T>): Observable<WithId<T>> {
  return (onValue, onError) => {
    const itemsById = new Map<string, WithId<T> | null>();
    return onSnapshot(
      query,
      INCLUDE_METADATA,
      (snapshot) => {
        for (const { type, doc } of snapshot.docChanges()) {
          const item = type === 'removed' ? null : parseWithId(doc, schema);
          if (!isEqual(item, itemsById.get(doc.id))) itemsById.set(doc.id, item);
        }
        const items = snapshot.docs.map(({ id }) => itemsById.get(id) ?? null);
        onValue(
          items.filter((item) => item !== null),
          snapshot.metadata,
        );
      },
      onError,
    );
  };
}

/** Concatenates the latest results of `observables`, once each has emitted and until one fails. */
export function combineObservables<TDocument>(
  observables: Observable<TDocument>[],
): Observable<TDocument> {
  return (onValue, onError) => {
    const results = observables.map(
      (): { documents: TDocument[]; metadata: Metadata } | null => null,
    );
    const emitValue = (): void => {
      if (!results.every((result) => result !== null)) return;
      onValue(
        results.flatMap(({ documents }) => documents),
        {
          fromCache: results.some(({ metadata }) => metadata.fromCache),
          hasPendingWrites: results.some(({ metadata }) => metadata.hasPendingWrites),
        },
      );
    };
    const unsubscribers = observables.map((observe, index) =>
      observe(
        (documents, metadata) => {
          results[index] = { documents, metadata };
          emitValue();
        },
        (error) => {
          results[index] = null;
          onError(error);
        },
      ),
    );
    if (observables.length === 0) emitValue();
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  };
}
