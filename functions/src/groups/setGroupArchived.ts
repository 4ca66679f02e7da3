import { collections, isGroupArchived } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { runGroupTransaction } from './groupTransaction';
import { resolvePendingRequests } from './pendingRequests';

export const setGroupArchived: CallableHandler<'setGroupArchived'> = async (
  context,
  { input: { groupId, isArchived }, caller: { id: actorId } },
) => {
  await runGroupTransaction(
    context,
    { groupId, actorId, requiredRole: 'admin', isAllowedWhenArchived: true },
    ({ transaction, group }) => {
      if (isGroupArchived(group) === isArchived) return;
      const now = FieldValue.serverTimestamp();
      transaction.update(context.firestore.doc(collections.groups.getDocumentPath(groupId)), {
        archivedAt: isArchived ? now : null,
        updatedAt: now,
      });
      const action = isArchived ? 'group_archived' : 'group_unarchived';
      writeAuditEntry(context, transaction, { groupId, actorId, action, targetId: null });
    },
  );
  if (isArchived) await resolvePendingRequests(context, groupId, actorId);
};
