import { accountSchema, collections } from '@clubroom/domain';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { ensureGroupAdmins } from '../groups/ensureGroupAdmins';
import { readMembers } from '../members/readMembers';
import { writeMembers } from '../members/writeMember';
import { syncDeviceTokens } from '../push/syncDeviceTokens';
import { assertOrganizationAdminRemains } from './organizationAdmins';

/** Suspends all of `memberIds` or none. Idempotent, so a retry completes the follow-up steps. */
export async function suspendMembers(
  context: FunctionsContext,
  actorId: string,
  memberIds: string[],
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
    return storedAccounts;
  });

  await Promise.all(accounts.map(({ id }) => syncDeviceTokens(context, id)));
  for (const { id, adminGroupIds } of accounts) {
    if (adminGroupIds.length > 0) await ensureGroupAdmins(context, id);
  }
}
