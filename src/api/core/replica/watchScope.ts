import { noop } from 'es-toolkit/function/noop';
import type { Query } from 'firebase/firestore';
import type {
  ReplicaLocation,
  ReplicaStore,
  ReplicatedDocument,
} from '../../../services/storage/ReplicaStore';
import { watchChanges } from './watchChanges';
import { watchPendingWrites } from './watchPendingWrites';

export interface ReplicaBinding<TDocument> extends ReplicaLocation<TDocument> {
  collection: Query;
  queries: Query[];
}

interface ScopeOptions<TDocument extends ReplicatedDocument> {
  binding: ReplicaBinding<TDocument>;
  store: ReplicaStore<TDocument>;
  /** A server time that precedes this call. */
  openedAt: number;
  /** True if `store` has just received its first page, and so starts as synchronized. */
  isNewStore: boolean;
  /** Also called after each change of `store`. */
  onStatus: (isSynchronized: boolean, hasOwnWrites: boolean) => void;
  onUnreachable: () => void;
  onOverflow: () => void;
  onError: (error: unknown) => void;
}

/** Stores the changes of each query of a scope from its cursor. Returns the unsubscribe function. */
export function watchScope<TDocument extends ReplicatedDocument>(
  options: ScopeOptions<TDocument>,
): () => void {
  const { binding, store, openedAt, isNewStore, onUnreachable, onOverflow, onError } = options;
  const pendingWrites = watchPendingWrites(binding.collection);
  const staleSources = new Set(isNewStore ? [] : binding.queries);
  // The SDK marks a write as pending beyond its acknowledgement, until the listener receives it.
  const pendingSources = new Set(binding.queries);
  let isClosed = false;

  function publishStatus(): void {
    if (!isClosed) options.onStatus(staleSources.size === 0, pendingSources.size === 0);
  }

  const unsubscribers = binding.queries.map((source, index) => {
    let lastEventId = 0;
    return watchChanges({
      source,
      schema: binding.schema,
      cursor: store.cursors?.[index] ?? 0,
      openedAt,
      hasPendingWrites: pendingWrites.hasPendingWrites,
      onChanges: (documents, cursor, hasPendingWrites) => {
        const eventId = ++lastEventId;
        pendingSources.add(source);
        const handleStored = (): void => {
          if (eventId === lastEventId) staleSources.delete(source);
          if (eventId === lastEventId && !hasPendingWrites) pendingSources.delete(source);
          publishStatus();
        };
        store.storeChanges(documents, index, cursor, handleStored).catch(noop);
        if (hasPendingWrites) publishStatus();
      },
      onStale: () => {
        lastEventId++;
        staleSources.add(source);
        pendingSources.add(source);
        publishStatus();
      },
      onUnreachable,
      // A new store would start from the same cursor again.
      onOverflow: isNewStore ? undefined : onOverflow,
      onError,
    });
  });
  return () => {
    isClosed = true;
    pendingWrites.unsubscribe();
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
