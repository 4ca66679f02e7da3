import { useCallback, useMemo, useRef } from 'react';
import type { View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  setNativeProps,
  useAnimatedReaction,
  useAnimatedRef,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../hooks/useServices';

const ACTIVATION_DISTANCE = 16;
const SCROLL_DISTANCE = 12;
const REPLY_DISTANCE = 48;
const MAX_OFFSET = 72;
/** A drag from the screen's edge is the system's gesture for Back. */
const EDGE_WIDTH = 24;
const RETURN_TIMING = { duration: 150 };

export interface ReplySwipeTarget {
  view: View;
  onSwipingChange: (isSwiping: boolean) => void;
  onReply: () => void;
}

interface ReplySwipe {
  gesture: PanGesture;
  /** Names the row under a touch that starts, or null if there is none to reply to. */
  setTouchedRow: (row: ReplySwipeTarget | null) => void;
}

/**
 * One gesture serves the whole list and moves the touched row's view directly, so a row mounts no
 * handler, shared value or animated component.
 */
export function useReplySwipe(): ReplySwipe {
  const { haptics } = useServices();
  const rowRef = useRef<ReplySwipeTarget | null>(null);
  const viewRef = useAnimatedRef<View>();
  const hasRow = useSharedValue(false);
  const offset = useSharedValue(0);

  const playHaptic = useCallback(() => haptics.play('selection'), [haptics]);
  const setSwiping = useCallback(
    (isSwiping: boolean) => rowRef.current?.onSwipingChange(isSwiping),
    [],
  );
  const startReply = useCallback(() => rowRef.current?.onReply(), []);

  useAnimatedReaction(
    () => offset.get(),
    (translateX, previousX) => {
      if (previousX === null || previousX === translateX) return;
      setNativeProps(viewRef, { transform: [{ translateX }] });
      if (previousX < REPLY_DISTANCE && translateX >= REPLY_DISTANCE) scheduleOnRN(playHaptic);
    },
    [playHaptic],
  );

  /* eslint-disable react-hooks/refs -- The builder stores these callbacks and calls none in render. */
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(ACTIVATION_DISTANCE)
        .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
        .hitSlop({ left: -EDGE_WIDTH })
        .onStart(() => {
          if (hasRow.get()) scheduleOnRN(setSwiping, true);
        })
        .onChange(({ changeX }) => {
          if (hasRow.get()) offset.set(clamp(offset.get() + changeX, 0, MAX_OFFSET));
        })
        .onEnd((_event, isCompleted) => {
          if (isCompleted && hasRow.get() && offset.get() >= REPLY_DISTANCE)
            scheduleOnRN(startReply);
          offset.set(withTiming(0, RETURN_TIMING, () => scheduleOnRN(setSwiping, false)));
        }),
    [hasRow, offset, setSwiping, startReply],
  );
  /* eslint-enable react-hooks/refs */

  const setTouchedRow = useCallback(
    (row: ReplySwipeTarget | null) => {
      // A row that is still displaced keeps `viewRef` until it is back.
      const canSwipe = row !== null && offset.get() === 0;
      hasRow.set(canSwipe);
      if (!canSwipe) return;
      rowRef.current = row;
      viewRef(row.view);
    },
    [hasRow, offset, viewRef],
  );

  return { gesture, setTouchedRow };
}
