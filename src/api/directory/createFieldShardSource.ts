import { collections, fieldShardSchema, type FieldShard } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { noop } from 'es-toolkit/function/noop';
import type { LiveSource } from '../core/LiveQuery';
import type { Observable } from '../core/observe';
import { openSubscription } from '../core/openSubscription';
import type { StoreServices } from '../StoreServices';
import { getTokenIssuedAt } from '../core/getTokenIssuedAt';
import { observeFieldShards } from './directoryQueries';
import { ShardCache } from './ShardCache';

/** A shard keeps its index, so that its new version overwrites its cached row. */
function mergeShards(shards: FieldShard[], changedShards: FieldShard[]): FieldShard[] {
  const shardsById = new Map(shards.map((shard) => [shard.id, shard]));
  for (const shard of changedShards) {
    if (shard.entries !== shardsById.get(shard.id)?.entries) shardsById.set(shard.id, shard);
  }
  return [...shardsById.values()];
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
  const cache = new ShardCache(services, memberId, 'directoryFields', fieldShardSchema);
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
      getTokenIssuedAt(auth).then((issuedAt) => (tokenIssuedAt = issuedAt), noop);
      return openSubscription({
        // The shards exceed one cache entry, so they bypass the table.
        view: { storeDocuments: noop, storeResult },
        cachedDocuments: cachedShards,
        createObservable: () => observeShards,
        publishState,
      });
    },
  };
}
