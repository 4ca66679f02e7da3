import { chunk } from 'es-toolkit';
import type { DocumentData } from 'firebase-admin/firestore';
import { adminFirestore } from '../emulators/adminContext';

const BATCH_SIZE = 500;

export type DocumentEntry = readonly [path: string, data: DocumentData];

/** Writes `entries` in batches, bypassing the rules. */
export async function writeDocuments(
  entries: readonly DocumentEntry[],
  firestore = adminFirestore,
): Promise<void> {
  for (const batchEntries of chunk(entries, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const [path, data] of batchEntries) batch.set(firestore.doc(path), data);
    await batch.commit();
  }
}
