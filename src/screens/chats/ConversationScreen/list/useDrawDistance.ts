import { useCallback, useEffect, useState } from 'react';

const DRAW_DISTANCE = 250;
/** About as long as the screen's opening transition, before which nobody scrolls. */
const OPENING_DELAY_MS = 400;

interface DrawDistanceProps {
  drawDistance: number;
  onScrollBeginDrag: () => void;
}

/**
 * Keeps `drawDistance` at 0 while the list opens, so that rows off screen do not delay those on
 * screen. `isPressed` postpones them further, because measuring them corrects the scroll offset.
 */
export function useDrawDistance(isPressed: boolean): DrawDistanceProps {
  const [drawDistance, setDrawDistance] = useState(0);
  const drawOffscreenRows = useCallback(() => setDrawDistance(DRAW_DISTANCE), []);

  useEffect(() => {
    if (isPressed) return undefined;
    const timer = setTimeout(drawOffscreenRows, OPENING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [drawOffscreenRows, isPressed]);

  return { drawDistance, onScrollBeginDrag: drawOffscreenRows };
}
