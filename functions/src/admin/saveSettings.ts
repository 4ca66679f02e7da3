import type { AuditEntry } from '@clubroom/domain';
import type { DocumentData } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { FunctionsContext } from '../core/FunctionsContext';

/** Merges `settings` into `documentPath`, in one commit with its entry in the organization's log. */
export async function saveSettings(
  context: FunctionsContext,
  documentPath: string,
  settings: DocumentData,
  auditFields: Pick<AuditEntry, 'actorId' | 'action'>,
): Promise<void> {
  const batch = context.firestore.batch();
  batch.set(context.firestore.doc(documentPath), settings, { merge: true });
  writeAuditEntry(context, batch, { ...auditFields, groupId: null, targetId: null });
  await batch.commit();
}
