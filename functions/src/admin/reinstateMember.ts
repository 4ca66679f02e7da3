import { collections, DomainError, isSanctioned } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { readUnstartedDeletionRequest } from '../deletion/deletionRequests';
import { findRosterEntry } from '../roster/rosterQueries';
import { completeReactivation, reactivateAccounts } from './accountAccess';
import { readAccountAndMember } from './readAccountAndMember';

/** Lifts a suspension. A member whose membership has ended remains without access. */
export async function reinstateMember(
  context: FunctionsContext,
  { input: { memberId }, caller }: CallableInvocation<'reinstateMember'>,
): Promise<void> {
  const { firestore } = context;
  const reactivatedAccounts = await firestore.runTransaction(async (transaction) => {
    const { account } = await readAccountAndMember(firestore, transaction, memberId);
    if (account.status !== 'suspended') return [];
    await readUnstartedDeletionRequest(firestore, transaction, memberId);
    const entry = await findRosterEntry(firestore, transaction, 'memberId', memberId);
    if (entry === null) {
      throw new DomainError('roster_entry_required', `memberId=${memberId}`);
    }
    const { endReason } = entry;
    if (endReason === null) {
      await reactivateAccounts(firestore, transaction, [account]);
    } else if (isSanctioned(account)) {
      const reference = firestore.doc(collections.accounts.getDocumentPath(memberId));
      transaction.update(reference, { endReason, accessChangedAt: FieldValue.serverTimestamp() });
    } else {
      return [];
    }
    writeAuditEntry(context, transaction, {
      groupId: null,
      actorId: caller.id,
      action: 'member_reinstated',
      targetId: memberId,
    });
    return endReason === null ? [account] : [];
  });
  await completeReactivation(context, reactivatedAccounts);
}
