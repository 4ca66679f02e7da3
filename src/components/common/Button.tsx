import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles, MAX_BAR_FONT_SCALE, useTheme, type ColorName } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primaryText',
  text: 'primaryText',
  danger: 'onPrimary',
  dangerText: 'danger',
  header: 'header',
} as const satisfies Record<string, ColorName>;

const PRESS_TRANSITION = { transitionProperty: 'transform', transitionDuration: 100 } as const;
const PRESSED_SCALE = 0.96;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** `secondary` is tonal. `header` is white, for the indigo header. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Follows the label, so `aria-label` must contain both in that order. */
  badgeCount?: number;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  /** Disables the button offline. A full-size button shows the reason beneath its label. */
  requiresConnection?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  badgeCount = 0,
  isCompact = false,
  isLoading = false,
  disabled = false,
  requiresConnection = false,
  'aria-label': accessibleLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isBlockedOffline = !useIsOnline() && requiresConnection;
  const isUnavailable = disabled || isBlockedOffline;
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);
  const color = LABEL_COLORS[variant];

  return (
    <View style={[styles.container, style]}>
      <AppPressable
        aria-label={accessibleLabel}
        aria-busy={isLoading}
        accessibilityHint={isBlockedOffline ? t('common.requiresConnection') : undefined}
        disabled={isUnavailable || isLoading}
        onPress={() => void onPress()}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={styles.target}
      >
        <Animated.View
          style={[
            styles.pill,
            styles[variant],
            isCompact && styles.compact,
            isUnavailable && styles.disabled,
            PRESS_TRANSITION,
            { transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE : 1 }] },
          ]}
        >
          {isLoading ? (
            <Spinner color={color} />
          ) : (
            icon &&
            !isLargeText && <Icon name={icon} size={isCompact ? 'sm' : 'md'} color={color} />
          )}
          <AppText
            variant={isCompact ? 'small' : 'body'}
            weight="semibold"
            color={color}
            isCentered
            maxFontSizeMultiplier={
              variant === 'header' && isCompact ? MAX_BAR_FONT_SCALE : undefined
            }
            style={styles.label}
          >
            {label}
          </AppText>
          {badgeCount > 0 && <CountBadge count={badgeCount} />}
        </Animated.View>
      </AppPressable>
      {isBlockedOffline && !isCompact && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('common.requiresConnection')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  container: { justifyContent: 'center', gap: spacing.xs },
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: {
    minHeight: sizes.touchTarget - spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: opacities.disabled },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primarySoft },
  text: { paddingHorizontal: spacing.md },
  danger: { backgroundColor: colors.dangerFill },
  dangerText: { paddingHorizontal: spacing.md },
  header: { backgroundColor: colors.onHeader, marginHorizontal: spacing.sm },
}));
