import type { Account } from '@clubroom/domain';
import type { StoreServices } from '../StoreServices';
import type { LiveState } from './LiveController';
import type { LiveSource } from './LiveQuery';

export interface LiveData<TValue> extends LiveState<TValue> {
  queryId: string;
}

interface LifecycleApi<TValue> {
  extra: unknown;
  requestId: string;
  cacheDataLoaded: Promise<unknown>;
  cacheEntryRemoved: Promise<void>;
  getCacheEntry: () => { isSuccess: boolean };
  updateCachedData: (getData: () => LiveData<TValue>) => unknown;
}

/** The data of a live endpoint is null until the offline cache has been read. */
export interface LiveEndpoint<TValue, TArgument> {
  queryFn: (argument: TArgument) => { data: LiveData<TValue> | null };
  onCacheEntryAdded: (argument: TArgument, api: LifecycleApi<TValue>) => Promise<void>;
}

/** Defines a query that mirrors a `LiveQuery` in the store for as long as it has subscribers. */
export function createLiveEndpoint<TValue, TFields extends object, TArgument>(
  getSource: (
    services: StoreServices,
    argument: TArgument,
    account: Account,
  ) => LiveSource<TValue, TFields>,
): LiveEndpoint<TValue, TArgument> {
  return {
    queryFn: () => ({ data: null }),
    onCacheEntryAdded: async (argument, api) => {
      const services = api.extra as StoreServices;
      const queryId = api.requestId;
      await api.cacheDataLoaded;
      const closeQuery = services.liveQueries.openQuery(
        queryId,
        (account) => account && getSource(services, argument, account),
        (state) => {
          // A reset removes the entry before `cacheEntryRemoved` resolves.
          if (api.getCacheEntry().isSuccess) api.updateCachedData(() => ({ ...state, queryId }));
        },
      );
      await api.cacheEntryRemoved;
      closeQuery();
    },
  };
}
