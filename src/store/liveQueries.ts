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

export interface LiveEndpointActions<TArgument> {
  /** The type of `state` depends on the tag types of the endpoint's API. */
  select: (
    argument: TArgument,
  ) => (state: never) => { isUninitialized: boolean; requestId?: string };
  initiate: (
    argument: TArgument,
    options?: { subscribe: false },
  ) => AppThunk<{ requestId: string; unsubscribe: () => void }>;
}

/** Opens the live query unless it is open. It reads only the cache until it has a subscriber. */
export function preloadLiveQuery<TArgument>(
  endpoint: LiveEndpointActions<TArgument>,
  argument: TArgument,
): AppThunk {
  return (dispatch, getState, { liveQueries }) => {
    if (!endpoint.select(argument)(getState() as never).isUninitialized) return;
    const { requestId } = dispatch(endpoint.initiate(argument, { subscribe: false }));
    liveQueries.markCacheOnly(requestId);
  };
}

/** Keeps `queryId` live while `screenId` is visible, or always for null. Returns the removal function. */
export function addLiveSubscriber(queryId: string, screenId: string | null): AppThunk<() => void> {
  return (_dispatch, _getState, { liveQueries }) =>
    liveQueries.subscribers.addSubscriber(queryId, screenId);
}

/** Returns the function that marks `screenId` as hidden again. */
export function markScreenVisible(screenId: string): AppThunk<() => void> {
  return (_dispatch, _getState, { liveQueries }) =>
    liveQueries.subscribers.markScreenVisible(screenId);
}

/** Subscribes from outside a screen. Unlike `initiate`, it prevents a pause until it is unsubscribed. */
export function subscribeToLiveQuery<TArgument>(
  endpoint: LiveEndpointActions<TArgument>,
  argument: NoInfer<TArgument>,
): AppThunk<() => void> {
  return (dispatch, getState) => {
    const subscription = dispatch(endpoint.initiate(argument));
    // The id of a query is that of the request which created its entry.
    const { requestId = subscription.requestId } = endpoint.select(argument)(getState() as never);
    const removeSubscriber = dispatch(addLiveSubscriber(requestId, null));
    return () => {
      removeSubscriber();
      subscription.unsubscribe();
    };
  };
}

export function loadListPage(queryId: string, direction: PageDirection): AppThunk {
  return (_dispatch, _getState, { liveQueries }) =>
    liveQueries.getQuery(queryId)?.loadPage(direction);
}
