import { z } from 'zod';
import { endReasonSchema } from '../admin/membershipTerm';
import { groupPauseSchema, sanctionNoticeSchema } from '../moderation/sanction';
import { timestampSchema } from '../time';

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  status: z.enum(['onboarding', 'active', 'suspended']),
  /** Set if `status` is `suspended` only because the membership has ended. */
  endReason: endReasonSchema.nullable().default(null),
  /** When an admin last moved the account to another address, which may be the admin's own. */
  movedAt: timestampSchema.nullable().default(null),
  isOrganizationAdmin: z.boolean(),
  groupIds: z.array(z.string()),
  adminGroupIds: z.array(z.string()),
  moderatorGroupIds: z.array(z.string()).default([]),
  /** By group id, the `joinedAt` of the active membership. */
  groupJoinTimes: z.record(z.string(), timestampSchema).default({}),
  /** The default of each group's `postsReadAt`: the migration from 1.0.0, which stored none. */
  initialPostsReadAt: timestampSchema.optional(),
  /**
   * By channel id, the earliest `createdAt` of a readable message. A group without an entry has no
   * limit. For a multi-person chat, the entry is what makes the member a participant.
   */
  chatHistoryStarts: z.record(z.string(), timestampSchema).default({}),
  termsAcceptedAt: timestampSchema.nullable(),
  /** Rules and callables refuse a session that started at or before this time. */
  sessionsValidAfter: timestampSchema.nullable().default(null),
  /** Until then, the rules deny new and edited posts, comments, messages and reactions. */
  writingPausedUntil: timestampSchema.nullable().default(null),
  /** By group id, a moderator's pause of the member's writing. It outlasts leaving the group. */
  groupPauses: z.record(z.string(), groupPauseSchema).default({}),
  /** The sanctions that the member has not acknowledged, oldest first. */
  sanctionNotices: z.array(sanctionNoticeSchema).default([]),
  /** By collection id, when a document that the member's devices replicate was last hard-deleted. */
  deletionTimes: z.record(z.string(), timestampSchema).default({}),
});

export type Account = z.infer<typeof accountSchema>;

/** Distinguishes an admin's suspension from the end of a membership. */
export function isSanctioned({
  status,
  endReason,
}: Pick<Account, 'status' | 'endReason'>): boolean {
  return status === 'suspended' && endReason === null;
}
