import { canModerateContent, DomainError, isGroupAdmin } from '@clubroom/domain';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { commitRemoval } from './commitRemoval';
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

  const entry = { actorId: caller.id, action: `${kind}_removed`, targetId: authorId } as const;
  // A use of the organization role inside a group belongs in the organization's log too.
  const hasGroupRole = groupId !== null && isGroupAdmin(caller, groupId);
  await commitRemoval(context, documentPath, entry, hasGroupRole ? [groupId] : [groupId, null]);
}
