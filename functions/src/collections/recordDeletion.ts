import { collections, type CollectionDefinition } from '@clubroom/domain';
import { memoize, uniq } from 'es-toolkit';
import {
  FieldValue,
  type DocumentSnapshot,
  type Firestore,
  type Precondition,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { readSnapshots, type AtomicWriter } from '../core/documents';

type DocumentDeleter = (
  batch: WriteBatch,
  snapshot: DocumentSnapshot,
  precondition?: Precondition,
) => Promise<void>;

/**
 * Makes the devices of `memberId` discard their replica of `collection`, since no query on
 * `updatedAt` reports a hard deletion. Call it in the deleting commit. The account must exist.
 */
export function recordDeletion(
  writer: AtomicWriter,
  firestore: Firestore,
  collection: CollectionDefinition,
  memberId: string,
): void {
  writer.update(firestore.doc(collections.accounts.getDocumentPath(memberId)), {
    [`deletionTimes.${collection.id}`]: FieldValue.serverTimestamp(),
  });
}

/** Like `recordDeletion`, for those of `memberIds` who still have an account. */
export async function recordDeletions(
  writer: AtomicWriter,
  firestore: Firestore,
  collection: CollectionDefinition,
  memberIds: string[],
): Promise<void> {
  const accountPaths = uniq(memberIds).map((id) => collections.accounts.getDocumentPath(id));
  for (const { id, exists } of await readSnapshots(firestore, accountPaths))
    if (exists) recordDeletion(writer, firestore, collection, id);
}

/** Returns a function that deletes a document and records that for its `replicaOwnerField`. */
export function createDocumentDeleter(
  firestore: Firestore,
  collection: CollectionDefinition,
): DocumentDeleter {
  const hasAccount = memoize(
    async (memberId: string) =>
      (await firestore.doc(collections.accounts.getDocumentPath(memberId)).get()).exists,
  );
  return async (batch, snapshot, precondition) => {
    batch.delete(snapshot.ref, precondition);
    if (collection.replicaOwnerField === undefined) return;
    const ownerIds: unknown[] = [snapshot.get(collection.replicaOwnerField)].flat();
    for (const ownerId of ownerIds) {
      if (typeof ownerId === 'string' && (await hasAccount(ownerId)))
        recordDeletion(batch, firestore, collection, ownerId);
    }
  };
}
