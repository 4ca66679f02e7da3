import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme';

/** Returns true on a phone in landscape. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < useTheme().sizes.compactHeightBreakpoint;
}
