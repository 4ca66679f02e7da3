import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

interface CoverHeaderLayout {
  /** How far the expanded header overlaps the screen's content. */
  overlapHeight: number;
  scrollOffset: SharedValue<number>;
}

/** Null in a screen without a cover. */
export const CoverHeaderContext = createContext<CoverHeaderLayout | null>(null);
