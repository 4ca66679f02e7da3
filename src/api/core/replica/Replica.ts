import { DomainError, MINUTE_MS, SECOND_MS } from '@clubroom/domain';
import { noop } from 'es-toolkit/function/noop';
import type { Auth } from 'firebase/auth';
import type { OfflineCache } from '../../../services/storage/OfflineCache';
import { ReplicaStore, type ReplicatedDocument } from '../../../services/storage/ReplicaStore';
import type { AppError } from '../../../types/AppError';
import { getTokenIssuedAt } from '../getTokenIssuedAt';
import { isDenied } from '../LiveController';
import { isTransientError, toAppError } from '../toAppError';
import { REQUEST_TIMEOUT_MS } from '../withTimeout';
import { watchScope, type ReplicaBinding } from './watchScope';

const MIN_RETRY_DELAY_MS = 5 * SECOND_MS;
/** Each attempt can read a whole window of changes. */
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** The device's copy of a scope. While it has a subscriber, one listener per query updates it. */
export class Replica<TDocument extends ReplicatedDocument> {
  /** Replaced by an empty one when the copy can no longer be trusted. */
  store: ReplicaStore<TDocument>;
  isSynchronized = false;
  /** True while `store` includes every write of this device. */
  hasOwnWrites = false;
  error: AppError | null = null;
  private subscriberCount = 0;
  private knownServerTime = 0;
  private readonly observers = new Set<() => void>();
  /** Null while no listener is open or opening. */
  private listeners: { unsubscribe?: () => void } | null = null;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly offlineCache: OfflineCache,
    private readonly auth: Auth,
    public binding: ReplicaBinding<TDocument>,
  ) {
    this.store = this.createStore();
  }

  get hasSubscriber(): boolean {
    return this.subscriberCount > 0;
  }

  /** Reports each change without opening the listeners. Returns the unsubscribe function. */
  observe(onChange: () => void): () => void {
    this.observers.add(onChange);
    return () => void this.observers.delete(onChange);
  }

  /** Keeps the listeners open, and reports each change. Returns the unsubscribe function. */
  subscribe(onChange: () => void): () => void {
    const stopObserving = this.observe(onChange);
    this.subscriberCount++;
    void this.startListeners();
    return () => {
      stopObserving();
      if (--this.subscriberCount === 0) this.reconnect();
    };
  }

  /** Reopens the listeners from their cursors. The SDK would repeat, and bill, their old results. */
  reconnect(): void {
    this.stopListeners();
    void this.startListeners();
    this.setStatus(false, null);
  }

  /** Reads the changes up to `serverTime`, which has passed, unless the cursors have reached it. */
  async catchUp(serverTime: number): Promise<void> {
    this.knownServerTime = Math.max(this.knownServerTime, serverTime);
    await this.store.loaded;
    const isCurrent = (): boolean => this.isSynchronized || this.store.isCurrentAt(serverTime);
    if (isCurrent()) return;
    let unsubscribe = noop;
    await new Promise<void>((resolve, reject) => {
      const checkStatus = (): void => {
        if (this.error) reject(new DomainError(this.error.code));
        else if (isCurrent()) resolve();
      };
      unsubscribe = this.subscribe(checkStatus);
      checkStatus();
    }).finally(() => unsubscribe());
  }

  /** Returns a function that adds to `store` the results of the queries sent after this call. */
  async createPageWriter(
    store: ReplicaStore<TDocument>,
  ): Promise<(documents: TDocument[]) => Promise<void>> {
    const { binding } = this;
    const serverTime = store.cursors ? 0 : await this.getPastServerTime();
    return async (documents) => {
      const isFirstPage = store.cursors === null;
      const cursor = Math.max(serverTime, ...documents.map(({ updatedAt }) => updatedAt));
      await store.storePage(
        documents,
        binding.queries.map(() => cursor),
      );
      if (!isFirstPage || store !== this.store || this.listeners || !this.hasSubscriber) return;
      void this.startListeners({ isNewStore: true });
      this.setStatus(true, null);
    };
  }

  /** Discards the copy, so that each list reads its pages again. */
  reset(binding: ReplicaBinding<TDocument> = this.binding, error: AppError | null = null): void {
    const previousStore = this.store;
    previousStore.clear();
    this.stopListeners();
    this.binding = binding;
    this.store = this.createStore();
    previousStore.close();
    this.setStatus(false, error);
  }

  close(): void {
    this.stopListeners();
    this.store.close();
  }

  private async getPastServerTime(): Promise<number> {
    return Math.max(this.knownServerTime, await getTokenIssuedAt(this.auth));
  }

  private createStore(): ReplicaStore<TDocument> {
    return new ReplicaStore(this.offlineCache, this.binding, {
      onChange: () => this.setStatus(this.isSynchronized, this.error),
      onDocumentDeleted: () => this.reset(),
    });
  }

  private async startListeners({ isNewStore = false } = {}): Promise<void> {
    if (this.listeners !== null || !this.hasSubscriber) return;
    const { store, binding } = this;
    const listeners: { unsubscribe?: () => void } = {};
    this.listeners = listeners;
    clearTimeout(this.timer);
    await store.loaded;
    if (listeners !== this.listeners) return;
    if (store.cursors === null) {
      this.stopListeners();
      return;
    }
    this.timer = setTimeout(() => this.setStatus(false, { code: 'timeout' }), REQUEST_TIMEOUT_MS);
    const openedAt = await this.getPastServerTime().catch(() => 0);
    if (listeners !== this.listeners) return;

    listeners.unsubscribe = watchScope({
      binding,
      store,
      openedAt,
      isNewStore,
      onStatus: (isSynchronized, hasOwnWrites) => {
        this.hasOwnWrites = hasOwnWrites;
        this.handleStatus(isSynchronized);
      },
      onUnreachable: () => this.setStatus(false, { code: 'unavailable' }),
      onOverflow: () => this.reset(),
      onError: (cause) => this.handleError(toAppError(cause)),
    });
    if (isNewStore || binding.queries.length === 0) this.handleStatus(true);
  }

  private stopListeners(): void {
    clearTimeout(this.timer);
    this.listeners?.unsubscribe?.();
    this.listeners = null;
    this.hasOwnWrites = false;
  }

  private handleStatus(isSynchronized: boolean): void {
    if (!isSynchronized) {
      this.setStatus(false, this.error);
      return;
    }
    clearTimeout(this.timer);
    this.retryDelayMs = MIN_RETRY_DELAY_MS;
    this.setStatus(true, null);
  }

  private handleError(error: AppError): void {
    if (isDenied({ error })) {
      this.reset(this.binding, error);
      return;
    }
    this.stopListeners();
    if (isTransientError(error)) {
      this.timer = setTimeout(() => void this.startListeners(), this.retryDelayMs);
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    }
    this.setStatus(false, error);
  }

  private setStatus(isSynchronized: boolean, error: AppError | null): void {
    this.isSynchronized = isSynchronized;
    this.error = error;
    for (const onChange of this.observers) onChange();
  }
}
