import { TYPING_THROTTLE_MS } from '@clubroom/domain';
import { debounce } from 'es-toolkit/function/debounce';

/** Keeps this write from competing with a sent message, and skips it if typing continues. */
const STOP_DELAY_MS = 300;

/** Returns the function to call at each change of the composer. It throttles `sendSignal`. */
export function createTypingSignal(
  sendSignal: (isTyping: boolean) => void,
): (isTyping: boolean) => void {
  let lastSignalMs: number | null = null;
  const scheduleStop = debounce(() => {
    lastSignalMs = null;
    sendSignal(false);
  }, STOP_DELAY_MS);

  return (isTyping) => {
    if (!isTyping) {
      if (lastSignalMs !== null) scheduleStop();
      return;
    }
    scheduleStop.cancel();
    if (lastSignalMs !== null && performance.now() - lastSignalMs < TYPING_THROTTLE_MS) return;
    lastSignalMs = performance.now();
    sendSignal(true);
  };
}
