import { act, renderHook } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { MessageListRef } from '../../../src/screens/chats/ConversationScreen/list/listPosition';
import { useScrollPosition } from '../../../src/screens/chats/ConversationScreen/list/useScrollPosition';
import type { ConversationRow } from '../../../src/screens/chats/ConversationScreen/rows/ConversationRow';
import { ThemeProvider } from '../../../src/theme/ThemeProvider';

const VIEWPORT_HEIGHT = 600;
const CONTENT_HEIGHT = 3000;
const END_SCROLL_EVENT = {
  nativeEvent: {
    contentOffset: { y: CONTENT_HEIGHT - VIEWPORT_HEIGHT },
    contentSize: { height: CONTENT_HEIGHT },
    layoutMeasurement: { height: VIEWPORT_HEIGHT },
  },
} as NativeSyntheticEvent<NativeScrollEvent>;

interface ListState {
  rowKeys: string[];
  hasNewer: boolean;
}

function renderScrollPosition(initialProps: ListState, dividerKey: string | null = null) {
  const scrollToEnd = jest.fn();
  const list = {
    props: {},
    scrollToIndex: jest.fn().mockResolvedValue(undefined),
    getNativeScrollRef: () => ({ scrollToEnd }),
    getAbsoluteLastScrollOffset: () => 0,
    getWindowSize: () => ({ height: VIEWPORT_HEIGHT }),
    getChildContainerDimensions: () => ({ height: CONTENT_HEIGHT }),
  };
  const listRef = { current: list as unknown as MessageListRef };
  const { result, rerender } = renderHook(
    ({ rowKeys, hasNewer }: ListState) => {
      const rows = rowKeys.map((key) => ({ key }) as ConversationRow);
      const props = useScrollPosition({
        listRef,
        rows,
        target: null,
        dividerKey,
        hasNewer,
        isVisible: true,
        onScrolledUpChange: noop,
        onViewportChange: noop,
      });
      return Object.assign(list.props, props, { data: rows });
    },
    { initialProps, wrapper: ThemeProvider },
  );
  result.current.onCommitLayoutEffect?.();
  return { listProps: result.current, rerender, scrollToEnd, scrollToIndex: list.scrollToIndex };
}

const flushPromises = () => act(() => Promise.resolve());

test('stays at the end when the server’s page replaces the cached one during opening', async () => {
  const { rerender, scrollToEnd, scrollToIndex } = renderScrollPosition({
    rowKeys: ['a', 'b', 'c'],
    hasNewer: false,
  });
  jest.clearAllMocks();

  rerender({ rowKeys: ['c', 'd', 'e'], hasNewer: false });
  await flushPromises();

  expect(scrollToEnd).toHaveBeenCalled();
  expect(scrollToIndex).not.toHaveBeenCalled();
});

test('does not skip the last page when it arrives at the end of the loaded range', async () => {
  const { listProps, rerender, scrollToEnd } = renderScrollPosition(
    { rowKeys: ['divider', 'a', 'b'], hasNewer: true },
    'divider',
  );
  await flushPromises();

  listProps.onScroll?.(END_SCROLL_EVENT);
  rerender({ rowKeys: ['divider', 'a', 'b', 'c', 'd'], hasNewer: false });
  expect(scrollToEnd).not.toHaveBeenCalled();

  listProps.onScroll?.(END_SCROLL_EVENT);
  rerender({ rowKeys: ['divider', 'a', 'b', 'c', 'd', 'e'], hasNewer: false });
  expect(scrollToEnd).toHaveBeenCalled();
});
