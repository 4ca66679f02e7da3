const TICK_INTERVAL_MS = 1000;
const MAX_IDLE_TICK_COUNT = 45;

/**
 * Runs `runTransfer`, and aborts it and rejects if `parentSignal` aborts or `reportProgress` is not
 * called for 45 s. It counts ticks, not elapsed time: an iOS upload continues while the app is
 * suspended and receives no progress.
 */
export async function withStallTimeout<TResult>(
  runTransfer: (signal: AbortSignal, reportProgress: () => void) => Promise<TResult>,
  parentSignal?: AbortSignal,
): Promise<TResult> {
  if (parentSignal?.aborted) throw new Error('parentSignal is aborted');
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  const abortRejection = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => {
      reject(new Error(parentSignal?.aborted ? 'parentSignal is aborted' : 'the transfer stalled'));
    });
  });
  let idleTickCount = 0;
  const timer = setInterval(() => {
    if (++idleTickCount >= MAX_IDLE_TICK_COUNT) abortTransfer();
  }, TICK_INTERVAL_MS);
  parentSignal?.addEventListener('abort', abortTransfer);
  try {
    const transfer = runTransfer(controller.signal, () => (idleTickCount = 0));
    return await Promise.race([abortRejection, transfer]);
  } finally {
    clearInterval(timer);
    parentSignal?.removeEventListener('abort', abortTransfer);
  }
}
