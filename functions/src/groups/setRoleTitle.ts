import { collections, DomainError, groupMembershipSchema } from '@clubroom/domain';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { parseDocument } from '../core/documents';
import { runGroupTransaction } from './groupTransaction';

export const setRoleTitle: CallableHandler<'setRoleTitle'> = (
  context,
  { input: { groupId, memberId, title }, caller: { id: actorId } },
) =>
  runGroupTransaction(
    context,
    { groupId, actorId, requiredRole: 'admin', isAllowedWhenArchived: true },
    async ({ transaction }) => {
      const reference = context.firestore.doc(
        collections.groupMemberships.getDocumentPath(groupId, memberId),
      );
      const membership = parseDocument(await transaction.get(reference), groupMembershipSchema);
      if (membership === null || membership.role === 'member') {
        throw new DomainError('title_requires_role', `memberId=${memberId}`);
      }
      if ((membership.title ?? '') === title) return;
      transaction.update(reference, { title: title || null });
      writeAuditEntry(context, transaction, {
        groupId,
        actorId,
        action: 'group_title_changed',
        targetId: memberId,
      });
    },
  );
