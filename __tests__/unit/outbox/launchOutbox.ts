import { connectToBackend, type FakeBackend } from './fakeBackend';
import { accountSchema, MINUTE_MS, type Account } from '@clubroom/domain';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';
import { rootReducer } from '../../../src/reducers';
import { channelShown } from '../../../src/reducers/chats.reducer';
import {
  accountChanged,
  memberActivated,
  memberChanged,
  memberDeactivated,
} from '../../../src/reducers/session.reducer';
import { DurableStorage } from '../../../src/services/storage/DurableStorage';
import type { KeyValueStorage } from '../../../src/services/storage/KeyValueStorage';
import type { AppStore } from '../../../src/store/createAppStore';
import { registerMediaListeners } from '../../../src/store/listeners/media.listeners';
import { registerOutboxListeners } from '../../../src/store/listeners/outbox.listeners';
import { registerPublicSettingsListeners } from '../../../src/store/listeners/publicSettings.listeners';
import { restoreDraftsAndOutbox } from '../../../src/store/outbox/outboxStorage';
import type { AppStartListening } from '../../../src/store/storeTypes';
import { buildServices } from '../../builders/services';

const MEMBER_ID = 'me';
/** Both are on screen, so that a delivery loads no messages. */
export const CHANNEL_ID = 'chat';
export const MULTI_CHANNEL_ID = 'mp_chat';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(noop);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Advances the fake clock until `promise` settles, and returns its result. */
export async function advanceUntilSettled<T>(promise: Promise<T>) {
  let isSettled = false as boolean;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  while (!isSettled) await jest.advanceTimersByTimeAsync(1);
  return promise;
}

export function advanceMinutes(minuteCount: number) {
  return jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);
}

interface LaunchOptions {
  account?: Partial<Account>;
  services?: Parameters<typeof buildServices>[0];
}

/** Starts the real reducers with the listeners of drafts, uploads, the outbox and public settings. */
export function createOutboxApp(
  backend: FakeBackend,
  storage: KeyValueStorage,
  options: LaunchOptions = {},
) {
  let isTerminated = false;
  const connection = connectToBackend(backend, () => isTerminated);
  const services = buildServices(options.services);
  const extra = {
    ...services,
    firebase: { firestore: connection, functions: connection },
    durableStorage: new DurableStorage(storage, services.files),
    liveQueries: { reconnectQueries: noop },
    replicas: { listReplicas: () => [] },
  };
  const listeners = createListenerMiddleware({ extra });
  registerOutboxListeners(listeners.startListening as AppStartListening);
  registerMediaListeners(listeners.startListening as AppStartListening);
  registerPublicSettingsListeners(listeners.startListening as AppStartListening);
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  }) as unknown as AppStore;
  const account = accountSchema.parse({
    id: MEMBER_ID,
    email: 'me@example.org',
    status: 'active',
    isOrganizationAdmin: false,
    groupIds: [],
    adminGroupIds: [],
    termsAcceptedAt: 0,
    ...options.account,
  });

  return {
    ...store,
    startSession: async () => {
      store.dispatch(memberChanged(account.id));
      await store.dispatch(restoreDraftsAndOutbox(account.id));
      if (isTerminated) return;
      store.dispatch(accountChanged({ value: account, isStale: false, error: null }));
      for (const id of [CHANNEL_ID, MULTI_CHANNEL_ID]) store.dispatch(channelShown(id));
      store.dispatch(memberActivated({ memberId: account.id }));
    },
    terminateApp: () => {
      isTerminated = true;
      store.dispatch(memberDeactivated({ memberId: account.id }));
    },
  };
}

export async function launchOutbox(...parameters: Parameters<typeof createOutboxApp>) {
  const app = createOutboxApp(...parameters);
  await advanceUntilSettled(app.startSession());
  return app;
}
