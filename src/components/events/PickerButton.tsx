import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { createStyles } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface PickerButtonProps {
  icon: IconName;
  label: string;
  value: string;
  isInvalid?: boolean;
  /** In a row, the width at the default text size, so that rows align and wrap alike. */
  baseWidth?: number;
  onPress: () => void;
}

/** Looks like a text field and opens a sheet. */
export function PickerButton({
  icon,
  label,
  value,
  isInvalid,
  baseWidth,
  onPress,
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <AppPressable
      aria-label={t('events.form.fieldValue', { label, value })}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[
        styles.button,
        isInvalid && styles.invalid,
        baseWidth !== undefined && { flexBasis: baseWidth * fontScale },
      ]}
    >
      <Icon name={icon} size="md" color="primaryText" />
      <AppText style={styles.value}>{value}</AppText>
    </AppPressable>
  );
}

const useStyles = createStyles(({ borderWidths, colors, radii, sizes, spacing }) => ({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.control,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: borderWidths.thin,
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
