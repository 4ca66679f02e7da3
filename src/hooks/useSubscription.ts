import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { useCallback, useContext, useEffect, useLayoutEffect, useMemo } from 'react';
import type { LiveData } from '../api/core/createLiveEndpoint';
import type { LiveState } from '../api/core/LiveController';
import { isTransientError } from '../api/core/toAppError';
import { ScreenIdContext } from '../context/ScreenContext';
import {
  addLiveSubscriber,
  preloadLiveQuery,
  retryLiveQuery,
  type LiveEndpointActions,
} from '../store/liveQueries';
import type { AppError } from '../types/AppError';
import { useAppDispatch } from './useAppStore';
import { useIsOnline } from './useIsOnline';
import { useIsScreenPreloaded } from './useIsScreenPreloaded';

const OFFLINE_ERROR: AppError = { code: 'offline' };
/** Without a selector, each change of the request's status would also render the component. */
const QUERY_OPTIONS = {
  selectFromResult: ({ currentData }: { currentData?: unknown }) => ({
    currentData: currentData ?? undefined,
  }),
};

export interface LiveEndpointHooks<TValue, TArgument> extends LiveEndpointActions<
  NoInfer<TArgument>
> {
  Types: { QueryArg: TArgument; ResultType: LiveData<TValue> | null };
  useQuery: (argument: NoInfer<TArgument> | SkipToken, options: typeof QUERY_OPTIONS) => object;
}

export interface Subscription<TValue> extends LiveState<TValue> {
  /** True while there is neither a value nor an error. */
  isLoading: boolean;
  retry: () => void;
}

export interface IncrementalList<TItem> extends Subscription<TItem[]> {
  hasMore: boolean;
  loadMore: () => void;
}

interface SubscriptionOptions {
  /** True to open no listener, as on a preloaded screen. Another subscriber may still open one. */
  isCacheOnly?: boolean;
  isLiveWhileHidden?: boolean;
}

/** Offline, a cached value shows without an error: the banner already explains it. */
export function getVisibleError(
  state: LiveState<unknown> | undefined,
  isOnline: boolean,
): AppError | null {
  if (state === undefined) return null;
  if (isOnline || (state.error && !isTransientError(state.error))) return state.error;
  return state.value === undefined ? OFFLINE_ERROR : null;
}

/** While the screen is hidden, the query may pause. It then keeps its value, as a stale one. */
export function useSubscription<TValue, TArgument>(
  endpoint: LiveEndpointHooks<TValue, TArgument>,
  argument: NoInfer<TArgument> | SkipToken,
  options: SubscriptionOptions = {},
): Subscription<TValue> & { queryId: string | undefined } {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { currentData } = endpoint.useQuery(argument, QUERY_OPTIONS) as {
    currentData?: LiveData<TValue>;
  };
  const queryId = currentData?.queryId;
  const isSkipped = argument === skipToken;

  const isCacheOnly = useIsScreenPreloaded() || options.isCacheOnly;
  const ownScreenId = useContext(ScreenIdContext);
  const screenId = options.isLiveWhileHidden ? null : ownScreenId;
  // A layout effect precedes the one in which `useQuery` initiates the query.
  useLayoutEffect(() => {
    if (isCacheOnly && argument !== skipToken) dispatch(preloadLiveQuery(endpoint, argument));
  });
  useEffect(() => {
    if (isCacheOnly || queryId === undefined) return undefined;
    return dispatch(addLiveSubscriber(queryId, screenId));
  }, [dispatch, isCacheOnly, queryId, screenId]);

  const retry = useCallback(() => {
    if (queryId !== undefined) dispatch(retryLiveQuery(queryId));
  }, [dispatch, queryId]);
  // An entry that failed for an earlier screen is still in the store.
  useEffect(retry, [retry]);

  return useMemo(() => {
    const value = currentData?.value;
    const error = getVisibleError(currentData, isOnline);
    const isLoading = !isSkipped && value === undefined && error === null;
    return {
      value,
      isLoading,
      isStale: currentData?.isStale ?? true,
      isPartial: currentData?.isPartial,
      error,
      retry,
      queryId,
    };
  }, [currentData, isOnline, isSkipped, retry, queryId]);
}
