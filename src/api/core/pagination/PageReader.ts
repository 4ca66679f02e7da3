import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  startAt,
  waitForPendingWrites,
  where,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import {
  comparePositions,
  FULL_RANGE,
  getPosition,
  MAX_ID,
  type Position,
} from '../../../services/storage/positions';
import type { ReplicatedDocument } from '../../../services/storage/ReplicaStore';
import { parseWithId, toTimestamp } from '../documents';
import type { PageDirection } from '../LiveController';
import { watchPendingWrites } from '../replica/watchPendingWrites';
import { withTimeout } from '../withTimeout';
import type { ListBinding } from './ListDefinition';

/** Merged sources rarely contribute equally; the margin saves most refills. */
const MERGE_MARGIN = 3;

interface SourceProgress {
  source: Query;
  position: Position;
  start: QueryConstraint[];
}

/**
 * The SDK applies this device's unconfirmed writes to every result, and one may yet be rejected. One
 * that removes a document would make a page of `batchSize` look like the end of its list.
 */
async function readConfirmedDocs(
  collection: Query,
  pageQuery: Query,
  batchSize: number,
): Promise<QueryDocumentSnapshot[]> {
  const { hasPendingWrites, unsubscribe } = watchPendingWrites(collection);
  const { docs, metadata } = await withTimeout(getDocsFromServer(pageQuery)).finally(unsubscribe);
  if (!metadata.hasPendingWrites && (docs.length === batchSize || !hasPendingWrites())) return docs;
  await withTimeout(waitForPendingWrites(pageQuery.firestore));
  return readConfirmedDocs(collection, pageQuery, batchSize);
}

function createStart(
  position: Position,
  direction: PageDirection,
  isIncluded: boolean,
): QueryConstraint[] {
  const [timeMs, id] = position;
  if (Math.abs(timeMs) === Number.MAX_VALUE) return [];
  if (id === MAX_ID) return [(direction === 'older' ? startAt : startAfter)(toTimestamp(timeMs))];
  return [(isIncluded ? startAt : startAfter)(toTimestamp(timeMs), id)];
}

/** Reads a list's queries from the server in one direction, and tracks how far all have come. */
export class PageReader<TItem extends ReplicatedDocument> {
  /** The sources that have more documents, least advanced first. */
  private sources: SourceProgress[];
  private pageSize = 0;

  constructor(
    private readonly list: ListBinding<TItem>,
    private readonly direction: PageDirection,
    position: Position,
    isPositionIncluded: boolean,
  ) {
    const start = createStart(position, direction, isPositionIncluded);
    this.sources = list.sources.map((source) => ({ source, position, start }));
  }

  /** Every source has been read up to this position. */
  get position(): Position {
    return this.sources[0]?.position ?? FULL_RANGE[this.direction];
  }

  /** Reads about `itemCount` items from the sources that limit `position`. */
  async readBatches(
    itemCount: number,
    storeItems: (items: TItem[]) => Promise<void>,
  ): Promise<void> {
    const sourceCount = this.list.sources.length;
    this.pageSize = Math.max(this.pageSize, itemCount);
    const batchSize =
      sourceCount > 1 ? Math.ceil(this.pageSize / sourceCount) + MERGE_MARGIN : itemCount;
    const limitingSources = this.sources.filter(({ position }) => position === this.position);
    if (limitingSources.length === 0) await storeItems([]);
    await Promise.all(
      limitingSources.map((progress) => this.readBatch(progress, batchSize, storeItems)),
    );
  }

  private async readBatch(
    progress: SourceProgress,
    batchSize: number,
    storeItems: (items: TItem[]) => Promise<void>,
  ): Promise<void> {
    const { scope, timeField } = this.list;
    const pageQuery = this.createQuery(progress, batchSize);
    const docs = await readConfirmedDocs(scope.collection, pageQuery, batchSize);
    const items = docs.map((doc) => parseWithId(doc, scope.schema)).filter((item) => item !== null);
    await storeItems(items);
    const lastItem = items.at(-1);
    const hasMore = timeField !== null && docs.length === batchSize;
    const sign = this.direction === 'older' ? -1 : 1;
    if (lastItem) progress.position = getPosition(lastItem, timeField);
    if (hasMore) progress.start = [startAfter(docs.at(-1))];
    this.sources = this.sources
      .filter((other) => other !== progress || hasMore)
      .sort((left, right) => sign * comparePositions(left.position, right.position));
  }

  private createQuery({ source, start }: SourceProgress, batchSize: number): Query {
    const { timeField } = this.list;
    if (timeField === null) return source;
    const order = this.direction === 'older' ? 'desc' : 'asc';
    return query(
      source,
      // Excludes unconfirmed new documents, which have no timestamp yet.
      where(timeField, '>=', toTimestamp(0)),
      orderBy(timeField, order),
      orderBy(documentId(), order),
      ...start,
      limit(batchSize),
    );
  }
}
