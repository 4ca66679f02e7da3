import { collections, groupMembershipSchema } from '@clubroom/domain';
import { compact, uniq } from 'es-toolkit';
import { queryOrganizationAdmins } from '../admin/organizationAdmins';
import { readAccounts } from '../auth/findAccounts';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { startGroupDeletion } from './deleteGroup';
import { runServerGroupTransaction, type GroupTransaction } from './groupTransaction';
import { findActiveMemberId, hasOtherMember } from './membershipQueries';
import { planMembershipChanges, type MembershipChange } from './planMembershipChanges';
import { writeMembershipChanges } from './writeMembershipChanges';

/** Returns null if the group has another active admin, or no successor is eligible. */
async function findSuccessorId(
  context: FunctionsContext,
  { transaction, group }: GroupTransaction,
  departingMemberId: string | null,
): Promise<string | null> {
  const filter = { groupId: group.id, excludedMemberIds: compact([departingMemberId]) };
  if (await findActiveMemberId(context, transaction, { ...filter, role: 'admin' })) return null;
  const memberId =
    (await findActiveMemberId(context, transaction, { ...filter, role: 'moderator' })) ??
    (await findActiveMemberId(context, transaction, { ...filter, role: 'member' }));
  if (memberId !== null || group.visibility === 'hidden') return memberId;
  const organizationAdmins = await transaction.get(
    queryOrganizationAdmins(context.firestore).limit(2),
  );
  return organizationAdmins.docs.find(({ id }) => id !== departingMemberId)?.id ?? null;
}

/**
 * Removes `departingMemberId`, if given, and assigns a successor if `groupId` then has no admin
 * with an active account. A hidden group is deleted when its last member departs.
 */
export async function runAdminSuccession(
  context: FunctionsContext,
  groupId: string,
  departingMemberId: string | null,
): Promise<void> {
  await runServerGroupTransaction(context, groupId, async (scope) => {
    const successorId = await findSuccessorId(context, scope, departingMemberId);
    const { accepted } = await planMembershipChanges(
      context,
      scope,
      compact<MembershipChange | false>([
        successorId !== null && { memberId: successorId, action: 'assignSuccessor' },
        departingMemberId !== null && { memberId: departingMemberId, action: 'leave' },
      ]),
    );
    const shouldDeleteGroup =
      departingMemberId !== null &&
      scope.group.visibility === 'hidden' &&
      !(await hasOtherMember(context, scope.transaction, groupId, departingMemberId));
    if (shouldDeleteGroup) await startGroupDeletion(context, scope, accepted);
    else await writeMembershipChanges(context, scope, accepted);
  });
}

/**
 * Gives the groups of `memberIds` an admin with an active account. Call it after committing a
 * suspension or a reinstatement: a hidden group whose members are all suspended has no such admin
 * until one of them returns. Idempotent.
 */
export async function ensureGroupAdmins(
  context: FunctionsContext,
  memberIds: string[],
): Promise<void> {
  const accounts = await readAccounts(context.firestore, context.firestore, memberIds);
  const groupIds = accounts.flatMap((account) =>
    account.status === 'active' ? account.groupIds : account.adminGroupIds,
  );
  for (const groupId of uniq(groupIds)) await runAdminSuccession(context, groupId, null);
}

/** Deletes every membership, request and ban of `memberId`, assigning successors. Idempotent. */
export async function leaveAllGroups(context: FunctionsContext, memberId: string): Promise<void> {
  const { docs } = await context.firestore
    .collection(collections.groupMemberships.getPath())
    .where('memberId', '==', memberId)
    .get();
  // Sequential, because every departure writes the same account document.
  for (const snapshot of docs) {
    const membership = parseDocument(snapshot, groupMembershipSchema);
    if (membership?.status === 'active') {
      await runAdminSuccession(context, membership.groupId, memberId);
    } else {
      await snapshot.ref.delete();
    }
  }
}
