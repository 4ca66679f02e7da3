import { MINUTE_MS, SECOND_MS } from '@clubroom/domain';
import { connectivityChanged } from '../reducers/connectivity.reducer';
import type { AppListenerApi } from './storeTypes';

/** Returns one second after the first failure, doubling up to a minute. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(SECOND_MS * 2 ** (failureCount - 1), MINUTE_MS);
}

/**
 * Repeats `runAttempt` while it returns undefined, and returns its first other result. A change of
 * connectivity ends a delay early.
 */
export async function retryWithBackoff<TResult>(
  api: AppListenerApi,
  runAttempt: () => Promise<TResult | undefined>,
): Promise<TResult> {
  for (let failureCount = 1; ; failureCount++) {
    const result = await runAttempt();
    if (result !== undefined) return result;
    await api.take(connectivityChanged.match, getRetryDelayMs(failureCount));
  }
}

/** Repeats `runAttempt` while it rejects, and returns its result. */
export async function retryUntilResolved<TResult>(
  api: AppListenerApi,
  runAttempt: () => Promise<TResult>,
): Promise<TResult> {
  const { value } = await retryWithBackoff(api, async () => {
    const [result] = await api.pause(Promise.allSettled([runAttempt()]));
    if (result.status === 'fulfilled') return result;
    console.warn(`Retrying after ${String(result.reason)}`);
    return undefined;
  });
  return value;
}
