import { HOUR_MS } from '@clubroom/domain';
import { delay, noop } from 'es-toolkit';
import { OfflineCache } from '../../../../src/services/storage/OfflineCache';
import { FakeFirestore } from './FakeFirestore';
import type { FakeServer } from './FakeServer';
import { itemEndpoints } from './itemEndpoints';

const { LiveQueryRegistry } = jest.requireActual('../../../../src/api/core/LiveQueryRegistry');
const { ReplicaRegistry } = jest.requireActual('../../../../src/api/core/replica/ReplicaRegistry');

const STORAGE_LATENCY_MS = 2;

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

const flushMicrotasks = () => new Promise(setImmediate);

/** `jest.advanceTimersByTimeAsync` takes a real millisecond per timer. */
export async function advanceTime(durationMs: number) {
  let hasElapsed = false;
  setTimeout(() => (hasElapsed = true), durationMs);
  for (await flushMicrotasks(); !hasElapsed; await flushMicrotasks())
    jest.advanceTimersToNextTimer();
}

/** After `remainingWriteCount` writes the process has terminated, and `entries` no longer change. */
function createFaultyStorage(entries: Map<string, string>) {
  const faults = { remainingWriteCount: Infinity, failedReadCount: 0, failedWriteCount: 0 };
  const writtenKeys: string[] = [];
  async function respond<T>(result: T, faultName?: 'failedReadCount' | 'failedWriteCount') {
    if (faultName && faults[faultName]-- > 0) throw new Error(`storage fault: ${faultName}`);
    await delay(STORAGE_LATENCY_MS);
    return result;
  }
  return {
    faults,
    writtenKeys,
    getItem: (key: string) => respond(entries.get(key) ?? null, 'failedReadCount'),
    getAllKeys: () => respond([...entries.keys()]),
    setItem: (key: string, value: string) => {
      writtenKeys.push(key);
      if (faults.failedWriteCount <= 0 && faults.remainingWriteCount-- > 0) entries.set(key, value);
      return respond(undefined, 'failedWriteCount');
    },
    multiRemove: (keys: readonly string[]) => {
      if (faults.remainingWriteCount-- > 0) for (const key of keys) entries.delete(key);
      return respond(undefined);
    },
  };
}

/** The token is refreshed on the hour. */
const auth = {
  authStateReady: async () => undefined,
  currentUser: {
    getIdTokenResult: async () => ({
      issuedAtTime: new Date(Date.now() - (Date.now() % HOUR_MS)).toUTCString(),
    }),
  },
};

/** Runs the core on the stored `entries`, starting with the `account` that the device last saw. */
export function startDevice(
  server: FakeServer,
  { entries = new Map<string, string>(), account = server.account, isOnline = true } = {},
) {
  const storage = createFaultyStorage(entries);
  const offlineCache = new OfflineCache(storage);
  const replicas = new ReplicaRegistry(offlineCache, auth);
  const liveQueries = new LiveQueryRegistry(offlineCache, replicas);
  const firestore = new FakeFirestore(server, () =>
    liveQueries.setAccount((account = server.account)),
  );
  const closeFunctions: (() => void)[] = [];
  server.onChange = () => firestore.scheduleSync();
  void offlineCache.open(account.id);
  liveQueries.setAccount(account);
  firestore.setOnline(isOnline);

  function openList(name: keyof typeof itemEndpoints = 'listItems', argument: object = {}) {
    const requestId = String(closeFunctions.length);
    const states = [];
    let close = noop;
    void itemEndpoints[name].onCacheEntryAdded(argument, {
      extra: { firebase: { firestore }, offlineCache, replicas, liveQueries },
      requestId,
      cacheEntryRemoved: new Promise<void>((resolve) => closeFunctions.push((close = resolve))),
      getCacheEntry: () => ({ isSuccess: true }),
      updateCachedData: (getData) => states.push(getData()),
    });
    const getQuery = () => liveQueries.getQuery(requestId);
    return { name, argument, states, getState: () => states.at(-1), getQuery, close };
  }

  function setOnline(value: boolean) {
    liveQueries.reconnectQueries();
    firestore.setOnline((isOnline = value));
    if (isOnline) liveQueries.retryFailedQueries();
  }

  function terminate() {
    storage.faults.remainingWriteCount = 0;
    firestore.setOnline(false);
    for (const close of closeFunctions) close();
  }

  function restart(options = { isOnline }) {
    terminate();
    return startDevice(server, { entries, account, ...options });
  }

  return { entries, storage, firestore, openList, setOnline, terminate, restart };
}

export type Device = ReturnType<typeof startDevice>;
export type OpenList = ReturnType<Device['openList']>;
