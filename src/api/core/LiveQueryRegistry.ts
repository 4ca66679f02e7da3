import type { Account } from '@clubroom/domain';
import { difference } from 'es-toolkit/array/difference';
import type { OfflineCache } from '../../services/storage/OfflineCache';
import { listAccountGrants, listRevokedGrants, type Grant } from './grants';
import type { LiveState } from './LiveController';
import { LiveQuery, type LiveSource, type OpenQuery } from './LiveQuery';
import type { ReplicaRegistry } from './replica/ReplicaRegistry';
import { SubscriberTracker } from './SubscriberTracker';

export const ACCOUNT_QUERY_ID = 'account';

/** Holds the open live queries, and applies each change of access to them and to the cache. */
export class LiveQueryRegistry {
  private readonly queries = new Map<string, OpenQuery>();
  private readonly cacheOnlyQueryIds = new Set<string>();
  private account: Account | null = null;
  readonly subscribers = new SubscriberTracker(this.queries);

  constructor(
    private readonly offlineCache: OfflineCache,
    private readonly replicas: ReplicaRegistry,
  ) {}

  /** Must precede the `openQuery` call for `queryId`. */
  markCacheOnly(queryId: string): void {
    this.cacheOnlyQueryIds.add(queryId);
  }

  /** Returns the function that closes the query. */
  openQuery<TValue, TFields extends object>(
    queryId: string,
    getSource: (account: Account | null) => LiveSource<TValue, TFields> | null,
    onState: (state: LiveState<TValue>) => void,
  ): () => void {
    const query: OpenQuery = new LiveQuery({
      offlineCache: this.offlineCache,
      getSource: () => getSource(this.account),
      isCacheOnly: this.cacheOnlyQueryIds.delete(queryId),
      onState,
      // The SDK reports a denial at once, but holds the account change that caused it until the
      // stream's next consistent snapshot. Reopening the account's listener requests one.
      onDenied: () => this.getQuery(ACCOUNT_QUERY_ID)?.refresh(),
      // The change that revokes `grants` reaches every view of its table first.
      onGrantsRevoked: (grants) =>
        void Promise.resolve().then(() => this.revokeDerivedGrants(grants, query)),
    });
    this.queries.set(queryId, query);
    query.start();
    return () => {
      if (this.queries.get(queryId) === query) this.queries.delete(queryId);
      this.subscribers.removeQuery(queryId);
      query.stop();
    };
  }

  getQuery(queryId: string): OpenQuery | undefined {
    return this.queries.get(queryId);
  }

  retryFailedQueries(): void {
    for (const query of this.queries.values()) query.retry();
  }

  reconnectQueries(): void {
    this.subscribers.pauseIdleQueries();
    for (const query of this.queries.values()) query.reconnect();
  }

  setAccount(account: Account | null): void {
    const previousAccount = this.account;
    if (account === previousAccount) return;
    this.account = account;
    const isUpdate = previousAccount !== null && account !== null;
    this.applyAccessChange(isUpdate ? listRevokedGrants(previousAccount, account) : []);
    const addedGrants = isUpdate
      ? difference(listAccountGrants(account), listAccountGrants(previousAccount))
      : [];
    for (const query of this.queries.values()) {
      query.applyGrants(addedGrants);
      query.checkAccess();
    }
  }

  /** Revokes those of `grants` that the account does not hold. `sourceQuery` reported them. */
  private revokeDerivedGrants(grants: Grant[], sourceQuery: OpenQuery): void {
    if (this.account === null) return;
    this.applyAccessChange(difference(grants, listAccountGrants(this.account)), sourceQuery);
  }

  private applyAccessChange(revokedGrants: Grant[], sourceQuery?: OpenQuery): void {
    const { account } = this;
    const outdatedQueries = [...this.queries.values()].filter(
      (query) => query !== sourceQuery && query.isOutdated(revokedGrants),
    );
    for (const query of outdatedQueries) query.stop();
    this.replicas.revokeGrants(revokedGrants);
    if (account && revokedGrants.length > 0)
      void this.offlineCache.removeReferences(account.id, revokedGrants);
    for (const query of outdatedQueries) query.start();
  }
}
