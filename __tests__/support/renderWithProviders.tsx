import type { Account } from '@clubroom/domain';
import Ionicons from '@expo/vector-icons/Ionicons';
import { configureStore, type Store } from '@reduxjs/toolkit';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Provider } from 'react-redux';
import { baseApi } from '../../src/api/baseApi';
import { SubscriberTracker } from '../../src/api/core/SubscriberTracker';
import { UiProviders } from '../../src/components/common/UiProviders';
import { ServicesContext } from '../../src/context/ServicesContext';
import { rootReducer } from '../../src/reducers';
import { connectivityChanged } from '../../src/reducers/connectivity.reducer';
import { accountChanged, memberChanged } from '../../src/reducers/session.reducer';
import type { AppServices } from '../../src/services/AppServices';

// An icon that has to load its font would update after the test.
beforeAll(() => Ionicons.loadFont());

const stores: Store[] = [];

// The timer that expires an unused query would keep the process alive.
afterEach(() => stores.splice(0).forEach((store) => store.dispatch(baseApi.util.resetApiState())));

/** A live endpoint opens nothing. A test sets its data with `buildLiveDataAction`. */
const INERT_LIVE_QUERIES = {
  openQuery: () => () => undefined,
  getQuery: () => undefined,
  markCacheOnly: () => undefined,
  subscribers: new SubscriberTracker(new Map()),
};

interface RenderOptions {
  account?: Account;
  isOnline?: boolean;
  /** Only the services that the component uses. */
  services?: Partial<AppServices>;
}

/** Renders `element` with the real reducers and no store listeners, so nothing reaches Firebase. */
export function renderWithProviders(
  element: ReactElement,
  { account, isOnline = true, services: overrides }: RenderOptions = {},
) {
  const services = {
    config: { linkBaseUrl: 'https://club.example.org' },
    haptics: { play: () => undefined },
    ...overrides,
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, liveQueries: INERT_LIVE_QUERIES } },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: false }),
  });
  stores.push(store);
  store.dispatch(connectivityChanged(isOnline));
  if (account) {
    store.dispatch(memberChanged(account.id));
    store.dispatch(accountChanged({ value: account, isStale: false, error: null }));
  }

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services as AppServices}>
        <Provider store={store}>
          <UiProviders>{children}</UiProviders>
        </Provider>
      </ServicesContext>
    );
  }

  return { store, ...render(element, { wrapper: Providers }) };
}
