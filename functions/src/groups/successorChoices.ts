import {
  canSeeGroup,
  collections,
  DomainError,
  groupSchema,
  isActiveMembershipState,
  type Account,
  type Group,
  type SuccessorChoice,
} from '@clubroom/domain';
import { difference } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { readAccounts } from '../auth/findAccounts';
import type { CallableHandler } from '../core/CallableHandler';
import { readDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import type { GroupTransaction } from './groupTransaction';
import { findActiveMemberId, readAdminCandidateIds } from './membershipQueries';
import { planMembershipChanges, type AcceptedChange } from './planMembershipChanges';

interface Suspension {
  transaction: Transaction;
  actorId: string;
  /** The accounts to be suspended. */
  accounts: Account[];
}

/** Returns the groups that the suspension leaves without an active admin, if its actor can see them. */
async function readAffectedGroups(
  context: FunctionsContext,
  { transaction, actorId, accounts }: Suspension,
): Promise<Group[]> {
  const admins = accounts.filter(({ adminGroupIds }) => adminGroupIds.length > 0);
  if (admins.length === 0) return [];
  const groupPaths = admins
    .flatMap(({ adminGroupIds }) => adminGroupIds)
    .map((groupId) => collections.groups.getDocumentPath(groupId));
  const [groups, [actor]] = await Promise.all([
    readDocuments(context.firestore, groupPaths, groupSchema, transaction),
    readAccounts(context.firestore, transaction, [actorId]),
  ]);
  const visibleGroups = groups.filter((group) => actor && canSeeGroup(actor, group));
  const excludedMemberIds = admins.map(({ id }) => id);
  const remainingAdminIds = await Promise.all(
    visibleGroups.map(({ id: groupId }) =>
      findActiveMemberId(context, transaction, { groupId, role: 'admin', excludedMemberIds }),
    ),
  );
  return visibleGroups.filter((_group, index) => remainingAdminIds[index] === null);
}

export const listRequiredSuccessions: CallableHandler<'listRequiredSuccessions'> = async (
  context,
  { input: { suspendedIds }, caller },
) => {
  const groups = await context.firestore.runTransaction(
    async (transaction) => {
      const accounts = await readAccounts(context.firestore, transaction, suspendedIds);
      return readAffectedGroups(context, { transaction, actorId: caller.id, accounts });
    },
    { readOnly: true },
  );
  return Promise.all(
    groups.map(async ({ id: groupId, name: groupName }) => {
      const memberIds = await readAdminCandidateIds(context, groupId);
      return { groupId, groupName, candidateIds: difference(memberIds, suspendedIds) };
    }),
  );
};

/**
 * Plans the promotions of `choices`, and ignores a choice for a group that needs no successor.
 * Throws `group_member_unavailable` if a chosen member is not an active member of their group.
 */
export async function planSuccessorChoices(
  context: FunctionsContext,
  suspension: Suspension,
  choices: SuccessorChoice[],
): Promise<{ scope: GroupTransaction; changes: AcceptedChange[] }[]> {
  if (choices.length === 0) return [];
  const { transaction, actorId, accounts } = suspension;
  const promotions = [];
  for (const group of await readAffectedGroups(context, suspension)) {
    const memberId = choices.find(({ groupId }) => groupId === group.id)?.memberId;
    if (memberId === undefined) continue;
    const scope = { transaction, group, actorId };
    const { accepted: changes } = await planMembershipChanges(context, scope, [
      { memberId, action: 'assignSuccessor' },
    ]);
    const isMember = isActiveMembershipState(changes[0]?.from ?? 'none');
    if (!isMember || accounts.some(({ id }) => id === memberId)) {
      throw new DomainError(
        'group_member_unavailable',
        `groupId=${group.id}, memberId=${memberId}`,
      );
    }
    promotions.push({ scope, changes });
  }
  return promotions;
}
