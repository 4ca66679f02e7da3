import { darkColors, darkTints, lightColors, lightTints } from './colors';
import {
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
} from './scales';

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tints: lightTints,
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

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
  tints: darkTints,
};
