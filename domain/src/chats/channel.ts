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

const recentMessageSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  createdAt: timestampSchema,
  mentionIds: z.array(z.string()).optional(),
});

/** The latest history start of any participant, and a member who joined with it. */
const previewCutoffSchema = z.object({ startAt: timestampSchema, memberId: z.string() });

export const channelSchema = z.object({
  id: z.string(),
  /** `direct` has two members, `multi` the members whom its participants add, `group` a group's. */
  kind: z.enum(['direct', 'multi', 'group']),
  /**
   * Null for a group's channel. In a multi-person chat, in order of joining. A direct chat omits a
   * moved account until the next message.
   */
  memberIds: z.array(z.string()).nullable(),
  groupId: z.string().nullable(),
  lastMessage: lastMessageSchema.nullable(),
  /** The newest undeleted messages from `previewCutoff` on, newest first. Absent means unknown. */
  recentMessages: z.array(recentMessageSchema).optional(),
  /** The commit time of the latest message write that was not an append, such as a deletion. */
  revisedAt: timestampSchema.optional(),
  previewCutoff: previewCutoffSchema.optional(),
  /** The most recently pinned first. */
  pins: z.array(pinSchema).optional(),
  updatedAt: timestampSchema,

  // Multi-person chats only
  name: z.string().nullish(),
  /** The member who set `name`. */
  namedBy: z.string().nullish(),
  createdAt: timestampSchema.optional(),
  /** Set when the last participant leaves. */
  closedAt: timestampSchema.optional(),
});

export type LastMessage = z.infer<typeof lastMessageSchema>;
export type RecentMessage = z.infer<typeof recentMessageSchema>;
export type PreviewCutoff = z.infer<typeof previewCutoffSchema>;
export type Channel = z.infer<typeof channelSchema>;
type ChannelKind = Channel['kind'];

const MULTI_CHANNEL_PREFIX = 'mp_';

export function getChannelKind(channelId: string): ChannelKind {
  if (channelId.startsWith('dm_')) return 'direct';
  return channelId.startsWith(MULTI_CHANNEL_PREFIX) ? 'multi' : 'group';
}

/** Returns null unless `channelId` is the chat of a group. */
export function getChannelGroupId(channelId: string): string | null {
  return getChannelKind(channelId) === 'group' ? channelId : null;
}

export function getMultiChannelId(uuid: string): string {
  return MULTI_CHANNEL_PREFIX + uuid;
}

export function getDirectChannelId(memberId: string, otherMemberId: string): string {
  return ['dm', ...[memberId, otherMemberId].sort()].join('_');
}

/** Returns the two participants of a direct `channelId`, or null for any other kind. */
export function getDirectMemberIds(channelId: string): string[] | null {
  return getChannelKind(channelId) === 'direct' ? channelId.split('_').slice(1) : null;
}

/** Returns the participant other than `memberId`, or null unless `channelId` is direct. */
export function getOtherMemberId(channelId: string, memberId: string): string | null {
  return getDirectMemberIds(channelId)?.find((id) => id !== memberId) ?? null;
}

/** Mirrors `isParticipant` in firestore.rules. */
export function isChannelParticipant(
  account: Pick<Account, 'id' | 'groupIds' | 'chatHistoryStarts'>,
  channelId: string,
): boolean {
  switch (getChannelKind(channelId)) {
    case 'direct':
      return getDirectMemberIds(channelId)?.includes(account.id) === true;
    case 'multi':
      return channelId in account.chatHistoryStarts;
    case 'group':
      return account.groupIds.includes(channelId);
  }
}

export function listMultiChannelIds(account: Pick<Account, 'chatHistoryStarts'>): string[] {
  return Object.keys(account.chatHistoryStarts).filter((id) => getChannelKind(id) === 'multi');
}
