import { canModerateContent, DomainError, isGroupAdmin } from '@clubroom/domain';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableInvocation } from '../core/createCallable';
import type { FunctionsContext } from '../core/FunctionsContext';
import { createRemovalFields } from './createRemovalFields';
import { readAccessibleContent } from './readAccessibleContent';

/** Soft-deletes a post, comment or group message for an admin, and records that once. */
export async function removeContent(
  context: FunctionsContext,
  { caller, input: { documentPath } }: CallableInvocation<'removeContent'>,
): Promise<void> {
  const record = await readAccessibleContent(context, caller, documentPath);
  if (record === null) throw new DomainError('not_found', documentPath);
  const { kind, groupId, authorId } = record;
  const isDirectMessage = kind === 'message' && groupId === null;
  if (isDirectMessage || !canModerateContent(caller, groupId)) {
    throw new DomainError('permission_denied', `${caller.id} may not remove ${documentPath}`);
  }

  const reference = context.firestore.doc(documentPath);
  await context.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).get('deletedAt') !== null) return;
    transaction.update(reference, createRemovalFields());
    const entry = { actorId: caller.id, action: `${kind}_removed`, targetId: authorId } as const;
    writeAuditEntry(context, transaction, { ...entry, groupId });
    // A use of the organization role inside a group belongs in the organization's log too.
    if (groupId !== null && !isGroupAdmin(caller, groupId)) {
      writeAuditEntry(context, transaction, { ...entry, groupId: null });
    }
  });
}
