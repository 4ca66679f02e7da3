import {
  DomainError,
  isApplicationCurrent,
  isGroupMember,
  MAX_GROUP_JOINS_PER_HOUR,
  type Group,
  type JoinApplication,
} from '@clubroom/domain';
import type { CallableHandler } from '../core/CallableHandler';
import { consumeRateLimit } from '../core/consumeRateLimit';
import type { FunctionsContext } from '../core/FunctionsContext';
import { hashToDocumentId } from '../core/hashToDocumentId';
import { runGroupTransaction, type GroupTransaction } from './groupTransaction';
import { planMembershipChanges, type MembershipChange } from './planMembershipChanges';
import { writeMembershipChanges } from './writeMembershipChanges';

export function consumeJoinRateLimit(
  context: FunctionsContext,
  groupId: string,
  memberId: string,
): Promise<void> {
  const key = `groupJoins_${hashToDocumentId(groupId + memberId)}`;
  return consumeRateLimit(context, key, MAX_GROUP_JOINS_PER_HOUR);
}

/** Writes a member's own join or request. Returns false if `change` is a repetition. */
export async function submitApplication(
  context: FunctionsContext,
  scope: GroupTransaction & { group: Group },
  change: MembershipChange & { application: JoinApplication },
): Promise<boolean> {
  const { accepted, rejected } = await planMembershipChanges(context, scope, [change]);
  if (rejected[0]) throw new DomainError(rejected[0].code);
  if (accepted.length === 0) return false;
  if (!isApplicationCurrent(scope.group, change.application, change.action === 'request')) {
    throw new DomainError(
      'application_outdated',
      'acceptedRules or answers do not match the group',
    );
  }
  await writeMembershipChanges(context, scope, accepted);
  return true;
}

/** Joins a public group, or creates a pending request for any other. */
export const joinGroup: CallableHandler<'joinGroup'> = async (
  context,
  { input: { groupId, ...application }, caller: { id: memberId } },
) => {
  await consumeJoinRateLimit(context, groupId, memberId);
  const authorization = { groupId, actorId: memberId, requiredRole: null };
  return runGroupTransaction(context, authorization, async (scope, actor) => {
    const action = scope.group.visibility === 'public' ? 'join' : 'request';
    await submitApplication(context, scope, { memberId, action, application });
    return { isMember: action === 'join' || isGroupMember(actor, groupId) };
  });
};
