import { isEqual } from 'es-toolkit/predicate/isEqual';
import {
  onSnapshot,
  type DocumentReference,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { z } from 'zod';
import { parseDocument } from './documents';

type Metadata = Pick<SnapshotMetadata, 'fromCache' | 'hasPendingWrites'>;

/** Opens Firestore listeners and returns the function that closes them. */
export type Observable<TValue> = (
  onValue: (value: TValue, metadata: Metadata) => void,
  onError: (error: unknown) => void,
) => () => void;

export const INCLUDE_METADATA = { includeMetadataChanges: true };

/** Emits the parsed document, or null while it is missing. */
export function observeDocument<T>(
  reference: DocumentReference,
  schema: z.ZodType<T>,
): Observable<T | null> {
  return (onValue, onError) =>
    onSnapshot(
      reference,
      INCLUDE_METADATA,
      (snapshot) => {
        onValue(parseDocument(snapshot, schema), snapshot.metadata);
      },
      onError,
    );
}

/** Emits the parsed results of `query`. An unchanged document keeps its identity. */
export function observeQuery<T>(query: Query, schema: z.ZodType<T>): Observable<T[]> {
  return (onValue, onError) => {
    const itemsById = new Map<string, T | null>();
    return onSnapshot(
      query,
      INCLUDE_METADATA,
      (snapshot) => {
        for (const { type, doc } of snapshot.docChanges()) {
          const item = type === 'removed' ? null : parseDocument(doc, schema);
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

/** Emits `mergeValues` of the latest values of `observables`, once each has emitted and until one fails. */
export function combineObservables<TPart, TValue>(
  observables: Observable<TPart>[],
  mergeValues: (parts: TPart[]) => TValue,
): Observable<TValue> {
  return (onValue, onError) => {
    const results = observables.map((): { part: TPart; metadata: Metadata } | null => null);
    const emitValue = (): void => {
      if (!results.every((result) => result !== null)) return;
      onValue(mergeValues(results.map(({ part }) => part)), {
        fromCache: results.some(({ metadata }) => metadata.fromCache),
        hasPendingWrites: results.some(({ metadata }) => metadata.hasPendingWrites),
      });
    };
    const unsubscribers = observables.map((observe, index) =>
      observe(
        (part, metadata) => {
          results[index] = { part, metadata };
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
