import { selectRange, type Position } from '../../../services/storage/positions';
import type { ReplicaStore, ReplicatedDocument } from '../../../services/storage/ReplicaStore';
import type { PageDirection } from '../LiveController';
import type { Replica } from '../replica/Replica';
import type { ListBinding } from './ListDefinition';
import { ListReader } from './ListReader';

/** The gapless part of a list that has been read around `start`, for one store of a replica. */
export class ListWindow<TItem extends ReplicatedDocument> {
  readonly store: ReplicaStore<TItem>;
  private readonly readers: Record<PageDirection, ListReader<TItem>>;
  private isOpen = false;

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

  /** Returns the items newest first, or undefined until the replica or the server has had some. */
  selectItems(): TItem[] | undefined {
    if (!this.isOpen) return undefined;
    const { matches, timeField } = this.list;
    const range = { older: this.readers.older.position, newer: this.readers.newer.position };
    return selectRange(this.store.documents.filter(matches), timeField, range);
  }

  /** Adds `itemCount` items in each direction. `onStoredItems` precedes a wait for the server. */
  async extend(
    directions: PageDirection[],
    itemCount: number,
    onStoredItems: () => void,
  ): Promise<void> {
    const requests = await Promise.all(
      directions.map(async (direction) => {
        const reader = this.readers[direction];
        return { reader, storedCount: (await reader.readStoredItems(itemCount)).length };
      }),
    );
    const serverRequests = requests.filter(
      ({ reader, storedCount }) => reader.hasMore && storedCount < itemCount,
    );
    if (serverRequests.length > 0 && requests.some(({ storedCount }) => storedCount > 0)) {
      this.isOpen = true;
      onStoredItems();
    }
    // A retry must not overlap a read that is still running.
    const results = await Promise.allSettled(
      serverRequests.map(({ reader, storedCount }) => reader.readItems(itemCount - storedCount)),
    );
    for (const result of results) if (result.status === 'rejected') throw result.reason;
    this.isOpen = true;
  }
}
