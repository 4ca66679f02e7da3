import {
  DIRECTORY_SHARD_COUNT,
  directoryEntriesSchema,
  type DirectoryEntries,
} from '@clubroom/domain';
import { z } from 'zod';
import type { StoreServices } from '../StoreServices';

export interface DirectorySnapshot {
  shards: DirectoryEntries[];
  /** `shards` holds every change up to this `updatedAt`. Null if that is not known. */
  cursor: number | null;
}

const MANIFEST_KEY = 'directory/manifest';

const manifestSchema = z.object({
  cursor: z.number().nullable(),
  revisions: z.array(z.string()).length(DIRECTORY_SHARD_COUNT),
});
const storedShardSchema = z.object({ revision: z.string(), entries: directoryEntriesSchema });

function getShardKey(shardIndex: number): string {
  return `directory/${shardIndex}`;
}

/**
 * Stores one row per shard, so that a change rewrites 1/32 of the directory. The manifest names each
 * row's revision: a row that was evicted or never written invalidates the cursor.
 */
export class DirectoryCache {
  /** The cursor of the last snapshot that was read or written. */
  cursor: DirectorySnapshot['cursor'] = null;
  private storedShards: (z.infer<typeof storedShardSchema> | undefined)[] = [];

  constructor(
    private readonly services: Pick<StoreServices, 'offlineCache' | 'generateId'>,
    private readonly memberId: string,
  ) {}

  async read(): Promise<DirectoryEntries[] | undefined> {
    const { offlineCache } = this.services;
    const manifest = await offlineCache.read(this.memberId, MANIFEST_KEY, manifestSchema);
    if (manifest === undefined) return undefined;
    this.storedShards = await Promise.all(
      manifest.revisions.map((_revision, index) =>
        offlineCache.read(this.memberId, getShardKey(index), storedShardSchema),
      ),
    );
    const areShardsCurrent = this.storedShards.every(
      (shard, index) => shard?.revision === manifest.revisions[index],
    );
    this.cursor = areShardsCurrent ? manifest.cursor : null;
    return this.storedShards.map((shard) => shard?.entries ?? {});
  }

  write({ shards, cursor }: DirectorySnapshot): void {
    const { offlineCache, generateId } = this.services;
    this.cursor = cursor;
    this.storedShards = shards.map((entries, index) => {
      if (this.storedShards[index]?.entries === entries) return this.storedShards[index];
      const storedShard = { revision: generateId(), entries };
      void offlineCache.write(this.memberId, getShardKey(index), storedShard);
      return storedShard;
    });
    const revisions = this.storedShards.map((shard) => shard?.revision);
    void offlineCache.write(this.memberId, MANIFEST_KEY, { cursor, revisions });
  }
}
