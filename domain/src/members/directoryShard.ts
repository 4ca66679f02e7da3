import { omit } from 'es-toolkit/object/omit';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { z } from 'zod';
import { timestampSchema } from '../time';
import { encodeDirectoryEntry } from './directoryEntry';
import type { MemberDocument } from './member';

export const DIRECTORY_SHARD_COUNT = 32;

/** Member id → the result of `encodeDirectoryEntry`. A value is validated when it is decoded. */
export const directoryEntriesSchema = z.custom<Record<string, string>>(isPlainObject);

export const directoryShardSchema = z.object({
  id: z.string(),
  entries: directoryEntriesSchema.default({}),
  updatedAt: timestampSchema,
});

export type DirectoryEntries = z.infer<typeof directoryEntriesSchema>;

export function getDirectoryShardIndex(memberId: string): number {
  let charCodeSum = 0;
  for (let index = 0; index < memberId.length; index++) charCodeSum += memberId.charCodeAt(index);
  return charCodeSum % DIRECTORY_SHARD_COUNT;
}

/** Returns `shards` with the entries of `members` replaced. What is unchanged keeps its identity. */
export function applyMemberChanges(
  shards: DirectoryEntries[],
  members: MemberDocument[],
): DirectoryEntries[] {
  const nextShards = [...shards];
  for (const member of members) {
    const shardIndex = getDirectoryShardIndex(member.id);
    const entries = nextShards[shardIndex] ?? {};
    const entry = member.status === 'deleted' ? undefined : encodeDirectoryEntry(member);
    if (entries[member.id] === entry) continue;
    nextShards[shardIndex] =
      entry === undefined ? omit(entries, [member.id]) : { ...entries, [member.id]: entry };
  }
  return nextShards.every((entries, index) => entries === shards[index]) ? shards : nextShards;
}
