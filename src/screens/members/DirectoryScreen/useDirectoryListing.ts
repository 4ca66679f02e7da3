import type { FieldIndex, IndexedMember } from '@clubroom/domain';
import { useMemo } from 'react';
import {
  filterMembers,
  searchDirectory,
  type DirectoryFilter,
  type DirectoryTab,
} from './directoryFilter';
import {
  listByJoinDate,
  listByJoinYear,
  listByLetter,
  type DirectoryListing,
} from './directoryItems';

interface DirectoryResult {
  /** The items of the selected tab. */
  listing: DirectoryListing;
  counts: Record<DirectoryTab, number>;
  /** The matches of the query alone. */
  queryMatches: IndexedMember[];
}

export function useDirectoryListing(
  index: FieldIndex,
  { query, tab, sortOrder, badge, labelsByFieldId }: DirectoryFilter,
  nowMs: number,
): DirectoryResult {
  // The sectioned list is kept during a search, so that clearing the query does not rebuild it.
  const sectionedListing = useMemo(() => {
    const members = filterMembers(index.members, index.fields, { badge, labelsByFieldId }, nowMs);
    if (tab === 'new') return listByJoinDate(members.new, nowMs);
    return sortOrder === 'name' ? listByLetter(members.all) : listByJoinYear(members.all);
  }, [index, badge, labelsByFieldId, tab, sortOrder, nowMs]);
  const queryMatches = useMemo(() => searchDirectory(index, query), [index, query]);
  const matches = useMemo(
    () => filterMembers(queryMatches, index.fields, { badge, labelsByFieldId }, nowMs),
    [queryMatches, index, badge, labelsByFieldId, nowMs],
  );
  return {
    listing: query.trim() === '' ? sectionedListing : { items: matches[tab], sections: [] },
    counts: { new: matches.new.length, all: matches.all.length },
    queryMatches,
  };
}
