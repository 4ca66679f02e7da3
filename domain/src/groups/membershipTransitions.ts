import { z } from 'zod';
import type { AuditAction } from './auditEntry';
import type { GroupMembership } from './membership';

/** A membership's `status` and `role` as one value. `none` has no document. */
export type MembershipState = 'none' | 'pending' | 'declined' | 'banned' | 'member' | 'admin';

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
  'demote',
]);

export type GroupAdminAction = z.infer<typeof groupAdminActionSchema>;
type SelfAction = 'join' | 'request' | 'withdraw' | 'leave';
type ServerAction = 'assignFirstAdmin' | 'assignSuccessor';
export type MembershipAction = GroupAdminAction | SelfAction | ServerAction;

const JOINABLE_STATES: MembershipState[] = ['none', 'pending', 'declined'];
const ACTIVE_STATES: MembershipState[] = ['member', 'admin'];

const TRANSITIONS: Record<MembershipAction, MembershipTransition> = {
  join: { from: JOINABLE_STATES, to: 'member', auditAction: 'member_joined' },
  request: { from: ['none', 'declined'], to: 'pending', auditAction: 'request_sent' },
  withdraw: { from: ['pending'], to: 'none', auditAction: 'request_withdrawn' },
  leave: { from: ACTIVE_STATES, to: 'none', auditAction: 'member_left' },
  approve: { from: ['pending'], to: 'member', auditAction: 'request_approved' },
  decline: { from: ['pending'], to: 'declined', auditAction: 'request_declined' },
  add: { from: JOINABLE_STATES, to: 'member', auditAction: 'member_added' },
  remove: { from: ACTIVE_STATES, to: 'none', auditAction: 'member_removed' },
  ban: { from: [...JOINABLE_STATES, ...ACTIVE_STATES], to: 'banned', auditAction: 'member_banned' },
  unban: { from: ['banned'], to: 'none', auditAction: 'member_unbanned' },
  promote: { from: ['member'], to: 'admin', auditAction: 'group_admin_assigned' },
  demote: { from: ['admin'], to: 'member', auditAction: 'group_admin_removed' },
  assignFirstAdmin: { from: ['none'], to: 'admin', auditAction: 'group_admin_assigned' },
  assignSuccessor: {
    from: [...JOINABLE_STATES, 'banned', 'member'],
    to: 'admin',
    auditAction: 'group_successor_assigned',
  },
};

export function getMembershipState(membership: GroupMembership | null): MembershipState {
  if (membership === null) return 'none';
  return membership.status === 'active' ? membership.role : membership.status;
}

export function isActiveMembershipState(state: MembershipState): state is 'member' | 'admin' {
  return ACTIVE_STATES.includes(state);
}

/** Returns null if `action` does not apply to `state`, which makes every action idempotent. */
export function getMembershipTransition(
  state: MembershipState,
  action: MembershipAction,
): Omit<MembershipTransition, 'from'> | null {
  const { from, ...transition } = TRANSITIONS[action];
  return from.includes(state) ? transition : null;
}
