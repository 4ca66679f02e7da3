import { MINUTE_MS } from '@clubroom/domain';
import { useEffect, useState } from 'react';

/** Returns the current time in epoch ms, refreshed every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}
