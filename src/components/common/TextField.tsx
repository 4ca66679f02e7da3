import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { CharacterCounter } from './CharacterCounter';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter of code points. Longer text is kept, never cut. */
  maxLength?: number;
  /** Between the label and the input, such as the tags that were entered. */
  aboveInput?: ReactNode;
  /** With `multiline`, starts at the height of two lines. */
  isCompact?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  maxLength,
  aboveInput,
  isCompact,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;

  return (
    <View style={styles.field}>
      <AppText variant="small" weight="semibold">
        {label}
      </AppText>
      {aboveInput}
      <AppTextInput
        aria-label={label}
        accessibilityHint={note}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isCompact && styles.compact,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
      />
      {(note !== undefined || maxLength !== undefined) && (
        <View style={styles.footer}>
          <AppText
            variant={error ? 'small' : 'caption'}
            color={error ? 'danger' : 'textSecondary'}
            role={error ? 'alert' : undefined}
            style={styles.note}
          >
            {note}
          </AppText>
          {maxLength !== undefined && (
            <CharacterCounter text={inputProps.value} maxLength={maxLength} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ borderWidths, colors, radii, sizes, spacing, typography }) => ({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.control,
    padding: spacing.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  multiline: {
    minHeight: sizes.multilineField,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  compact: { minHeight: 2 * (typography.body.lineHeight + spacing.md + borderWidths.thin) },
  focused: {
    padding: spacing.md - borderWidths.thin,
    borderWidth: borderWidths.thick,
    borderColor: colors.primaryText,
  },
  invalid: { borderColor: colors.danger },
  footer: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  note: { flex: 1 },
}));
