import type { Query, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

/** Calls `write` for each match of `query`, a page per batch. `write` must end the match. */
export async function drainQuery(
  query: Query,
  write: (batch: WriteBatch, snapshot: QueryDocumentSnapshot) => unknown,
): Promise<void> {
  for (;;) {
    const { docs } = await query.limit(PAGE_SIZE).get();
    if (docs.length === 0) return;
    const batch = query.firestore.batch();
    await Promise.all(docs.map((snapshot) => write(batch, snapshot)));
    await batch.commit();
  }
}
