import type { AuditEntry } from '@clubroom/domain';
import { uniq } from 'es-toolkit';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { FunctionsContext } from '../core/FunctionsContext';
import { createRemovalFields } from './createRemovalFields';

/**
 * Soft-deletes the content at `documentPath`, unless it is missing or deleted, and adds `entry` to
 * the log of each of `logGroupIds`. Null stands for the organization's log.
 */
export function commitRemoval(
  context: FunctionsContext,
  documentPath: string,
  entry: Pick<AuditEntry, 'actorId' | 'action' | 'targetId'>,
  logGroupIds: (string | null)[],
): Promise<void> {
  const reference = context.firestore.doc(documentPath);
  return context.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).get('deletedAt') !== null) return;
    transaction.update(reference, createRemovalFields());
    for (const groupId of uniq(logGroupIds))
      writeAuditEntry(context, transaction, { ...entry, groupId });
  });
}
