import { collections, fieldShardSchema, type FieldShard } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { noop } from 'es-toolkit/function/noop';
import { getTokenIssuedAt } from '../core/getTokenIssuedAt';
import type { LiveSource } from '../core/LiveQuery';
import type { Observable } from '../core/observe';
import { openSubscription } from '../core/openSubscription';
import type { StoreServices } from '../StoreServices';
import { CURSOR_OVERLAP_MS, observeFieldShards } from './directoryQueries';
import { ShardCache } from './ShardCache';

/** A shard keeps its index, so that its new version overwrites its cached row. */
function mergeShards(shards: FieldShard[], changedShards: FieldShard[]): FieldShard[] {
  const shardsById = new Map(shards.map((shard) => [shard.id, shard]));
  for (const shard of changedShards) {
    if (shard.entries !== shardsById.get(shard.id)?.entries) shardsById.set(shard.id, shard);
  }
  return [...shardsById.values()];
}

function createCache(services: StoreServices, memberId: string): ShardCache<FieldShard> {
  return new ShardCache(services, memberId, 'directoryFields', fieldShardSchema);
}

/** Returns true if the device has cached shards that may lack a change made at `changedAt`. */
export async function hasFieldShardsBefore(
  services: StoreServices,
  memberId: string,
  changedAt: number,
): Promise<boolean> {
  const manifest = await createCache(services, memberId).readManifest();
  return manifest !== undefined && (manifest.cursor ?? 0) - CURSOR_OVERLAP_MS < changedAt;
}

/**
 * Keeps the values of the published fields on the device, and reads only the shards that changed
 * since the cached ones. The server empties a withdrawn field's shards, so that is a change too.
 */
export function createFieldShardSource(
  services: StoreServices,
  memberId: string,
): LiveSource<FieldShard[], FieldShard> {
  const { auth, firestore } = services.firebase;
  const path = collections.fieldShards.getPath();
  const cache = createCache(services, memberId);
  let storedShards: FieldShard[] = [];
  // Moves the cursor past an earlier burst of changes, which the overlap would otherwise reread.
  let tokenIssuedAt = 0;

  const observeShards: Observable<FieldShard> = (onValue, onError) =>
    observeFieldShards(firestore, cache.cursor)(
      (changedShards, metadata) => onValue(mergeShards(storedShards, changedShards), metadata),
      onError,
    );

  function storeResult(shards: FieldShard[]): void {
    storedShards = shards;
    const times = shards.map(({ updatedAt }) => updatedAt);
    cache.write({ shards, cursor: Math.max(cache.cursor ?? 0, tokenIssuedAt, ...times) });
  }

  return {
    memberId,
    cache: { schema: fieldShardSchema, tableKey: path, resultKey: null },
    queries: [],
    accessKey: '',
    readCache: () => cache.read().then((shards) => shards && compact(shards)),
    resolveValue: (_view, shards) => shards,
    open: (_view, cachedShards, publishState) => {
      storedShards = cachedShards ?? [];
      const controller = openSubscription({
        // The shards exceed one cache entry, so they bypass the table.
        view: { storeDocuments: noop, storeResult },
        cachedDocuments: cachedShards,
        createObservable: () => {
          getTokenIssuedAt(auth).then((issuedAt) => (tokenIssuedAt = issuedAt), noop);
          return observeShards;
        },
        publishState,
      });
      return { ...controller, reconnect: controller.refresh };
    },
  };
}
