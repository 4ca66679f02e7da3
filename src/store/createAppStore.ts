import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { LiveQueryRegistry } from '../api/core/LiveQueryRegistry';
import { ReplicaRegistry } from '../api/core/replica/ReplicaRegistry';
import type { StoreServices } from '../api/StoreServices';
import { rootReducer, type RootState } from '../reducers';
import { appStarted } from '../reducers/session.reducer';
import type { AppServices } from '../services/AppServices';
import { DurableStorage } from '../services/storage/DurableStorage';
import { OfflineCache } from '../services/storage/OfflineCache';
import { registerListeners } from './listeners';
import type { AppDispatch } from './storeTypes';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store and restores the session. Dispatching `appStopped` closes every listener. */
export function createAppStore(services: AppServices): AppStore {
  const offlineCache = new OfflineCache(services.storage);
  const replicas = new ReplicaRegistry(offlineCache, services.firebase.auth);
  const extra: StoreServices = {
    ...services,
    offlineCache,
    durableStorage: new DurableStorage(services.storage, services.files),
    liveQueries: new LiveQueryRegistry(offlineCache, replicas),
    replicas,
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreServices>({ extra });
  registerListeners(listeners.startListening);

  const store = configureStore({
    reducer: rootReducer,
    // Both development checks would traverse the whole directory at every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
    // The default batching would delay each incoming message by a frame.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  store.dispatch(appStarted());
  return store;
}
