import {
  accountSchema,
  collections,
  getMembershipState,
  getMembershipTransition,
  getRequestCooldownEnd,
  groupMembershipSchema,
  isActiveMembershipState,
  isGroupArchived,
  MAX_GROUPS_PER_MEMBER,
  type Account,
  type AuditAction,
  type ErrorCode,
  type GroupMembership,
  type JoinApplication,
  type MembershipAction,
  type MembershipState,
} from '@clubroom/domain';
import { keyBy } from 'es-toolkit';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import type { GroupTransaction } from './groupTransaction';

export interface MembershipChange {
  memberId: string;
  action: MembershipAction;
  application?: JoinApplication;
  declineReason?: string | null;
  banReason?: string;
  /** True to queue no notification. */
  isSilent?: boolean;
}

export interface AcceptedChange extends MembershipChange {
  from: MembershipState;
  to: MembershipState;
  auditAction: AuditAction;
  membership: GroupMembership | null;
  /** Replaces the title of an admin or a moderator. */
  title?: string;
  account: Account | null;
}

export interface MembershipPlan {
  accepted: AcceptedChange[];
  rejected: { memberId: string; code: ErrorCode }[];
}

interface ChangeTarget extends MembershipChange {
  membership: GroupMembership | null;
  account: Account | null;
  hasBlockedActor: boolean;
}

/** Actions that add a member to a group without a join request. */
const BLOCKABLE_ACTIONS: MembershipAction[] = ['add', 'assignFirstAdmin'];
const ACTIONS_REQUIRING_MEMBERSHIP: MembershipAction[] = ['transferAdminRole', 'appointAdmin'];
const ACTIONS_REJECTED_BY_BAN: MembershipAction[] = ['join', 'acceptInvitation', 'request', 'add'];

async function readTargets(
  { firestore }: FunctionsContext,
  { transaction, group, actorId }: GroupTransaction,
  changes: MembershipChange[],
): Promise<ChangeTarget[]> {
  const paths = changes.flatMap(({ memberId, action }) => [
    collections.groupMemberships.getDocumentPath(group.id, memberId),
    collections.accounts.getDocumentPath(memberId),
    ...(actorId !== null && BLOCKABLE_ACTIONS.includes(action)
      ? [collections.blocks.getDocumentPath(memberId, actorId)]
      : []),
  ]);
  if (paths.length === 0) return [];
  const snapshots = await transaction.getAll(...paths.map((path) => firestore.doc(path)));
  const snapshotsByPath = keyBy(snapshots, (snapshot) => snapshot.ref.path);
  return changes.map((change) => ({
    ...change,
    membership: parseDocument(
      snapshotsByPath[collections.groupMemberships.getDocumentPath(group.id, change.memberId)],
      groupMembershipSchema,
    ),
    account: parseDocument(
      snapshotsByPath[collections.accounts.getDocumentPath(change.memberId)],
      accountSchema,
    ),
    hasBlockedActor:
      actorId !== null &&
      snapshotsByPath[collections.blocks.getDocumentPath(change.memberId, actorId)]?.exists ===
        true,
  }));
}

function getRejectionCode(
  { group }: GroupTransaction,
  { action, membership, account, hasBlockedActor }: ChangeTarget,
  to: MembershipState,
): ErrorCode | null {
  if (to !== 'pending' && !isActiveMembershipState(to)) return null;
  // One code for both causes: an admin must not learn who has blocked them.
  if (account?.status !== 'active' || hasBlockedActor) return 'group_member_unavailable';
  if (action === 'request' && getRequestCooldownEnd(membership, Date.now()) !== null) {
    return 'request_cooldown';
  }
  // A successor may exceed the limit: the alternative is a group without an admin.
  if (membership?.status === 'active' || action === 'assignSuccessor') return null;
  if (isGroupArchived(group)) return 'group_archived';
  return account.groupIds.length >= MAX_GROUPS_PER_MEMBER ? 'group_limit_reached' : null;
}

/** Reads what `changes` affect and decides each one. A change that is not needed is omitted. */
export async function planMembershipChanges(
  context: FunctionsContext,
  scope: GroupTransaction,
  changes: MembershipChange[],
): Promise<MembershipPlan> {
  const plan: MembershipPlan = { accepted: [], rejected: [] };
  for (const target of await readTargets(context, scope, changes)) {
    const { memberId, action, account } = target;
    const from = getMembershipState(target.membership);
    if (from === 'banned' && ACTIONS_REJECTED_BY_BAN.includes(action)) {
      plan.rejected.push({ memberId, code: 'banned_from_group' });
      continue;
    }
    if (!isActiveMembershipState(from) && ACTIONS_REQUIRING_MEMBERSHIP.includes(action)) {
      plan.rejected.push({ memberId, code: 'group_member_unavailable' });
      continue;
    }
    const transition = getMembershipTransition(from, action);
    const isBanOfUnknownMember = action === 'ban' && account === null;
    if (transition === null || isBanOfUnknownMember) continue;
    const code = getRejectionCode(scope, target, transition.to);
    if (code === null) plan.accepted.push({ ...target, from, ...transition });
    else plan.rejected.push({ memberId, code });
  }
  return plan;
}
