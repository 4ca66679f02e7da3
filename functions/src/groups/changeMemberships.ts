import {
  canModerateRole,
  DomainError,
  isActiveMembershipState,
  type Account,
} from '@clubroom/domain';
import type { FunctionsContext } from '../core/FunctionsContext';
import {
  runGroupTransaction,
  type GroupAuthorization,
  type GroupTransaction,
} from './groupTransaction';
import { findActiveMemberId } from './membershipQueries';
import {
  planMembershipChanges,
  type AcceptedChange,
  type MembershipChange,
  type MembershipPlan,
} from './planMembershipChanges';
import { writeMembershipChanges } from './writeMembershipChanges';

function assertCanModerateTargets(
  actor: Account,
  groupId: string,
  changes: AcceptedChange[],
): void {
  for (const { memberId, from } of changes) {
    if (memberId === actor.id || !isActiveMembershipState(from)) continue;
    if (!canModerateRole(actor, groupId, from)) {
      throw new DomainError(
        'permission_denied',
        `admin role required: memberId=${memberId}, role=${from}`,
      );
    }
  }
}

async function assertGroupAdminRemains(
  context: FunctionsContext,
  { transaction, group }: GroupTransaction,
  changes: AcceptedChange[],
): Promise<void> {
  const excludedMemberIds = changes
    .filter(({ from }) => from === 'admin')
    .map(({ memberId }) => memberId);
  if (excludedMemberIds.length === 0 || changes.some(({ to }) => to === 'admin')) return;
  const filter = { groupId: group.id, role: 'admin', excludedMemberIds } as const;
  if ((await findActiveMemberId(context, transaction, filter)) === null) {
    throw new DomainError('last_admin', `no active admin would remain: groupId=${group.id}`);
  }
}

/** Gives the title of `actorId` to their successor among `changes`. */
function transferTitle(changes: AcceptedChange[], actorId: string): AcceptedChange[] {
  const title = changes.find(({ memberId }) => memberId === actorId)?.membership?.title;
  return changes.map((change) =>
    title && change.action === 'transferAdminRole' ? { ...change, title } : change,
  );
}

function assertRoleTransferComplete(
  changes: MembershipChange[],
  { accepted, rejected }: MembershipPlan,
  actorId: string,
): void {
  const successorId = changes.find(({ action }) => action === 'transferAdminRole')?.memberId;
  if (successorId === undefined) return;
  if (!accepted.some(({ memberId, from }) => memberId === actorId && from === 'admin')) {
    throw new DomainError(
      'invalid_input',
      'successorId requires that the caller stops being admin',
    );
  }
  const rejection = rejected.find(({ memberId }) => memberId === successorId);
  if (rejection) throw new DomainError(rejection.code, `successorId=${rejection.memberId}`);
}

/** Adds the promotion of `successorId` to `changes`, so that both commit or neither does. */
function addSuccessorChange(
  changes: MembershipChange[],
  successorId: string | null | undefined,
): MembershipChange[] {
  if (!successorId) return changes;
  if (changes.some(({ memberId }) => memberId === successorId)) {
    throw new DomainError('invalid_input', 'successorId must differ from the changed members');
  }
  return [{ memberId: successorId, action: 'transferAdminRole' }, ...changes];
}

/** Plans, checks and writes `changes` for the authorized `actor`. `scope` cannot read afterwards. */
export async function applyMembershipChanges(
  context: FunctionsContext,
  scope: GroupTransaction,
  actor: Account,
  changes: MembershipChange[],
): Promise<MembershipPlan> {
  const plan = await planMembershipChanges(context, scope, changes);
  assertCanModerateTargets(actor, scope.group.id, plan.accepted);
  await assertGroupAdminRemains(context, scope, plan.accepted);
  assertRoleTransferComplete(changes, plan, actor.id);
  await writeMembershipChanges(context, scope, transferTitle(plan.accepted, actor.id));
  return plan;
}

/**
 * Applies `changes`, at most one per member, to one group in one transaction. Throws `last_admin`
 * if no admin with an active account would remain.
 */
export function changeMemberships(
  context: FunctionsContext,
  authorization: GroupAuthorization,
  changes: MembershipChange[],
  successorId?: string | null,
): Promise<MembershipPlan> {
  return runGroupTransaction(context, authorization, (scope, actor) =>
    applyMembershipChanges(context, scope, actor, addSuccessorChange(changes, successorId)),
  );
}
