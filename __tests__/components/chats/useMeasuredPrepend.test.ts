import { act, renderHook } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import type { MessageListRef } from '../../../src/screens/chats/ConversationScreen/list/listPosition';
import {
  PREPEND_ROW_COUNT,
  TRAILING_ROW_COUNT,
  useMeasuredPrepend,
} from '../../../src/screens/chats/ConversationScreen/list/useMeasuredPrepend';
import type { ConversationRow } from '../../../src/screens/chats/ConversationScreen/rows/ConversationRow';

jest.useFakeTimers();

const ROW_HEIGHT = 100;
const VIEWPORT_HEIGHT = 600;

interface HookProps {
  /** The numbers of the first and the last loaded row. */
  loadedRange: [number, number];
  targetKey?: string;
}

function renderMeasuredPrepend(initialProps: HookProps = { loadedRange: [200, 249] }) {
  let scrollOffset = 4000;
  const firstLayout = { isHeightMeasured: false };
  const list = {
    props: {},
    getLayout: () => firstLayout,
    getWindowSize: () => ({ height: VIEWPORT_HEIGHT }),
    getAbsoluteLastScrollOffset: () => scrollOffset,
    computeVisibleIndices: () => ({ endIndex: (scrollOffset + VIEWPORT_HEIGHT) / ROW_HEIGHT }),
  };
  const listRef = { current: list as unknown as MessageListRef };
  const { result, rerender } = renderHook(
    ({ loadedRange: [first, last], targetKey }: HookProps) => {
      const rows = range(first, last + 1).map((key) => ({ key: `${key}` }) as ConversationRow);
      const prepend = useMeasuredPrepend(listRef, rows, [targetKey]);
      Object.assign(list.props, { data: prepend.rows });
      return prepend;
    },
    { initialProps },
  );
  return {
    result,
    rerender,
    firstLayout,
    getRowRange: () => [0, -1].map((index) => Number(result.current.rows.at(index)?.key)),
    scrollTo: (offset: number, callback: 'onScrollUp' | 'onViewportChange' = 'onScrollUp') => {
      scrollOffset = offset;
      act(() => result.current[callback]());
    },
  };
}

test('measures the initial rows at the first upward scroll only', () => {
  const { result, firstLayout, scrollTo } = renderMeasuredPrepend();
  scrollTo(3900);
  expect(result.current.measurementPhase).toBe('measuring');
  firstLayout.isHeightMeasured = true;
  scrollTo(3900, 'onViewportChange');
  expect(result.current.measurementPhase).toBe('settling');

  act(() => jest.runOnlyPendingTimers());
  scrollTo(3800);
  expect(result.current.measurementPhase).toBeUndefined();
});

test('prepends one batch near the start, and omits the later rows while it is measured', () => {
  const { rerender, firstLayout, getRowRange, scrollTo } = renderMeasuredPrepend();
  firstLayout.isHeightMeasured = true;
  rerender({ loadedRange: [100, 250] });
  scrollTo(VIEWPORT_HEIGHT + ROW_HEIGHT);
  expect(getRowRange()).toEqual([200, 250]);

  scrollTo(400);
  expect(getRowRange()).toEqual([200 - PREPEND_ROW_COUNT, 210 + TRAILING_ROW_COUNT]);
  act(() => jest.runOnlyPendingTimers());
  expect(getRowRange()).toEqual([200 - PREPEND_ROW_COUNT, 250]);
});

test('prepends a page that arrives at offset 0 without a scroll', () => {
  const { rerender, getRowRange, scrollTo } = renderMeasuredPrepend();
  rerender({ loadedRange: [150, 249] });
  scrollTo(0, 'onViewportChange');
  expect(getRowRange()[0]).toBe(150);
});

test('opens a long history with one batch, and keeps the rows of an earlier target', () => {
  const { rerender, getRowRange } = renderMeasuredPrepend({ loadedRange: [0, 249] });
  expect(getRowRange()).toEqual([250 - PREPEND_ROW_COUNT, 249]);

  rerender({ loadedRange: [0, 249], targetKey: '100' });
  rerender({ loadedRange: [0, 249] });
  expect(getRowRange()).toEqual([100 - PREPEND_ROW_COUNT, 249]);
});
