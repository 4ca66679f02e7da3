import { MINUTE_MS, timestampSchema, toEpochMs } from '@clubroom/domain';
import { differenceBy } from 'es-toolkit';
import { FieldPath, type Query, type Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { z } from 'zod';
import { parseDocument, toTimestamp } from './documents';
import { readCache, writeCache, type CacheEntry, type CacheIdentity } from './queryCaches';
import { isConflictError } from './retryOnConflict';

/** Fewer changes are read again at each call, so a smaller result is never cached. */
export const MIN_CACHED_CHANGE_COUNT = 20;
/** Bounds the concurrent count queries. Past it, the whole result is read again. */
export const MAX_BISECTED_DELETION_COUNT = 250;
/** A server timestamp precedes its commit, so a pending write can sort before a newer entry. */
const MAX_COMMIT_DELAY_MS = MINUTE_MS;
/** A document snapshot takes far more memory than its entry. */
const PAGE_SIZE = 2000;

interface CachedQuery<TData> extends CacheIdentity {
  /** Has equality and `array-contains` filters only. */
  query: Query;
  /** Holds the server timestamp of the last write that changed a field of `schema` or `query`. */
  changeTimeField: string;
  /** Must also parse its own output from JSON. */
  schema: z.ZodType<TData>;
}

/** Reads at one point in time. `query` is ordered like the entries. */
type ResultReader = CachedQuery<unknown> & { transaction: Transaction };

interface QueryResult {
  entries: CacheEntry[];
  readAt: number;
}

function toCursor({ changedAt, id }: CacheEntry): unknown[] {
  return [toTimestamp(changedAt), id];
}

/** A malformed document has an entry with null `data`, because the counts include it. */
async function readEntriesAfter(
  { transaction, query, changeTimeField, schema }: ResultReader,
  startEntry: CacheEntry | undefined,
): Promise<QueryResult> {
  const entries: CacheEntry[] = [];
  for (;;) {
    const lastEntry = entries.at(-1) ?? startEntry;
    const pageQuery = lastEntry ? query.startAfter(...toCursor(lastEntry)) : query;
    const { docs, readTime } = await transaction.get(pageQuery.limit(PAGE_SIZE));
    for (const snapshot of docs) {
      const changedAt = timestampSchema.parse(snapshot.get(changeTimeField));
      entries.push({ id: snapshot.id, changedAt, data: parseDocument(snapshot, schema) });
    }
    if (docs.length < PAGE_SIZE) return { entries, readAt: toEpochMs(readTime) };
  }
}

/** Costs one read per 1,000 matches. Both bounds are inclusive. */
async function countMatches(
  { transaction, query }: ResultReader,
  startEntry: CacheEntry | undefined,
  endEntry: CacheEntry | undefined,
): Promise<number> {
  if (endEntry === undefined) return 0;
  const range = (startEntry ? query.startAt(...toCursor(startEntry)) : query).endAt(
    ...toCursor(endEntry),
  );
  return (await transaction.get(range.count())).data().count;
}

/** Finds the `deletionCount` entries that no longer match by bisection, and returns the others. */
async function omitDeletions(
  reader: ResultReader,
  entries: CacheEntry[],
  deletionCount: number,
): Promise<CacheEntry[]> {
  if (deletionCount <= 0) return entries;
  if (deletionCount >= entries.length) return [];
  const middleIndex = Math.floor(entries.length / 2);
  const firstHalf = entries.slice(0, middleIndex);
  const firstHalfDeletionCount =
    middleIndex - (await countMatches(reader, firstHalf[0], firstHalf.at(-1)));
  const halves = await Promise.all([
    omitDeletions(reader, firstHalf, firstHalfDeletionCount),
    omitDeletions(reader, entries.slice(middleIndex), deletionCount - firstHalfDeletionCount),
  ]);
  return halves.flat();
}

async function refreshEntries(
  reader: ResultReader,
  cachedEntries: CacheEntry[],
): Promise<QueryResult & { hasDeletions: boolean }> {
  const lastEntry = cachedEntries.at(-1);
  const { entries: changedEntries, readAt } = await readEntriesAfter(reader, lastEntry);
  const unchangedEntries = differenceBy(cachedEntries, changedEntries, ({ id }) => id);
  // A write moves its document past `lastEntry`, so the cached range can only lose documents.
  const deletionCount =
    unchangedEntries.length - (await countMatches(reader, undefined, lastEntry));
  // A negative count means that documents were restored with their earlier timestamps.
  if (deletionCount < 0 || deletionCount > MAX_BISECTED_DELETION_COUNT)
    return { ...(await readEntriesAfter(reader, undefined)), hasDeletions: true };
  const remainingEntries = await omitDeletions(reader, unchangedEntries, deletionCount);
  return {
    entries: [...remainingEntries, ...changedEntries],
    readAt,
    hasDeletions: deletionCount > 0,
  };
}

/**
 * Returns the current result of `query` from its cache, the documents that changed since, and a
 * count that detects deletions. Writers of those documents never touch the cache.
 */
export async function readCachedQuery<TData>(cachedQuery: CachedQuery<TData>): Promise<TData[]> {
  const { changeTimeField, schema, cacheKey } = cachedQuery;
  const query = cachedQuery.query
    .where(changeTimeField, '>=', toTimestamp(0))
    .orderBy(changeTimeField)
    .orderBy(FieldPath.documentId());
  const cache = await readCache(query.firestore, cachedQuery);
  const { entries, readAt, hasDeletions } = await query.firestore.runTransaction(
    (transaction) => refreshEntries({ ...cachedQuery, query, transaction }, cache.entries),
    { readOnly: true },
  );

  const cacheableEntries = entries.filter(
    ({ changedAt }) => changedAt < readAt - MAX_COMMIT_DELAY_MS,
  );
  const cachedUntil = cache.entries.at(-1)?.changedAt ?? -Infinity;
  const changeCount = cacheableEntries.filter(({ changedAt }) => changedAt > cachedUntil).length;
  if (hasDeletions || changeCount >= MIN_CACHED_CHANGE_COUNT) {
    // The result is correct without the write, and a conflict means that another call made it.
    await writeCache(query.firestore, cache, cacheableEntries).catch((error: unknown) => {
      if (!isConflictError(error)) logError(`writing a cache failed: cacheKey=${cacheKey}`, error);
    });
  }
  return entries.flatMap(({ data }) => schema.safeParse(data).data ?? []);
}
