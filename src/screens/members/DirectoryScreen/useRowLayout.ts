import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { MAX_BAR_FONT_SCALE, useTheme } from '../../../theme';

/** The mean character width of Inter 600, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.53;
/** The characters that a full join date needs. With large text, the New tag shares its line. */
const FULL_JOIN_DATE_LENGTHS = { regular: 23, largeText: 26 };

interface RowLayout {
  /** The number of characters that fit on the name's line. */
  lineLength: number;
  isJoinDateCompact: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Estimates how much text fits in a row of the list that receives `onLayout`. */
export function useRowLayout(hasLetterIndex: boolean): RowLayout {
  const { fontScale, isLargeText, sizes, spacing, typography } = useTheme();
  const [listWidth, setListWidth] = useState(useWindowDimensions().width);
  // The avatar, the message button and the letter index are each about one touch target wide.
  const lineWidth = listWidth - (hasLetterIndex ? 3 : 2) * sizes.touchTarget - 2 * spacing.lg;
  const getLineLength = (fontSize: number): number =>
    Math.floor(lineWidth / (fontSize * CHARACTER_WIDTH_RATIO));
  return {
    lineLength: getLineLength(typography.body.fontSize * fontScale),
    isJoinDateCompact:
      getLineLength(typography.small.fontSize * Math.min(fontScale, MAX_BAR_FONT_SCALE)) <
      FULL_JOIN_DATE_LENGTHS[isLargeText ? 'largeText' : 'regular'],
    onLayout: ({ nativeEvent }) => setListWidth(nativeEvent.layout.width),
  };
}
