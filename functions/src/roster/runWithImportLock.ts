import {
  DomainError,
  MINUTE_MS,
  ROSTER_IMPORT_PROGRESS_PATH,
  rosterImportProgressSchema,
} from '@clubroom/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';

type ProgressReporter = (completedCount: number, totalCount: number) => Promise<unknown>;

/** A lock without progress for this long belongs to a process that has terminated. */
const LOCK_TIMEOUT_MS = 2 * MINUTE_MS;

/** Runs one import at a time: two would each add the same new addresses. */
export async function runWithImportLock<TResult>(
  firestore: Firestore,
  runImport: (reportProgress: ProgressReporter) => Promise<TResult>,
): Promise<TResult> {
  const reference = firestore.doc(ROSTER_IMPORT_PROGRESS_PATH);
  const updatedAt = FieldValue.serverTimestamp();
  await firestore.runTransaction(async (transaction) => {
    const lock = parseDocument(await transaction.get(reference), rosterImportProgressSchema);
    if (lock && Date.now() - lock.updatedAt < LOCK_TIMEOUT_MS) {
      throw new DomainError('roster_import_running');
    }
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
