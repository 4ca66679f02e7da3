import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { useTheme, type ColorName, type IconSize, type TintName } from '../../theme';
import type { IconName } from '../../types/icon';

interface IconProps {
  name: IconName;
  size?: IconSize;
  color?: ColorName;
  /** Overrides `color` with the tint's foreground. */
  tint?: TintName;
  /** Without a label the icon is decorative, and screen readers skip it. */
  label?: string;
}

export const Icon = memo(function Icon({
  name,
  size = 'lg',
  color = 'text',
  tint,
  label,
}: IconProps): ReactElement {
  const { colors, iconSizes, tints } = useTheme();
  return (
    <Ionicons
      name={name}
      size={iconSizes[size]}
      color={tint ? tints[tint].foreground : colors[color]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
});
