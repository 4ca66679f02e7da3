import { DAY_MS, DomainError } from '@clubroom/domain';
import { partition } from 'es-toolkit/array/partition';
import { unionBy } from 'es-toolkit/array/unionBy';
import { noop } from 'es-toolkit/function/noop';
import { mapValues } from 'es-toolkit/object/mapValues';
import { z } from 'zod';
import type { CachedDocument, TableView } from './DocumentTable';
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
    this.history = new HistorySegments(offlineCache, memberId, `${tableKey}#${resultKey}#`, schema);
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
    return this.update(documents, (state) =>
      state.cursors ? {} : { cursors: initialCursors, startedAt: initialCursors[0] ?? 0 },
    );
  }

  storeRange(listKey: string, range: Range): Promise<void> {
    return this.update([], ({ ranges }) => ({
      ranges: { ...ranges, [listKey]: addRange(ranges[listKey] ?? [], range) },
    }));
  }

  /** `documents` are all that changed in the scope's query `queryIndex` up to `cursor`. */
  storeChanges(documents: TDocument[], queryIndex: number, cursor: number): Promise<void> {
    return this.update(documents, ({ cursors }) => ({
      cursors: cursors && cursors.map((value, index) => (index === queryIndex ? cursor : value)),
    }));
  }

  /** Resolves once the operations that were started have reached the table. `close` aborts them. */
  flush(): Promise<void> {
    return this.lastOperation;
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

  private update(
    documents: TDocument[],
    getStateChanges: (state: ReplicaState) => Partial<ReplicaState>,
  ): Promise<void> {
    const isUnloaded = (document: TDocument): boolean =>
      this.isHistory(document) && !this.isHistoryLoaded(getPosition(document, HISTORY_TIME_FIELD));
    const updated = this.enqueue(async () => {
      while (documents.some(isUnloaded)) await this.loadSegment();
      this.addDocuments(documents);
      this.state = { ...this.state, ...getStateChanges(this.state) };
    });
    this.enqueue(() => this.writeState()).catch(noop);
    return updated;
  }

  private async loadSegment(): Promise<void> {
    const { loadedStart } = this.history;
    const documents = await this.history.loadSegment();
    this.assertOpen();
    if (documents) return this.addDocuments(documents);
    const ranges = mapValues(this.state.ranges, (value) => truncateRanges(value, loadedStart));
    this.state = { ...this.state, ranges };
  }

  private addDocuments(documents: TDocument[]): void {
    if (documents.length === 0) return;
    const { view } = this;
    const latestDocuments = documents.map((document) => {
      const cachedDocument = view.readDocument(document.id);
      return cachedDocument && cachedDocument.updatedAt > document.updatedAt
        ? cachedDocument
        : document;
    });
    // Storing notifies other views. One that closes would delete every document that is not held.
    this.documents = view.holdDocuments(unionBy(this.documents, latestDocuments, ({ id }) => id));
    view.storeDocuments(latestDocuments);
    this.documents = view.holdDocuments(this.documents);
  }

  /** The segments are written first, so that a stored cursor is never ahead of one. */
  private async writeState(): Promise<void> {
    const [history, others] = partition(this.documents, (document) => this.isHistory(document));
    const newestHistory = await this.history.writeSegments(history);
    this.assertOpen();
    if (newestHistory === null) return;
    const { segments } = this.history;
    this.view.storeResult([...others, ...newestHistory], { state: this.state, segments });
    this.history.removeUnusedEntries();
  }

  private isHistory(document: TDocument): boolean {
    return this.location.isHistory?.(document) ?? false;
  }

  private assertOpen(): void {
    if (this.isClosed)
      throw new DomainError('unavailable', `replica is closed: tableKey=${this.location.tableKey}`);
  }

  private enqueue(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(() => {
      this.assertOpen();
      return operation();
    });
    this.lastOperation = result.catch(noop);
    return result;
  }
}
