import { partition } from 'es-toolkit/array/partition';
import { indexNormalizedTexts, type SearchIndex } from '../search/createSearchIndex';
import type { IndexedMember } from './directoryEntry';

/** Han has too many first characters for an index. */
const INDEX_LETTER_PATTERN = /^(?!\p{Script=Han})\p{L}/u;
const OTHER_INDEX_LETTER = '#';
/** In code units, which `getRadixKey` packs into a number. */
const RADIX_KEY_LENGTH = 2;
const CODE_UNIT_COUNT = 2 ** 16;
const MAX_BUCKET_LENGTH = 64;

type Bucket = [IndexedMember, ...IndexedMember[]];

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

/** The end of `name` sorts before every character. */
function getRadixKey(name: string, offset: number): number {
  return (name.charCodeAt(offset) || 0) * CODE_UNIT_COUNT + (name.charCodeAt(offset + 1) || 0);
}

/** Groups `members` by the radix key at `offset` in their names, in the order of the keys. */
function splitIntoBuckets(members: IndexedMember[], offset: number): Bucket[] {
  const bucketsByKey = new Map<number, Bucket>();
  for (const member of members) {
    const key = getRadixKey(member.normalizedName, offset);
    const bucket = bucketsByKey.get(key);
    if (bucket) bucket.push(member);
    else bucketsByKey.set(key, [member]);
  }
  return [...bucketsByKey.keys()]
    .sort((left, right) => left - right)
    .map((key) => bucketsByKey.get(key) as Bucket);
}

/** Indexes `members` alphabetically, by a radix sort. Names without an index letter are last. */
export function createDirectoryIndex(members: IndexedMember[]): SearchIndex<IndexedMember> {
  const sortedMembers: IndexedMember[] = [];
  const sortedNames: string[] = [];

  /** The names in `bucket` are equal before `offset`, so all are equal if one is shorter. */
  function appendBucket(bucket: Bucket, offset: number): void {
    if (bucket.length > MAX_BUCKET_LENGTH && bucket[0].normalizedName.length >= offset) {
      for (const childBucket of splitIntoBuckets(bucket, offset))
        appendBucket(childBucket, offset + RADIX_KEY_LENGTH);
      return;
    }
    for (const member of bucket.sort(compareMembers)) {
      sortedMembers.push(member);
      // A separate pass for the names would miss the CPU cache at each member.
      sortedNames.push(member.normalizedName);
    }
  }

  const [otherBuckets, letteredBuckets] = partition(
    splitIntoBuckets(members, 0),
    (bucket) => getIndexLetter(bucket[0]) === OTHER_INDEX_LETTER,
  );
  for (const bucket of [...letteredBuckets, ...otherBuckets])
    appendBucket(bucket, RADIX_KEY_LENGTH);
  return indexNormalizedTexts(sortedMembers, sortedNames);
}
