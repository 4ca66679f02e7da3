import { omit } from 'es-toolkit';
import { z } from 'zod';
import { timestampSchema } from '../time';
import { hasJoinYearOnly } from './joinDate';
import { badgeSchema, type Member, type MemberDocument } from './member';

export const DIRECTORY_SHARD_COUNT = 32;

/** Member id → the result of `encodeDirectoryEntry`. */
export const directoryEntriesSchema = z.record(z.string(), z.string());

export const directoryShardSchema = z.object({
  id: z.string(),
  entries: directoryEntriesSchema.default({}),
  updatedAt: timestampSchema,
});

export type DirectoryEntries = z.infer<typeof directoryEntriesSchema>;

/** The part of a member that every device holds. */
export interface DirectoryEntry extends Pick<
  Member,
  'id' | 'displayName' | 'photoUrl' | 'badges' | 'status' | 'joinedAt'
> {
  isJoinYearOnly: boolean;
}

/** Later versions may append elements. */
const entryTupleSchema = z.tuple(
  [z.string(), z.string().nullable(), z.array(badgeSchema), z.boolean(), z.number(), z.boolean()],
  z.unknown(),
);

export function getDirectoryShardIndex(memberId: string): number {
  let charCodeSum = 0;
  for (let index = 0; index < memberId.length; index++) charCodeSum += memberId.charCodeAt(index);
  return charCodeSum % DIRECTORY_SHARD_COUNT;
}

/** The Firestore SDK decodes one string many times faster than a map of the same fields. */
export function encodeDirectoryEntry(member: Omit<Member, 'updatedAt'>): string {
  return JSON.stringify([
    member.displayName,
    member.photoUrl,
    member.badges,
    member.status === 'active',
    Math.floor(member.joinedAt),
    hasJoinYearOnly(member),
  ] satisfies z.infer<typeof entryTupleSchema>);
}

/** Throws if `encodedEntry` is malformed. */
export function decodeDirectoryEntry(id: string, encodedEntry: string): DirectoryEntry {
  const [displayName, photoUrl, badges, isActive, joinedAt, isJoinYearOnly] =
    entryTupleSchema.parse(JSON.parse(encodedEntry));
  const status = isActive ? 'active' : 'inactive';
  return { id, displayName, photoUrl, badges, status, joinedAt, isJoinYearOnly };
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
