import { isCursorAfter, type Cursor } from '@clubroom/domain';
import { throttle } from 'es-toolkit/function/throttle';
import { useCallback, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { MessageListRef } from './listPosition';
import type { ScrollTarget } from './useMessageWindow';

/** A message counts as seen once the list has had this long to settle on it. */
const SEEN_DELAY_MS = 300;
/** The top of a row down to the end of its first line. */
const MIN_VISIBLE_HEIGHT = 32;

interface SeenReportOptions {
  listRef: RefObject<MessageListRef | null>;
  isVisible: boolean;
  /** Each new target is a jump, which may skip unread messages. */
  target: ScrollTarget | null;
  firstUnread: Cursor | null;
  hasOlderUnread: boolean;
  onMessageSeen: (cursor: Cursor) => void;
}

/** The messages that the viewport has passed since the jump to `target`. */
interface ShownRange {
  target: ScrollTarget | null;
  newest: Cursor | null;
  /** True if no unread message precedes the range. */
  isContiguous: boolean;
}

/** Returns the stored messages in the viewport, oldest first. */
function listVisibleMessages(list: MessageListRef): Cursor[] {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const maxRowTop =
    list.getAbsoluteLastScrollOffset() + list.getWindowSize().height - MIN_VISIBLE_HEIGHT;
  return (list.props.data ?? []).slice(startIndex, endIndex + 1).flatMap((row, offset) => {
    const rowTop = list.getLayout(startIndex + offset)?.y ?? Infinity;
    return row.type === 'message' && row.isStored && rowTop <= maxRowTop ? [row.message] : [];
  });
}

/**
 * Passes the newest message that was shown to `onMessageSeen`, only while `isVisible` and only if
 * every earlier unread one was shown too. Returns the function to call when the viewport changes.
 */
export function useSeenMessageReport({
  listRef,
  isVisible,
  target,
  firstUnread,
  hasOlderUnread,
  onMessageSeen,
}: SeenReportOptions): () => void {
  const scheduleReportRef = useRef<(() => void) | null>(null);
  // Without a target, the list opens at the first unread message.
  const rangeRef = useRef<ShownRange>({ target, newest: null, isContiguous: target === null });

  const reportSeenMessage = useEffectEvent(() => {
    const messages = listRef.current ? listVisibleMessages(listRef.current) : [];
    const [oldest, newest] = [messages[0], messages.at(-1)];
    if (!oldest || !newest) return;
    if (rangeRef.current.target !== target)
      rangeRef.current = { target, newest: null, isContiguous: false };
    const range = rangeRef.current;
    if (!range.newest || isCursorAfter(newest, range.newest)) range.newest = newest;
    range.isContiguous ||= firstUnread === null || !isCursorAfter(oldest, firstUnread);
    range.isContiguous &&= !hasOlderUnread;
    if (range.isContiguous)
      onMessageSeen({ id: range.newest.id, createdAt: range.newest.createdAt });
  });

  // A new `target` restarts the delay, so that no report sees the viewport from before the jump.
  useEffect(() => {
    if (!isVisible) return undefined;
    const scheduleReport = throttle(() => reportSeenMessage(), SEEN_DELAY_MS, {
      edges: ['trailing'],
    });
    scheduleReportRef.current = scheduleReport;
    scheduleReport();
    return () => {
      scheduleReport.cancel();
      scheduleReportRef.current = null;
    };
  }, [isVisible, target]);

  return useCallback(() => scheduleReportRef.current?.(), []);
}
