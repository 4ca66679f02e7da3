import { useMemo } from 'react';
import { useRoster, useRosterPersonLookup } from '../../../hooks/admin/useRoster';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { Subscription } from '../../../hooks/useSubscription';
import type { RosterPerson } from '../../../types/RosterPerson';
import { createRosterSearchIndex } from '../../../utils/admin/createRosterSearchIndex';

const SEARCH_DELAY_MS = 100;

export const ROSTER_FILTERS = ['all', 'neverSignedIn', 'suspended', 'former'] as const;

export type RosterFilter = (typeof ROSTER_FILTERS)[number];

/** Returns the matches of `query` for each filter, ranked and then alphabetical. */
export function useRosterSearch(query: string): Subscription<Record<RosterFilter, RosterPerson[]>> {
  const roster = useRoster();
  const getPerson = useRosterPersonLookup();
  const debouncedQuery = useDebouncedValue(query, SEARCH_DELAY_MS);

  const index = useMemo(
    () => roster.value && createRosterSearchIndex(roster.value.map(getPerson)),
    [roster.value, getPerson],
  );

  const value = useMemo(() => {
    const all = index?.search(debouncedQuery);
    return (
      all && {
        all,
        neverSignedIn: all.filter(({ memberId, endReason }) => memberId === null && !endReason),
        suspended: all.filter(({ isSuspended }) => isSuspended),
        former: all.filter(({ endReason }) => endReason !== null),
      }
    );
  }, [index, debouncedQuery]);

  return { ...roster, value };
}
