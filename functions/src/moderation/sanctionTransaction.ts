import {
  accountSchema,
  canModerateGroup,
  collections,
  DomainError,
  isGroupAdmin,
  type Account,
  type SanctionTarget,
} from '@clubroom/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { runGroupTransaction, type GroupTransaction } from '../groups/groupTransaction';

export interface SanctionTransaction extends GroupTransaction {
  actor: Account;
  target: Account;
  targetReference: DocumentReference;
}

/** Runs `update` in a transaction that also authorizes `actorId` to act against `memberId`. */
export function runSanctionTransaction(
  context: FunctionsContext,
  actorId: string,
  { groupId, memberId }: SanctionTarget,
  update: (scope: SanctionTransaction) => Promise<void> | void,
): Promise<void> {
  const targetReference = context.firestore.doc(collections.accounts.getDocumentPath(memberId));
  return runGroupTransaction(
    context,
    { groupId, actorId, requiredRole: 'moderator', isAllowedWhenArchived: true },
    async (scope, actor) => {
      if (memberId === actorId) {
        throw new DomainError('invalid_input', 'memberId must differ from the caller');
      }
      const target = parseDocument(await scope.transaction.get(targetReference), accountSchema);
      if (target === null) {
        throw new DomainError('not_found', `account not found: memberId=${memberId}`);
      }
      if (canModerateGroup(target, groupId) && !isGroupAdmin(actor, groupId)) {
        throw new DomainError('sanction_requires_admin', `memberId=${memberId}`);
      }
      await update({ ...scope, actor, target, targetReference });
    },
  );
}
