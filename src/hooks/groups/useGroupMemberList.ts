import type { Group, GroupRole } from '@clubroom/domain';
import { union } from 'es-toolkit/array/union';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useMemo } from 'react';
import { membershipsApi } from '../../api/memberships.api';
import { buildMemberListItems, type MemberListItem } from '../../utils/groups/buildMemberListItems';
import { useDirectoryStatus } from '../members/useDirectoryStatus';
import { useMemberSearch } from '../members/useMemberSearch';
import { useCandidateSearch } from '../search/useCandidateSearch';
import type { IncrementalList } from '../useSubscription';
import { useMemberships } from './useMemberships';

export interface MemberListFilter {
  role?: GroupRole;
  /** Defaults to `active`. With `any`, a search also finds bans. */
  status?: 'active' | 'banned' | 'any';
  /** Lists only these members. Must keep its identity between renders. */
  memberIds?: readonly string[];
}

/**
 * Lists the members of `group`, admins first. `query` is matched in the directory; the server is
 * asked only about those matches, and only if part of the group is not loaded.
 */
export function useGroupMemberList(
  group: Group,
  query: string,
  { role, status = 'active', memberIds }: MemberListFilter = {},
): IncrementalList<MemberListItem> & { isTruncated: boolean } {
  const groupId = group.id;
  const isSearching = query.trim() !== '' || memberIds !== undefined;
  const admins = useMemberships({ groupId, status: 'active', role: 'admin' });
  const moderators = useMemberships({ groupId, status: 'active', role: 'moderator' });
  const members = useMemberships({ groupId, status: 'active', role: 'member' });
  const hasBans = status === 'banned' || (status === 'any' && isSearching);
  const bans = useMemberships(hasBans ? { groupId, status: 'banned' } : null);
  const listsByRole = { admin: admins, moderator: moderators, member: members };
  const activeLists = role ? [listsByRole[role]] : Object.values(listsByRole);
  const requiredLists = status === 'banned' ? [bans] : activeLists;
  const liveLists = hasBans ? union(requiredLists, [bans]) : requiredLists;

  const directory = useDirectoryStatus();
  const matches = useMemberSearch(query, {
    memberIds,
    shouldIncludeInactive: true,
    shouldIncludeUnlisted: true,
  });
  const matchIds = useMemo(() => matches.map(({ id }) => id), [matches]);
  const ranks = useMemo(() => new Map(matchIds.map((id, index) => [id, index])), [matchIds]);

  const isServerSearch =
    isSearching && liveLists.some(({ hasMore, isTruncated }) => hasMore || isTruncated);
  const { searchMemberships } = membershipsApi.endpoints;
  const search = useCandidateSearch(searchMemberships, isServerSearch ? matchIds : null, {
    groupId,
    status: status === 'any' ? undefined : status,
    revision: JSON.stringify([group.updatedAt, admins.value, moderators.value, bans.value]),
  });

  // The live lists come first, so that they override an older search result.
  const sources = isServerSearch ? [...liveLists, search] : liveLists;
  const memberships = uniqBy(
    sources.flatMap(({ value }) => value ?? []),
    ({ memberId }) => memberId,
  ).filter(
    (membership) =>
      (!isSearching || ranks.has(membership.memberId)) && (!role || membership.role === role),
  );
  const isPaginated = !isSearching && members.isPaginated;
  const nextSource = isServerSearch ? search : liveLists.find(({ hasMore }) => hasMore);
  const statuses = isSearching ? [...sources, directory] : sources;

  return {
    value: requiredLists.every(({ value }) => value)
      ? buildMemberListItems(memberships, { ranks, isPaginated })
      : undefined,
    isLoading: statuses.some(({ isLoading }) => isLoading),
    isStale: statuses.some(({ isStale }) => isStale),
    error: statuses.find(({ error }) => error)?.error ?? null,
    retry: () => statuses.forEach(({ retry }) => retry()),
    isTruncated: !isSearching && liveLists.some(({ isTruncated }) => isTruncated),
    hasMore: nextSource?.hasMore ?? false,
    loadMore: () => nextSource?.loadMore(),
  };
}
