import {
  collections,
  memberDocumentSchema,
  type DirectoryEntries,
  type MemberDocument,
} from '@clubroom/domain';
import type { LiveSource } from '../core/LiveQuery';
import type { StoreServices } from '../StoreServices';
import { DirectoryCache } from './DirectoryCache';
import { DirectoryController } from './DirectoryController';

/** The shards exceed one cache entry, so only the changed members pass through a table. */
export function createDirectorySource(
  services: StoreServices,
  memberId: string,
): LiveSource<DirectoryEntries[], MemberDocument> {
  const cache = new DirectoryCache(services, memberId);
  return {
    memberId,
    cache: {
      schema: memberDocumentSchema,
      tableKey: collections.members.getPath(),
      resultKey: null,
    },
    queries: [],
    accessKey: '',
    readCache: () => cache.read(),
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
