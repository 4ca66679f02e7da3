import {
  collections,
  eventSchema,
  postSchema,
  toThread,
  type Thread,
  type ThreadKey,
} from '@clubroom/domain';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';

export function getThreadReference(
  firestore: Firestore,
  { kind, id }: ThreadKey,
): DocumentReference {
  return firestore.doc(collections[`${kind}s`].getDocumentPath(id));
}

/** Applies no access check. */
export async function readThread(
  firestore: Firestore,
  key: ThreadKey,
  transaction?: Transaction,
): Promise<Thread | null> {
  const reference = getThreadReference(firestore, key);
  const snapshot = await (transaction?.get(reference) ?? reference.get());
  const parent =
    key.kind === 'post'
      ? parseDocument(snapshot, postSchema)
      : parseDocument(snapshot, eventSchema);
  return parent && toThread(parent);
}
