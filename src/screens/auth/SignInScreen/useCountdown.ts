import { SECOND_MS } from '@clubroom/domain';
import { useEffect, useState } from 'react';

/**
 * Returns the seconds left of `durationSeconds`, and restarts when `restartKey` changes. It follows
 * the clock, because timers pause while the member is in their mail app.
 */
export function useCountdown(durationSeconds: number, restartKey: unknown): number {
  const [progress, setProgress] = useState({ restartKey, elapsedSeconds: 0 });
  useEffect(() => {
    const startedAt = Date.now();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startedAt) / SECOND_MS);
      setProgress({ restartKey, elapsedSeconds });
      if (elapsedSeconds >= durationSeconds) clearInterval(timer);
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [durationSeconds, restartKey]);
  const elapsedSeconds = progress.restartKey === restartKey ? progress.elapsedSeconds : 0;
  return Math.max(0, durationSeconds - elapsedSeconds);
}
