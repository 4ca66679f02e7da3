import { partition } from 'es-toolkit';
import type { DirectoryEntry } from './directoryShard';

/** Han has too many first characters for an index. */
const INDEX_LETTER_PATTERN = /^(?!\p{Script=Han})\p{L}/u;
const OTHER_INDEX_LETTER = '#';

/** Returns the heading under which an entry is listed: "R" for Renée, "#" for 3D Print. */
export function getIndexLetter({ normalizedName }: DirectoryEntry): string {
  return INDEX_LETTER_PATTERN.exec(normalizedName)?.[0].toUpperCase() ?? OTHER_INDEX_LETTER;
}

/** `localeCompare` is too slow on Hermes. */
function compareEntries(left: DirectoryEntry, right: DirectoryEntry): number {
  if (left.normalizedName === right.normalizedName) return left.id < right.id ? -1 : 1;
  return left.normalizedName < right.normalizedName ? -1 : 1;
}

/** Returns `entries` in alphabetical order. Names without an index letter are last. */
export function sortDirectoryEntries(entries: DirectoryEntry[]): DirectoryEntry[] {
  const [letteredEntries, otherEntries] = partition(entries, ({ normalizedName }) =>
    INDEX_LETTER_PATTERN.test(normalizedName),
  );
  return letteredEntries.sort(compareEntries).concat(otherEntries.sort(compareEntries));
}
