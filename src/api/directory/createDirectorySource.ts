import {
  collections,
  directoryEntriesSchema,
  memberDocumentSchema,
  type DirectoryEntries,
  type MemberDocument,
} from '@clubroom/domain';
import type { LiveSource } from '../core/LiveQuery';
import type { StoreServices } from '../StoreServices';
import { DirectoryController } from './DirectoryController';
import { ShardCache } from './ShardCache';

/** The shards exceed one cache entry, so only the changed members pass through a table. */
export function createDirectorySource(
  services: StoreServices,
  memberId: string,
): LiveSource<DirectoryEntries[], MemberDocument> {
  const cache = new ShardCache(services, memberId, 'directory', directoryEntriesSchema);
  return {
    memberId,
    cache: {
      schema: memberDocumentSchema,
      tableKey: collections.members.getPath(),
      resultKey: null,
    },
    queries: [],
    accessKey: '',
    readCache: async () => (await cache.read())?.map((entries) => entries ?? {}),
    resolveValue: (_view, shards) => shards,
    open: (view, cachedShards, publishState) =>
      new DirectoryController({
        firebase: services.firebase,
        cache,
        cachedShards,
        publishState,
        storeMembers: view.storeDocuments,
      }),
  };
}
