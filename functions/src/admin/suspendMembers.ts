import { accountSchema, collections, type SuccessorChoice } from '@clubroom/domain';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { planSessionRevocation, revokeRefreshTokens } from '../auth/sessions';
import { parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { ensureGroupAdmins } from '../groups/adminSuccession';
import { planSuccessorChoices } from '../groups/successorChoices';
import { writeMembershipChanges } from '../groups/writeMembershipChanges';
import { readMembers } from '../members/readMembers';
import { writeMembers } from '../members/writeMember';
import { assertOrganizationAdminRemains } from './organizationAdmins';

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
  const { firestore } = context;
  const references = [...new Set(memberIds)].map((id) =>
    firestore.doc(collections.accounts.getDocumentPath(id)),
  );
  const accounts = await firestore.runTransaction(async (transaction) => {
    const storedAccounts = parseDocuments(await transaction.getAll(...references), accountSchema);
    const changedIds = storedAccounts
      .filter(({ status }) => status !== 'suspended')
      .map(({ id }) => id);
    await assertOrganizationAdminRemains(firestore, transaction, storedAccounts);
    const members = await readMembers(firestore, transaction, changedIds);
    const suspension = { transaction, actorId, accounts: storedAccounts };
    const promotions = await planSuccessorChoices(context, suspension, successors);
    const writeRevocation = await planSessionRevocation(firestore, transaction, changedIds);

    for (const { scope, changes } of promotions) {
      await writeMembershipChanges(context, scope, changes);
    }
    for (const targetId of changedIds) {
      transaction.update(firestore.doc(collections.accounts.getDocumentPath(targetId)), {
        status: 'suspended',
      });
      const action = 'member_suspended';
      writeAuditEntry(context, transaction, { groupId: null, actorId, action, targetId });
    }
    writeMembers(
      firestore,
      transaction,
      members.map((member) => ({ ...member, status: 'inactive' })),
    );
    writeRevocation();
    return storedAccounts;
  });

  await Promise.all(accounts.map(({ id }) => revokeRefreshTokens(context, id)));
  for (const { id, adminGroupIds } of accounts) {
    if (adminGroupIds.length > 0) await ensureGroupAdmins(context, id);
  }
}
