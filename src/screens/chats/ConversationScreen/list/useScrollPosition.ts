import type { FlashListProps } from '@shopify/flash-list';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffectEvent, useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useTheme } from '../../../../theme';
import type { ConversationRow } from '../rows/ConversationRow';
import { findRowIndex, getDistanceToEnd, scrollToRow, type MessageListRef } from './listPosition';
import type { ScrollTarget } from './useMessageWindow';

const EMPTY_SIZE = { width: 0, height: 0 };

interface ScrollOptions {
  listRef: RefObject<MessageListRef | null>;
  rows: readonly ConversationRow[];
  target: ScrollTarget | null;
  /** The key of the unread divider, whether or not its row is loaded. */
  dividerKey: string | null;
  hasNewer: boolean;
  isVisible: boolean;
  /** Defers every scroll but that to a new `target`, until it is false again. */
  isPressed: boolean;
  onScrolledUpChange: (isScrolledUp: boolean) => void;
  /** Not called during `scrollToIndex`, in which FlashList does not hold its position. */
  onScrollUp: () => void;
  onViewportChange: () => void;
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
  isPressed,
  onScrolledUpChange,
  onScrollUp,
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
    isSeekingRow: false,
    isSeekingEnd: false,
    isDeferring: false,
    hasDeferredScroll: false,
    hasNewer,
    isVisible,
    offset: 0,
    viewportHeight: 0,
    contentSize: EMPTY_SIZE,
    handledTarget: initialScrollIndex === undefined ? null : target,
    handledDividerKey: dividerKey,
  });

  const { followEnd, showRow, ...handlers } = useMemo(() => {
    const followEnd = (): void => {
      const { isFollowing, isVisible, isDeferring } = stateRef.current;
      stateRef.current.hasDeferredScroll = isDeferring;
      // FlashList's own `scrollToEnd` waits for a timer, which would show the old position first.
      if (isFollowing && isVisible && !isDeferring)
        listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    };
    const showRow = (list: MessageListRef, key: string): void => {
      const state = stateRef.current;
      state.isFollowing = false;
      state.isSeekingRow = true;
      // While the list opens, FlashList returns to its initial index at every commit.
      const shouldRepeat = state.isSeekingEnd;
      void scrollToRow(list, key, viewOffset).then(() => {
        if (shouldRepeat) {
          showRow(list, key);
          return;
        }
        state.isSeekingRow = false;
        state.isFollowing ||= getDistanceToEnd(list) <= endThreshold;
        onScrolledUpChange(!state.isFollowing);
      });
    };
    // FlashList paints one or two rows at its initial index, and the others a frame later.
    const fillFirstFrame = (list: MessageListRef): void => {
      const { data, initialScrollIndex } = list.props;
      const index = initialScrollIndex ?? (data?.length ?? 0) - 1;
      const row = data?.[index];
      if (!row) return;
      // `scrollToRow` would return to this row after newer ones have arrived.
      if (stateRef.current.isFollowing) {
        stateRef.current.isSeekingEnd = true;
        void list.scrollToIndex({ index, viewOffset, animated: false }).then(() => {
          stateRef.current.isSeekingEnd = false;
        });
      } else showRow(list, row.key);
    };
    return {
      followEnd,
      showRow,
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
        const contentSize = listRef.current?.getChildContainerDimensions() ?? EMPTY_SIZE;
        if (listRef.current && stateRef.current.contentSize.height === 0)
          fillFirstFrame(listRef.current);
        // At another width, FlashList corrects the offset even if the total height is unchanged.
        if (!isEqual(contentSize, stateRef.current.contentSize)) followEnd();
        stateRef.current.contentSize = contentSize;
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
        const isAtEnd = distanceToEnd <= endThreshold;
        // On the way to a row, estimated heights can put the list at an end that then moves down.
        state.isFollowing =
          (isAtEnd && !state.isSeekingRow) || (state.isFollowing && !hasScrolledUp);
        state.offset = contentOffset.y;
        state.viewportHeight = layoutMeasurement.height;
        onScrolledUpChange(!state.isFollowing && !isAtEnd);
        if (hasScrolledUp && !isAtEnd && !state.isSeekingRow && !state.isSeekingEnd) onScrollUp();
        onViewportChange();
      },
    };
  }, [listRef, endThreshold, viewOffset, onScrolledUpChange, onScrollUp, onViewportChange]);

  const applyScrollRequests = useEffectEvent(() => {
    const list = listRef.current;
    const state = stateRef.current;
    state.isVisible = isVisible;
    // The end of a partial range is not the end of the chat, so its next page is not skipped.
    if (state.hasNewer) state.isFollowing = false;
    state.hasNewer = hasNewer;
    if (!list || !isVisible) return;

    if (target && target !== state.handledTarget) {
      if (target.messageId === null) state.isFollowing = true;
      else if (findRowIndex(rows, target.messageId) === undefined) return;
      else showRow(list, target.messageId);
      state.handledTarget = target;
      state.isDeferring = false;
    } else if (state.isDeferring) {
      state.hasDeferredScroll = true;
      return;
    } else if (dividerKey && dividerKey !== state.handledDividerKey && state.isFollowing) {
      showRow(list, dividerKey);
    }
    state.handledDividerKey = dividerKey;
    if (hasNewer) state.isFollowing = false;
    followEnd();
  });
  useLayoutEffect(() => {
    stateRef.current.isDeferring = isPressed;
    if (!isPressed && stateRef.current.hasDeferredScroll) applyScrollRequests();
  }, [isPressed]);
  useLayoutEffect(() => applyScrollRequests(), [rows, target, isVisible]);

  return { ...handlers, initialScrollIndex };
}
