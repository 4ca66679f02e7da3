import { z } from 'zod';
import { HOUR_MS, timestampSchema, WEEK_MS } from '../time';

export const MUTED_FOREVER = Date.UTC(9999, 0, 1);
export const MUTE_DURATIONS = ['oneHour', 'eightHours', 'oneWeek', 'forever'] as const;

export type MuteDuration = (typeof MUTE_DURATIONS)[number];

export const MUTE_DURATION_MS: Record<MuteDuration, number> = {
  oneHour: HOUR_MS,
  eightHours: 8 * HOUR_MS,
  oneWeek: WEEK_MS,
  forever: Infinity,
};

/** Writes merge single fields, so a field that was never written is absent. */
export const chatPrefSchema = z.object({
  memberId: z.string(),
  channelId: z.string(),
  archived: z.boolean().default(false),
  archivedAt: timestampSchema.nullable().default(null),
  mutedUntil: timestampSchema.nullable().default(null),
  /** Advances only with `mutedUntil`, so that a push finds the changed mutes of its group. */
  muteChangedAt: timestampSchema.optional(),
  isPinned: z.boolean().default(false),
  /** Shows the chat as unread without moving `lastReadCursor`, and so without changing a receipt. */
  isMarkedUnread: z.boolean().default(false),
  lastReadCursor: z
    .object({ createdAt: timestampSchema, messageId: z.string() })
    .nullable()
    .default(null),
  /** For a group's chat: `createdAt` of the newest post that the member saw on the group's page. */
  postsReadAt: timestampSchema.optional(),
  updatedAt: timestampSchema.default(0),
});

export type ChatPref = z.infer<typeof chatPrefSchema>;

export function getMutedUntil(duration: MuteDuration, nowMs: number): number {
  return Math.min(nowMs + MUTE_DURATION_MS[duration], MUTED_FOREVER);
}

/** `mutedUntil` is the exclusive end of the mute, in epoch ms. */
export function isChannelMuted(mutedUntil: number | null, nowMs: number): boolean {
  return mutedUntil !== null && mutedUntil > nowMs;
}
