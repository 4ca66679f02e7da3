import { collections, groupSchema } from '@clubroom/domain';
import { compact } from 'es-toolkit';
import { queryOrganizationAdmins } from '../admin/organizationAdmins';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { startGroupDeletion } from './deleteGroup';
import { GROUP_TRANSACTION_OPTIONS, type GroupTransaction } from './groupTransaction';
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
  const memberId = await findActiveMemberId(context, transaction, { ...filter, role: 'member' });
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
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(
      firestore.doc(collections.groups.getDocumentPath(groupId)),
    );
    const group = parseDocument(snapshot, groupSchema);
    if (group === null) return;
    const scope = { transaction, group, actorId: null };
    const successorId = await findSuccessorId(context, scope, departingMemberId);
    const { accepted } = await planMembershipChanges(
      context,
      scope,
      compact<MembershipChange | false>([
        successorId !== null && { memberId: successorId, action: 'assignSuccessor' },
        departingMemberId !== null && { memberId: departingMemberId, action: 'leave' },
      ]),
    );
    const isAbandoned =
      group.visibility === 'hidden' &&
      !(await hasOtherMember(context, transaction, groupId, departingMemberId));
    if (isAbandoned) await startGroupDeletion(context, scope, accepted);
    else await writeMembershipChanges(context, scope, accepted);
  }, GROUP_TRANSACTION_OPTIONS);
}
