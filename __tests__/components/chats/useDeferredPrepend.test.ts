import { act, renderHook } from '@testing-library/react-native';
import type { MessageListRef } from '../../../src/screens/chats/ConversationScreen/list/listPosition';
import { useDeferredPrepend } from '../../../src/screens/chats/ConversationScreen/list/useDeferredPrepend';
import type { ConversationRow } from '../../../src/screens/chats/ConversationScreen/rows/ConversationRow';

interface HookProps {
  /** One row for each character. */
  rowKeys: string;
  targetKey?: string;
}

/** Prepends rows `a` and `b` while 300 dp of row `c` are above the viewport. */
function renderDeferredPrepend() {
  let scrollOffset = 300;
  const list = {
    getFirstVisibleIndex: () => 0,
    getLayout: () => ({ y: 0 }),
    getAbsoluteLastScrollOffset: () => scrollOffset,
  };
  const listRef = { current: list as unknown as MessageListRef };
  const { result, rerender } = renderHook(
    ({ rowKeys, targetKey }: HookProps) => {
      const rows = [...rowKeys].map((key) => ({ key }) as ConversationRow);
      return useDeferredPrepend(listRef, rows, [targetKey]);
    },
    { initialProps: { rowKeys: 'cd' } },
  );
  rerender({ rowKeys: 'abcd' });
  return {
    rerender,
    getRowKeys: () => result.current.rows.map(({ key }) => key).join(''),
    /** Reports the viewport twice: for the scroll event and for the commit after it. */
    scrollToOffset: (offset: number) => {
      scrollOffset = offset;
      act(() => result.current.onViewportChange());
      act(() => result.current.onViewportChange());
    },
  };
}

test('defers older rows until the viewport starts at the top of a row', () => {
  const { getRowKeys, scrollToOffset } = renderDeferredPrepend();
  scrollToOffset(100);
  expect(getRowKeys()).toBe('cd');
  scrollToOffset(10);
  expect(getRowKeys()).toBe('abcd');
});

test('appends a new message while older rows are deferred', () => {
  const { getRowKeys, rerender } = renderDeferredPrepend();
  rerender({ rowKeys: 'abcde' });
  expect(getRowKeys()).toBe('cde');
});

test('prepends the older rows for a scroll target among them, and keeps them afterwards', () => {
  const { getRowKeys, rerender } = renderDeferredPrepend();
  rerender({ rowKeys: 'abcd', targetKey: 'a' });
  rerender({ rowKeys: 'abcd' });
  expect(getRowKeys()).toBe('abcd');
});
