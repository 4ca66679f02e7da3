import { createSearchIndex, normalizeSearchText } from '@clubroom/domain';
import { sortBy } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';
import { useRoster, useRosterPersonLookup } from '../../../hooks/admin/useRoster';
import type { Subscription } from '../../../hooks/useSubscription';
import type { RosterPerson } from '../../../types/RosterPerson';

export const ROSTER_FILTERS = ['all', 'neverSignedIn', 'suspended'] as const;

export type RosterFilter = (typeof ROSTER_FILTERS)[number];

function getSearchText({ label, profile, email, membershipNumber }: RosterPerson): string {
  return [label, profile?.displayName, email, membershipNumber].join(' ');
}

/** Returns the matches of `query` for each filter, ranked and then alphabetical. */
export function useRosterSearch(query: string): Subscription<Record<RosterFilter, RosterPerson[]>> {
  const roster = useRoster();
  const getPerson = useRosterPersonLookup();
  const deferredQuery = useDeferredValue(query);

  const index = useMemo(() => {
    const people = roster.value
      ?.map(getPerson)
      .map((person) => ({ ...person, sortKey: normalizeSearchText(person.label) }));
    return people && createSearchIndex(sortBy(people, ['sortKey']), getSearchText);
  }, [roster.value, getPerson]);

  const value = useMemo(() => {
    const all = index?.search(deferredQuery);
    return (
      all && {
        all,
        neverSignedIn: all.filter(({ memberId }) => memberId === null),
        suspended: all.filter(({ isSuspended }) => isSuspended),
      }
    );
  }, [index, deferredQuery]);

  return { ...roster, value };
}
