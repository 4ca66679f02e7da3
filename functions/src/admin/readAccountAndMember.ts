import {
  accountSchema,
  collections,
  DomainError,
  type Account,
  type Member,
} from '@clubroom/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';
import { readMembers } from '../members/readMembers';

/** Throws `not_found` if `memberId` has no account. */
export async function readAccountAndMember(
  firestore: Firestore,
  transaction: Transaction,
  memberId: string,
): Promise<{ account: Account; member: Member | undefined }> {
  const [snapshot, [member]] = await Promise.all([
    transaction.get(firestore.doc(collections.accounts.getDocumentPath(memberId))),
    readMembers(firestore, transaction, [memberId]),
  ]);
  const account = parseDocument(snapshot, accountSchema);
  if (account === null)
    throw new DomainError('not_found', `account not found: memberId=${memberId}`);
  return { account, member };
}
