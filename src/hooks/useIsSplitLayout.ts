import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme';
import { useIsCompactHeight } from './useIsCompactHeight';

export function useIsSplitLayout(): boolean {
  const { width, height } = useWindowDimensions();
  const { sizes } = useTheme();
  return width > height && width >= sizes.splitBreakpoint;
}

/** Returns true in the split layout of a tablet, as opposed to that of a phone. */
export function useIsTabletLayout(): boolean {
  const isCompactHeight = useIsCompactHeight();
  return useIsSplitLayout() && !isCompactHeight;
}
