import { collections, type NoticeConfirmation, type RosterEntry } from '@clubroom/domain';
import { compact, omit } from 'es-toolkit';
import {
  FieldValue,
  type Firestore,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { readSnapshots } from '../core/documents';

/** Lists where the confirmation of `entry` can be: under the entry until profile setup moves it. */
export function listConfirmationPaths(
  postId: string,
  { id, memberId }: Pick<RosterEntry, 'id' | 'memberId'>,
): string[] {
  return compact([memberId, id]).map((ownerId) =>
    collections.noticeConfirmations.getDocumentPath(postId, ownerId),
  );
}

export async function hasConfirmed(
  firestore: Firestore,
  postId: string,
  entry: RosterEntry,
): Promise<boolean> {
  const snapshots = await readSnapshots(firestore, listConfirmationPaths(postId, entry));
  return snapshots.some(({ exists }) => exists);
}

/** The commit fails if `owner` has already confirmed. */
export function createConfirmation(
  firestore: Firestore,
  batch: WriteBatch,
  owner: { memberId: string } | { entryId: string },
  { postId, source }: Pick<NoticeConfirmation, 'postId' | 'source'>,
): void {
  const ownerId = 'memberId' in owner ? owner.memberId : owner.entryId;
  batch.create(firestore.doc(collections.noticeConfirmations.getDocumentPath(postId, ownerId)), {
    ...owner,
    postId,
    source,
    confirmedAt: FieldValue.serverTimestamp(),
  });
}

/** Returns the write that gives `memberId` what they confirmed by mail before they had an account. */
export async function planConfirmationTransfer(
  firestore: Firestore,
  transaction: Transaction,
  entryId: string,
  memberId: string,
): Promise<() => void> {
  const { docs } = await transaction.get(
    firestore.collection(collections.noticeConfirmations.getPath()).where('entryId', '==', entryId),
  );
  return () => {
    for (const snapshot of docs) {
      const path = collections.noticeConfirmations.getDocumentPath(
        String(snapshot.get('postId')),
        memberId,
      );
      transaction.set(firestore.doc(path), { ...omit(snapshot.data(), ['entryId']), memberId });
      transaction.delete(snapshot.ref);
    }
  };
}
