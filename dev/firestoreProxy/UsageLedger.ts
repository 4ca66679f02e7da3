export const USAGE_PATH = '/usage';
/** Tells the tooling's Admin SDK apart from that of the functions. */
export const CALLER_HEADER = 'x-usage-caller';
export const TOOLING_CALLER = 'tooling';
export const FUNCTIONS_CALLER = 'functions';

export const COUNT_NAMES = ['requestCount', 'readCount', 'lookupCount', 'writeCount'] as const;

/** `readCount` includes `lookupCount`, and `writeCount` includes deletions. */
export type UsageCounts = Record<(typeof COUNT_NAMES)[number], number>;

export interface UsageKey {
  /** A member's id, `FUNCTIONS_CALLER` or `TOOLING_CALLER`. */
  caller: string;
  collectionId: string;
  /**
   * `listen` is a listener's first result, which is also how the app's SDK runs a get or a query.
   * `update` is a later result, and `recheck` the rules' evaluation after the account has changed.
   */
  kind: 'listen' | 'update' | 'recheck' | 'get' | 'query' | 'count' | 'write';
  fields: string;
}

export type UsageRow = UsageKey & UsageCounts;

export interface UsageReport {
  rows: Record<string, UsageRow>;
  loadingCallers: string[];
}

/** The billable operations since the proxy started. */
export class UsageLedger {
  /** The caller of each listener that awaits its first result. */
  readonly loadingListeners = new Map<object, string>();
  private readonly rows: UsageReport['rows'] = {};

  getReport(): UsageReport {
    return { rows: this.rows, loadingCallers: [...this.loadingListeners.values()] };
  }

  addCounts(key: UsageKey, counts: Partial<UsageCounts>): void {
    const row = (this.rows[Object.values(key).join('/')] ??= {
      ...key,
      requestCount: 0,
      readCount: 0,
      lookupCount: 0,
      writeCount: 0,
    });
    for (const name of COUNT_NAMES) row[name] += counts[name] ?? 0;
  }
}
