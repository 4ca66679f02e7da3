import { countCodePoints, MAX_TEXT_LENGTH } from '@clubroom/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, useTheme } from '../../theme';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { CharacterCounter } from './CharacterCounter';
import { IconButton, type IconAction } from './IconButton';

const COUNTER_THRESHOLD = MAX_TEXT_LENGTH * 0.9;
const MAX_PORTRAIT_LINE_COUNT = 6;
/** A landscape keyboard leaves little height, and Send must stay visible. */
const MAX_LANDSCAPE_LINE_COUNT = 2;

interface ComposerBarProps extends Omit<AppTextInputProps, 'style'> {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onSend: () => unknown;
  /** Send is also disabled while `value` is over the text limit. */
  canSend: boolean;
  /** Turns Send into Save. */
  isEditing?: boolean;
  isHidden?: boolean;
  /** The attach button. */
  leading?: ReactNode;
  /** Inside the field while `value` is empty. */
  fieldAction?: ReactNode;
  /** Takes the position of Send. */
  primaryAction?: IconAction;
  /** Takes the position of `leading`, the field and Send. */
  replacement?: ReactNode;
  /** Above the input: a reply preview or the attachment tray. */
  children?: ReactNode;
}

/** The filled, round button at the end of a composer's row. */
export function ComposerButton(action: IconAction): ReactElement {
  const styles = useStyles();
  return (
    <IconButton
      {...action}
      color="onPrimary"
      style={action.disabled ? styles.disabledButton : styles.enabledButton}
    />
  );
}

export function ComposerBar({
  label,
  onSend,
  canSend,
  isEditing,
  isHidden,
  leading,
  fieldAction,
  primaryAction,
  replacement,
  children,
  ...inputProps
}: ComposerBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizes, typography } = useTheme();
  const { width, height, fontScale } = useWindowDimensions();
  const length = countCodePoints(inputProps.value);
  const maxLineCount = width > height ? MAX_LANDSCAPE_LINE_COUNT : MAX_PORTRAIT_LINE_COUNT;
  const minLineCount = Math.min(inputProps.value.split('\n').length, maxLineCount);
  const getInputHeight = (lineCount: number) =>
    sizes.touchTarget + typography.body.lineHeight * (lineCount * fontScale - 1);
  const sendAction: IconAction = {
    icon: isEditing ? 'checkmark' : 'arrow-up',
    label: t(isEditing ? 'common.save' : 'common.send'),
    disabled: !canSend || length > MAX_TEXT_LENGTH,
    onPress: onSend,
  };

  return (
    <View style={[styles.bar, isHidden && styles.hidden]}>
      {children}
      {length >= COUNTER_THRESHOLD && (
        <View style={styles.counter}>
          <CharacterCounter text={inputProps.value} />
        </View>
      )}
      <View style={styles.row}>
        {replacement ?? (
          <>
            {leading}
            <View style={styles.field}>
              <AppTextInput
                multiline
                aria-label={label}
                placeholder={label}
                {...inputProps}
                style={[
                  styles.input,
                  {
                    minHeight: getInputHeight(minLineCount),
                    maxHeight: getInputHeight(maxLineCount),
                  },
                ]}
              />
              {inputProps.value === '' && fieldAction}
            </View>
            <ComposerButton {...(primaryAction ?? sendAction)} />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ borderWidths, colors, sizes, spacing, typography }) => ({
  bar: {
    borderTopWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  hidden: { display: 'none' },
  counter: { alignItems: 'flex-end', paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', padding: spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: spacing.sm,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.touchTarget - typography.body.lineHeight) / 2,
    lineHeight: typography.body.lineHeight,
    borderRadius: sizes.touchTarget / 2,
  },
  enabledButton: { backgroundColor: colors.primary },
  disabledButton: { backgroundColor: colors.primaryBorder },
}));
