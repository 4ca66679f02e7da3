import { toAppError } from '../api/core/toAppError';
import type { Subscription } from './useSubscription';

interface QueryResult<TValue> {
  currentData?: TValue;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Gives the result of a one-time query the shape of a subscription, for `AsyncContent`. */
export function toAsyncResult<TValue>({
  currentData,
  error,
  isFetching,
  refetch,
}: QueryResult<TValue>): Subscription<TValue> {
  return {
    value: currentData,
    isLoading: isFetching && currentData === undefined,
    isStale: isFetching,
    error: error && !isFetching ? toAppError(error) : null,
    retry: () => void refetch(),
  };
}
