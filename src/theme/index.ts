export type { ColorName, TintName } from '@clubroom/domain';
export { createStyles } from './createStyles';
export { MAX_BAR_FONT_SCALE, type AvatarSize, type IconSize } from './scales';
export type { Theme } from './theme';
export { ThemeProvider, useTheme } from './ThemeProvider';
