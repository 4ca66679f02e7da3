import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';
import { isCursorAfter, type Cursor } from '../cursor';
import { EVERYONE_MENTION_ID } from '../mentions';
import type { Channel } from './channel';
import { hasAllMessagesAfter, listReceivedMessages } from './recentMessages';

/** Counting stops here; the app shows "99+". */
export const MAX_UNREAD_COUNT = 100;

const cursorSchema = z.object({ createdAt: z.number(), id: z.string() });

const unreadRangeSchema = z.object({
  /** Exclusive. Null if the member has read nothing. */
  start: cursorSchema.nullable(),
  /** Inclusive. */
  end: cursorSchema,
  /** Changes with every edit and deletion, so that one inside the range invalidates its count. */
  revisedAt: z.number().default(0),
});

const countedRangeSchema = z.object({
  range: unreadRangeSchema,
  count: z.number(),
  /** True if a message in the range mentions the member. */
  hasMention: z.boolean().default(false),
});

/** One device's read state. Its records are keyed by channel id. */
export const readStateSchema = z.object({
  localCursors: z.record(z.string(), cursorSchema),
  countedRanges: z.record(z.string(), countedRangeSchema),
  /** The latest `readAt` that the server has accepted from this device. */
  receiptTimes: z.record(z.string(), z.number()).default({}),
});

export type UnreadRange = z.infer<typeof unreadRangeSchema>;
export type CountedRange = z.infer<typeof countedRangeSchema>;
export type ReadState = z.infer<typeof readStateSchema>;
export type UnreadEstimate = CountedRange & { isExact: boolean };

/** Returns the range of messages after `readCursor`, or null if `channel` has none. */
export function getUnreadRange(
  { lastMessage, revisedAt, updatedAt }: Channel,
  readCursor: Cursor | null,
): UnreadRange | null {
  if (lastMessage === null || !isCursorAfter(lastMessage, readCursor)) return null;
  const end = { createdAt: lastMessage.createdAt, id: lastMessage.id };
  return { start: readCursor, end, revisedAt: revisedAt ?? updatedAt };
}

/** Returns true if `range` is `countedRange` followed only by messages that `channel` names. */
function isExtension(channel: Channel, range: UnreadRange, countedRange: UnreadRange): boolean {
  return (
    isEqual({ ...range, end: countedRange.end }, countedRange) &&
    (isEqual(range.end, countedRange.end) || hasAllMessagesAfter(channel, countedRange.end))
  );
}

/**
 * Counts `range` from the channel's recent messages, added to `counted` if they do not reach back to
 * its start. Only a result that is not exact needs a query.
 */
export function estimateUnreadCount(
  channel: Channel,
  memberId: string,
  range: UnreadRange,
  counted: CountedRange | undefined,
): UnreadEstimate {
  const isComplete = hasAllMessagesAfter(channel, range.start);
  const base =
    !isComplete && counted && isCursorAfter(counted.range.end, range.start) ? counted : undefined;
  const messages = listReceivedMessages(channel, memberId, base?.range.end ?? range.start);
  const mentionIds = new Set(messages.flatMap((message) => message.mentionIds ?? []));
  return {
    range,
    count: Math.min((base?.count ?? 0) + messages.length, MAX_UNREAD_COUNT),
    hasMention:
      base?.hasMention === true || mentionIds.has(memberId) || mentionIds.has(EVERYONE_MENTION_ID),
    isExact: isComplete || (base !== undefined && isExtension(channel, range, base.range)),
  };
}
