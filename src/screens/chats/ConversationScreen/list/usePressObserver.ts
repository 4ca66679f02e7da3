import { useEffect, useState } from 'react';

/** Longer than any long press in a row takes to activate. A mouse sends no touch end. */
const MAX_PRESS_DURATION_MS = 1000;

interface PressObserver {
  isPressed: boolean;
  /** For a view around the list. They never take the responder. */
  viewProps: {
    onStartShouldSetResponderCapture: () => false;
    onTouchEnd: () => void;
    onTouchCancel: () => void;
  };
}

/** On iOS and the web any scroll event cancels a press, so the list must not cause one during it. */
export function usePressObserver(): PressObserver {
  // A count restarts the timeout for a press that starts before the previous one has ended.
  const [pressCount, setPressCount] = useState(0);
  const endPress = (): void => setPressCount(0);

  useEffect(() => {
    if (pressCount === 0) return undefined;
    const timer = setTimeout(() => setPressCount(0), MAX_PRESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [pressCount]);

  return {
    isPressed: pressCount > 0,
    viewProps: {
      onStartShouldSetResponderCapture: () => {
        setPressCount(pressCount + 1);
        return false;
      },
      onTouchEnd: endPress,
      onTouchCancel: endPress,
    },
  };
}
