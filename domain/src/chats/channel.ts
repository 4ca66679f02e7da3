import { z } from 'zod';
import type { Account } from '../auth/account';
import { attachmentSchema } from '../media/attachment';
import { pinSchema } from '../messages/pin';
import { timestampSchema } from '../time';

/** A summary of the newest undeleted message. `attachment` is its first attachment. */
const lastMessageSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  text: z.string(),
  attachment: attachmentSchema.pick({ kind: true, fileName: true }).nullable(),
  createdAt: timestampSchema,
  /** Replaces the summary of a message before `previewCutoff`. `senderId` is who joined. */
  isJoinNotice: z.literal(true).optional(),
});

/** The latest history start of any participant, and a member who joined with it. */
const previewCutoffSchema = z.object({ startAt: timestampSchema, memberId: z.string() });

export const channelSchema = z.object({
  id: z.string(),
  kind: z.enum(['direct', 'group']),
  memberIds: z.array(z.string()).nullable(),
  groupId: z.string().nullable(),
  lastMessage: lastMessageSchema.nullable(),
  previewCutoff: previewCutoffSchema.optional(),
  /** The most recently pinned first. */
  pins: z.array(pinSchema).optional(),
  updatedAt: timestampSchema,
});

export type LastMessage = z.infer<typeof lastMessageSchema>;
export type PreviewCutoff = z.infer<typeof previewCutoffSchema>;
export type Channel = z.infer<typeof channelSchema>;

export function getDirectChannelId(memberId: string, otherMemberId: string): string {
  return ['dm', ...[memberId, otherMemberId].sort()].join('_');
}

/** Returns the two participants of a direct `channelId`, or null for a group's channel. */
export function getDirectMemberIds(channelId: string): string[] | null {
  return channelId.startsWith('dm_') ? channelId.split('_').slice(1) : null;
}

/** Returns the participant other than `memberId`, or null for a group's channel. */
export function getOtherMemberId(channelId: string, memberId: string): string | null {
  return getDirectMemberIds(channelId)?.find((id) => id !== memberId) ?? null;
}

/** Returns false for the channel of a group that is not among `groupIds`. */
export function isChannelAccessible(channelId: string, groupIds: readonly string[]): boolean {
  return getDirectMemberIds(channelId) !== null || groupIds.includes(channelId);
}

export function isChannelParticipant(account: Account, channelId: string): boolean {
  return (
    getDirectMemberIds(channelId)?.includes(account.id) ?? account.groupIds.includes(channelId)
  );
}
