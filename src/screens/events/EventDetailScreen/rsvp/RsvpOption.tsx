import type { ReactElement } from 'react';
import { AppPressable } from '../../../../components/common/AppPressable';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../../../theme';

interface RsvpOptionProps {
  label: string;
  isSelected: boolean;
  /** True for the selected option, or for the primary one while none is selected. */
  isFilled: boolean;
  isWide: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function RsvpOption({
  label,
  isSelected,
  isFilled,
  isWide,
  ...pressableProps
}: RsvpOptionProps): ReactElement {
  const styles = useStyles();
  const color = isFilled ? 'onPrimary' : 'primaryText';
  return (
    <AppPressable
      {...pressableProps}
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[
        styles.option,
        isWide && styles.wide,
        isFilled && styles.filled,
        pressableProps.disabled && styles.disabled,
      ]}
    >
      {isSelected && <Icon name="checkmark-circle" size="md" color={color} />}
      <AppText
        weight="semibold"
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, isLargeText, opacities, radii, sizes, spacing }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    paddingHorizontal: isLargeText ? spacing.md : spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  wide: { flex: 1, paddingHorizontal: spacing.sm },
  filled: { backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));
