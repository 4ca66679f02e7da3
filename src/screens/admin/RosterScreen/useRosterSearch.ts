import { useMemo } from 'react';
import { useRoster, useRosterPersonLookup } from '../../../hooks/admin/useRoster';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { Subscription } from '../../../hooks/useSubscription';
import type { RosterPerson } from '../../../types/RosterPerson';
import {
  createRosterSearchIndex,
  ROSTER_SEARCH_DELAY_MS,
} from '../../../utils/admin/createRosterSearchIndex';

export const ROSTER_FILTERS = ['all', 'neverSignedIn', 'suspended', 'former'] as const;

export type RosterFilter = (typeof ROSTER_FILTERS)[number];

/** Returns the matches of `query` for each filter, ranked and then alphabetical. */
export function useRosterSearch(query: string): Subscription<Record<RosterFilter, RosterPerson[]>> {
  const roster = useRoster();
  const getPerson = useRosterPersonLookup();
  const debouncedQuery = useDebouncedValue(query, ROSTER_SEARCH_DELAY_MS);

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
