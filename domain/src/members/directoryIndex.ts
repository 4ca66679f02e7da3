import { partition } from 'es-toolkit/array/partition';
import type { DirectoryEntry } from './directoryEntry';

/** Han has too many first characters for an index. */
const INDEX_LETTER_PATTERN = /^(?!\p{Script=Han})\p{L}/u;
const OTHER_INDEX_LETTER = '#';

/** Returns the heading under which a member is listed: "R" for Renée, "#" for 3D Print. */
export function getIndexLetter({ normalizedName }: DirectoryEntry): string {
  const initial = normalizedName.charAt(0);
  // Most names need no Unicode property pattern, which is slow to compile and to match.
  if (initial >= 'a' && initial <= 'z') return initial.toUpperCase();
  return INDEX_LETTER_PATTERN.exec(normalizedName)?.[0].toUpperCase() ?? OTHER_INDEX_LETTER;
}

/** `localeCompare` is too slow on Hermes. */
function compareMembers(left: DirectoryEntry, right: DirectoryEntry): number {
  if (left.normalizedName === right.normalizedName) return left.id < right.id ? -1 : 1;
  return left.normalizedName < right.normalizedName ? -1 : 1;
}

/** Sorts `members` alphabetically. Names without an index letter are last. */
export function sortMembersByName(members: DirectoryEntry[]): DirectoryEntry[] {
  const [letteredMembers, otherMembers] = partition(
    members,
    (member) => getIndexLetter(member) !== OTHER_INDEX_LETTER,
  );
  return letteredMembers.sort(compareMembers).concat(otherMembers.sort(compareMembers));
}
