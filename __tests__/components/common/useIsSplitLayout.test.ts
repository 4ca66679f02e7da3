import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useIsSplitLayout } from '../../../src/hooks/useIsSplitLayout';

test.each([
  [699, 360, false],
  [700, 360, true],
  [700, 1000, false],
])('a window of %i × %i dp is split: %s', (width, height, expected) => {
  Dimensions.set({ window: { width, height, scale: 1, fontScale: 1 } });
  expect(renderHook(useIsSplitLayout).result.current).toBe(expected);
});
