import { z } from 'zod';
import type { StoreServices } from '../StoreServices';

export interface ShardSnapshot<TShard> {
  shards: TShard[];
  /** `shards` holds every change up to this `updatedAt`. Null if that is not known. */
  cursor: number | null;
}

interface StoredShard<TShard> {
  revision: string;
  entries: TShard;
}

const manifestSchema = z.object({ cursor: z.number().nullable(), revisions: z.array(z.string()) });

/**
 * Stores one row per shard under `keyPrefix`, so that a change rewrites only its own. The manifest
 * names each row's revision: a row that was evicted or never written invalidates the cursor.
 */
export class ShardCache<TShard> {
  /** The cursor of the last snapshot that was read or written. */
  cursor: ShardSnapshot<TShard>['cursor'] = null;
  private storedShards: (StoredShard<TShard> | undefined)[] = [];

  constructor(
    private readonly services: Pick<StoreServices, 'offlineCache' | 'generateId'>,
    private readonly memberId: string,
    private readonly keyPrefix: string,
    private readonly shardSchema: z.ZodType<TShard>,
  ) {}

  readManifest(): Promise<z.infer<typeof manifestSchema> | undefined> {
    return this.readRow('manifest', manifestSchema);
  }

  /** A shard whose row is missing is undefined. */
  async read(): Promise<(TShard | undefined)[] | undefined> {
    const manifest = await this.readManifest();
    if (manifest === undefined) return undefined;
    const rowSchema = z.object({ revision: z.string(), entries: this.shardSchema });
    this.storedShards = await Promise.all(
      manifest.revisions.map((_revision, index) => this.readRow(index, rowSchema)),
    );
    const areShardsCurrent = this.storedShards.every(
      (shard, index) => shard?.revision === manifest.revisions[index],
    );
    this.cursor = areShardsCurrent ? manifest.cursor : null;
    return this.storedShards.map((shard) => shard?.entries);
  }

  write({ shards, cursor }: ShardSnapshot<TShard>): void {
    this.cursor = cursor;
    this.storedShards = shards.map((entries, index) => {
      if (this.storedShards[index]?.entries === entries) return this.storedShards[index];
      const storedShard = { revision: this.services.generateId(), entries };
      this.writeRow(index, storedShard);
      return storedShard;
    });
    const revisions = this.storedShards.map((shard) => shard?.revision);
    this.writeRow('manifest', { cursor, revisions });
  }

  private readRow<T>(rowId: number | 'manifest', schema: z.ZodType<T>): Promise<T | undefined> {
    return this.services.offlineCache.read(this.memberId, `${this.keyPrefix}/${rowId}`, schema);
  }

  private writeRow(rowId: number | 'manifest', value: unknown): void {
    void this.services.offlineCache.write(this.memberId, `${this.keyPrefix}/${rowId}`, value);
  }
}
