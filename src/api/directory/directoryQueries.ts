import {
  collections,
  DIRECTORY_SHARD_COUNT,
  directoryShardSchema,
  fieldShardSchema,
  memberDocumentSchema,
  MINUTE_MS,
  type DirectoryEntries,
  type FieldShard,
  type MemberDocument,
} from '@clubroom/domain';
import { keyBy } from 'es-toolkit/array/keyBy';
import { range } from 'es-toolkit/math/range';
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
import type { FirebaseClients } from '../../services/AppServices';
import { parseDocuments, toTimestamp } from '../core/documents';
import { getTokenIssuedAt } from '../core/getTokenIssuedAt';
import { INCLUDE_METADATA, observeQuery, type Observable } from '../core/observe';
import { withTimeout } from '../core/withTimeout';

/** `updatedAt` is request time, so a write can commit after one with a later timestamp. */
export const CURSOR_OVERLAP_MS = MINUTE_MS;
const MEMBER_CHANGE_LIMIT = 100;
/** The shards of 50,000 members are several megabytes. */
const SHARD_READ_TIMEOUT_MS = 2 * MINUTE_MS;

export interface MemberChanges {
  /** Newest first. */
  members: MemberDocument[];
  isLimitReached: boolean;
  isFromCache: boolean;
}

interface DirectoryShards {
  shards: DirectoryEntries[];
  /** The time of the newest change in `shards`. */
  updatedAt: number;
  /** The latest server time that is known to precede the read. */
  cursor: number;
}

export async function readDirectoryShards({
  auth,
  firestore,
}: FirebaseClients): Promise<DirectoryShards> {
  const tokenIssuedAt = await getTokenIssuedAt(auth);
  const shardQuery = query(
    collection(firestore, collections.directoryShards.getPath()),
    limit(DIRECTORY_SHARD_COUNT),
  );
  const { docs } = await withTimeout(getDocsFromServer(shardQuery), SHARD_READ_TIMEOUT_MS);
  const shards = parseDocuments(docs, directoryShardSchema);
  const shardsById = keyBy(shards, (shard) => shard.id);
  const updatedAt = Math.max(0, ...shards.map((shard) => shard.updatedAt));
  return {
    shards: range(DIRECTORY_SHARD_COUNT).map((index) => shardsById[index]?.entries ?? {}),
    updatedAt,
    cursor: Math.max(updatedAt, tokenIssuedAt),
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
    collection(firestore, collections.members.getPath()),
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

/** Follows the field shards that changed since `cursor`, or for null all of them. */
export function observeFieldShards(
  firestore: Firestore,
  cursor: number | null,
): Observable<FieldShard> {
  const shards = collection(firestore, collections.fieldShards.getPath());
  return observeQuery(
    cursor === null
      ? shards
      : query(shards, where('updatedAt', '>', toTimestamp(cursor - CURSOR_OVERLAP_MS))),
    fieldShardSchema,
  );
}
