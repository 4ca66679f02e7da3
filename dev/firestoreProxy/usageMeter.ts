import { sumBy } from 'es-toolkit';
import { endpoints } from '../endpoints/nodeEndpoints';
import { fetchJson } from '../server/sendRequest';
import {
  COUNT_NAMES,
  USAGE_PATH,
  type UsageCounts,
  type UsageReport,
  type UsageRow,
} from './UsageLedger';

export { FUNCTIONS_CALLER, TOOLING_CALLER } from './UsageLedger';

export interface Usage extends UsageCounts {
  rows: UsageRow[];
}

/** Returns the usage since its meter started, optionally that of `collectionIds` only. */
export type ReadUsage = (collectionIds?: string[]) => Promise<Usage & { isLoading: boolean }>;

function fetchReport(): Promise<UsageReport> {
  return fetchJson(endpoints.firestoreUrl + USAGE_PATH);
}

function mapCounts(getCount: (name: keyof UsageCounts) => number): UsageCounts {
  return Object.fromEntries(COUNT_NAMES.map((name) => [name, getCount(name)])) as UsageCounts;
}

export function sumUsage(rows: UsageRow[]): Usage {
  return { ...mapCounts((name) => sumBy(rows, (row) => row[name])), rows };
}

/** Counts what Firestore would bill to `callers`: member ids, `FUNCTIONS_CALLER` or `TOOLING_CALLER`. */
export async function startUsageMeter(callers: string[]): Promise<ReadUsage> {
  const { rows: initialRows } = await fetchReport();
  return async (collectionIds) => {
    const { rows, loadingCallers } = await fetchReport();
    const addedRows = Object.entries(rows)
      .filter(([, row]) => callers.includes(row.caller) && row.collectionId !== 'triggerMarkers')
      .filter(([, row]) => collectionIds?.includes(row.collectionId) ?? true)
      .map(([key, row]) => ({
        ...row,
        ...mapCounts((name) => row[name] - (initialRows[key]?.[name] ?? 0)),
      }))
      .filter(({ readCount, writeCount }) => readCount + writeCount > 0);
    const isLoading = callers.some((caller) => loadingCallers.includes(caller));
    return { ...sumUsage(addedRows), isLoading };
  };
}

/** To include triggers, `operation` must end with `waitForTriggers`. */
export async function measureUsage(
  callers: string[],
  operation: () => Promise<unknown>,
): Promise<Usage> {
  const readUsage = await startUsageMeter(callers);
  await operation();
  return readUsage();
}
