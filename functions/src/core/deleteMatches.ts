import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { drainQuery } from './drainQuery';

/** Deletes a page only after `deleteDependents`, so that a later run still finds what remains. */
export function deleteMatches(
  query: Query,
  deleteDependents?: (snapshot: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  return drainQuery(query, async (batch, snapshot) => {
    await deleteDependents?.(snapshot);
    batch.delete(snapshot.ref);
  });
}
