import { invariant } from 'es-toolkit/util/invariant';
import {
  cloneElement,
  useContext,
  useEffect,
  useImperativeHandle,
  type ReactElement,
  type Ref,
} from 'react';
import type { ScrollViewProps } from 'react-native';
import Animated, { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';
import { CoverHeaderContext } from '../../../context/CoverHeaderContext';

/** Starts below the enclosing `CoverHeader`, and collapses it on the UI thread. */
export function CoverScrollView({
  ref,
  contentContainerStyle,
  refreshControl,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<unknown> }): ReactElement {
  const header = useContext(CoverHeaderContext);
  invariant(header, 'CoverScrollView requires a CoverHeader ancestor');
  const { overlapHeight, scrollOffset } = header;
  const animatedRef = useAnimatedRef<Animated.ScrollView>();
  useImperativeHandle(ref, () => animatedRef.current, [animatedRef]);
  useScrollOffset(animatedRef, scrollOffset);
  useEffect(() => scrollOffset.set(0), [scrollOffset]);

  return (
    <Animated.ScrollView
      testID="cover-scroll-view"
      {...scrollViewProps}
      ref={animatedRef}
      contentContainerStyle={[contentContainerStyle, { paddingTop: overlapHeight }]}
      scrollIndicatorInsets={{ top: overlapHeight }}
      refreshControl={
        refreshControl && cloneElement(refreshControl, { progressViewOffset: overlapHeight })
      }
    />
  );
}
