import { omit } from 'es-toolkit/object/omit';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { z } from 'zod';
import { timestampSchema } from '../time';
import { hasJoinYearOnly } from './joinDate';
import { badgeSchema, type Badge, type Member, type MemberDocument } from './member';

export const DIRECTORY_SHARD_COUNT = 32;

/** Member id → the result of `encodeDirectoryEntry`. A value is validated when it is decoded. */
export const directoryEntriesSchema = z.custom<Record<string, string>>(isPlainObject);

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
type EntryTuple = [
  displayName: string,
  photoUrl: string | null,
  badges: unknown[],
  isActive: boolean,
  joinedAt: number,
  isJoinYearOnly: boolean,
];

/** A zod tuple costs more than the rest of opening the directory together. */
function isEntryTuple(value: unknown): value is EntryTuple {
  return (
    Array.isArray(value) &&
    typeof value[0] === 'string' &&
    (typeof value[1] === 'string' || value[1] === null) &&
    Array.isArray(value[2]) &&
    typeof value[3] === 'boolean' &&
    typeof value[4] === 'number' &&
    typeof value[5] === 'boolean'
  );
}

function isBadge(value: unknown): value is Badge {
  return badgeSchema.safeParse(value).success;
}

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
  ] satisfies EntryTuple);
}

/** Throws if `encodedEntry` is malformed. */
export function decodeDirectoryEntry(id: string, encodedEntry: string): DirectoryEntry {
  const tuple: unknown = JSON.parse(encodedEntry);
  if (!isEntryTuple(tuple)) throw new TypeError(`encodedEntry of member ${id} is malformed`);
  // Array destructuring would run an iterator per entry.
  const {
    0: displayName,
    1: photoUrl,
    2: badges,
    3: isActive,
    4: joinedAt,
    5: isJoinYearOnly,
  } = tuple;
  return {
    id,
    displayName,
    photoUrl,
    badges: badges.filter(isBadge),
    status: isActive ? 'active' : 'inactive',
    joinedAt,
    isJoinYearOnly,
  };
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
