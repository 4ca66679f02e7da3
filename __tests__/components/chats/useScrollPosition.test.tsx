import { act, renderHook } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { useMemo } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { MessageListRef } from '../../../src/screens/chats/ConversationScreen/list/listPosition';
import type { ScrollTarget } from '../../../src/screens/chats/ConversationScreen/list/useMessageWindow';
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
  dividerKey?: string;
  target?: ScrollTarget;
  isPressed?: boolean;
}

function renderScrollPosition(initialProps: ListState) {
  const scrollToEnd = jest.fn();
  const list = {
    props: {},
    scrollToIndex: jest.fn().mockResolvedValue(undefined),
    getNativeScrollRef: () => ({ scrollToEnd }),
    getAbsoluteLastScrollOffset: () => 0,
    getWindowSize: () => ({ height: VIEWPORT_HEIGHT }),
    getChildContainerDimensions: () => ({ width: 390, height: CONTENT_HEIGHT }),
  };
  const listRef = { current: list as unknown as MessageListRef };
  const { result, rerender } = renderHook(
    ({ rowKeys, hasNewer, dividerKey, target, isPressed = false }: ListState) => {
      const rows = useMemo(() => rowKeys.map((key) => ({ key }) as ConversationRow), [rowKeys]);
      const props = useScrollPosition({
        listRef,
        rows,
        target: target ?? null,
        dividerKey: dividerKey ?? null,
        isPressed,
        hasNewer,
        isVisible: true,
        onScrolledUpChange: noop,
        onScrollUp: noop,
        onViewportChange: noop,
      });
      return Object.assign(list.props, props, { data: rows });
    },
    { initialProps, wrapper: ThemeProvider },
  );
  result.current.onCommitLayoutEffect?.();
  return {
    list,
    listProps: result.current,
    rerender,
    scrollToEnd,
    scrollToIndex: list.scrollToIndex,
  };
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
  const { listProps, rerender, scrollToEnd } = renderScrollPosition({
    rowKeys: ['divider', 'a', 'b'],
    hasNewer: true,
    dividerKey: 'divider',
  });
  await flushPromises();

  listProps.onScroll?.(END_SCROLL_EVENT);
  rerender({ rowKeys: ['divider', 'a', 'b', 'c', 'd'], hasNewer: false });
  expect(scrollToEnd).not.toHaveBeenCalled();

  listProps.onScroll?.(END_SCROLL_EVENT);
  rerender({ rowKeys: ['divider', 'a', 'b', 'c', 'd', 'e'], hasNewer: false });
  expect(scrollToEnd).toHaveBeenCalled();
});

test('returns to the end after a change of width that keeps the total height', () => {
  const { list, listProps, scrollToEnd } = renderScrollPosition({
    rowKeys: ['a'],
    hasNewer: false,
  });
  scrollToEnd.mockClear();
  listProps.onCommitLayoutEffect?.();
  expect(scrollToEnd).not.toHaveBeenCalled();

  list.getChildContainerDimensions = () => ({ width: 320, height: CONTENT_HEIGHT });
  listProps.onCommitLayoutEffect?.();

  expect(scrollToEnd).toHaveBeenCalled();
});

describe('during a press', () => {
  const pressedState = { rowKeys: ['a'], hasNewer: false, isPressed: true };

  function renderPressedList() {
    const result = renderScrollPosition({ ...pressedState, isPressed: false });
    jest.clearAllMocks();
    result.rerender(pressedState);
    return result;
  }

  test('a new message scrolls the list only after the release', () => {
    const { listProps, rerender, scrollToEnd } = renderPressedList();
    const state = { ...pressedState, rowKeys: ['a', 'b'] };

    rerender(state);
    listProps.onContentSizeChange?.(0, CONTENT_HEIGHT);
    expect(scrollToEnd).not.toHaveBeenCalled();

    rerender({ ...state, isPressed: false });
    expect(scrollToEnd).toHaveBeenCalled();
  });

  test('a burst scrolls the list to its divider only after the release', async () => {
    const { rerender, scrollToEnd, scrollToIndex } = renderPressedList();
    const state = { ...pressedState, rowKeys: ['a', 'divider', 'b'], dividerKey: 'divider' };

    rerender(state);
    expect(scrollToIndex).not.toHaveBeenCalled();

    rerender({ ...state, isPressed: false });
    await flushPromises();
    expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 1 }));
    expect(scrollToEnd).not.toHaveBeenCalled();
  });

  test('a jump to the end scrolls the list at once', () => {
    const { rerender, scrollToEnd } = renderPressedList();
    rerender({ ...pressedState, target: { messageId: null } as ScrollTarget });
    expect(scrollToEnd).toHaveBeenCalled();
  });

  test('a release without a new message does not scroll, so it cannot interrupt a drag', () => {
    const { rerender, scrollToEnd } = renderPressedList();
    rerender({ ...pressedState, isPressed: false });
    expect(scrollToEnd).not.toHaveBeenCalled();
  });
});

test('repeats a jump that was requested while the list opened at its end', async () => {
  const rowKeys = ['a', 'b', 'c'];
  const { rerender, scrollToIndex } = renderScrollPosition({ rowKeys, hasNewer: false });
  scrollToIndex.mockClear();

  rerender({ rowKeys, hasNewer: false, target: { messageId: 'a' } });
  await flushPromises();

  expect(scrollToIndex.mock.calls).toMatchObject([[{ index: 0 }], [{ index: 0 }]]);
});
