import type { MemberSummary } from '../../types/MemberSummary';

/** A first word such as "Dr.", "J." or "Sample," is no given name. */
const NON_GIVEN_NAME_PATTERN = /[.,]$|^(?:\p{L}|dr|mr|mrs|ms|mx|prof|rev|sir)$/iu;

/** Returns a person's first name, or the whole name where its first word is not one. */
export function getShortName({
  displayName,
  badges,
  status,
}: Pick<MemberSummary, 'displayName' | 'badges' | 'status'>): string {
  if (status === 'deleted' || status === 'loading') return displayName;
  const [firstWord = displayName] = displayName.split(/\s/);
  return badges.includes('company') || NON_GIVEN_NAME_PATTERN.test(firstWord)
    ? displayName
    : firstWord;
}
