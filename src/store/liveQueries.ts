import type { LiveData } from '../api/core/createLiveEndpoint';
import { createInitialLiveState, type PageDirection } from '../api/core/LiveController';
import type { RootState } from '../reducers';
import type { AppThunk } from './storeTypes';

const UNOPENED_DATA: LiveData<never> = { ...createInitialLiveState<never>(), queryId: '' };

interface SessionEndpoint<TValue> {
  select: (argument: undefined) => (state: RootState) => { data?: LiveData<TValue> | null };
}

/** Returns the selector of a live endpoint to which the session holds a subscription. */
export function createLiveSelector<TValue>(
  endpoint: SessionEndpoint<TValue>,
): (state: RootState) => LiveData<TValue> {
  const selectEntry = endpoint.select(undefined);
  return (state) => selectEntry(state).data ?? UNOPENED_DATA;
}

/** Reopens the live query `queryId` if it has failed. */
export function retryLiveQuery(queryId: string): AppThunk {
  return (_dispatch, _getState, { liveQueries }) => liveQueries.getQuery(queryId)?.retry();
}

/**
 * Runs `initiateQuery`. If that opens a live query, it reads only the cache until
 * `connectLiveQuery`. Returns a cleanup function.
 */
export function preloadLiveQuery(
  initiateQuery: AppThunk<{ requestId: string }>,
): AppThunk<() => void> {
  return (dispatch, _getState, { liveQueries }) =>
    liveQueries.markCacheOnly(dispatch(initiateQuery).requestId);
}

export function connectLiveQuery(queryId: string): AppThunk {
  return (_dispatch, _getState, { liveQueries }) => liveQueries.getQuery(queryId)?.connect();
}

export function loadListPage(queryId: string, direction: PageDirection): AppThunk {
  return (_dispatch, _getState, { liveQueries }) =>
    liveQueries.getQuery(queryId)?.loadPage(direction);
}
