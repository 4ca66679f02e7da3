import { normalizeSearchText, type Group } from '@clubroom/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useMemo } from 'react';
import { isDenied } from '../../api/core/LiveController';
import { groupsApi } from '../../api/groups.api';
import { useAccount } from '../useAccount';
import { useLastDefined } from '../useLastDefined';
import { useSubscription, type Subscription } from '../useSubscription';

const sortByName = weakMapMemoize((groups: Group[]): Group[] => {
  const entries = groups.map((group) => ({ group, key: normalizeSearchText(group.name) }));
  return sortBy(entries, ['key']).map(({ group }) => group);
});

/** Returns the member's groups by name. A group is omitted as soon as the account loses it. */
export function useMyGroups(): Subscription<Group[]> {
  const { groupIds } = useAccount();
  const subscription = useSubscription(groupsApi.endpoints.getJoinedGroups, undefined);
  const groups = useLastDefined(subscription.value);
  const value = useMemo(() => {
    const joinedIds = new Set(groupIds);
    return groups && sortByName(groups).filter(({ id }) => joinedIds.has(id));
  }, [groups, groupIds]);
  // The listener is denied just before the account reports the loss of a hidden or deleted group.
  const error = value && isDenied(subscription) ? null : subscription.error;
  return {
    ...subscription,
    value,
    error,
    isLoading: subscription.isLoading && value === undefined,
  };
}

/** Opens no listener of its own. Returns undefined unless the member is in `groupId`. */
export function useJoinedGroup(groupId: string | null): Group | undefined {
  return useMyGroups().value?.find(({ id }) => id === groupId);
}
