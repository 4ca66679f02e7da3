import type { RosterEntryKey, RosterIdentity } from '@clubroom/domain';
import { keyBy } from 'es-toolkit/array/keyBy';
import { useMemo } from 'react';
import { rosterApi } from '../../api/roster.api';
import { useIsOnline } from '../useIsOnline';

export interface RosterIdentities {
  /** By the id in the key, whether that is a member's or an entry's. */
  identitiesById: Partial<Record<string, RosterIdentity>>;
  /** True if the server has responded, so that a missing id belongs to a deleted person. */
  isComplete: boolean;
}

/** Loads, for an organization admin, the names and addresses of people whom the directory lacks. */
export function useRosterIdentities(keys: RosterEntryKey[]): RosterIdentities {
  const isOnline = useIsOnline();
  const { data, currentData } = rosterApi.useListRosterIdentitiesQuery(keys, {
    skip: keys.length === 0 || !isOnline,
    refetchOnMountOrArgChange: true,
  });
  const isComplete = currentData !== undefined;
  return useMemo(
    () => ({ identitiesById: keyBy(data ?? [], ({ id }) => id), isComplete }),
    [data, isComplete],
  );
}
