import { z } from 'zod';
import type { AuditAction } from './auditEntry';
import type { GroupMembership, GroupRole } from './membership';

/** A membership's `status` and `role` as one value. `none` has no document. */
export type MembershipState = 'none' | 'pending' | 'declined' | 'banned' | GroupRole;

interface MembershipTransition {
  from: MembershipState[];
  to: MembershipState;
  auditAction: AuditAction;
}

export const groupAdminActionSchema = z.enum([
  'approve',
  'decline',
  'add',
  'remove',
  'ban',
  'unban',
  'promote',
  'assignModerator',
  'demote',
]);

export type GroupAdminAction = z.infer<typeof groupAdminActionSchema>;
type SelfAction = 'join' | 'acceptInvitation' | 'request' | 'withdraw' | 'leave';
type ServerAction =
  | 'addModerator'
  | 'addAdmin'
  | 'assignFirstAdmin'
  | 'assignSuccessor'
  | 'appointAdmin'
  | 'transferAdminRole';
export type MembershipAction = GroupAdminAction | SelfAction | ServerAction;

/** The action that gives a member each role. */
export const ROLE_ACTIONS = {
  admin: 'promote',
  moderator: 'assignModerator',
  member: 'demote',
} as const satisfies Record<GroupRole, GroupAdminAction>;

const JOINABLE_STATES: MembershipState[] = ['none', 'pending', 'declined'];
const ACTIVE_STATES: MembershipState[] = ['member', 'moderator', 'admin'];
const MODERATOR_ACTIONS: GroupAdminAction[] = ['approve', 'decline', 'remove', 'ban', 'unban'];

const TRANSITIONS: Record<MembershipAction, MembershipTransition | MembershipTransition[]> = {
  join: { from: JOINABLE_STATES, to: 'member', auditAction: 'member_joined' },
  acceptInvitation: { from: JOINABLE_STATES, to: 'member', auditAction: 'member_joined_by_link' },
  request: { from: ['none', 'declined'], to: 'pending', auditAction: 'request_sent' },
  withdraw: { from: ['pending'], to: 'none', auditAction: 'request_withdrawn' },
  leave: { from: ACTIVE_STATES, to: 'none', auditAction: 'member_left' },
  approve: { from: ['pending'], to: 'member', auditAction: 'request_approved' },
  decline: { from: ['pending'], to: 'declined', auditAction: 'request_declined' },
  add: { from: JOINABLE_STATES, to: 'member', auditAction: 'member_added' },
  addModerator: { from: JOINABLE_STATES, to: 'moderator', auditAction: 'group_moderator_assigned' },
  addAdmin: { from: JOINABLE_STATES, to: 'admin', auditAction: 'group_admin_assigned' },
  remove: { from: ACTIVE_STATES, to: 'none', auditAction: 'member_removed' },
  ban: { from: [...JOINABLE_STATES, ...ACTIVE_STATES], to: 'banned', auditAction: 'member_banned' },
  unban: { from: ['banned'], to: 'none', auditAction: 'member_unbanned' },
  promote: { from: ['member', 'moderator'], to: 'admin', auditAction: 'group_admin_assigned' },
  assignModerator: {
    from: ['member', 'admin'],
    to: 'moderator',
    auditAction: 'group_moderator_assigned',
  },
  demote: [
    { from: ['admin'], to: 'member', auditAction: 'group_admin_removed' },
    { from: ['moderator'], to: 'member', auditAction: 'group_moderator_removed' },
  ],
  appointAdmin: {
    from: ['member', 'moderator'],
    to: 'admin',
    auditAction: 'group_admin_appointed',
  },
  transferAdminRole: { from: ACTIVE_STATES, to: 'admin', auditAction: 'group_admin_transferred' },
  assignFirstAdmin: { from: ['none'], to: 'admin', auditAction: 'group_admin_assigned' },
  assignSuccessor: {
    from: [...JOINABLE_STATES, 'banned', 'member', 'moderator'],
    to: 'admin',
    auditAction: 'group_successor_assigned',
  },
};

export function getMembershipState(membership: GroupMembership | null): MembershipState {
  if (membership === null) return 'none';
  return membership.status === 'active' ? membership.role : membership.status;
}

export function isActiveMembershipState(state: MembershipState): state is GroupRole {
  return ACTIVE_STATES.includes(state);
}

export function getRequiredRole(action: GroupAdminAction): GroupRole {
  return MODERATOR_ACTIONS.includes(action) ? 'moderator' : 'admin';
}

/** Returns null if `action` does not apply to `state`, which makes every action idempotent. */
export function getMembershipTransition(
  state: MembershipState,
  action: MembershipAction,
): Omit<MembershipTransition, 'from'> | null {
  const transition = [TRANSITIONS[action]].flat().find(({ from }) => from.includes(state));
  return transition ? { to: transition.to, auditAction: transition.auditAction } : null;
}
