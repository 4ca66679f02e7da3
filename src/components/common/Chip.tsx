import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** For a picker that has a value. */
  isTinted?: boolean;
  icon?: IconName;
  /** Such as `chevron-down` for a picker, or `close` for a removable value. */
  trailingIcon?: IconName;
  /** `checkbox` and `radio` announce `isSelected`. */
  role?: 'button' | 'checkbox' | 'radio';
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  isSelected = false,
  isTinted = false,
  icon,
  trailingIcon,
  role = 'button',
  ...pressableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const unselectedColor = isTinted ? 'primaryText' : 'textSecondary';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  return (
    <AppPressable
      {...pressableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isTinted && styles.tinted,
          isSelected && styles.selected,
          pressableProps.disabled && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size="sm" color={color} />}
        <AppText
          variant="small"
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size="sm" color={color} />}
      </View>
    </AppPressable>
  );
}

const useStyles = createStyles(({ borderWidths, colors, opacities, radii, sizes, spacing }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget - spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  tinted: { borderColor: colors.primarySoft, backgroundColor: colors.primarySoft },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));
