import type { LiveData } from '../api/core/createLiveEndpoint';
import { createInitialLiveState, type PageDirection } from '../api/core/LiveController';
import type { RootState } from '../reducers';
import type { AppThunk } from './storeTypes';

const UNOPENED_DATA: LiveData<never> = { ...createInitialLiveState<never>(), queryId: '' };

interface SessionEndpoint<TValue> {
  /** The type of `state` depends on the tag types of the endpoint's API. */
  select: (argument: undefined) => (state: never) => { data?: LiveData<TValue> | null };
}

/** Returns the selector of a live endpoint to which the session holds a subscription. */
export function createLiveSelector<TValue>(
  endpoint: SessionEndpoint<TValue>,
): (state: RootState) => LiveData<TValue> {
  const selectEntry = endpoint.select(undefined);
  return (state) => selectEntry(state as never).data ?? UNOPENED_DATA;
}

/** Reopens the live query `queryId` if it has failed. */
export function retryLiveQuery(queryId: string): AppThunk {
  return (_dispatch, _getState, { liveQueries }) => liveQueries.getQuery(queryId)?.retry();
}

export interface PreloadableEndpoint<TArgument> {
  /** The type of `state` depends on the tag types of the endpoint's API. */
  select: (argument: TArgument) => (state: never) => { isUninitialized: boolean };
  initiate: (argument: TArgument, options: { subscribe: false }) => AppThunk<{ requestId: string }>;
}

/** Opens the live query unless it is open. It reads only the cache until `connectLiveQuery`. */
export function preloadLiveQuery<TArgument>(
  endpoint: PreloadableEndpoint<TArgument>,
  argument: TArgument,
): AppThunk {
  return (dispatch, getState, { liveQueries }) => {
    if (!endpoint.select(argument)(getState() as never).isUninitialized) return;
    const { requestId } = dispatch(endpoint.initiate(argument, { subscribe: false }));
    liveQueries.markCacheOnly(requestId);
  };
}

export function connectLiveQuery(queryId: string): AppThunk {
  return (_dispatch, _getState, { liveQueries }) => liveQueries.getQuery(queryId)?.connect();
}

export function loadListPage(queryId: string, direction: PageDirection): AppThunk {
  return (_dispatch, _getState, { liveQueries }) =>
    liveQueries.getQuery(queryId)?.loadPage(direction);
}
