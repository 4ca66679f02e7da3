import type { RosterListEntry } from '@clubroom/domain';
import { useCallback } from 'react';
import { rosterApi } from '../../api/roster.api';
import type { RosterPerson } from '../../types/RosterPerson';
import { useMemberLookup } from '../members/useMemberLookup';
import { useIsOnline } from '../useIsOnline';

export interface RosterResult<TValue> {
  value: TValue | undefined;
  isLoading: boolean;
  isStale: boolean;
  error: unknown;
  retry: () => unknown;
}

/** Opening a screen reloads an older roster, to show sign-ins and other admins' changes. */
const MAX_ROSTER_AGE_SECONDS = 120;

export function useRoster(): RosterResult<RosterListEntry[]> {
  const isOnline = useIsOnline();
  const { data, isFetching, error, refetch } = rosterApi.useListRosterEntriesQuery(undefined, {
    refetchOnMountOrArgChange: MAX_ROSTER_AGE_SECONDS,
  });
  const visibleError = error && !isOnline ? { code: 'offline' } : error;
  return {
    value: data,
    isLoading: isFetching && data === undefined,
    isStale: isFetching,
    error: isFetching ? undefined : visibleError,
    retry: refetch,
  };
}

/** Returns a function that joins an entry with the directory. It changes when the directory does. */
export function useRosterPersonLookup(): (entry: RosterListEntry) => RosterPerson {
  const getMember = useMemberLookup();
  return useCallback(
    (entry) => {
      const member = entry.memberId === null ? null : getMember(entry.memberId);
      const profile = member?.status === 'active' || member?.status === 'inactive' ? member : null;
      return { ...entry, profile, label: entry.name ?? profile?.displayName ?? entry.email };
    },
    [getMember],
  );
}
