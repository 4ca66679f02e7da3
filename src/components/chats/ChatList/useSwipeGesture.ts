import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 10;
/** A released row snaps to the side that it would be nearer to after this time at its velocity. */
const PROJECTION_SECONDS = 0.05;
const SPRING_CONFIG = { duration: 200, dampingRatio: 1, overshootClamping: true };

export interface SwipeOptions {
  /** True from the start of a swipe. Setting it to false closes the row. */
  isSwiped: boolean;
  onSwipeStart: () => void;
  onClose: () => void;
}

/** Returns the gesture that drags a row up to `openDistance` to the left, and the row's style. */
export function useSwipeGesture(
  openDistance: number,
  { isSwiped, onSwipeStart, onClose }: SwipeOptions,
): { gesture: PanGesture; rowStyle: AnimatedStyle<ViewStyle> } {
  const translateX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  useEffect(() => {
    if (!isSwiped) return undefined;
    return () => translateX.set(withSpring(0, SPRING_CONFIG));
  }, [isSwiped, translateX]);

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(onSwipeStart))
    .onChange(({ changeX }) => translateX.set(clamp(translateX.get() + changeX, -openDistance, 0)))
    .onEnd(({ velocityX }) => {
      const isOpen = translateX.get() + velocityX * PROJECTION_SECONDS < -openDistance / 2;
      // A scroll or a second finger may have reset `isSwiped` during the drag.
      if (isOpen) scheduleOnRN(onSwipeStart);
      translateX.set(
        withSpring(isOpen ? -openDistance : 0, SPRING_CONFIG, (isFinished) => {
          if (isFinished && !isOpen) scheduleOnRN(onClose);
        }),
      );
    });

  return { gesture, rowStyle };
}
