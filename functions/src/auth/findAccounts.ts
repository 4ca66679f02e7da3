import { accountSchema, collections, type Account } from '@clubroom/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parseDocuments, readByFieldValues, readDocuments } from '../core/documents';

/** Returns the accounts of those `emails` that have one. */
export async function findAccounts(
  firestore: Firestore,
  transaction: Transaction,
  emails: string[],
): Promise<Account[]> {
  const accounts = firestore.collection(collections.accounts.getPath());
  return parseDocuments(
    await readByFieldValues(accounts, 'email', emails, transaction),
    accountSchema,
  );
}

/** Returns the accounts of those `memberIds` that have one. */
export function readAccounts(
  firestore: Firestore,
  reader: Firestore | Transaction,
  memberIds: string[],
): Promise<Account[]> {
  const paths = memberIds.map((id) => collections.accounts.getDocumentPath(id));
  return readDocuments(firestore, paths, accountSchema, reader);
}
