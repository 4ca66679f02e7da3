import { countCodePoints, MAX_TEXT_LENGTH } from '@clubroom/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, useTheme } from '../../theme';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { CharacterCounter } from './CharacterCounter';
import { IconButton } from './IconButton';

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
  /** The attach button. */
  leading?: ReactNode;
  /** Above the input: a reply preview or the attachment tray. */
  children?: ReactNode;
}

export function ComposerBar({
  label,
  onSend,
  canSend,
  isEditing,
  leading,
  children,
  ...inputProps
}: ComposerBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizes, typography } = useTheme();
  const { width, height, fontScale } = useWindowDimensions();
  const length = countCodePoints(inputProps.value);
  const isSendEnabled = canSend && length <= MAX_TEXT_LENGTH;
  const maxLineCount = width > height ? MAX_LANDSCAPE_LINE_COUNT : MAX_PORTRAIT_LINE_COUNT;
  const minLineCount = Math.min(inputProps.value.split('\n').length, maxLineCount);
  const getInputHeight = (lineCount: number) =>
    sizes.touchTarget + typography.body.lineHeight * (lineCount * fontScale - 1);

  return (
    <View style={styles.bar}>
      {children}
      {length >= COUNTER_THRESHOLD && (
        <View style={styles.counter}>
          <CharacterCounter text={inputProps.value} />
        </View>
      )}
      <View style={styles.row}>
        {leading}
        <AppTextInput
          multiline
          aria-label={label}
          placeholder={label}
          {...inputProps}
          style={[
            styles.input,
            { minHeight: getInputHeight(minLineCount), maxHeight: getInputHeight(maxLineCount) },
          ]}
        />
        <IconButton
          icon={isEditing ? 'checkmark' : 'arrow-up'}
          label={t(isEditing ? 'common.save' : 'common.send')}
          color="onPrimary"
          disabled={!isSendEnabled}
          onPress={onSend}
          style={isSendEnabled ? styles.enabledSendButton : styles.disabledSendButton}
        />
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
  counter: { alignItems: 'flex-end', paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', padding: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.touchTarget - typography.body.lineHeight) / 2,
    lineHeight: typography.body.lineHeight,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.field,
  },
  enabledSendButton: { backgroundColor: colors.primary },
  disabledSendButton: { backgroundColor: colors.primaryBorder },
}));
