import { collections, memberDocumentSchema, type Member } from '@clubroom/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readDocuments } from '../core/documents';

/** Returns the profiles of `memberIds`. An onboarding or deleted member has none. */
export async function readMembers(
  firestore: Firestore,
  reader: Firestore | Transaction,
  memberIds: string[],
): Promise<Member[]> {
  const paths = memberIds.map((id) => collections.members.getDocumentPath(id));
  const members = await readDocuments(firestore, paths, memberDocumentSchema, reader);
  return members.filter((member) => member.status !== 'deleted');
}
