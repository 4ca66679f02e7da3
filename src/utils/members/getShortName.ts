import type { DirectoryEntry } from '@clubroom/domain';

/** A first word such as "Dr.", "J." or "Sample," is no given name. */
const NON_GIVEN_NAME_PATTERN = /[.,]$|^(?:\p{L}|dr|mr|mrs|ms|mx|prof|rev|sir)$/iu;

/** Returns a person's first name, or the whole name where its first word is not one. */
export function getShortName({
  displayName,
  badges,
}: Pick<DirectoryEntry, 'displayName' | 'badges'>): string {
  const [firstWord = displayName] = displayName.split(/\s/);
  return badges.includes('company') || NON_GIVEN_NAME_PATTERN.test(firstWord)
    ? displayName
    : firstWord;
}
