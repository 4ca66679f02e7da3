import { flatten } from 'es-toolkit/array/flatten';
import { partition } from 'es-toolkit/array/partition';
import { indexNormalizedTexts, type SearchIndex } from '../search/createSearchIndex';
import type { DirectoryEntry } from './directoryShard';

/** Han has too many first characters for an index. */
const INDEX_LETTER_PATTERN = /^(?!\p{Script=Han})\p{L}/u;
const OTHER_INDEX_LETTER = '#';
/** In code units. A shorter key needs more passes, and each pass misses the CPU cache. */
const RADIX_KEY_LENGTH = 3;
const MAX_BUCKET_LENGTH = 64;

type Bucket = [DirectoryEntry, ...DirectoryEntry[]];

/** Returns the heading under which an entry is listed: "R" for Renée, "#" for 3D Print. */
export function getIndexLetter({ normalizedName }: DirectoryEntry): string {
  const initial = normalizedName.charAt(0);
  // Most names need no Unicode property pattern, which is slow to compile and to match.
  if (initial >= 'a' && initial <= 'z') return initial.toUpperCase();
  return INDEX_LETTER_PATTERN.exec(normalizedName)?.[0].toUpperCase() ?? OTHER_INDEX_LETTER;
}

/** `localeCompare` is too slow on Hermes. */
function compareEntries(left: DirectoryEntry, right: DirectoryEntry): number {
  if (left.normalizedName === right.normalizedName) return left.id < right.id ? -1 : 1;
  return left.normalizedName < right.normalizedName ? -1 : 1;
}

/** Radix-sorts `entries`, whose names are equal before `offset`, into consecutive sorted buckets. */
function sortIntoBuckets(entries: DirectoryEntry[], offset: number): Bucket[] {
  const nextOffset = offset + RADIX_KEY_LENGTH;
  const bucketsByKey = new Map<string, Bucket>();
  for (const entry of entries) {
    const key = entry.normalizedName.slice(offset, nextOffset);
    const bucket = bucketsByKey.get(key);
    if (bucket) bucket.push(entry);
    else bucketsByKey.set(key, [entry]);
  }
  return [...bucketsByKey.keys()].sort().flatMap((key) => {
    const bucket = bucketsByKey.get(key) as Bucket;
    // A shorter key is the end of names that are all equal.
    return key.length === RADIX_KEY_LENGTH && bucket.length > MAX_BUCKET_LENGTH
      ? sortIntoBuckets(bucket, nextOffset)
      : [bucket.sort(compareEntries)];
  });
}

/** Returns `entries` in alphabetical order. Names without an index letter are last. */
export function sortDirectoryEntries(entries: DirectoryEntry[]): DirectoryEntry[] {
  const [otherBuckets, letteredBuckets] = partition(
    sortIntoBuckets(entries, 0),
    (bucket) => getIndexLetter(bucket[0]) === OTHER_INDEX_LETTER,
  );
  return flatten([...letteredBuckets, ...otherBuckets]);
}

/** Indexes `entries` by name, in alphabetical order. */
export function createDirectoryIndex(entries: DirectoryEntry[]): SearchIndex<DirectoryEntry> {
  const sortedEntries = sortDirectoryEntries(entries);
  return indexNormalizedTexts(
    sortedEntries,
    sortedEntries.map((entry) => entry.normalizedName),
  );
}
