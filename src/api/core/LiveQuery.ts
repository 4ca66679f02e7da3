import { MINUTE_MS, SECOND_MS } from '@clubroom/domain';
import { difference } from 'es-toolkit/array/difference';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Query } from 'firebase/firestore';
import type { CachedDocument, TableView } from '../../services/storage/DocumentTable';
import type { CacheLocation, OfflineCache } from '../../services/storage/OfflineCache';
import { areQueriesEqual } from './documents';
import type { Grant } from './grants';
import {
  createInitialLiveState,
  isDenied,
  type LiveController,
  type LiveState,
  type PageDirection,
} from './LiveController';

/** Firestore ends a denied listener, and reports nothing when access returns. */
const MIN_ACCESS_CHECK_DELAY_MS = 5 * SECOND_MS;
const MAX_ACCESS_CHECK_DELAY_MS = 30 * MINUTE_MS;

type SourceView<TFields> = TableView<TFields & CachedDocument>;

/** What a live query reads for one account, and where it is cached. */
export interface LiveSource<TValue, TFields> {
  memberId: string;
  cache: CacheLocation<TFields>;
  /** The live query restarts when a change of the account changes these. */
  queries: Query[];
  /** Contains every grant on which the access to `queries` depends. A change restarts too. */
  accessKey: string;
  /** Returns the grants that follow from `value`, such as the id of a public group. */
  listGrants?: (value: TValue) => Grant[];
  readCache: (view: SourceView<TFields>) => Promise<TValue | undefined> | TValue | undefined;
  /** Returns `value` with the current version of each of its documents. */
  resolveValue: (view: SourceView<TFields>, value: TValue) => TValue;
  open: (
    view: SourceView<TFields>,
    cachedValue: TValue | undefined,
    publishState: (state: LiveState<TValue>) => void,
  ) => LiveController;
}

interface LiveQueryOptions<TValue, TFields> {
  offlineCache: OfflineCache;
  /** Returns null while no account is loaded. */
  getSource: () => LiveSource<TValue, TFields> | null;
  /** True to read only the cache until `connect` is called. */
  isCacheOnly: boolean;
  onState: (state: LiveState<TValue>) => void;
  onDenied: () => void;
  onGrantsRevoked: (grants: Grant[]) => void;
}

interface Connection<TValue, TFields> {
  source: LiveSource<TValue, TFields>;
  view: SourceView<TFields>;
  /** Undefined until the query first connects. */
  controller?: LiveController;
  /** Undefined until the cache has been read. */
  openController?: () => LiveController;
  /** The last state of `source`, before `resolveValue`. */
  sourceState?: LiveState<TValue>;
}

/** The public methods of a query, none of which depends on the type of its value. */
export type OpenQuery = Omit<LiveQuery<unknown, object>, never>;

/** The life cycle of all live data: cache first, then the server, and again when access changes. */
export class LiveQuery<TValue, TFields extends object> {
  private connection: Connection<TValue, TFields> | null = null;
  /** Undefined until the cache has been read for the first time. */
  private state: LiveState<TValue> | undefined;
  private accessCheckTimer: ReturnType<typeof setTimeout> | undefined;
  private accessCheckDelayMs = MIN_ACCESS_CHECK_DELAY_MS;
  private isCacheOnly: boolean;

  constructor(private readonly options: LiveQueryOptions<TValue, TFields>) {
    this.isCacheOnly = options.isCacheOnly;
  }

  /** With `shouldKeepDenial`, a denial stays the state until the server has confirmed a value. */
  start(shouldKeepDenial = false): void {
    const source = this.options.getSource();
    if (source === null) {
      if (this.state) this.publishState(createInitialLiveState());
      return;
    }
    const { view, loaded } = this.options.offlineCache.openView(source.memberId, source.cache, () =>
      this.handleTableChange(connection),
    );
    const connection: Connection<TValue, TFields> = { source, view };
    this.connection = connection;
    void loaded.then(() => this.readCache(connection, shouldKeepDenial));
  }

  stop(): void {
    clearTimeout(this.accessCheckTimer);
    this.connection?.controller?.close();
    this.connection?.view.close();
    this.connection = null;
  }

  /** Does nothing unless the query is cache-only. */
  connect(): void {
    if (!this.isCacheOnly) return;
    this.isCacheOnly = false;
    const { connection } = this;
    if (connection?.controller) connection.controller.setPaused?.(false);
    else if (connection) connection.controller = connection.openController?.();
    this.checkAccess();
  }

  /** Makes the query cache-only. It keeps its value, and still restarts when access changes. */
  pause(): void {
    if (this.isCacheOnly) return;
    this.isCacheOnly = true;
    const { connection } = this;
    if (!connection?.controller) return;
    if (connection.sourceState && connection.controller.setPaused) {
      connection.controller.setPaused(true);
      return;
    }
    connection.controller.close();
    connection.controller = undefined;
    if (connection.sourceState)
      this.publishSourceState(connection, {
        ...connection.sourceState,
        isStale: true,
        error: null,
      });
  }

  /** Does nothing unless the query has failed. */
  retry(): void {
    if (this.state && isDenied(this.state)) this.checkAccess();
    else this.connection?.controller?.retry();
  }

  /** Restarts the query if the server has denied it. */
  checkAccess(): void {
    if (!this.state || !isDenied(this.state)) return;
    this.stop();
    this.start(true);
  }

  /** Restarts a denied query that depends on `addedGrants` as loading, without its denial. */
  applyGrants(addedGrants: Grant[]): void {
    const accessKey = this.connection?.source.accessKey;
    const isGranted = addedGrants.some((grant) => accessKey?.includes(grant));
    if (!isGranted || !this.state || !isDenied(this.state)) return;
    this.stop();
    this.start();
    this.publishState(createInitialLiveState());
  }

  refresh(): void {
    this.connection?.controller?.refresh?.();
  }

  reconnect(): void {
    this.connection?.controller?.reconnect?.();
  }

  loadPage(direction: PageDirection): void {
    this.connection?.controller?.loadPage?.(direction);
  }

  /** Returns true if the account has changed the source, or if it depends on `revokedGrants`. */
  isOutdated(revokedGrants: Grant[]): boolean {
    const source = this.connection?.source;
    const nextSource = this.options.getSource();
    if (!source || !nextSource) return !source !== !nextSource;
    const fieldValues = Object.values(this.state?.value ?? {});
    return (
      source.memberId !== nextSource.memberId ||
      source.accessKey !== nextSource.accessKey ||
      !areQueriesEqual(source.queries, nextSource.queries) ||
      revokedGrants.some((grant) => source.accessKey.includes(grant) || fieldValues.includes(grant))
    );
  }

  private async readCache(
    connection: Connection<TValue, TFields>,
    shouldKeepDenial: boolean,
  ): Promise<void> {
    const { source, view } = connection;
    const cachedValue = await source.readCache(view);
    let isDenialKept = shouldKeepDenial;
    const handleState = (state: LiveState<TValue>): void => {
      if (connection !== this.connection) return;
      isDenialKept &&= state.isStale;
      if (isDenied(state)) this.handleDenial(connection, state);
      else if (!isDenialKept) this.publishSourceState(connection, state);
    };
    handleState(createInitialLiveState(cachedValue));
    connection.openController = () =>
      source.open(view, connection.sourceState ? this.state?.value : cachedValue, handleState);
    if (connection === this.connection && !this.isCacheOnly)
      connection.controller = connection.openController();
  }

  private handleDenial(
    connection: Connection<TValue, TFields>,
    { error }: LiveState<TValue>,
  ): void {
    const wasDenied = this.state !== undefined && isDenied(this.state);
    connection.controller?.close();
    connection.sourceState = undefined;
    connection.view.holdDocuments([]);
    connection.view.deleteResult();
    clearTimeout(this.accessCheckTimer);
    this.accessCheckTimer = setTimeout(() => this.checkAccess(), this.accessCheckDelayMs);
    this.accessCheckDelayMs = Math.min(2 * this.accessCheckDelayMs, MAX_ACCESS_CHECK_DELAY_MS);
    this.publishState({ value: undefined, isStale: true, error });
    if (!wasDenied) this.options.onDenied();
  }

  private handleTableChange(connection: Connection<TValue, TFields>): void {
    const { source, view, controller, sourceState } = connection;
    if (sourceState) this.publishSourceState(connection, sourceState);
    else if (controller) {
      // Another query may have received the document that this one was denied.
      void Promise.resolve(source.readCache(view)).then((value) => {
        if (value !== undefined && connection === this.connection) this.checkAccess();
      });
    }
  }

  private publishSourceState(
    connection: Connection<TValue, TFields>,
    state: LiveState<TValue>,
  ): void {
    const { source, view } = connection;
    const { value } = state;
    connection.sourceState = state;
    this.publishState({
      ...state,
      value: value === undefined ? value : source.resolveValue(view, value),
    });
  }

  private publishState(state: LiveState<TValue>): void {
    const previousValue = this.state?.value;
    const source = this.connection?.source;
    if (isEqual(state, this.state)) return;
    this.state = state;
    this.options.onState(state);

    const listGrants = (value: TValue | undefined): Grant[] =>
      value === undefined ? [] : (source?.listGrants?.(value) ?? []);
    const revokedGrants = difference(listGrants(previousValue), listGrants(state.value));
    if (revokedGrants.length > 0) this.options.onGrantsRevoked(revokedGrants);
  }
}
