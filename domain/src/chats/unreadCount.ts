import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';
import { compareCursors, type Cursor } from '../cursor';
import type { Channel } from './channel';

/** Counting stops here; the app shows "99+". */
export const MAX_UNREAD_COUNT = 100;
/** Sorts before every UUID. */
const MIN_MESSAGE_ID = '0';

const cursorSchema = z.object({ createdAt: z.number(), id: z.string() });

const unreadRangeSchema = z.object({
  /** Exclusive. Null if the member has read nothing. */
  start: cursorSchema.nullable(),
  /** Inclusive. */
  end: cursorSchema,
  /** Changes with every deletion, so that one inside the range invalidates its count. */
  channelUpdatedAt: z.number(),
});

const countedRangeSchema = z.object({
  range: unreadRangeSchema,
  count: z.number(),
  /** True if a message in the range mentions the member. */
  hasMention: z.boolean().optional(),
});

/** One device's read state. Its records are keyed by channel id. */
export const readStateSchema = z.object({
  localCursors: z.record(z.string(), cursorSchema),
  countedRanges: z.record(z.string(), countedRangeSchema),
  /** No direct channel with an earlier `updatedAt` has unread messages. */
  unreadSince: z.number().default(0),
});

export type UnreadRange = z.infer<typeof unreadRangeSchema>;
export type CountedRange = z.infer<typeof countedRangeSchema>;
export type ReadState = z.infer<typeof readStateSchema>;

/** Returns true if `cursor` is later than `otherCursor`. Null precedes every cursor. */
export function isCursorAfter(cursor: Cursor, otherCursor: Cursor | null): boolean {
  return otherCursor === null || compareCursors(cursor, otherCursor) > 0;
}

/** Returns the cursor that leaves every message created at or after `joinedAt` unread. */
export function getJoinCursor(joinedAt: number): Cursor {
  return { createdAt: joinedAt, id: MIN_MESSAGE_ID };
}

/** Returns the range of messages after `readCursor`, or null if `channel` has none. */
export function getUnreadRange(
  { lastMessage, updatedAt }: Channel,
  readCursor: Cursor | null,
): UnreadRange | null {
  if (lastMessage === null || !isCursorAfter(lastMessage, readCursor)) return null;
  const end = { createdAt: lastMessage.createdAt, id: lastMessage.id };
  return { start: readCursor, end, channelUpdatedAt: updatedAt };
}

/**
 * Returns the number of unread messages in `range`. Until the server has counted that exact range,
 * it extrapolates from `counted`, so that the badge changes together with the preview.
 */
export function getUnreadCount(
  range: UnreadRange | null,
  counted: CountedRange | undefined,
  isLastMessageOwn: boolean,
): number {
  if (range === null) return 0;
  if (counted && isEqual(counted.range, range)) return counted.count;
  const lastMessageCount = isLastMessageOwn ? 0 : 1;
  if (!counted || !isCursorAfter(counted.range.end, range.start)) return lastMessageCount;
  const newCount = isCursorAfter(range.end, counted.range.end) ? lastMessageCount : 0;
  return Math.min(counted.count + newCount, MAX_UNREAD_COUNT);
}

/** Like the count, the mark outlasts newer messages until the server has checked `range`. */
export function hasUnreadMention(
  range: UnreadRange | null,
  counted: CountedRange | undefined,
): boolean {
  return (
    range !== null && counted?.hasMention === true && isCursorAfter(counted.range.end, range.start)
  );
}
