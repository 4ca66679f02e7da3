import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 50;

/**
 * Polls `check` until it neither throws nor returns false or null, and returns its result.
 * Undefined counts as success, so `check` may consist of assertions.
 */
export async function waitUntil<T>(
  check: () => T | false | null | Promise<T | false | null>,
  timeoutMs = 30_000,
): Promise<T> {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    try {
      const result = await check();
      if (result !== false && result !== null) return result;
      throw new Error(`Condition was not met within ${timeoutMs} ms: ${check.toString()}`);
    } catch (error) {
      if (performance.now() > deadlineMs) throw error;
    }
    await delay(POLL_INTERVAL_MS);
  }
}
