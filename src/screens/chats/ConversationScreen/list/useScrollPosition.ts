import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffectEvent, useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useTheme } from '../../../../theme';
import type { ConversationRow } from '../rows/ConversationRow';
import type { ScrollTarget } from './useMessageWindow';

type MessageListRef = FlashListRef<ConversationRow>;

interface ScrollOptions {
  listRef: RefObject<MessageListRef | null>;
  rows: readonly ConversationRow[];
  target: ScrollTarget | null;
  /** The key of the unread divider, whether or not its row is loaded. */
  dividerKey: string | null;
  hasNewer: boolean;
  isVisible: boolean;
  onScrolledUpChange: (isScrolledUp: boolean) => void;
  onViewportChange: () => void;
}

function findRowIndex(
  rows: readonly ConversationRow[] | null | undefined,
  key: string | null | undefined,
): number | undefined {
  const index = key ? rows?.findIndex((row) => row.key === key) : undefined;
  return index === -1 ? undefined : index;
}

function getDistanceToEnd(list: MessageListRef): number {
  const viewportEnd = list.getAbsoluteLastScrollOffset() + list.getWindowSize().height;
  return list.getChildContainerDimensions().height - viewportEnd;
}

async function scrollToRow(list: MessageListRef, key: string, viewOffset: number): Promise<void> {
  const index = findRowIndex(list.props.data, key);
  if (index === undefined) return;
  await list.scrollToIndex({ index, viewOffset, animated: false });
  // FlashList does not hold its position during `scrollToIndex`, when an older page may arrive.
  if (findRowIndex(list.props.data, key) !== index) await scrollToRow(list, key, viewOffset);
}

/**
 * Returns the list props that open it at the target or the unread divider, scroll it to later ones,
 * and keep it at its end for as long as the member stays there.
 */
export function useScrollPosition({
  listRef,
  rows,
  target,
  dividerKey,
  hasNewer,
  isVisible,
  onScrolledUpChange,
  onViewportChange,
}: ScrollOptions): Partial<FlashListProps<ConversationRow>> {
  const { sizes, spacing } = useTheme();
  const endThreshold = spacing.xl;
  // Leaves part of the previous row in view, as context.
  const viewOffset = -sizes.row;

  const [initialKey] = useState(target ? target.messageId : dividerKey);
  const initialScrollIndex = findRowIndex(rows, initialKey);
  const stateRef = useRef({
    isFollowing: initialScrollIndex === undefined,
    isVisible,
    offset: 0,
    viewportHeight: 0,
    contentHeight: 0,
    handledTarget: initialScrollIndex === undefined ? null : target,
    handledDividerKey: dividerKey,
  });

  const { followEnd, ...handlers } = useMemo(() => {
    const followEnd = (): void => {
      const { isFollowing, isVisible } = stateRef.current;
      // FlashList's own `scrollToEnd` waits for a timer, which would show the old position first.
      if (isFollowing && isVisible)
        listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    };
    return {
      followEnd,
      initialScrollIndexParams: { viewOffset },
      onLayout: followEnd,
      onContentSizeChange: (_width: number, height: number) => {
        if (!stateRef.current.isVisible) return;
        // A list that fits its viewport is at its end without any scroll event.
        const viewportHeight = listRef.current?.getWindowSize().height ?? 0;
        if (viewportHeight > 0 && height - viewportHeight <= endThreshold)
          stateRef.current.isFollowing = true;
        followEnd();
      },
      onCommitLayoutEffect: () => {
        const contentHeight = listRef.current?.getChildContainerDimensions().height ?? 0;
        if (contentHeight !== stateRef.current.contentHeight) followEnd();
        stateRef.current.contentHeight = contentHeight;
        onViewportChange();
      },
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
        const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
        const state = stateRef.current;
        if (!state.isVisible) return;
        const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
        // Growing content also increases the distance, and a resize also decreases the offset.
        const isResized =
          state.viewportHeight > 0 && state.viewportHeight !== layoutMeasurement.height;
        const hasScrolledUp = !isResized && contentOffset.y < state.offset;
        state.isFollowing = distanceToEnd <= endThreshold || (state.isFollowing && !hasScrolledUp);
        state.offset = contentOffset.y;
        state.viewportHeight = layoutMeasurement.height;
        onScrolledUpChange(!state.isFollowing);
        onViewportChange();
      },
    };
  }, [listRef, endThreshold, viewOffset, onScrolledUpChange, onViewportChange]);

  const applyScrollRequests = useEffectEvent(() => {
    const list = listRef.current;
    const state = stateRef.current;
    state.isVisible = isVisible;
    if (!list || !isVisible) return;

    const showRow = (key: string): void => {
      state.isFollowing = false;
      void scrollToRow(list, key, viewOffset).then(() => {
        // A list that was already at its end sends no scroll event.
        state.isFollowing ||= getDistanceToEnd(list) <= endThreshold;
      });
    };
    if (target && target !== state.handledTarget) {
      if (target.messageId === null) state.isFollowing = true;
      else if (findRowIndex(rows, target.messageId) === undefined) return;
      else showRow(target.messageId);
      state.handledTarget = target;
    } else if (dividerKey && dividerKey !== state.handledDividerKey && state.isFollowing) {
      showRow(dividerKey);
    }
    state.handledDividerKey = dividerKey;
    if (hasNewer) state.isFollowing = false;
    followEnd();
  });
  useLayoutEffect(() => applyScrollRequests(), [rows, target, isVisible]);

  return { ...handlers, initialScrollIndex };
}
