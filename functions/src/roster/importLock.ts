import { collections, DomainError, MINUTE_MS, rosterImportProgressSchema } from '@clubroom/domain';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';

type ProgressReporter = (completedCount: number, totalCount: number) => Promise<unknown>;

/** A lock without progress for this long belongs to a process that has terminated. */
const LOCK_TIMEOUT_MS = 2 * MINUTE_MS;

/** An import plans from one read of the roster, so no admin may assign an address meanwhile. */
export async function assertNoImportRunning(
  firestore: Firestore,
  transaction: Transaction,
): Promise<void> {
  const snapshot = await transaction.get(firestore.doc(collections.rosterImport.getDocumentPath()));
  const lock = parseDocument(snapshot, rosterImportProgressSchema);
  if (lock && Date.now() - lock.updatedAt < LOCK_TIMEOUT_MS) {
    throw new DomainError('roster_import_running');
  }
}

export async function runWithImportLock<TResult>(
  firestore: Firestore,
  runImport: (reportProgress: ProgressReporter) => Promise<TResult>,
): Promise<TResult> {
  const reference = firestore.doc(collections.rosterImport.getDocumentPath());
  const updatedAt = FieldValue.serverTimestamp();
  await firestore.runTransaction(async (transaction) => {
    await assertNoImportRunning(firestore, transaction);
    transaction.set(reference, { completedCount: 0, totalCount: 0, updatedAt });
  });
  try {
    return await runImport((completedCount, totalCount) =>
      reference.set({ completedCount, totalCount, updatedAt }),
    );
  } finally {
    await reference.delete();
  }
}
