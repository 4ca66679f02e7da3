import { z } from 'zod';
import { MAX_MEMBER_COUNT } from '../limits';
import { timestampSchema } from '../time';
import { groupSchema } from './group';

/** The usable invitations of one group. */
export const MAX_GROUP_INVITATION_COUNT = 20;
const MAX_LIFETIME_DAYS = 365;

export const groupInvitationSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  /** A random UUID, and the last segment of the link. */
  secret: z.string(),
  createdBy: z.string(),
  createdAt: timestampSchema,
  /** The last allowed use sets it to that time, so one range filter selects the usable invitations. */
  expiresAt: timestampSchema,
  /** Null is unlimited. */
  maxUseCount: z.number().nullable(),
  useCount: z.number(),
});

export const groupInvitationOptionsSchema = z.object({
  lifetimeDays: z.int().min(1).max(MAX_LIFETIME_DAYS),
  maxUseCount: z.int().min(1).max(MAX_MEMBER_COUNT).nullable(),
});

/** What a usable invitation discloses, also about a hidden group. */
export const groupPreviewSchema = groupSchema.pick({
  id: true,
  name: true,
  description: true,
  visibility: true,
  cover: true,
  memberCount: true,
  rules: true,
});

export type GroupInvitation = z.infer<typeof groupInvitationSchema>;
export type GroupInvitationOptions = z.infer<typeof groupInvitationOptionsSchema>;
export type GroupPreview = z.infer<typeof groupPreviewSchema>;

export function isGroupInvitationUsable(
  { expiresAt, useCount, maxUseCount }: GroupInvitation,
  nowMs: number,
): boolean {
  return nowMs < expiresAt && useCount < (maxUseCount ?? Infinity);
}
