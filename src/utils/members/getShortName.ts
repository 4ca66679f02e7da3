import type { MemberSummary } from '../../types/MemberSummary';

/** The first word of a company's name or of "Former member" is no name. */
export function getShortName({ displayName, badges, status }: MemberSummary): string {
  const isPerson = status !== 'deleted' && !badges.includes('company');
  return isPerson ? displayName.replace(/ .*/, '') : displayName;
}
