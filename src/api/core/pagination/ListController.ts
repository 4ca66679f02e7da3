import { SECOND_MS } from '@clubroom/domain';
import type { Position } from '../../../services/storage/positions';
import type { ReplicatedDocument } from '../../../services/storage/ReplicaStore';
import type { AppError } from '../../../types/AppError';
import {
  isDenied,
  type LiveController,
  type LiveState,
  type PageDirection,
} from '../LiveController';
import type { Replica } from '../replica/Replica';
import type { ReplicaReference, ReplicaRegistry } from '../replica/ReplicaRegistry';
import { isTransientError, toAppError } from '../toAppError';
import type { ListBinding } from './ListDefinition';
import type { ListPage } from './ListPage';
import { ListWindow } from './ListWindow';

const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 10 * SECOND_MS;

interface ListOptions<TItem> {
  replicas: ReplicaRegistry;
  list: ListBinding<TItem>;
  start: Position;
  /** The list extends from `start` in these directions. The first replaces items that leave. */
  directions: [PageDirection, ...PageDirection[]];
  pageSize: number;
  cachedPage: ListPage<TItem> | undefined;
  publishState: (state: LiveState<ListPage<TItem>>) => void;
  /** Receives each page that the replica yields, before it is published. */
  storePage: (page: ListPage<TItem>) => void;
}

interface Session<TItem extends ReplicatedDocument> extends ReplicaReference<TItem> {
  window: ListWindow<TItem>;
  unsubscribe?: () => void;
}

/** Reads the requested pages of a list, with retries, and publishes them at each change. */
export class ListController<TItem extends ReplicatedDocument> implements LiveController {
  private readonly requestedDirections = new Set<PageDirection>();
  /** Null before the start and after `close`. */
  private session: Session<TItem> | null = null;
  private page: ListPage<TItem> | undefined;
  private error: AppError | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private isReading = false;
  private isPaused = false;

  constructor(private readonly options: ListOptions<TItem>) {
    this.page = options.cachedPage;
    // A cached page is painted first.
    if (this.page) this.timer = setTimeout(() => this.startSession());
    else this.startSession();
  }

  loadPage(direction: PageDirection): void {
    const hasMore = direction === 'older' ? this.page?.hasOlder : this.page?.hasNewer;
    if (!hasMore || this.requestedDirections.has(direction)) return;
    this.requestedDirections.add(direction);
    this.session?.window.requestItems(direction, this.options.pageSize);
    this.publishState();
    void this.readPages();
  }

  retry(): void {
    if (this.session?.replica.error) this.reconnect();
    if (this.error === null) return;
    this.error = null;
    this.publishState();
    void this.readPages();
  }

  reconnect(): void {
    this.session?.replica.reconnect();
  }

  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    if (this.session) this.followReplica(this.session);
  }

  close(): void {
    const { session } = this;
    this.session = null;
    clearTimeout(this.timer);
    session?.unsubscribe?.();
    session?.release();
  }

  private startSession(): void {
    const { replicas, list } = this.options;
    const { replica, release } = replicas.acquireReplica(list.scope);
    this.session = { replica, release, window: this.createWindow(replica) };
    this.followReplica(this.session);
  }

  private createWindow(replica: Replica<TItem>): ListWindow<TItem> {
    const { list, start, directions, pageSize } = this.options;
    const window = new ListWindow(replica, list, start);
    for (const direction of [...directions, ...this.requestedDirections])
      window.requestItems(direction, pageSize);
    return window;
  }

  /** A paused list receives the changes for which another list keeps the listeners open. */
  private followReplica(session: Session<TItem>): void {
    const { replica, unsubscribe } = session;
    const handleChange = (): void => {
      if (session.window.store !== replica.store) session.window = this.createWindow(replica);
      this.publishState();
      if (this.error === null) void this.readPages();
    };
    session.unsubscribe = this.isPaused
      ? replica.observe(handleChange)
      : replica.subscribe(handleChange);
    unsubscribe?.();
    void this.readPages();
  }

  private async readPages(): Promise<void> {
    if (this.isReading || this.isPaused || this.session === null) return;
    this.isReading = true;
    clearTimeout(this.timer);
    try {
      for (let window = this.findUnreadWindow(); window; window = this.findUnreadWindow()) {
        await this.readWindow(window);
        this.error = null;
        this.retryDelayMs = MIN_RETRY_DELAY_MS;
        this.publishState();
      }
    } catch (error) {
      this.handleError(error);
    } finally {
      this.isReading = false;
    }
  }

  /** Returns the window if it lacks a requested item, or fewer than `pageSize` items remain. */
  private findUnreadWindow(): ListWindow<TItem> | undefined {
    if (this.session === null || this.isPaused) return undefined;
    const { window } = this.session;
    const { directions, pageSize } = this.options;
    if (directions.some((direction) => window.hasMissingItems(direction))) return window;
    const missingCount = pageSize - (this.page?.items.length ?? 0);
    if (missingCount <= 0 || !window.hasMore(directions[0])) return undefined;
    window.requestItems(directions[0], missingCount);
    return window;
  }

  private async readWindow(window: ListWindow<TItem>): Promise<void> {
    try {
      await window.readItems(() => this.publishState());
    } catch (error) {
      // A reset of the replica fails the reads of the window that it replaces.
      if (window === this.session?.window) throw error;
    }
  }

  private handleError(cause: unknown): void {
    if (this.session === null) return;
    this.error = toAppError(cause);
    // The denial closes this list, possibly before the replica's listener is denied too.
    if (isDenied({ error: this.error })) {
      this.session.replica.reset();
      return;
    }
    if (isTransientError(this.error)) {
      // A reconnection aborts the running read, so a first failure is retried without showing.
      if (this.error.code === 'unavailable' && this.retryDelayMs === MIN_RETRY_DELAY_MS) {
        this.error = null;
      }
      this.timer = setTimeout(() => void this.readPages(), this.retryDelayMs);
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    }
    this.publishState();
  }

  private publishState(): void {
    if (this.session === null) return;
    const { replica, window } = this.session;
    for (const direction of this.requestedDirections)
      if (!window.hasMissingItems(direction)) this.requestedDirections.delete(direction);
    const error = replica.error ?? this.error;
    const hasMore = (direction: PageDirection): boolean =>
      this.options.directions.includes(direction) && window.hasMore(direction);
    const loadingFlags = {
      isLoadingOlder: error === null && this.requestedDirections.has('older'),
      isLoadingNewer: error === null && this.requestedDirections.has('newer'),
    };
    const items = window.selectItems();
    if (items) {
      this.page = {
        items,
        hasOlder: hasMore('older'),
        hasNewer: hasMore('newer'),
        ...loadingFlags,
      };
      this.options.storePage(this.page);
    }
    this.options.publishState({
      value: this.page && { ...this.page, ...loadingFlags },
      isStale: !window.hasFirstPage || !replica.isSynchronized,
      ...(this.page && this.error && { isPartial: true }),
      error,
    });
  }
}
