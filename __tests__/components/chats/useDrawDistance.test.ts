import { act, renderHook } from '@testing-library/react-native';
import { useDrawDistance } from '../../../src/screens/chats/ConversationScreen/list/useDrawDistance';
import { usePressObserver } from '../../../src/screens/chats/ConversationScreen/list/usePressObserver';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderPressedList() {
  const { result } = renderHook(() => {
    const { isPressed, viewProps } = usePressObserver();
    return { ...viewProps, ...useDrawDistance(isPressed) };
  });
  act(() => jest.advanceTimersByTime(300));
  act(() => void result.current.onStartShouldSetResponderCapture());
  return result;
}

test.each(['release', 'timeout'])(
  'draws the rows off screen only after the %s of a press',
  (cause) => {
    const result = renderPressedList();

    act(() => jest.advanceTimersByTime(700));
    expect(result.current.drawDistance).toBe(0);

    act(() => (cause === 'release' ? result.current.onTouchEnd() : jest.runOnlyPendingTimers()));
    act(() => jest.advanceTimersByTime(400));
    expect(result.current.drawDistance).toBeGreaterThan(0);
  },
);

test('draws the rows off screen at once if the press becomes a drag', () => {
  const result = renderPressedList();

  act(() => result.current.onScrollBeginDrag());

  expect(result.current.drawDistance).toBeGreaterThan(0);
});
