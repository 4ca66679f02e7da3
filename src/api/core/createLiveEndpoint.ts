import type { StoreServices } from '../StoreServices';
import { createInitialLiveState, type LiveController, type LiveState } from './LiveController';

export interface LiveSource<TValue, TArgument> {
  readCache: (services: StoreServices, argument: TArgument) => Promise<TValue | undefined>;
  open: (
    services: StoreServices,
    argument: TArgument,
    cachedValue: TValue | undefined,
    publishState: (state: LiveState<TValue>) => void,
  ) => LiveController;
}

export interface LiveData<TValue> extends LiveState<TValue> {
  controllerId: string;
}

interface LifecycleApi<TValue> {
  extra: unknown;
  cacheDataLoaded: Promise<{ data: LiveData<TValue> }>;
  cacheEntryRemoved: Promise<void>;
  updateCachedData: (getData: () => LiveData<TValue>) => unknown;
}

export interface LiveEndpoint<TValue, TArgument> {
  queryFn: (argument: TArgument, api: { extra: unknown }) => Promise<{ data: LiveData<TValue> }>;
  onCacheEntryAdded: (argument: TArgument, api: LifecycleApi<TValue>) => Promise<void>;
}

/** Defines a query that answers from the offline cache and keeps `source` open while in use. */
export function createLiveEndpoint<TValue, TArgument>(
  source: LiveSource<TValue, TArgument>,
): LiveEndpoint<TValue, TArgument> {
  return {
    queryFn: async (argument, { extra }) => {
      const services = extra as StoreServices;
      const state = createInitialLiveState(await source.readCache(services, argument));
      return { data: { ...state, controllerId: services.generateId() } };
    },
    onCacheEntryAdded: async (argument, api) => {
      const services = api.extra as StoreServices;
      const { controllerId, value } = (await api.cacheDataLoaded).data;
      const controller = source.open(services, argument, value, (state) => {
        api.updateCachedData(() => ({ ...state, controllerId }));
      });
      services.liveControllers.set(controllerId, controller);
      await api.cacheEntryRemoved;
      services.liveControllers.delete(controllerId);
      controller.close();
    },
  };
}
