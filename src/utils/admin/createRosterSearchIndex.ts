import { createSearchIndex, normalizeSearchText, type SearchIndex } from '@clubroom/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { RosterPerson } from '../../types/RosterPerson';

export const ROSTER_SEARCH_DELAY_MS = 100;

function getSearchText({ label, profile, email, membershipNumber }: RosterPerson): string {
  return [label, profile?.displayName, email, membershipNumber].join(' ');
}

/** Its results are ranked and then alphabetical. */
export function createRosterSearchIndex<TPerson extends RosterPerson>(
  people: TPerson[],
): SearchIndex<TPerson> {
  const keyedPeople = people.map((person) => ({
    ...person,
    sortKey: normalizeSearchText(person.label),
  }));
  return createSearchIndex<TPerson>(sortBy(keyedPeople, ['sortKey']), getSearchText);
}
