import type { Group } from '@clubroom/domain';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useMemo } from 'react';
import { buildMemberListItems, type MemberListItem } from '../../utils/groups/buildMemberListItems';
import { useDirectoryStatus } from '../members/useDirectoryStatus';
import { useMemberSearch } from '../members/useMemberSearch';
import { useMemberships, type MembershipList } from './useMemberships';
import { useMembershipSearch } from './useMembershipSearch';

/**
 * Lists the members of `group`, admins first. `query` is matched in the directory; the server is
 * asked only about those matches, and only if part of the group is not loaded.
 */
export function useGroupMemberList(
  group: Group,
  query: string,
  shouldIncludeBans: boolean,
): MembershipList<MemberListItem> & { isTruncated: boolean } {
  const groupId = group.id;
  const isSearching = query.trim() !== '';
  const admins = useMemberships({ groupId, status: 'active', role: 'admin' });
  const members = useMemberships({ groupId, status: 'active', role: 'member' });
  const isSearchingBans = isSearching && shouldIncludeBans;
  const bans = useMemberships(isSearchingBans ? { groupId, status: 'banned' } : null);
  const liveLists = isSearchingBans ? [admins, members, bans] : [admins, members];

  const directory = useDirectoryStatus();
  const matches = useMemberSearch(query, {
    shouldIncludeInactive: true,
    shouldIncludeUnlisted: true,
  });
  const matchIds = useMemo(() => matches.map(({ id }) => id), [matches]);
  const ranks = useMemo(() => new Map(matchIds.map((id, index) => [id, index])), [matchIds]);

  const isServerSearch =
    isSearching && liveLists.some(({ hasMore, isTruncated }) => hasMore || isTruncated);
  const search = useMembershipSearch(isServerSearch ? matchIds : null, {
    groupId,
    shouldIncludeBans,
    revision: JSON.stringify([group.updatedAt, admins.value, bans.value]),
  });

  // The live lists come first, so that they override an older search result.
  const sources = isServerSearch ? [...liveLists, search] : liveLists;
  const memberships = uniqBy(
    sources.flatMap(({ value }) => value ?? []),
    ({ memberId }) => memberId,
  ).filter(({ memberId }) => !isSearching || ranks.has(memberId));
  const isPaginated = !isSearching && members.isPaginated;
  const nextSource = isServerSearch ? search : liveLists.find(({ hasMore }) => hasMore);
  const statuses = isSearching ? [...sources, directory] : sources;

  return {
    value:
      admins.value && members.value && buildMemberListItems(memberships, { ranks, isPaginated }),
    isLoading: statuses.some(({ isLoading }) => isLoading),
    isStale: statuses.some(({ isStale }) => isStale),
    error: statuses.find(({ error }) => error)?.error ?? null,
    retry: () => statuses.forEach(({ retry }) => retry()),
    isTruncated: !isSearching && members.isTruncated,
    hasMore: nextSource?.hasMore ?? false,
    loadMore: () => nextSource?.loadMore(),
  };
}
