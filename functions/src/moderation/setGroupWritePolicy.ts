import { collections } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { runGroupTransaction } from '../groups/groupTransaction';

const AUDIT_ACTIONS = {
  postPolicy: { everyone: 'group_posting_opened', moderators: 'group_posting_restricted' },
  chatPolicy: { everyone: 'group_chat_opened', moderators: 'group_chat_restricted' },
} as const;

export const setGroupWritePolicy: CallableHandler<'setGroupWritePolicy'> = (
  context,
  { input: { groupId, field, policy }, caller: { id: actorId } },
) =>
  runGroupTransaction(
    context,
    { groupId, actorId, requiredRole: 'admin' },
    ({ transaction, group }) => {
      if (group[field] === policy) return;
      transaction.update(context.firestore.doc(collections.groups.getDocumentPath(groupId)), {
        [field]: policy,
        updatedAt: FieldValue.serverTimestamp(),
      });
      const action = AUDIT_ACTIONS[field][policy];
      writeAuditEntry(context, transaction, { groupId, actorId, action, targetId: null });
    },
  );
