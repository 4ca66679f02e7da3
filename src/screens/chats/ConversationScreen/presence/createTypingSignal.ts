import { TYPING_THROTTLE_MS } from '@clubroom/domain';
import { debounce } from 'es-toolkit/function/debounce';

/** Skips this write if typing continues. */
const STOP_DELAY_MS = 300;

interface TypingSignal {
  /** To be called at each change of the composer. */
  reportTyping: (isTyping: boolean) => void;
  /** Ends the signal without a write: the message itself hides the indicator. */
  reportSend: () => void;
}

/** Throttles `sendSignal`. */
export function createTypingSignal(sendSignal: (isTyping: boolean) => void): TypingSignal {
  let lastSignalMs: number | null = null;
  const scheduleStop = debounce(() => {
    lastSignalMs = null;
    sendSignal(false);
  }, STOP_DELAY_MS);

  return {
    reportTyping: (isTyping) => {
      if (!isTyping) {
        if (lastSignalMs !== null) scheduleStop();
        return;
      }
      scheduleStop.cancel();
      if (lastSignalMs !== null && performance.now() - lastSignalMs < TYPING_THROTTLE_MS) return;
      lastSignalMs = performance.now();
      sendSignal(true);
    },
    reportSend: () => {
      lastSignalMs = null;
    },
  };
}
