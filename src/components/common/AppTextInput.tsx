import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles, useTheme } from '../../theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The themed input without a frame. Its container shows the focus. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primaryText}
      // Android's full-screen editor in landscape would cover Send, counters and search results.
      disableFullscreenUI
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  input: {
    // A line height would misplace single-line text on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
