import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from '../../theme';
import { AppPressable } from './AppPressable';

interface CardProps extends ViewProps {
  /** False for a card of `ListRow`s, which bring their own padding. */
  isPadded?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
}

export function Card({
  isPadded = true,
  isSelected,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, isSelected && styles.selected, style];
  return onPress ? (
    <AppPressable
      {...viewProps}
      aria-current={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={cardStyle}
    />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const useStyles = createStyles(({ borderWidths, colors, radii, shadows, spacing }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg },
  selected: {
    borderColor: colors.primaryText,
    boxShadow: `0 0 0 ${borderWidths.thin}px ${colors.primaryText}`,
  },
}));
