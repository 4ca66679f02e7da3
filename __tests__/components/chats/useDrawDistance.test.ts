import { act, renderHook } from '@testing-library/react-native';
import { useDrawDistance } from '../../../src/screens/chats/ConversationScreen/list/useDrawDistance';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderPressedList() {
  const { result } = renderHook(useDrawDistance);
  act(() => jest.advanceTimersByTime(300));
  act(() => void result.current.onStartShouldSetResponderCapture());
  return result;
}

test('draws the rows off screen only after a long press has had time to activate', () => {
  const result = renderPressedList();

  act(() => jest.advanceTimersByTime(700));
  expect(result.current.drawDistance).toBe(0);

  act(() => jest.runOnlyPendingTimers());
  expect(result.current.drawDistance).toBeGreaterThan(0);
});

test('draws the rows off screen at once if the press becomes a drag', () => {
  const result = renderPressedList();

  act(() => result.current.onScrollBeginDrag());

  expect(result.current.drawDistance).toBeGreaterThan(0);
});
