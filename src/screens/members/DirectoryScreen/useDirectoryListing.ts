import { isNewMember, type Badge, type DirectoryEntry } from '@clubroom/domain';
import { useMemo } from 'react';
import { useMemberSearch } from '../../../hooks/members/useMemberSearch';
import { listByJoinDate, listByLetter, type DirectoryListing } from './directoryItems';

export const DIRECTORY_TABS = ['new', 'all'] as const;

type DirectoryTab = (typeof DIRECTORY_TABS)[number];

export interface DirectoryFilter {
  query: string;
  tab: DirectoryTab;
  badge: Badge | null;
}

function useMatchesByTab(
  query: string,
  badge: Badge | null,
  nowMs: number,
): Record<DirectoryTab, DirectoryEntry[]> {
  const matches = useMemberSearch(query);
  return useMemo(() => {
    const all = badge ? matches.filter(({ badges }) => badges.includes(badge)) : matches;
    return { all, new: all.filter(({ joinedAt }) => isNewMember(joinedAt, nowMs)) };
  }, [matches, badge, nowMs]);
}

/** Returns the rows of the selected tab, and the number of matches in each tab. */
export function useDirectoryListing(
  { query, tab, badge }: DirectoryFilter,
  nowMs: number,
): { listing: DirectoryListing; counts: Record<DirectoryTab, number> } {
  // The sectioned list is kept during a search, so that clearing the query does not rebuild it.
  const members = useMatchesByTab('', badge, nowMs)[tab];
  const sectionedListing = useMemo(
    () => (tab === 'new' ? listByJoinDate(members, nowMs) : listByLetter(members)),
    [members, tab, nowMs],
  );
  const matches = useMatchesByTab(query, badge, nowMs);
  return {
    listing: query.trim() === '' ? sectionedListing : { items: matches[tab], sections: [] },
    counts: { new: matches.new.length, all: matches.all.length },
  };
}
