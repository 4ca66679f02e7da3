import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { createStyles, useTheme } from '../../theme';

interface FormScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A centred, padded column that scrolls and keeps the focused field above the keyboard. */
export function FormScrollView({ contentStyle, children }: FormScrollViewProps): ReactElement {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { width, height } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      // Above a landscape keyboard, more than a footer's height would put the caret under the header.
      bottomOffset={width > height ? sizes.header : sizes.floatingButtonClearance}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.container}
    >
      <View style={[styles.column, contentStyle]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  container: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    gap: spacing.lg,
    padding: spacing.lg,
  },
}));
