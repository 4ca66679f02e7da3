import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';
import { indexNormalizedTexts, type SearchIndex } from '../search/createSearchIndex';
import type { DirectoryEntry } from './directoryShard';

/** Han has too many first characters for an index. */
const INDEX_LETTER_PATTERN = /^(?!\p{Script=Han})\p{L}/u;
const OTHER_INDEX_LETTER = '#';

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

/** Sorting within buckets of two leading characters keeps the time close to linear. */
function sortByName(entries: DirectoryEntry[]): DirectoryEntry[] {
  const buckets = groupBy(entries, ({ normalizedName }) => normalizedName.slice(0, 2));
  return Object.keys(buckets)
    .sort()
    .flatMap((prefix) => buckets[prefix]?.sort(compareEntries) ?? []);
}

/** Returns `entries` in alphabetical order. Names without an index letter are last. */
export function sortDirectoryEntries(entries: DirectoryEntry[]): DirectoryEntry[] {
  const [otherEntries, letteredEntries] = partition(
    entries,
    (entry) => getIndexLetter(entry) === OTHER_INDEX_LETTER,
  );
  return sortByName(letteredEntries).concat(sortByName(otherEntries));
}

/** Indexes `entries` by name, in alphabetical order. */
export function createDirectoryIndex(entries: DirectoryEntry[]): SearchIndex<DirectoryEntry> {
  const sortedEntries = sortDirectoryEntries(entries);
  return indexNormalizedTexts(
    sortedEntries,
    sortedEntries.map((entry) => entry.normalizedName),
  );
}
