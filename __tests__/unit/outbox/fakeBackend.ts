import type { CallableName } from '@clubroom/domain';

type Fields = Record<string, unknown>;

export type NetworkFault = 'none' | 'dropRequest' | 'dropAcknowledgement';

interface Reference {
  firestore: ReturnType<typeof connectToBackend>;
  path: string;
}

const LATENCY_MS = 20;

const commitWrite = ({ firestore, path }: Reference, fields: Fields | null = null) =>
  firestore.commitWrite(path, fields);

// Import this module first: unit tests do not hoist `jest.mock`.
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual<object>('firebase/firestore'),
  doc: (firestore: Reference['firestore'], path: string) => ({ firestore, path }),
  serverTimestamp: () => 'serverTimestamp',
  setDoc: commitWrite,
  updateDoc: commitWrite,
  deleteDoc: commitWrite,
  getDocFromServer: ({ firestore, path }: Reference) => firestore.readDocument(path),
  disableNetwork: async () => undefined,
  enableNetwork: async (firestore: Reference['firestore']) => firestore.resetConnection(),
}));
jest.mock('../../../src/services/firebase/invokeCallable', () => ({
  invokeCallable: (
    { functions }: { functions: Reference['firestore'] },
    name: CallableName,
    input: unknown,
  ) => functions.callFunction(name, input),
}));

/** The server's state. Like the rules, it denies a second creation and a change of deleted content. */
export function createFakeBackend() {
  return {
    documents: new Map<string, Fields>(),
    /** The accepted writes, in order. `fields` is null for a deletion. */
    writes: [] as { path: string; fields: Fields | null }[],
    calls: [] as { name: CallableName; input: unknown }[],
    callErrors: new Map<CallableName, Error>(),
    requestCount: 0,
    isDenyingWrites: false,
    /** While true, no read or write gets a response. A reset of the connection clears it. */
    isConnectionHalfOpen: false,
    resetCount: 0,
    clockOffsetMs: 0,
    writingPausedUntil: null as number | null,
    getNetworkFault: (_path: string): NetworkFault => 'none',
  };
}

export type FakeBackend = ReturnType<typeof createFakeBackend>;

/** Like the SDK, a connection repeats an unacknowledged write when it is reset. */
export function connectToBackend(backend: FakeBackend, isTerminated: () => boolean) {
  const resetListeners: (() => void)[] = [];
  const getServerTimeMs = () => Date.now() + backend.clockOffsetMs;
  const waitForReset = () => new Promise<void>((resolve) => resetListeners.push(resolve));
  const waitForNetwork = () =>
    new Promise<void>((resolve) => setTimeout(() => isTerminated() || resolve(), LATENCY_MS));

  function applyWrite(path: string, fields: Fields | null) {
    const document = backend.documents.get(path);
    const isDenied =
      backend.isDenyingWrites ||
      (backend.writingPausedUntil ?? 0) > getServerTimeMs() ||
      (document !== undefined && (fields?.deletedAt === null || Boolean(document.deletedAt)));
    if (isDenied) return false;
    backend.writes.push({ path, fields });
    if (fields === null) backend.documents.delete(path);
    else backend.documents.set(path, { ...document, ...fields });
    return true;
  }

  return {
    async commitWrite(path: string, fields: Fields | null) {
      backend.requestCount++;
      for (;;) {
        await waitForNetwork();
        const fault = backend.isConnectionHalfOpen ? 'dropRequest' : backend.getNetworkFault(path);
        const isAccepted = fault !== 'dropRequest' && applyWrite(path, fields);
        await waitForNetwork();
        if (fault !== 'none') await waitForReset();
        else if (isAccepted) return;
        else throw Object.assign(new Error(`denied: path=${path}`), { code: 'permission-denied' });
      }
    },
    async readDocument(path: string) {
      await waitForNetwork();
      if (backend.isConnectionHalfOpen) await waitForReset();
      return {
        metadata: { hasPendingWrites: false },
        data: () => backend.documents.get(path),
        get: (field: string) => backend.documents.get(path)?.[field],
      };
    },
    async callFunction(name: CallableName, input: unknown) {
      await waitForNetwork();
      backend.calls.push({ name, input });
      const error = backend.callErrors.get(name);
      if (error) throw error;
      return { serverTimeMs: getServerTimeMs(), writingPausedUntil: backend.writingPausedUntil };
    },
    resetConnection() {
      backend.isConnectionHalfOpen = false;
      backend.resetCount++;
      for (const resolve of resetListeners.splice(0)) resolve();
    },
  };
}
