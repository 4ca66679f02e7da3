import { HISTORY_TIME_FIELD } from '../../../services/storage/HistorySegments';
import {
  comparePositions,
  FULL_RANGE,
  getPosition,
  selectRange,
  type Position,
  type Range,
} from '../../../services/storage/positions';
import type { ReplicaStore, ReplicatedDocument } from '../../../services/storage/ReplicaStore';
import type { PageDirection } from '../LiveController';
import type { Replica } from '../replica/Replica';
import { withTimeout } from '../withTimeout';
import { getScopeListKey, type ListBinding } from './ListDefinition';
import { PageReader } from './PageReader';

/** Moves through a list in one direction. Only ranges that the replica lacks come from the server. */
export class ListReader<TItem extends ReplicatedDocument> {
  private readonly store: ReplicaStore<TItem>;
  private pageReader: PageReader<TItem> | undefined;
  /** An item at the start belongs to the older direction. */
  private isPositionIncluded: boolean;

  constructor(
    private readonly replica: Replica<TItem>,
    private readonly list: ListBinding<TItem>,
    private readonly direction: PageDirection,
    /** The replica has loaded every item from the start to this position. */
    public position: Position,
  ) {
    this.store = replica.store;
    this.isPositionIncluded = direction === 'older';
  }

  get hasMore(): boolean {
    return comparePositions(this.position, FULL_RANGE[this.direction]) !== 0;
  }

  /** Returns the next `itemCount` items, or fewer at the end of the list. */
  async readItems(itemCount: number): Promise<TItem[]> {
    const items = await this.readStoredItems(itemCount);
    while (items.length < itemCount && this.hasMore) {
      await this.readFromServer(itemCount - items.length);
      items.push(...(await this.readStoredItems(itemCount - items.length)));
    }
    return items;
  }

  /** Like `readItems`, but stops where the replica's range ends. */
  async readStoredItems(itemCount: number): Promise<TItem[]> {
    const { store, list, direction } = this;
    await store.loaded;
    const end = this.findRange()?.[direction];
    if (end === undefined || itemCount <= 0) return [];
    const items = this.selectItems(end).slice(0, itemCount);
    const lastItem = items[itemCount - 1];
    const position = lastItem ? getPosition(lastItem, list.timeField) : end;
    const oldestPosition = direction === 'older' ? position : this.position;
    if (list.timeField === HISTORY_TIME_FIELD && !store.isHistoryLoaded(oldestPosition)) {
      await store.loadOlderHistory();
      return this.readStoredItems(itemCount);
    }
    this.position = position;
    this.isPositionIncluded = false;
    return items;
  }

  /** A range that is complete for the whole scope is complete for each of its lists. */
  private findRange(): Range | undefined {
    const { key, timeField } = this.list;
    return this.store.findRange([key, getScopeListKey(timeField)], this.position);
  }

  private selectItems(end: Position): TItem[] {
    const { matches, timeField } = this.list;
    const items = selectRange(this.store.documents.filter(matches), timeField, this.getRange(end));
    if (this.direction === 'newer') items.reverse();
    const isFirstItemRead =
      !this.isPositionIncluded &&
      items[0] &&
      comparePositions(getPosition(items[0], timeField), this.position) === 0;
    return isFirstItemRead ? items.slice(1) : items;
  }

  private async readFromServer(itemCount: number): Promise<void> {
    const { store, list, direction, position } = this;
    const isPositionMissing = this.findRange() === undefined;
    if (!this.pageReader || comparePositions(this.pageReader.position, position) !== 0)
      this.pageReader = new PageReader(list, direction, position, isPositionMissing);
    // A range includes the item at its start, also if this reader does not return it.
    const startItemCount = Number(isPositionMissing && !this.isPositionIncluded);
    const storeItems = await withTimeout(this.replica.createPageWriter(store));
    await this.pageReader.readBatches(itemCount + startItemCount, storeItems);
    await store.storeRange(list.key, this.getRange(this.pageReader.position));
  }

  private getRange(end: Position): Range {
    return { older: this.position, newer: this.position, [this.direction]: end };
  }
}
