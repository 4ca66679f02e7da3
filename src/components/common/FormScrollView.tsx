import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  useReanimatedKeyboardAnimation,
} from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyles, useTheme } from '../../theme';

interface FormScrollViewProps {
  isVerticallyCentered?: boolean;
  children: ReactNode;
}

/** A padded column inside a `Screen` that scrolls and keeps the focused field above the keyboard. */
export function FormScrollView({
  isVerticallyCentered,
  children,
}: FormScrollViewProps): ReactElement {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { width, height } = useWindowDimensions();
  // KeyboardAwareScrollView adds a bottom inset of one keyboard height, although `Screen` already
  // ends above the keyboard. An equal negative margin moves that inset out of view.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const frameStyle = useAnimatedStyle(() => ({ marginBottom: keyboardOffset.get() }));

  return (
    <View style={styles.viewport}>
      <Animated.View testID="form-scroll-frame" style={[styles.frame, frameStyle]}>
        <KeyboardAwareScrollView
          // Above a landscape keyboard, more than a footer's height would put the caret under the header.
          bottomOffset={width > height ? sizes.header : sizes.floatingButtonClearance}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={isVerticallyCentered && styles.centeredContent}
        >
          <View style={styles.column}>{children}</View>
        </KeyboardAwareScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  frame: { flex: 1 },
  centeredContent: { flexGrow: 1, justifyContent: 'center' },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    gap: spacing.lg,
    padding: spacing.lg,
  },
}));
