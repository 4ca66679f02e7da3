import { collections } from '@clubroom/domain';
import { memoize } from 'es-toolkit';
import { doc, getDocFromServer } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { appStopped, selectAccount } from '../../src/reducers/session.reducer';
import type { AppServices } from '../../src/services/AppServices';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { createTestPushService } from '../builders/pushService';
import { buildServices, createMemoryStorage, createTestConnectivity } from '../builders/services';
import { createTestClient } from './client';
import { waitUntil } from './waitUntil';

const runningStores: AppStore[] = [];

afterEach(() => runningStores.splice(0).forEach((store) => store.dispatch(appStopped())));

/** A new token would unregister the earlier one, and that write to the account bills each listener. */
const getPushService = memoize((_storage: object) => createTestPushService());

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
  const push = getPushService(storage);
  const store = createAppStore(
    buildServices({ firebase, storage, connectivity, push, ...overrides }),
  );
  const services = store.dispatch((_dispatch, _getState, storeServices) => storeServices);
  runningStores.push(store);
  await waitUntil(() => selectAccount(store.getState())?.id === member.id);
  const stopStore = () => store.dispatch(appStopped());
  /** Resolves once every listener opened so far is billed, because this read shares their stream. */
  const flushListeners = () =>
    getDocFromServer(doc(firebase.firestore, collections.members.getDocumentPath(randomUUID())));
  return { store, services, storage, setOnline: connectivity.setOnline, stopStore, flushListeners };
}
