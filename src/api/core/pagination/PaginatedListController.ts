import { compareCursors, DomainError, SECOND_MS, type Cursor } from '@clubroom/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Query } from 'firebase/firestore';
import type { z } from 'zod';
import type { AppError } from '../../../types/AppError';
import { parseDocuments } from '../documents';
import type { LiveController, LiveState, PageDirection } from '../LiveController';
import { isTransientError, toAppError } from '../toAppError';
import type { ListItem, ListPage } from './ListItem';
import { PageReader } from './PageReader';
import { readConfirmedPage } from './readConfirmedPage';
import { watchChanges } from './watchChanges';

const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 10 * SECOND_MS;

type PageReaders<TItem extends ListItem> = Record<PageDirection, PageReader<TItem>>;

interface ListOptions<TItem> {
  sources: Query[];
  schema: z.ZodType<TItem>;
  pageSize: number;
  anchor: Cursor | null;
  cachedPage: ListPage<TItem> | undefined;
  publishState: (state: LiveState<ListPage<TItem>>) => void;
  /** Receives the items after each change from the server, before they are published. */
  storeItems: (items: TItem[], hasNewer: boolean) => void;
}

/** Merges pages and live changes by id, and publishes the range that is known to have no gap. */
export class PaginatedListController<TItem extends ListItem> implements LiveController {
  private readonly itemsById = new Map<string, TItem>();
  private readonly requestedDirections = new Set<PageDirection>();
  private readonly staleSources = new Set<Query>();
  /** Null until the first page has loaded. */
  private readers: PageReaders<TItem> | null = null;
  private items: TItem[] | undefined;
  private error: AppError | null = null;
  private unsubscribers: (() => void)[] = [];
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private isReading = false;
  private isClosed = false;

  constructor(private readonly options: ListOptions<TItem>) {
    this.items = options.cachedPage?.items;
    // A cached page is painted first.
    if (this.items) this.retryTimer = setTimeout(() => void this.readRequestedPages());
    else void this.readRequestedPages();
  }

  loadPage(direction: PageDirection): void {
    if (this.requestedDirections.has(direction) || !this.hasMore(direction)) return;
    this.requestedDirections.add(direction);
    this.publishState();
    if (this.error === null) void this.readRequestedPages();
  }

  retry(): void {
    if (this.error === null) return;
    this.error = null;
    this.publishState();
    void this.readRequestedPages();
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.stopWatching();
  }

  private async readRequestedPages(): Promise<void> {
    if (this.isReading) return;
    this.isReading = true;
    clearTimeout(this.retryTimer);
    try {
      const readers = this.readers ?? (await this.readFirstPage());
      for (const direction of this.requestedDirections) {
        await this.readUntil(readers, direction, this.getItemCount() + this.options.pageSize);
        // A listener failed during the read, and `isReading` has suppressed any retry since.
        if (readers !== this.readers) throw new DomainError(this.error?.code ?? 'unavailable');
        this.requestedDirections.delete(direction);
        this.error = null;
        this.publishItems();
      }
    } catch (error) {
      this.handleError(error);
    } finally {
      this.isReading = false;
    }
  }

  private async readFirstPage(): Promise<PageReaders<TItem>> {
    const { sources, schema, pageSize, anchor } = this.options;
    const addItems = (items: TItem[]): void => {
      for (const item of items) {
        if (item.updatedAt > (this.itemsById.get(item.id)?.updatedAt ?? -1))
          this.itemsById.set(item.id, item);
      }
    };
    this.itemsById.clear();
    const readers = {
      older: new PageReader(sources, schema, 'older', pageSize, anchor, addItems),
      newer: new PageReader(anchor ? sources : [], schema, 'newer', pageSize, anchor, addItems),
    };
    // Changes are watched from the newest `createdAt`, because the device's clock may be wrong.
    const readNewestItems = async (source: Query): Promise<TItem[]> =>
      parseDocuments(await readConfirmedPage(source, 'older', 1), schema);
    const [newestItems] = await Promise.all([
      Promise.all(anchor ? sources.map(readNewestItems) : []),
      readers.older.readAllSources(),
      readers.newer.readAllSources(),
    ]);
    const knownItems = [...this.itemsById.values(), ...newestItems.flat()];
    const sinceMs = Math.max(0, ...knownItems.map(({ createdAt }) => createdAt));
    await this.readUntil(readers, 'older', pageSize);
    if (this.isClosed) return readers;
    this.readers = readers;
    this.error = null;
    this.unsubscribers = sources.map((source) => this.watchSource(source, sinceMs));
    this.publishItems();
    return readers;
  }

  private async readUntil(
    readers: PageReaders<TItem>,
    direction: PageDirection,
    itemCount: number,
  ): Promise<void> {
    while (
      !this.isClosed &&
      readers[direction].hasMore &&
      this.getRange(readers).length < itemCount
    ) {
      await readers[direction].readLimitingSource();
    }
  }

  private watchSource(source: Query, sinceMs: number): () => void {
    return watchChanges(
      source,
      this.options.schema,
      sinceMs,
      ({ items, isSynchronized }) => {
        const wasSynchronized = !this.staleSources.delete(source);
        if (isSynchronized) this.retryDelayMs = MIN_RETRY_DELAY_MS;
        else this.staleSources.add(source);
        const changedItems = items.filter((item) => !isEqual(item, this.itemsById.get(item.id)));
        for (const item of changedItems) this.itemsById.set(item.id, item);
        if (changedItems.length > 0) this.publishItems();
        else if (isSynchronized !== wasSynchronized) this.publishState();
      },
      (error) => {
        this.stopWatching();
        this.handleError(error);
      },
    );
  }

  private stopWatching(): void {
    for (const unsubscribe of this.unsubscribers.splice(0)) unsubscribe();
    this.staleSources.clear();
    this.readers = null;
  }

  private handleError(cause: unknown): void {
    if (this.isClosed) return;
    this.error = toAppError(cause);
    clearTimeout(this.retryTimer);
    if (isTransientError(this.error)) {
      // A reconnection aborts the running read, so a first failure is retried without showing.
      if (this.error.code === 'unavailable' && this.retryDelayMs === MIN_RETRY_DELAY_MS) {
        this.error = null;
      }
      this.retryTimer = setTimeout(() => void this.readRequestedPages(), this.retryDelayMs);
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    }
    this.publishState();
  }

  private hasMore(direction: PageDirection): boolean {
    if (this.readers) return this.readers[direction].hasMore;
    return direction === 'older' && this.getItemCount() >= this.options.pageSize;
  }

  private getItemCount(): number {
    return this.items?.length ?? 0;
  }

  private getRange({ older, newer }: PageReaders<TItem>): TItem[] {
    return [...this.itemsById.values()].filter(
      (item) => older.hasReached(item) && newer.hasReached(item),
    );
  }

  private publishItems(): void {
    if (this.readers === null) return;
    this.items = this.getRange(this.readers).sort((left, right) => compareCursors(right, left));
    this.options.storeItems(this.items, this.hasMore('newer'));
    this.publishState();
  }

  private publishState(): void {
    const { items, error } = this;
    this.options.publishState({
      value: items && {
        items,
        hasOlder: this.hasMore('older'),
        hasNewer: this.hasMore('newer'),
        isLoadingOlder: error === null && this.requestedDirections.has('older'),
        isLoadingNewer: error === null && this.requestedDirections.has('newer'),
      },
      isStale: this.readers === null || this.staleSources.size > 0,
      error,
    });
  }
}
