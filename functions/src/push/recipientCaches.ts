import { collections } from '@clubroom/domain';
import { uniqBy } from 'es-toolkit';
import { FieldValue, type Firestore, type Timestamp } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { z } from 'zod';
import { retryOnConflict } from '../core/retryOnConflict';

/** A document holds 1 MiB and a commit 10 MiB. One digit keeps the shard ids in order. */
const SHARD_SIZE_BYTES = 900_000;
export const MAX_SHARD_COUNT = 10;

const entrySchema = z.object({ id: z.string(), changedAt: z.number(), data: z.unknown() });

export type CacheEntry = z.infer<typeof entrySchema>;

export interface CacheIdentity {
  cacheKey: string;
  groupId: string | null;
}

export interface StoredCache extends CacheIdentity {
  /** A prefix of the query's result at the time of writing, ordered by `changedAt` and `id`. */
  entries: CacheEntry[];
  /** By shard id. */
  shardUpdateTimes: Map<string, Timestamp>;
}

/** Omits entries from the end until the rest fits into `MAX_SHARD_COUNT` shards. */
async function encodeEntries(entries: CacheEntry[]): Promise<Buffer> {
  const bytes = await promisify(gzip)(JSON.stringify(entries));
  if (bytes.length <= MAX_SHARD_COUNT * SHARD_SIZE_BYTES) return bytes;
  const fraction = ((MAX_SHARD_COUNT - 0.5) * SHARD_SIZE_BYTES) / bytes.length;
  return encodeEntries(entries.slice(0, Math.floor(entries.length * fraction)));
}

async function decodeEntries(cacheKey: string, bytes: Buffer): Promise<CacheEntry[]> {
  if (bytes.length === 0) return [];
  try {
    return z.array(entrySchema).parse(JSON.parse((await promisify(gunzip)(bytes)).toString()));
  } catch (error) {
    // Retention can delete the shards of one cache in separate commits.
    warn(`Skipped incomplete recipient cache: cacheKey=${cacheKey}`, error);
    return [];
  }
}

/** A missing or incomplete cache has no entries. */
export async function readCache(
  firestore: Firestore,
  { cacheKey, groupId }: CacheIdentity,
): Promise<StoredCache> {
  const { docs } = await firestore
    .collection(collections.recipientCaches.getPath())
    .where('cacheKey', '==', cacheKey)
    .get();
  const bytes = Buffer.concat(docs.map((shard) => shard.get('bytes') as Buffer));
  return {
    cacheKey,
    groupId,
    entries: await decodeEntries(cacheKey, bytes),
    shardUpdateTimes: new Map(docs.map(({ id, updateTime }) => [id, updateTime])),
  };
}

/** Replaces every shard in one commit, which fails if the cache has changed since it was read. */
export async function writeCache(
  firestore: Firestore,
  { cacheKey, groupId, shardUpdateTimes }: StoredCache,
  entries: CacheEntry[],
): Promise<void> {
  const allBytes = await encodeEntries(entries);
  const batch = firestore.batch();
  for (let index = 0; index < MAX_SHARD_COUNT; index++) {
    const path = collections.recipientCaches.getDocumentPath(cacheKey, String(index));
    const reference = firestore.doc(path);
    const bytes = allBytes.subarray(index * SHARD_SIZE_BYTES, (index + 1) * SHARD_SIZE_BYTES);
    const fields = { cacheKey, groupId, bytes, updatedAt: FieldValue.serverTimestamp() };
    const lastUpdateTime = shardUpdateTimes.get(reference.id);
    if (lastUpdateTime === undefined) {
      if (bytes.length > 0) batch.create(reference, fields);
    } else if (bytes.length > 0) {
      batch.update(reference, fields, { lastUpdateTime });
    } else {
      batch.delete(reference, { lastUpdateTime });
    }
  }
  await batch.commit();
}

/** Call it once the tokens and chat preferences of `memberId` are deleted. */
export async function removeMemberFromCaches(
  firestore: Firestore,
  memberId: string,
): Promise<void> {
  const { docs } = await firestore
    .collection(collections.recipientCaches.getPath())
    .select('cacheKey', 'groupId')
    .get();
  const identities = docs.map((shard) => shard.data() as CacheIdentity);
  for (const identity of uniqBy(identities, ({ cacheKey }) => cacheKey)) {
    await retryOnConflict(async () => {
      const cache = await readCache(firestore, identity);
      const entries = cache.entries.filter((entry) => !JSON.stringify(entry).includes(memberId));
      if (entries.length < cache.entries.length) await writeCache(firestore, cache, entries);
    });
  }
}
