import { useCallback, useEffect, useState } from 'react';

const DRAW_DISTANCE = 250;
/** About as long as the screen's opening transition, before which nobody scrolls. */
const OPENING_DELAY_MS = 400;
/** Longer than any long press in a row takes to activate. */
const PRESS_DELAY_MS = 1000;

interface DrawDistanceProps {
  drawDistance: number;
  onScrollBeginDrag: () => void;
  /** For a view around the list. It observes each press and never takes the responder. */
  onStartShouldSetResponderCapture: () => false;
}

/**
 * Keeps `drawDistance` at 0 while the list opens, so that rows off screen do not delay those on
 * screen. A press postpones them further: measuring them corrects the scroll offset, and on iOS and
 * the web any scroll event cancels a press.
 */
export function useDrawDistance(): DrawDistanceProps {
  const [drawDistance, setDrawDistance] = useState(0);
  const [pressCount, setPressCount] = useState(0);
  const drawOffscreenRows = useCallback(() => setDrawDistance(DRAW_DISTANCE), []);

  useEffect(() => {
    const timer = setTimeout(drawOffscreenRows, pressCount > 0 ? PRESS_DELAY_MS : OPENING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [drawOffscreenRows, pressCount]);

  return {
    drawDistance,
    onScrollBeginDrag: drawOffscreenRows,
    onStartShouldSetResponderCapture: () => {
      if (drawDistance === 0) setPressCount(pressCount + 1);
      return false;
    },
  };
}
