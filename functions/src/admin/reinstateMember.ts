import { collections, DomainError } from '@clubroom/domain';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { planSessionRevocation, revokeRefreshTokens } from '../auth/sessions';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { readUnstartedDeletionRequest } from '../deletion/deletionRequests';
import { ensureGroupAdmins } from '../groups/adminSuccession';
import { writeMember } from '../members/writeMember';
import { findRosterEntry } from '../roster/rosterQueries';
import { readAccountAndMember } from './readAccountAndMember';

export async function reinstateMember(
  context: FunctionsContext,
  { input: { memberId }, caller }: CallableInvocation<'reinstateMember'>,
): Promise<void> {
  const { firestore } = context;
  const isChanged = await firestore.runTransaction(async (transaction) => {
    const { account, member } = await readAccountAndMember(firestore, transaction, memberId);
    if (account.status !== 'suspended') return false;
    await readUnstartedDeletionRequest(firestore, transaction, memberId);
    if (!(await findRosterEntry(firestore, transaction, 'memberId', memberId))) {
      throw new DomainError('roster_entry_required', `memberId ${memberId} has no roster entry`);
    }
    // A lost phone can open a session during the suspension, with its passkey or its mail app.
    const writeRevocation = await planSessionRevocation(firestore, transaction, [memberId]);

    writeRevocation();
    const status = member ? 'active' : 'onboarding';
    transaction.update(firestore.doc(collections.accounts.getDocumentPath(memberId)), { status });
    if (member) writeMember(firestore, transaction, { ...member, status: 'active' });
    writeAuditEntry(context, transaction, {
      groupId: null,
      actorId: caller.id,
      action: 'member_reinstated',
      targetId: memberId,
    });
    return true;
  });
  if (isChanged) await revokeRefreshTokens(context, memberId);
  await ensureGroupAdmins(context, memberId);
}
