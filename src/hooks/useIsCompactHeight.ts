import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme';

/** Returns true on a phone in landscape. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < useTheme().sizes.compactHeightBreakpoint;
}

/** In dp at the default text size. */
const MIN_LARGE_PICTURE_WINDOW_HEIGHT = 600;

/** Returns true if a full-size cover or logo would leave too few lines of text in the window. */
export function useIsPictureCompact(): boolean {
  const { height } = useWindowDimensions();
  return height / Math.max(useTheme().fontScale, 1) < MIN_LARGE_PICTURE_WINDOW_HEIGHT;
}
