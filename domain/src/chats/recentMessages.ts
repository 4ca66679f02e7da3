import { isCursorAfter, type Cursor } from '../cursor';
import type { Channel, RecentMessage } from './channel';

/** Every participant downloads the list with each message, so it is short. */
export const MAX_RECENT_MESSAGE_COUNT = 15;
/** Sorts before every UUID. */
const MIN_MESSAGE_ID = '0';

/** Returns the cursor that leaves every message created at or after `joinedAt` unread. */
export function getJoinCursor(joinedAt: number): Cursor {
  return { createdAt: joinedAt, id: MIN_MESSAGE_ID };
}

/** Returns true if `recentMessages` holds every undeleted message after `start`. */
export function hasAllMessagesAfter(
  { recentMessages, previewCutoff }: Channel,
  start: Cursor | null,
): boolean {
  if (recentMessages === undefined) return false;
  const boundary =
    recentMessages[MAX_RECENT_MESSAGE_COUNT - 1] ??
    (previewCutoff && getJoinCursor(previewCutoff.startAt));
  return !boundary || !isCursorAfter(boundary, start);
}

/** Returns the messages after `start` that the channel names, without those of `memberId`. */
export function listReceivedMessages(
  { recentMessages, lastMessage }: Channel,
  memberId: string,
  start: Cursor | null,
): RecentMessage[] {
  return (recentMessages ?? (lastMessage ? [lastMessage] : [])).filter(
    (message) => message.senderId !== memberId && isCursorAfter(message, start),
  );
}

/** Returns false if `channel` shows that only `memberId` wrote after `start`, up to `end`. */
export function mayHaveReceivedMessages(
  channel: Channel,
  memberId: string,
  { start, end }: { start: Cursor | null; end: Cursor },
): boolean {
  return (
    isCursorAfter(end, start) &&
    (!hasAllMessagesAfter(channel, start) ||
      listReceivedMessages(channel, memberId, start).some(
        (message) => !isCursorAfter(message, end),
      ))
  );
}
