import { useContext, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CoverHeaderContext } from '../../../context/CoverHeaderContext';

/** A view at the top of a screen's content that stays clear of a `CoverHeader`, if there is one. */
export function PinnedView({ style, ...viewProps }: ViewProps): ReactElement {
  const { overlapHeight = 0, scrollOffset } = useContext(CoverHeaderContext) ?? {};
  const offsetStyle = useAnimatedStyle(() => ({
    zIndex: 1,
    transform: [{ translateY: Math.max(overlapHeight - (scrollOffset?.get() ?? 0), 0) }],
  }));
  return <Animated.View {...viewProps} style={[style, offsetStyle]} />;
}
