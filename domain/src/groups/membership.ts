import { z } from 'zod';
import { DAY_MS, timestampSchema } from '../time';
import { isGroupArchived, type Group } from './group';

export const REQUEST_COOLDOWN_DAYS = 7;

export const groupRoleSchema = z.enum(['member', 'moderator', 'admin']);

export const groupMembershipSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  memberId: z.string(),
  role: groupRoleSchema,
  /** Of an admin or a moderator, such as "Chair". */
  title: z.string().nullish(),
  status: z.enum(['pending', 'active', 'declined', 'banned']),
  /** When `status` last changed: the time of joining, or of the request, decline or ban. */
  joinedAt: timestampSchema,
  /** The start of the request cooldown. Null if archiving the group declined the request. */
  declinedAt: timestampSchema.nullable(),
  // Only a pending request has the next three, because the group's readers see an active membership.
  requestNote: z.string().nullable(),
  answers: z.array(z.object({ question: z.string(), answer: z.string() })).optional(),
  hasAcceptedRules: z.boolean().optional(),
  declineReason: z.string().optional(),
  banReason: z.string().optional(),
});

export type GroupRole = z.infer<typeof groupRoleSchema>;
export type LeaderRole = Exclude<GroupRole, 'member'>;
export type GroupMembership = z.infer<typeof groupMembershipSchema>;

/** The roles that run a group, highest first. */
export const LEADER_ROLES: LeaderRole[] = ['admin', 'moderator'];

/** Returns when a declined member may request again (epoch ms), or null if they may at `nowMs`. */
export function getRequestCooldownEnd(
  membership: GroupMembership | null,
  nowMs: number,
): number | null {
  if (membership?.status !== 'declined' || membership.declinedAt === null) return null;
  const cooldownEndMs = membership.declinedAt + REQUEST_COOLDOWN_DAYS * DAY_MS;
  return cooldownEndMs > nowMs ? cooldownEndMs : null;
}

export type JoinOption =
  | { type: 'join' | 'request' | 'pending' | 'admitted' | 'archived' }
  | { type: 'banned'; banReason?: string }
  | { type: 'cooldown'; endsAt: number; declineReason?: string };

/** Returns the join option of a non-member with `membership` at `nowMs`. */
export function getJoinOption(
  group: Pick<Group, 'visibility' | 'archivedAt'>,
  membership: GroupMembership | null,
  nowMs: number,
): JoinOption {
  if (membership?.status === 'banned') return { type: 'banned', banReason: membership.banReason };
  if (isGroupArchived(group)) return { type: 'archived' };
  if (group.visibility === 'public') return { type: 'join' };
  if (membership?.status === 'pending') return { type: 'pending' };
  // An approval can reach the device before the account that lists the group.
  if (membership?.status === 'active') return { type: 'admitted' };
  const endsAt = getRequestCooldownEnd(membership, nowMs);
  if (endsAt === null) return { type: 'request' };
  return { type: 'cooldown', endsAt, declineReason: membership?.declineReason };
}
