import { collections, memberDocumentSchema, type Member } from '@clubroom/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parseDocuments } from '../core/documents';

/** Returns the profiles of `memberIds`. An onboarding or deleted member has none. */
export async function readMembers(
  firestore: Firestore,
  transaction: Transaction,
  memberIds: string[],
): Promise<Member[]> {
  if (memberIds.length === 0) return [];
  const references = memberIds.map((id) => firestore.doc(collections.members.getDocumentPath(id)));
  return parseDocuments(await transaction.getAll(...references), memberDocumentSchema).filter(
    (member) => member.status !== 'deleted',
  );
}
