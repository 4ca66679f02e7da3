import {
  DIRECTORY_SHARD_COUNT,
  directoryShardSchema,
  memberDocumentSchema,
  MINUTE_MS,
  type DirectoryEntries,
  type MemberDocument,
} from '@clubroom/domain';
import { keyBy, range } from 'es-toolkit';
import {
  collection,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';
import { parseDocuments, toTimestamp } from '../core/documents';
import { INCLUDE_METADATA } from '../core/observe';
import { withTimeout } from '../core/withTimeout';

const MEMBER_CHANGE_LIMIT = 100;
/** The shards of 50,000 members are several megabytes. */
const SHARD_READ_TIMEOUT_MS = 2 * MINUTE_MS;

export interface MemberChanges {
  /** Newest first. */
  members: MemberDocument[];
  isLimitReached: boolean;
  isFromCache: boolean;
}

export async function readDirectoryShards(
  firestore: Firestore,
): Promise<{ shards: DirectoryEntries[]; cursor: number }> {
  const shardQuery = query(collection(firestore, 'directoryShards'), limit(DIRECTORY_SHARD_COUNT));
  const { docs } = await withTimeout(getDocsFromServer(shardQuery), SHARD_READ_TIMEOUT_MS);
  const shards = parseDocuments(docs, directoryShardSchema);
  const shardsById = keyBy(shards, (shard) => shard.id);
  return {
    shards: range(DIRECTORY_SHARD_COUNT).map((index) => shardsById[index]?.entries ?? {}),
    cursor: Math.max(0, ...shards.map((shard) => shard.updatedAt)),
  };
}

/** Follows the newest `MEMBER_CHANGE_LIMIT` members that were written after `sinceMs`. */
export function watchMemberChanges(
  firestore: Firestore,
  sinceMs: number,
  onChanges: (changes: MemberChanges) => void,
  onError: (error: unknown) => void,
): () => void {
  const changeQuery = query(
    collection(firestore, 'members'),
    where('updatedAt', '>', toTimestamp(sinceMs)),
    orderBy('updatedAt', 'desc'),
    limit(MEMBER_CHANGE_LIMIT),
  );
  return onSnapshot(
    changeQuery,
    INCLUDE_METADATA,
    ({ docs, metadata }) => {
      onChanges({
        members: parseDocuments(docs, memberDocumentSchema),
        isLimitReached: docs.length === MEMBER_CHANGE_LIMIT,
        isFromCache: metadata.fromCache,
      });
    },
    onError,
  );
}
