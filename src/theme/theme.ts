import { createBrandHues, createPalette, type BrandHue, type Palette } from '@clubroom/domain';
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

export type Theme = typeof SCALES &
  Palette & {
    isDark: boolean;
    /** The brand's hue and its neighbours, the same in both schemes. */
    brandHues: readonly BrandHue[];
    /** The system's text size, as a factor. */
    fontScale: number;
    /** Rows then stack their parts, allow more lines and omit decorative icons. */
    isLargeText: boolean;
  };

export function createTheme(brandColor: string, isDark: boolean, fontScale: number): Theme {
  return {
    ...SCALES,
    ...createPalette(brandColor, isDark),
    isDark,
    brandHues: createBrandHues(brandColor),
    fontScale,
    isLargeText: fontScale > MAX_BAR_FONT_SCALE,
  };
}
