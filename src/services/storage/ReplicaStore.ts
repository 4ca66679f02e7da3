import { DAY_MS, DomainError } from '@clubroom/domain';
import { partition } from 'es-toolkit/array/partition';
import { unionBy } from 'es-toolkit/array/unionBy';
import { noop } from 'es-toolkit/function/noop';
import { mapValues } from 'es-toolkit/object/mapValues';
import { z } from 'zod';
import { areItemsIdentical, type CachedDocument, type TableView } from './DocumentTable';
import { HISTORY_TIME_FIELD, HistorySegments, segmentSchema } from './HistorySegments';
import type { CacheLocation, OfflineCache } from './OfflineCache';
import {
  addRange,
  comparePositions,
  getPosition,
  isInRange,
  rangeSchema,
  truncateRanges,
  type Position,
  type Range,
} from './positions';

/** A replica without history restarts after this time, which drops what no list shows any more. */
const MAX_AGE_MS = 30 * DAY_MS;

const stateSchema = z.object({
  version: z.string(),
  /** The first value of `cursors`. */
  startedAt: z.number(),
  /** For each query of the scope, the server time up to which its changes are stored. */
  cursors: z.array(z.number()).nullable(),
  /** For each list, the ranges in which all of its documents are stored. */
  ranges: z.record(z.string(), z.array(rangeSchema)),
});
const metadataSchema = z.object({ state: stateSchema, segments: z.array(segmentSchema) });

type ReplicaState = z.infer<typeof stateSchema>;

export interface ReplicatedDocument extends CachedDocument {
  /** The server time of the last write. */
  updatedAt: number;
}

export interface ReplicaLocation<TDocument> extends CacheLocation<TDocument> {
  memberId: string;
  version: string;
  isHistory?: (document: TDocument) => boolean;
}

/**
 * The documents of a replica, as a result of their table. Its cursors and ranges are that result's
 * metadata, so one write stores them together. After `close`, its operations reject.
 */
export class ReplicaStore<TDocument extends ReplicatedDocument> {
  readonly loaded: Promise<void>;
  /** Excludes the history segments that have not been loaded. */
  documents: TDocument[] = [];
  private state: ReplicaState;
  private readonly view: TableView<TDocument>;
  private readonly history: HistorySegments<TDocument>;
  private lastOperation: Promise<void>;
  private isClosed = false;

  constructor(
    offlineCache: OfflineCache,
    private readonly location: ReplicaLocation<TDocument>,
    private readonly handlers: { onChange: () => void; onDocumentDeleted: () => void },
  ) {
    const { memberId, tableKey, resultKey, schema, version } = location;
    const { view, loaded } = offlineCache.openView(memberId, location, () =>
      this.handleTableChange(),
    );
    this.view = view;
    this.state = { version, startedAt: 0, cursors: null, ranges: {} };
    this.history = new HistorySegments(
      offlineCache,
      memberId,
      `${tableKey}#${resultKey ?? ''}#`,
      schema,
    );
    this.loaded = this.lastOperation = loaded.then(() => this.restoreState());
  }

  /** Null until the first page is stored. */
  get cursors(): number[] | null {
    return this.state.cursors;
  }

  /** Returns true if no stored document lacks a change from before `serverTime`. */
  isCurrentAt(serverTime: number): boolean {
    return this.cursors?.every((cursor) => cursor >= serverTime) ?? true;
  }

  /** Searches the union of the ranges of `listKeys`. */
  findRange(listKeys: string[], position: Position): Range | undefined {
    return listKeys
      .flatMap((listKey) => this.state.ranges[listKey] ?? [])
      .reduce(addRange, [])
      .find((range) => isInRange(position, range));
  }

  isHistoryLoaded(position: Position): boolean {
    return comparePositions(position, this.history.loadedStart) >= 0;
  }

  loadOlderHistory(): Promise<void> {
    return this.enqueue(() => this.loadSegment());
  }

  /** Stores the result of a query. `initialCursors` precede its read, and apply to a first page. */
  storePage(documents: TDocument[], initialCursors: number[]): Promise<void> {
    return this.update(documents, () => {
      const updateTimes = new Map(this.documents.map(({ id, updatedAt }) => [id, updatedAt]));
      // A listener may have delivered a later version since the query was read.
      this.addDocuments(
        documents.filter(({ id, updatedAt }) => updatedAt > (updateTimes.get(id) ?? -Infinity)),
      );
      return this.cursors ? {} : { cursors: initialCursors, startedAt: initialCursors[0] ?? 0 };
    });
  }

  storeRange(listKey: string, range: Range): Promise<void> {
    return this.update([], ({ ranges }) => ({
      ranges: { ...ranges, [listKey]: addRange(ranges[listKey] ?? [], range) },
    }));
  }

  /**
   * `documents` are all that changed in the scope's query `queryIndex` up to `cursor`. They replace
   * versions with a later `updatedAt` too, because that is request time and not commit time. What
   * `onStored` stores in the table shares one write with them.
   */
  storeChanges(
    documents: TDocument[],
    queryIndex: number,
    cursor: number,
    onStored?: () => void,
  ): Promise<void> {
    const applyChanges = ({ cursors }: ReplicaState): Partial<ReplicaState> => {
      this.addDocuments(documents);
      return {
        cursors: cursors && cursors.map((value, index) => (index === queryIndex ? cursor : value)),
      };
    };
    return this.update(documents, applyChanges, onStored);
  }

  /** The next store of this location starts empty. */
  clear(): void {
    this.view.deleteResult();
  }

  close(): void {
    this.isClosed = true;
    this.view.close();
  }

  private restoreState(): void {
    if (this.isClosed) return;
    const { data: metadata } = metadataSchema.safeParse(this.view.readMetadata());
    const documents = metadata && this.canResume(metadata.state) && this.view.readResult();
    if (documents) {
      this.state = metadata.state;
      this.history.segments = metadata.segments;
      this.documents = this.view.holdDocuments(documents);
    } else this.view.deleteResult();
    this.history.removeUnusedEntries();
  }

  private canResume({ version, startedAt, cursors }: ReplicaState): boolean {
    const isExpired = cursors?.some((cursor) => cursor > startedAt + MAX_AGE_MS);
    return version === this.location.version && (!isExpired || !!this.location.isHistory);
  }

  private handleTableChange(): void {
    const previousDocuments = this.documents;
    this.documents = this.view.holdDocuments(previousDocuments);
    if (this.documents.length < previousDocuments.length) this.handlers.onDocumentDeleted();
    else if (this.documents !== previousDocuments) this.handlers.onChange();
  }

  /** Calls `applyChanges` once the segments to which `documents` belong are loaded. */
  private update(
    documents: TDocument[],
    applyChanges: (state: ReplicaState) => Partial<ReplicaState>,
    onStored?: () => void,
  ): Promise<void> {
    const { history } = this;
    const isUnloaded = (document: TDocument): boolean =>
      this.isHistory(document) && !this.isHistoryLoaded(getPosition(document, HISTORY_TIME_FIELD));
    return this.enqueue(async () => {
      const previousSegments = history.segments;
      while (documents.some(isUnloaded)) await this.loadSegment();
      this.state = { ...this.state, ...applyChanges(this.state) };
      const [historyDocuments, others] = partition(this.documents, (item) => this.isHistory(item));
      const newestDocuments = history.assignDocuments(historyDocuments);
      // The segments are written first, so that a stored cursor is never ahead of one.
      const isWritten = !history.hasUnwrittenSegments || (await history.writeSegments());
      this.assertOpen();
      const { segments } = history;
      if (isWritten)
        this.view.storeResult([...others, ...newestDocuments], { state: this.state, segments });
      // As an operation of its own, the removal follows the write of the table.
      if (!areItemsIdentical(segments, previousSegments))
        this.enqueue(() => history.removeUnusedEntries()).catch(noop);
      onStored?.();
    });
  }

  private async loadSegment(): Promise<void> {
    const { loadedStart } = this.history;
    const documents = await this.history.loadSegment();
    this.assertOpen();
    // Every version in a segment has passed through the table, so the table's is no older.
    if (documents) {
      this.addDocuments(documents.map((item) => this.view.readDocument(item.id) ?? item));
      return;
    }
    const ranges = mapValues(this.state.ranges, (value) => truncateRanges(value, loadedStart));
    this.state = { ...this.state, ranges };
  }

  private addDocuments(documents: TDocument[]): void {
    if (documents.length === 0) return;
    const { view } = this;
    // Storing notifies other views. One that closes would delete every document that is not held.
    this.documents = view.holdDocuments(unionBy(this.documents, documents, ({ id }) => id));
    view.storeDocuments(documents);
    this.documents = view.holdDocuments(this.documents);
  }

  private isHistory(document: TDocument): boolean {
    const { resultKey, isHistory } = this.location;
    return resultKey !== null && isHistory !== undefined && isHistory(document);
  }

  private assertOpen(): void {
    if (this.isClosed)
      throw new DomainError('unavailable', `replica is closed: tableKey=${this.location.tableKey}`);
  }

  private enqueue(operation: () => Promise<void> | void): Promise<void> {
    const result = this.lastOperation.then(() => {
      this.assertOpen();
      return operation();
    });
    this.lastOperation = result.catch(noop);
    return result;
  }
}
