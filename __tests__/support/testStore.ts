import { appStopped, selectAccount } from '../../src/reducers/session.reducer';
import type { AppServices } from '../../src/services/AppServices';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { buildServices, createMemoryStorage, createTestConnectivity } from '../builders/services';
import { createTestClient } from './client';
import { waitUntil } from './waitUntil';

const runningStores: AppStore[] = [];

afterEach(() => runningStores.splice(0).forEach((store) => store.dispatch(appStopped())));

type TestStoreOptions = Partial<Omit<AppServices, 'storage'>> & {
  /** The storage of an earlier store makes this one a restart on the same device. */
  storage?: ReturnType<typeof createMemoryStorage>;
  isOnline?: boolean;
};

/** Launches the app's real store, signed in as `member`, and waits for the account. */
export async function startTestStore(
  member: { id: string },
  { storage = createMemoryStorage(), isOnline = true, ...overrides }: TestStoreOptions = {},
) {
  const connectivity = createTestConnectivity(isOnline);
  const firebase = overrides.firebase ?? (await createTestClient(member));
  const store = createAppStore(buildServices({ firebase, storage, connectivity, ...overrides }));
  const services = store.dispatch((_dispatch, _getState, storeServices) => storeServices);
  runningStores.push(store);
  await waitUntil(() => selectAccount(store.getState())?.id === member.id);
  const stopStore = () => store.dispatch(appStopped());
  return { store, services, storage, setOnline: connectivity.setOnline, stopStore };
}
