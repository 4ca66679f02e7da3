import { noop } from 'es-toolkit/function/noop';
import { onSnapshot, orderBy, query, startAfter, type Query } from 'firebase/firestore';
import { toTimestamp } from '../documents';

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);

interface PendingWriteWatcher {
  hasPendingWrites: () => boolean;
  unsubscribe: () => void;
}

/**
 * Tracks this device's unconfirmed writes to `collection`, without a server read. A snapshot's own
 * `hasPendingWrites` is false for a write that removes a document from its result.
 */
export function watchPendingWrites(collection: Query): PendingWriteWatcher {
  let hasPendingWrites = false;
  const unsubscribe = onSnapshot(
    // The SDK orders an unresolved server timestamp after every timestamp.
    query(collection, orderBy('updatedAt'), startAfter(toTimestamp(MAX_TIMESTAMP_MS))),
    { source: 'cache' },
    ({ empty }) => (hasPendingWrites = !empty),
    noop,
  );
  return { hasPendingWrites: () => hasPendingWrites, unsubscribe };
}
