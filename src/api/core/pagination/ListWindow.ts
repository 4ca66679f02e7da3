import { selectRange, type Position } from '../../../services/storage/positions';
import type { ReplicaStore, ReplicatedDocument } from '../../../services/storage/ReplicaStore';
import type { PageDirection } from '../LiveController';
import type { Replica } from '../replica/Replica';
import type { ListBinding } from './ListDefinition';
import { ListReader } from './ListReader';

const DIRECTIONS: PageDirection[] = ['older', 'newer'];

/** The gapless part of a list that has been read around `start`, for one store of a replica. */
export class ListWindow<TItem extends ReplicatedDocument> {
  readonly store: ReplicaStore<TItem>;
  /** True once `readItems` has succeeded. */
  hasFirstPage = false;
  private hasStoredItems = false;
  private readonly readers: Record<PageDirection, ListReader<TItem>>;
  private readonly missingCounts: Record<PageDirection, number> = { older: 0, newer: 0 };

  constructor(
    replica: Replica<TItem>,
    private readonly list: ListBinding<TItem>,
    start: Position,
  ) {
    this.store = replica.store;
    this.readers = {
      older: new ListReader(replica, list, 'older', start),
      newer: new ListReader(replica, list, 'newer', start),
    };
  }

  hasMore(direction: PageDirection): boolean {
    return this.readers[direction].hasMore;
  }

  hasMissingItems(direction: PageDirection): boolean {
    return this.missingCounts[direction] > 0 && this.hasMore(direction);
  }

  /** Returns the items newest first, or undefined until the replica or the server has had some. */
  selectItems(): TItem[] | undefined {
    if (!this.hasFirstPage && !this.hasStoredItems) return undefined;
    const { matches, timeField } = this.list;
    const range = { older: this.readers.older.position, newer: this.readers.newer.position };
    return selectRange(this.store.documents.filter(matches), timeField, range);
  }

  requestItems(direction: PageDirection, itemCount: number): void {
    this.missingCounts[direction] += itemCount;
  }

  /** Reads the requested items that are missing. `onStoredItems` precedes a wait for the server. */
  async readItems(onStoredItems: () => void): Promise<void> {
    const storedCount = await this.readMissingItems('readStoredItems');
    if (storedCount > 0 && DIRECTIONS.some((direction) => this.hasMissingItems(direction))) {
      this.hasStoredItems = true;
      onStoredItems();
    }
    await this.readMissingItems('readItems');
    this.hasFirstPage = true;
  }

  /** Returns the number of items that were read. */
  private async readMissingItems(method: 'readItems' | 'readStoredItems'): Promise<number> {
    const directions = DIRECTIONS.filter((direction) => this.hasMissingItems(direction));
    let itemCount = 0;
    // A retry must not overlap a read that is still running.
    const results = await Promise.allSettled(
      directions.map(async (direction) => {
        const { length } = await this.readers[direction][method](this.missingCounts[direction]);
        this.missingCounts[direction] -= length;
        itemCount += length;
      }),
    );
    for (const result of results) if (result.status === 'rejected') throw result.reason;
    return itemCount;
  }
}
