import type { Cursor } from '@clubroom/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { throttle } from 'es-toolkit/function/throttle';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ConversationRow } from '../rows/ConversationRow';

/** A message counts as seen once the list has had this long to settle on it. */
const SEEN_DELAY_MS = 300;
/** The top of a row down to the end of its first line. */
const MIN_VISIBLE_HEIGHT = 32;

/**
 * Passes the newest stored message on screen to `onMessageSeen`, only while `isVisible`. Returns
 * the function to call when the viewport changes.
 */
export function useSeenMessageReport(
  listRef: RefObject<FlashListRef<ConversationRow> | null>,
  isVisible: boolean,
  onMessageSeen: (cursor: Cursor) => void,
): () => void {
  const scheduleReportRef = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (!isVisible) return undefined;
    const reportSeenMessage = (): void => {
      const list = listRef.current;
      if (!list) return;
      const maxRowTop =
        list.getAbsoluteLastScrollOffset() + list.getWindowSize().height - MIN_VISIBLE_HEIGHT;
      const row = list.props.data
        ?.slice(0, list.computeVisibleIndices().endIndex + 1)
        .findLast(
          (candidate, index) =>
            candidate.type === 'message' &&
            candidate.isStored &&
            (list.getLayout(index)?.y ?? Infinity) <= maxRowTop,
        );
      if (row?.type === 'message')
        onMessageSeen({ id: row.message.id, createdAt: row.message.createdAt });
    };
    const scheduleReport = throttle(reportSeenMessage, SEEN_DELAY_MS, { edges: ['trailing'] });
    scheduleReportRef.current = scheduleReport;
    scheduleReport();
    return () => {
      scheduleReport.cancel();
      scheduleReportRef.current = null;
    };
  }, [listRef, isVisible, onMessageSeen]);

  return useCallback(() => scheduleReportRef.current?.(), []);
}
