import { useEffect, useState } from 'react';

const DRAW_DISTANCE = 250;
/** About as long as the screen's opening transition, before which nobody scrolls. */
const OFFSCREEN_RENDER_DELAY_MS = 400;

/** Returns 0 while the list opens, so that rows off screen do not delay those on screen. */
export function useDrawDistance(): number {
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDrawDistance(DRAW_DISTANCE), OFFSCREEN_RENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return drawDistance;
}
