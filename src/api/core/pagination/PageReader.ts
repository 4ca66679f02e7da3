import { compareCursors, type Cursor } from '@clubroom/domain';
import { startAfter, startAt, type Query, type QueryConstraint } from 'firebase/firestore';
import type { z } from 'zod';
import { parseDocuments, toTimestamp } from '../documents';
import type { PageDirection } from '../LiveController';
import { readConfirmedPage } from './readConfirmedPage';

/** Merged sources rarely contribute equally; the margin saves most refills. */
const MERGE_MARGIN = 3;
const NEWEST_CURSOR: Cursor = { createdAt: Number.MAX_VALUE, id: '' };

interface SourcePosition {
  source: Query;
  cursor: Cursor;
  start: QueryConstraint[];
}

function getAnchorStart(anchor: Cursor, direction: PageDirection): QueryConstraint {
  const values = [toTimestamp(anchor.createdAt), ...(anchor.id === '' ? [] : [anchor.id])];
  return direction === 'older' ? startAt(...values) : startAfter(...values);
}

/** Reads several queries in one direction, and tracks how far their merged result is complete. */
export class PageReader<TItem extends Cursor> {
  /** The sources that have more documents, least advanced first. */
  private positions: SourcePosition[];
  private readonly batchSize: number;

  constructor(
    sources: Query[],
    private readonly schema: z.ZodType<TItem>,
    private readonly direction: PageDirection,
    pageSize: number,
    anchor: Cursor | null,
    private readonly onItems: (items: TItem[]) => void,
  ) {
    const start = anchor ? [getAnchorStart(anchor, direction)] : [];
    this.positions = sources.map((source) => ({ source, cursor: anchor ?? NEWEST_CURSOR, start }));
    this.batchSize =
      sources.length > 1 ? Math.ceil(pageSize / sources.length) + MERGE_MARGIN : pageSize;
  }

  get hasMore(): boolean {
    return this.positions.length > 0;
  }

  /** Returns true if every source has been read at least as far as `cursor`. */
  hasReached(cursor: Cursor): boolean {
    const boundary = this.positions[0]?.cursor;
    return boundary === undefined || this.compareProgress(cursor, boundary) <= 0;
  }

  async readAllSources(): Promise<void> {
    await Promise.all(this.positions.map((position) => this.readBatch(position)));
  }

  /** Reads from the source that limits the merged result. */
  async readLimitingSource(): Promise<void> {
    if (this.positions[0]) await this.readBatch(this.positions[0]);
  }

  private async readBatch(position: SourcePosition): Promise<void> {
    const { source, start } = position;
    const docs = await readConfirmedPage(source, this.direction, this.batchSize, start);
    const items = parseDocuments(docs, this.schema);
    this.onItems(items);
    position.cursor = items.at(-1) ?? position.cursor;
    if (docs.length > 0) position.start = [startAfter(docs.at(-1))];
    this.positions = this.positions
      .filter((other) => other !== position || docs.length === this.batchSize)
      .sort((left, right) => this.compareProgress(left.cursor, right.cursor));
  }

  private compareProgress(left: Cursor, right: Cursor): number {
    return this.direction === 'older' ? compareCursors(right, left) : compareCursors(left, right);
  }
}
