import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useTheme } from '../../../theme';

/** The mean character width of Inter 600, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.53;

/** Estimates how many characters fit on a row's first line, in the list that receives `onLayout`. */
export function useNameLineLength(hasLetterIndex: boolean): {
  lineLength: number;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const { sizes, spacing, typography } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [listWidth, setListWidth] = useState(windowWidth);
  // The avatar, the message button and the letter index are each about one touch target wide.
  const lineWidth = listWidth - (hasLetterIndex ? 3 : 2) * sizes.touchTarget - 2 * spacing.lg;
  return {
    lineLength: Math.floor(
      lineWidth / (typography.body.fontSize * fontScale * CHARACTER_WIDTH_RATIO),
    ),
    onLayout: ({ nativeEvent }) => setListWidth(nativeEvent.layout.width),
  };
}
