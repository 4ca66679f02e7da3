import { partition } from 'es-toolkit/array/partition';
import { indexNormalizedTexts, type SearchIndex } from '../search/createSearchIndex';
import { normalizeSearchText } from '../search/normalizeSearchText';
import type { DirectoryEntry } from './directoryShard';
import type { Badge } from './member';

/** Han has too many first characters for an index. */
const INDEX_LETTER_PATTERN = /^(?!\p{Script=Han})\p{L}/u;
const OTHER_INDEX_LETTER = '#';
/** In code units. A shorter key needs more passes, and each pass misses the CPU cache. */
const RADIX_KEY_LENGTH = 3;
const MAX_BUCKET_LENGTH = 64;
const NO_BADGES: readonly Badge[] = [];

/**
 * The fields by which lists sort and filter. Garbage collection of what is retained per member
 * dominates building a large index, so a row decodes its name and photo when it is rendered.
 */
export interface IndexedMember extends Pick<
  DirectoryEntry,
  'id' | 'status' | 'joinedAt' | 'isJoinYearOnly'
> {
  badges: readonly Badge[];
  /** `displayName` after `normalizeSearchText`. */
  normalizedName: string;
}

type Bucket = [IndexedMember, ...IndexedMember[]];

export function toIndexedMember(entry: DirectoryEntry): IndexedMember {
  return {
    id: entry.id,
    normalizedName: normalizeSearchText(entry.displayName),
    badges: entry.badges.length > 0 ? entry.badges : NO_BADGES,
    status: entry.status,
    joinedAt: entry.joinedAt,
    isJoinYearOnly: entry.isJoinYearOnly,
  };
}

/** Returns the heading under which a member is listed: "R" for Renée, "#" for 3D Print. */
export function getIndexLetter({ normalizedName }: IndexedMember): string {
  const initial = normalizedName.charAt(0);
  // Most names need no Unicode property pattern, which is slow to compile and to match.
  if (initial >= 'a' && initial <= 'z') return initial.toUpperCase();
  return INDEX_LETTER_PATTERN.exec(normalizedName)?.[0].toUpperCase() ?? OTHER_INDEX_LETTER;
}

/** `localeCompare` is too slow on Hermes. */
function compareMembers(left: IndexedMember, right: IndexedMember): number {
  if (left.normalizedName === right.normalizedName) return left.id < right.id ? -1 : 1;
  return left.normalizedName < right.normalizedName ? -1 : 1;
}

/** Groups `members` by the radix key at `offset` in their names, in the order of the keys. */
function splitIntoBuckets(members: IndexedMember[], offset: number): Bucket[] {
  const bucketsByKey = new Map<string, Bucket>();
  for (const member of members) {
    const key = member.normalizedName.slice(offset, offset + RADIX_KEY_LENGTH);
    const bucket = bucketsByKey.get(key);
    if (bucket) bucket.push(member);
    else bucketsByKey.set(key, [member]);
  }
  return [...bucketsByKey.keys()].sort().map((key) => bucketsByKey.get(key) as Bucket);
}

/** Radix-sorts `members` alphabetically, in linear time. Names without an index letter are last. */
function sortByName(members: IndexedMember[]): IndexedMember[] {
  const sortedMembers: IndexedMember[] = [];

  /** The names in `bucket` are equal before `offset`, so all are equal if one is shorter. */
  function appendBucket(bucket: Bucket, offset: number): void {
    if (bucket.length <= MAX_BUCKET_LENGTH || bucket[0].normalizedName.length < offset) {
      for (const member of bucket.sort(compareMembers)) sortedMembers.push(member);
    } else {
      for (const childBucket of splitIntoBuckets(bucket, offset))
        appendBucket(childBucket, offset + RADIX_KEY_LENGTH);
    }
  }

  const [otherBuckets, letteredBuckets] = partition(
    splitIntoBuckets(members, 0),
    (bucket) => getIndexLetter(bucket[0]) === OTHER_INDEX_LETTER,
  );
  for (const bucket of [...letteredBuckets, ...otherBuckets])
    appendBucket(bucket, RADIX_KEY_LENGTH);
  return sortedMembers;
}

/** Indexes `members` by name, in alphabetical order. */
export function createDirectoryIndex(members: IndexedMember[]): SearchIndex<IndexedMember> {
  const sortedMembers = sortByName(members);
  return indexNormalizedTexts(
    sortedMembers,
    sortedMembers.map((member) => member.normalizedName),
  );
}
