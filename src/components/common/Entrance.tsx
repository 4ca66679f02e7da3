import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const TIMING = { animationDuration: 180, animationTimingFunction: 'ease-out' } as const;

// Without `css.keyframes`, each mount would process and register its own copy of the keyframes.
const ANIMATIONS = {
  fade: { ...TIMING, animationName: css.keyframes({ from: { opacity: 0 } }) },
  pop: {
    ...TIMING,
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ scale: 0.8 }] } }),
  },
  rise: { ...TIMING, animationName: css.keyframes({ from: { transform: [{ translateY: 16 }] } }) },
};

interface EntranceProps extends ViewProps {
  effect: keyof typeof ANIMATIONS;
}

/** Animates once, at mount, unless Reduce Motion is on. In a list, wrap only the row that is new. */
export function Entrance({ effect, style, ...viewProps }: EntranceProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return <Animated.View {...viewProps} style={[style, !isMotionReduced && ANIMATIONS[effect]]} />;
}
