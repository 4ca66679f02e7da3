import { chunk } from 'es-toolkit/array/chunk';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import { z } from 'zod';
import { areItemsIdentical, type CachedDocument } from './DocumentTable';
import type { OfflineCache } from './OfflineCache';
import {
  comparePositions,
  FULL_RANGE,
  getPosition,
  positionSchema,
  selectRange,
  type Position,
} from './positions';

export const HISTORY_TIME_FIELD = 'createdAt';
/** A segment is split into parts of this size once it has twice as many documents. */
const SEGMENT_SIZE = 50;

/** A segment holds the documents before `end`, back to the `end` of the next segment. */
export const segmentSchema = z.object({ id: z.number(), end: positionSchema });

type Segment = z.infer<typeof segmentSchema>;

/**
 * Stores all but the newest documents of a long list in cache entries of their own, so that opening
 * the list parses none of them and a new document rewrites none.
 */
export class HistorySegments<TDocument extends CachedDocument> {
  /** Newest first. */
  segments: Segment[] = [];
  private loadedCount = 0;
  private readonly storedDocumentsById = new Map<number, TDocument[]>();

  constructor(
    private readonly offlineCache: OfflineCache,
    private readonly memberId: string,
    private readonly keyPrefix: string,
    private readonly schema: z.ZodType<TDocument>,
  ) {}

  /** Every document from this position on has been loaded. */
  get loadedStart(): Position {
    return this.segments[this.loadedCount]?.end ?? FULL_RANGE.older;
  }

  /** Loads the next segment. If it was evicted, drops it with all older ones and returns null. */
  async loadSegment(): Promise<TDocument[] | null> {
    const segment = this.segments[this.loadedCount];
    if (segment === undefined) return [];
    const key = this.getKey(segment);
    const documents = await this.offlineCache.read(this.memberId, key, z.array(this.schema));
    if (documents === undefined) {
      this.segments = this.segments.slice(0, this.loadedCount);
      return null;
    }
    this.storedDocumentsById.set(segment.id, documents);
    this.loadedCount++;
    return documents;
  }

  /**
   * Writes the segments that `documents`, which are all those from `loadedStart` on, have changed.
   * Returns the newest documents, which no segment holds, or null if a write failed.
   */
  async writeSegments(documents: TDocument[]): Promise<TDocument[] | null> {
    const remainingDocuments = selectRange(documents, HISTORY_TIME_FIELD, FULL_RANGE);
    const documentsBySegment = new Map<Segment | undefined, TDocument[]>();
    let lastId = Math.max(0, ...this.segments.map(({ id }) => id));
    for (let index = 0; index <= this.loadedCount; index++) {
      const start = this.segments[index]?.end ?? FULL_RANGE.older;
      const { length } = takeWhile(
        remainingDocuments,
        (document) => comparePositions(getPosition(document, HISTORY_TIME_FIELD), start) >= 0,
      );
      const segmentDocuments = remainingDocuments.splice(0, length);
      let segment = this.segments[index - 1];
      if (length <= 2 * SEGMENT_SIZE) {
        documentsBySegment.set(segment, segmentDocuments);
        continue;
      }
      // Every part gets a new id, so that the stored `segments` stay valid until they are replaced.
      segment &&= { ...segment, id: ++lastId };
      for (const part of chunk(segmentDocuments, SEGMENT_SIZE)) {
        documentsBySegment.set(segment, part);
        segment = { id: ++lastId, end: getPosition(part.at(-1) as TDocument, HISTORY_TIME_FIELD) };
      }
    }

    const loadedSegments = [...documentsBySegment.keys()].filter((key) => key !== undefined);
    this.segments = [...loadedSegments, ...this.segments.slice(this.loadedCount)];
    this.loadedCount = loadedSegments.length;
    const results = await Promise.all(
      loadedSegments.map((segment) => this.writeSegment(segment, documentsBySegment.get(segment))),
    );
    return results.every(Boolean) ? (documentsBySegment.get(undefined) ?? []) : null;
  }

  removeUnusedEntries(): void {
    const usedKeys = this.segments.map((segment) => this.getKey(segment));
    void this.offlineCache.removeByPrefix(this.memberId, this.keyPrefix, usedKeys);
  }

  private async writeSegment(segment: Segment, documents: TDocument[] = []): Promise<boolean> {
    if (areItemsIdentical(documents, this.storedDocumentsById.get(segment.id))) return true;
    const isWritten = await this.offlineCache.write(this.memberId, this.getKey(segment), documents);
    if (isWritten) this.storedDocumentsById.set(segment.id, documents);
    return isWritten;
  }

  private getKey({ id }: Segment): string {
    return `${this.keyPrefix}${id}`;
  }
}
