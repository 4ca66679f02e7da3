import { chunk } from 'es-toolkit/array/chunk';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import { randomInt } from 'es-toolkit/math/randomInt';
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

/** The schema of a document may omit its id. */
const idSchema = z.object({ id: z.string() });

type Segment = z.infer<typeof segmentSchema>;

/** An id is never reused, because a stored list of segments can outlive an entry that it names. */
function createSegment(end: Position): Segment {
  return { id: randomInt(Number.MAX_SAFE_INTEGER), end };
}

/**
 * Stores all but the newest documents of a long list in cache entries of their own, so that opening
 * the list parses none of them and a new document rewrites none.
 */
export class HistorySegments<TDocument extends CachedDocument> {
  /** Newest first. */
  segments: Segment[] = [];
  private loadedCount = 0;
  private readonly storedDocuments = new WeakMap<Segment, TDocument[]>();
  private unwrittenEntries: [Segment, TDocument[]][] = [];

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

  get hasUnwrittenSegments(): boolean {
    return this.unwrittenEntries.length > 0;
  }

  /** Loads the next segment. If it was evicted, drops it with all older ones and returns null. */
  async loadSegment(): Promise<TDocument[] | null> {
    const segment = this.segments[this.loadedCount];
    if (segment === undefined) return [];
    const key = this.getKey(segment);
    const schema = z.array(this.schema.and(idSchema));
    const documents = await this.offlineCache.read(this.memberId, key, schema);
    if (documents === undefined) {
      this.segments = this.segments.slice(0, this.loadedCount);
      return null;
    }
    this.storedDocuments.set(segment, documents);
    this.loadedCount++;
    return documents;
  }

  /**
   * Divides `documents`, which are all those from `loadedStart` on, among the segments. Returns the
   * newest ones, which no segment holds.
   */
  assignDocuments(documents: TDocument[]): TDocument[] {
    const remainingDocuments = selectRange(documents, HISTORY_TIME_FIELD, FULL_RANGE);
    const documentsBySegment = new Map<Segment | undefined, TDocument[]>();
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
      segment &&= createSegment(segment.end);
      for (const part of chunk(segmentDocuments, SEGMENT_SIZE)) {
        documentsBySegment.set(segment, part);
        segment = createSegment(getPosition(part.at(-1) as TDocument, HISTORY_TIME_FIELD));
      }
    }

    const loadedSegments = [...documentsBySegment.keys()].filter((key) => key !== undefined);
    this.segments = [...loadedSegments, ...this.segments.slice(this.loadedCount)];
    this.loadedCount = loadedSegments.length;
    this.unwrittenEntries = loadedSegments
      .map((segment): [Segment, TDocument[]] => [segment, documentsBySegment.get(segment) ?? []])
      .filter(([segment, items]) => !areItemsIdentical(items, this.storedDocuments.get(segment)));
    return documentsBySegment.get(undefined) ?? [];
  }

  /** Writes the segments that `assignDocuments` has changed. Returns false if a write failed. */
  async writeSegments(): Promise<boolean> {
    const entries = this.unwrittenEntries.splice(0);
    const results = await Promise.all(entries.map((entry) => this.writeSegment(...entry)));
    return results.every(Boolean);
  }

  removeUnusedEntries(): void {
    const usedKeys = this.segments.map((segment) => this.getKey(segment));
    void this.offlineCache.removeByPrefix(this.memberId, this.keyPrefix, usedKeys);
  }

  private async writeSegment(segment: Segment, documents: TDocument[]): Promise<boolean> {
    const isWritten = await this.offlineCache.write(this.memberId, this.getKey(segment), documents);
    if (isWritten) this.storedDocuments.set(segment, documents);
    return isWritten;
  }

  private getKey({ id }: Segment): string {
    return `${this.keyPrefix}${id}`;
  }
}
