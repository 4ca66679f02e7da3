import {
  accountSchema,
  DomainError,
  memberDocumentSchema,
  type Account,
  type Member,
} from '@clubroom/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parseDocument, parseDocuments } from '../core/documents';

/** Returns the profiles of `memberIds`. An onboarding or deleted member has none. */
export async function readMembers(
  firestore: Firestore,
  transaction: Transaction,
  memberIds: string[],
): Promise<Member[]> {
  if (memberIds.length === 0) return [];
  const references = memberIds.map((id) => firestore.doc(`members/${id}`));
  return parseDocuments(await transaction.getAll(...references), memberDocumentSchema).filter(
    (member) => member.status !== 'deleted',
  );
}

/** Throws `not_found` if `memberId` has no account. */
export async function readAccountAndMember(
  firestore: Firestore,
  transaction: Transaction,
  memberId: string,
): Promise<{ account: Account; member: Member | undefined }> {
  const [snapshot, [member]] = await Promise.all([
    transaction.get(firestore.doc(`accounts/${memberId}`)),
    readMembers(firestore, transaction, [memberId]),
  ]);
  const account = parseDocument(snapshot, accountSchema);
  if (account === null) throw new DomainError('not_found', `memberId ${memberId} has no account`);
  return { account, member };
}
