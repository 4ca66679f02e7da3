import { createGroupSearch, isGroupArchived, isGroupJoinable, type Group } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { partition } from 'es-toolkit/array/partition';
import { useEffect, useMemo, useState } from 'react';
import { groupsApi } from '../../../api/groups.api';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { useVisibleGroups } from '../../../hooks/groups/useVisibleGroups';
import { useAccount } from '../../../hooks/useAccount';
import { usePageLoader } from '../../../hooks/usePageLoader';
import { useSubscription, type Subscription } from '../../../hooks/useSubscription';

/** Fills a screen. */
const MIN_DISCOVER_COUNT = 8;

export type GroupListTab = 'mine' | 'discover';

interface GroupList extends Subscription<Group[]> {
  loadMore?: () => void;
}

/** Returns the joinable groups, largest first. Pages of joined groups are skipped. */
function useDiscoverPages(isSkipped: boolean): GroupList {
  const account = useAccount();
  const pages = useSubscription(
    groupsApi.endpoints.getDiscoverableGroups,
    isSkipped ? skipToken : undefined,
  );
  const value = useMemo(
    () => pages.value?.filter((group) => isGroupJoinable(account, group)),
    [pages.value, account],
  );
  const groupCount = value?.length ?? 0;
  const [minCount, setMinCount] = useState(MIN_DISCOVER_COUNT);
  const loadPage = usePageLoader(pages.queryId, 'older');
  useEffect(() => {
    if (groupCount < minCount && !pages.isStale) loadPage();
  }, [groupCount, minCount, pages, loadPage]);
  return { ...pages, value, loadMore: () => setMinCount(groupCount + 1) };
}

/** Returns the groups of `tab` that match `query`: by name first, then by description. */
export function useGroupList(tab: GroupListTab, query: string): GroupList {
  const account = useAccount();
  const isSearching = query.trim() !== '';
  const myGroups = useMyGroups();
  const pages = useDiscoverPages(tab === 'mine');
  const visibleGroups = useVisibleGroups(tab === 'mine' || !isSearching);
  const source = tab === 'mine' ? myGroups : visibleGroups;
  // The loaded pages are searched until the complete list is known.
  const groups = source.value ?? pages.value;

  const searchGroups = useMemo(() => {
    if (groups === undefined) return null;
    return createGroupSearch(
      tab === 'mine'
        ? partition(groups, (group) => !isGroupArchived(group)).flat()
        : groups.filter((group) => isGroupJoinable(account, group)),
    );
  }, [groups, tab, account]);

  return tab === 'discover' && !isSearching ? pages : { ...source, value: searchGroups?.(query) };
}
