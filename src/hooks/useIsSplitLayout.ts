import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme';

export function useIsSplitLayout(): boolean {
  const { width, height } = useWindowDimensions();
  const { sizes } = useTheme();
  return width > height && width >= sizes.splitBreakpoint;
}
