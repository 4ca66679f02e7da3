import { delay, difference } from 'es-toolkit';
import { areItemsIdentical } from '../../../../src/services/storage/DocumentTable';
import {
  PENDING_TIMESTAMP,
  queryBuilders,
  runQuery,
  type FakeDocument,
  type FakeQuery,
} from './fakeQueries';
import type { FakeServer } from './FakeServer';

interface Listener {
  query: FakeQuery;
  /** A `server` listener receives a cached result only while there is no connection. */
  source?: 'cache' | 'server';
  onSnapshot: (snapshot: ReturnType<typeof createSnapshot>) => void;
  onError: (error: unknown) => void;
  /** Undefined until the server has responded on this connection. */
  serverResult?: FakeDocument[];
  lastEvent?: { documents: FakeDocument[]; fromCache: boolean };
}

const isPending = ({ updatedAt }: FakeDocument) => updatedAt === PENDING_TIMESTAMP;

function createSnapshot(documents: FakeDocument[], previous: FakeDocument[], fromCache: boolean) {
  const createDoc = (document: FakeDocument) => ({
    id: document.id,
    data: () => document,
    get: (field: string) => document[field],
    metadata: { hasPendingWrites: isPending(document) },
  });
  return {
    docs: documents.map(createDoc),
    empty: documents.length === 0,
    metadata: { fromCache, hasPendingWrites: documents.some(isPending) },
    docChanges: () => difference(documents, previous).map((item) => ({ doc: createDoc(item) })),
  };
}

/** The SDK of one device: consistent, delayed snapshots, with its pending writes applied. */
export class FakeFirestore {
  readonly listeners = new Set<Listener>();
  /** The documents that the server has sent. */
  readCount = 0;
  isOnline = true;
  private readonly pendingWrites = new Map<string, FakeDocument>();
  private lastEventAt = -Infinity;
  private syncTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly server: FakeServer,
    private readonly onSync: () => void,
  ) {}

  setOnline(isOnline: boolean) {
    this.isOnline = false;
    for (const listener of this.listeners) listener.serverResult = undefined;
    this.emitSnapshots();
    this.isOnline = isOnline;
    this.scheduleSync();
  }

  /** Applies `fields` locally. Returns the function with which the server rejects them. */
  startWrite(document: FakeDocument, fields: object) {
    this.pendingWrites.set(document.id, { ...document, ...fields, updatedAt: PENDING_TIMESTAMP });
    this.emitSnapshots();
    return () => {
      this.pendingWrites.delete(document.id);
      this.emitSnapshots();
    };
  }

  async waitForPendingWrites() {
    while (this.pendingWrites.size > 0) await delay(100);
  }

  async countDocuments(query: FakeQuery) {
    await delay(this.server.getLatencyMs());
    if (!this.isOnline || this.server.isCountUnavailable) throw { code: 'unavailable' };
    const count = this.server.readQuery(query).length;
    return { data: () => ({ count }) };
  }

  addListener(listener: Listener) {
    this.listeners.add(listener);
    this.emitSnapshot(listener);
    this.scheduleSync();
    return () => void this.listeners.delete(listener);
  }

  scheduleSync() {
    this.syncTimer ??= setTimeout(() => {
      this.syncTimer = undefined;
      if (!this.isOnline) return;
      for (const listener of this.listeners)
        if (listener.source !== 'cache') this.syncListener(listener);
      this.enqueueEvent(this.onSync);
    }, this.server.getLatencyMs());
  }

  private syncListener(listener: Listener) {
    try {
      const result = this.server.readQuery(listener.query);
      if (result === listener.serverResult) return;
      // Listeners of equal queries share one target.
      const target = [...this.listeners].find(({ query }) =>
        queryBuilders.queryEqual(query, listener.query),
      );
      if (target === listener)
        this.readCount += result.filter((item) => !listener.serverResult?.includes(item)).length;
      listener.serverResult = result;
      this.emitSnapshot(listener);
    } catch (error) {
      this.enqueueEvent(() => this.listeners.delete(listener) && listener.onError(error));
    }
  }

  private emitSnapshots() {
    for (const listener of this.listeners) this.emitSnapshot(listener);
  }

  private emitSnapshot(listener: Listener) {
    const { query, serverResult, lastEvent, source } = listener;
    const fromCache = serverResult === undefined;
    if (fromCache && source === 'server' && this.isOnline) return;
    const documents = runQuery(query, [
      ...(serverResult ?? []).filter(({ id }) => !this.pendingWrites.has(id)),
      ...this.pendingWrites.values(),
    ]);
    if (fromCache === lastEvent?.fromCache && areItemsIdentical(documents, lastEvent.documents))
      return;
    listener.lastEvent = { documents, fromCache };
    const snapshot = createSnapshot(documents, lastEvent?.documents ?? [], fromCache);
    this.enqueueEvent(() => this.listeners.has(listener) && listener.onSnapshot(snapshot));
  }

  /** The SDK delivers each event in a task of its own, in order. */
  private enqueueEvent(deliverEvent: () => void) {
    this.lastEventAt = Math.max(this.lastEventAt, performance.now()) + 1;
    setTimeout(deliverEvent, this.lastEventAt - performance.now());
  }
}

type BoundQuery = FakeQuery & { firestore: FakeFirestore };

/** Replaces `firebase/firestore`. */
export const fakeFirestoreModule = {
  ...queryBuilders,
  onSnapshot: (query: BoundQuery, { source }, onSnapshot, onError) =>
    query.firestore.addListener({ query, source, onSnapshot, onError }),
  getDocsFromServer: (query: BoundQuery) =>
    new Promise((resolve, reject) => {
      const unsubscribe = query.firestore.addListener({
        query,
        source: 'server',
        onSnapshot: (snapshot) => {
          unsubscribe();
          if (snapshot.metadata.fromCache) reject({ code: 'unavailable' });
          else resolve(snapshot);
        },
        onError: reject,
      });
    }),
  getCountFromServer: (query: BoundQuery) => query.firestore.countDocuments(query),
  waitForPendingWrites: (firestore: FakeFirestore) => firestore.waitForPendingWrites(),
};
