import { collections } from '@clubroom/domain';
import { uniqBy } from 'es-toolkit';
import { FieldValue, type Firestore, type Timestamp } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { gunzipSync, gzipSync } from 'node:zlib';
import { z } from 'zod';
import { retryOnConflict } from './retryOnConflict';

export const MAX_SHARD_ENTRY_COUNT = 3000;
/** A document holds 1 MiB. */
const MAX_SHARD_SIZE_BYTES = 900_000;

const entrySchema = z.object({ id: z.string(), changedAt: z.number(), data: z.unknown() });

export type CacheEntry = z.infer<typeof entrySchema>;

export interface CacheIdentity {
  cacheKey: string;
  groupId: string | null;
}

/**
 * Includes every match between its first and last entry, since no document enters a past range.
 * Shards of different writes therefore combine wherever they overlap.
 */
interface Shard {
  entries: CacheEntry[];
  updateTime: Timestamp;
}

interface StoredCache extends CacheIdentity {
  /** Ordered by `changedAt` and `id`. Includes every match up to the last entry. */
  entries: CacheEntry[];
  shardsByPath: Map<string, Shard>;
}

function getShardPath(cacheKey: string, index: number): string {
  return collections.queryCaches.getDocumentPath(cacheKey, String(index));
}

function decodeShard(path: string, bytes: Buffer): CacheEntry[] {
  try {
    return z.array(entrySchema).parse(JSON.parse(gunzipSync(bytes).toString()));
  } catch (error) {
    warn(`Skipped malformed document ${path}`, error);
    return [];
  }
}

/** Each shard after the first starts with the last entry of its predecessor. */
function encodeShards(entries: CacheEntry[], entryCount = MAX_SHARD_ENTRY_COUNT): Buffer[] {
  const bytes = gzipSync(JSON.stringify(entries.slice(0, entryCount)));
  if (bytes.length > MAX_SHARD_SIZE_BYTES) return encodeShards(entries, Math.ceil(entryCount / 2));
  if (entries.length <= entryCount) return [bytes];
  return [bytes, ...encodeShards(entries.slice(entryCount - 1))];
}

/** Stops at the first gap, which an interrupted write or deletion can leave. */
function joinShards(cacheKey: string, shardsByPath: Map<string, Shard>): CacheEntry[] {
  const entries: CacheEntry[] = [];
  for (let index = 0; ; index++) {
    const shardEntries = shardsByPath.get(getShardPath(cacheKey, index))?.entries ?? [];
    const last = entries.at(-1);
    const laterEntries = shardEntries.filter(
      ({ changedAt, id }) =>
        !last || changedAt > last.changedAt || (changedAt === last.changedAt && id > last.id),
    );
    if (index > 0 && laterEntries.length === shardEntries.length) return entries;
    entries.push(...laterEntries);
  }
}

export async function readCache(
  firestore: Firestore,
  { cacheKey, groupId }: CacheIdentity,
): Promise<StoredCache> {
  const { docs } = await firestore
    .collection(collections.queryCaches.getPath())
    .where('cacheKey', '==', cacheKey)
    .get();
  const shardsByPath = new Map(
    docs.map((shard) => {
      const entries = decodeShard(shard.ref.path, shard.get('bytes') as Buffer);
      return [shard.ref.path, { entries, updateTime: shard.updateTime }];
    }),
  );
  return { cacheKey, groupId, entries: joinShards(cacheKey, shardsByPath), shardsByPath };
}

/**
 * Commits each shard separately, because together they can exceed a commit's size limit. Rejects at
 * the first shard that has changed since it was read.
 */
export async function writeCache(
  firestore: Firestore,
  { cacheKey, groupId, shardsByPath }: StoredCache,
  entries: CacheEntry[],
): Promise<void> {
  const unusedShards = new Map(shardsByPath);
  for (const [index, bytes] of encodeShards(entries).entries()) {
    const reference = firestore.doc(getShardPath(cacheKey, index));
    const fields = { cacheKey, groupId, bytes, updatedAt: FieldValue.serverTimestamp() };
    const lastUpdateTime = shardsByPath.get(reference.path)?.updateTime;
    await (lastUpdateTime
      ? reference.update(fields, { lastUpdateTime })
      : reference.create(fields));
    unusedShards.delete(reference.path);
  }
  for (const [path, { updateTime }] of unusedShards)
    await firestore.doc(path).delete({ lastUpdateTime: updateTime });
}

/** Call it once the tokens and chat preferences of `memberId` are deleted. */
export async function removeMemberFromCaches(
  firestore: Firestore,
  memberId: string,
): Promise<void> {
  const { docs } = await firestore
    .collection(collections.queryCaches.getPath())
    .select('cacheKey', 'groupId')
    .get();
  const identities = docs.map((shard) => shard.data() as CacheIdentity);
  const hasMemberId = (entry: CacheEntry): boolean => JSON.stringify(entry).includes(memberId);
  for (const identity of uniqBy(identities, ({ cacheKey }) => cacheKey)) {
    await retryOnConflict(async () => {
      const cache = await readCache(firestore, identity);
      if (![...cache.shardsByPath.values()].some(({ entries }) => entries.some(hasMemberId)))
        return;
      const otherEntries = cache.entries.filter((entry) => !hasMemberId(entry));
      await writeCache(firestore, cache, otherEntries);
    });
  }
}
