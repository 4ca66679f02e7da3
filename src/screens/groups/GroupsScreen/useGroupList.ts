import { createGroupSearch, isGroupArchived, isGroupJoinable, type Group } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { partition } from 'es-toolkit/array/partition';
import { useMemo } from 'react';
import { groupsApi } from '../../../api/groups.api';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { useAccount } from '../../../hooks/useAccount';
import { useSubscription, type Subscription } from '../../../hooks/useSubscription';

export type GroupListTab = 'mine' | 'discover';

/** Returns the groups of `tab` that match `query`: by name first, then by description. */
export function useGroupList(tab: GroupListTab, query: string): Subscription<Group[]> {
  const account = useAccount();
  const myGroups = useMyGroups();
  const discoverableGroups = useSubscription(
    groupsApi.endpoints.getDiscoverableGroups,
    tab === 'discover' ? undefined : skipToken,
  );
  const source = tab === 'mine' ? myGroups : discoverableGroups;

  const searchGroups = useMemo(() => {
    if (source.value === undefined) return null;
    const groups =
      tab === 'mine'
        ? partition(source.value, (group) => !isGroupArchived(group)).flat()
        : source.value.filter((group) => isGroupJoinable(account, group));
    return createGroupSearch(groups);
  }, [source.value, tab, account]);

  return { ...source, value: searchGroups?.(query) };
}
