import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import { AppText } from './AppText';

const DEFAULT_MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** A higher count shows as this one and a plus sign. */
  maxCount?: number;
  isMuted?: boolean;
  /** Read in place of the bare number, such as "2 unread". */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({
  count,
  maxCount = DEFAULT_MAX_COUNT,
  isMuted,
  label,
  style,
}: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  const text = count > maxCount ? `${maxCount}+` : count;
  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.badge, isMuted && styles.muted, style]}
    >
      <AppText
        variant="caption"
        weight="bold"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.badge,
    minHeight: sizes.badge,
    paddingHorizontal: spacing.xs + spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  muted: { backgroundColor: colors.muted },
}));
