import { normalizeSearchText } from '../search';
import type { DirectoryEntry } from './directoryShard';

/** Han has too many first characters for an index. */
const INDEX_LETTER_PATTERN = /^(?!\p{Script=Han})\p{L}/u;
const OTHER_INDEX_LETTER = '#';
/** Sorts after every letter. */
const OTHER_SORT_PREFIX = '\uFFFF';

/** Returns the heading under which `displayName` is listed: "R" for Renée, "#" for 3D Print. */
export function getIndexLetter(displayName: string): string {
  const letter = INDEX_LETTER_PATTERN.exec(normalizeSearchText(displayName))?.[0];
  return letter?.toUpperCase() ?? OTHER_INDEX_LETTER;
}

function getSortKey({ displayName }: DirectoryEntry): string {
  const name = normalizeSearchText(displayName);
  return INDEX_LETTER_PATTERN.test(name) ? name : OTHER_SORT_PREFIX + name;
}

/** Sorts `entries` by name, then id. Keys are precomputed: `localeCompare` is slow on Hermes. */
export function sortDirectoryEntries(entries: DirectoryEntry[]): DirectoryEntry[] {
  return entries
    .map((entry) => ({ entry, key: getSortKey(entry) }))
    .sort((left, right) => {
      const isBefore =
        left.key === right.key ? left.entry.id < right.entry.id : left.key < right.key;
      return isBefore ? -1 : 1;
    })
    .map(({ entry }) => entry);
}
