import { accountSchema, collections, MAX_IN_FILTER_SIZE, type Account } from '@clubroom/domain';
import { chunk } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parseDocuments, readDocuments } from '../core/documents';

/** Returns the accounts of those `emails` that have one. */
export async function findAccounts(
  firestore: Firestore,
  transaction: Transaction,
  emails: string[],
): Promise<Account[]> {
  const results = await Promise.all(
    chunk(emails, MAX_IN_FILTER_SIZE).map((emailChunk) =>
      transaction.get(
        firestore.collection(collections.accounts.getPath()).where('email', 'in', emailChunk),
      ),
    ),
  );
  return results.flatMap(({ docs }) => parseDocuments(docs, accountSchema));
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
