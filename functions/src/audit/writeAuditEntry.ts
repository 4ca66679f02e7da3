import { randomUUID } from 'node:crypto';
import { collections, type AuditEntry } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { AtomicWriter } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

/** Adds `entry` to `writer`, so that it commits together with the change that it records. */
export function writeAuditEntry(
  { firestore }: FunctionsContext,
  writer: AtomicWriter,
  entry: Omit<AuditEntry, 'id' | 'createdAt' | 'updatedAt'>,
  entryId: string = randomUUID(),
): void {
  writer.create(firestore.doc(collections.auditEntries.getDocumentPath(entryId)), {
    ...entry,
    createdAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  });
}
