import { isSanctioned, type SuccessorChoice } from '@clubroom/domain';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { readAccounts } from '../auth/findAccounts';
import type { FunctionsContext } from '../core/FunctionsContext';
import { completeAccessChange, deactivateAccounts } from './accountAccess';

/**
 * Suspends all of `memberIds` and promotes `successors`, or does neither. A group that still has no
 * admin then gets one automatically. Idempotent.
 */
export async function suspendMembers(
  context: FunctionsContext,
  actorId: string,
  memberIds: string[],
  successors: SuccessorChoice[] = [],
): Promise<void> {
  if (memberIds.length === 0) return;
  const suspendedAccounts = await context.firestore.runTransaction(async (transaction) => {
    const accounts = await readAccounts(context.firestore, transaction, memberIds);
    const suspension = { actorId, endReason: null, successors };
    await deactivateAccounts(context, transaction, accounts, suspension);
    for (const { id: targetId } of accounts.filter((account) => !isSanctioned(account))) {
      const action = 'member_suspended';
      writeAuditEntry(context, transaction, { groupId: null, actorId, action, targetId });
    }
    return accounts;
  });
  await completeAccessChange(context, suspendedAccounts);
}
