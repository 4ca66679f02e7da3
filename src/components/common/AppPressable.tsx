import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme';

export interface AppPressableProps extends Omit<PressableProps, 'style'> {
  /** `highlight` tints the background, for rows. `opacity` dims the content. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

export function AppPressable({
  feedback = 'opacity',
  style,
  ...pressableProps
}: AppPressableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createStyles(({ colors, opacities, sizes }) => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  opacity: { opacity: opacities.pressed },
  highlight: { backgroundColor: colors.pressed },
}));
