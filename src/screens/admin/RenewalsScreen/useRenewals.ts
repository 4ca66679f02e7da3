import { getMembershipStatus } from '@clubroom/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useMemo } from 'react';
import { useRoster, useRosterPersonLookup } from '../../../hooks/admin/useRoster';
import type { Subscription } from '../../../hooks/useSubscription';
import type { RosterPerson } from '../../../types/RosterPerson';

export const RENEWAL_STATUSES = ['due', 'overdue', 'lapsed'] as const;

export type RenewalStatus = (typeof RENEWAL_STATUSES)[number];

/** Returns the people of each status at `nowMs`, ordered by `memberUntil`. */
export function useRenewals(nowMs: number): Subscription<Record<RenewalStatus, RosterPerson[]>> {
  const roster = useRoster();
  const getPerson = useRosterPersonLookup();
  const entries = roster.value;
  const value = useMemo(() => {
    if (!entries) return undefined;
    const listPeople = (status: RenewalStatus): RosterPerson[] =>
      sortBy(
        entries.filter((entry) => getMembershipStatus(entry, nowMs) === status).map(getPerson),
        ['memberUntil', 'label'],
      );
    return { due: listPeople('due'), overdue: listPeople('overdue'), lapsed: listPeople('lapsed') };
  }, [entries, getPerson, nowMs]);
  return { ...roster, value };
}
