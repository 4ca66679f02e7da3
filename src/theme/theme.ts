import { darkColors, darkTints, lightColors, lightTints } from './colors';
import {
  avatarSizes,
  borderWidths,
  fonts,
  iconSizes,
  MAX_BAR_FONT_SCALE,
  opacities,
  radii,
  shadows,
  sizes,
  spacing,
  typography,
} from './scales';

const SCALES = {
  avatarSizes,
  borderWidths,
  fonts,
  iconSizes,
  opacities,
  radii,
  shadows,
  sizes,
  spacing,
  typography,
};

export type Theme = typeof SCALES & {
  isDark: boolean;
  colors: typeof lightColors;
  tints: typeof lightTints;
  /** The system's text size, as a factor. */
  fontScale: number;
  /** Rows then stack their parts, allow more lines and omit decorative icons. */
  isLargeText: boolean;
};

export function createTheme(isDark: boolean, fontScale: number): Theme {
  return {
    ...SCALES,
    isDark,
    colors: isDark ? darkColors : lightColors,
    tints: isDark ? darkTints : lightTints,
    fontScale,
    isLargeText: fontScale > MAX_BAR_FONT_SCALE,
  };
}
