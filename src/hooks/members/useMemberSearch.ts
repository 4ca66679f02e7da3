import type { DirectoryEntry } from '@clubroom/domain';
import { useMemo } from 'react';
import { selectSession } from '../../reducers/session.reducer';
import { selectMemberSearchIndex } from '../../store/members/directorySelectors';
import { useAppSelector } from '../useAppStore';

export interface MemberSearchOptions {
  /** Searches only these members. */
  memberIds?: readonly string[];
  excludedIds?: readonly string[];
  shouldIncludeInactive?: boolean;
  /** Defaults to true with `memberIds`, whose members the caller already shows. */
  shouldIncludeUnlisted?: boolean;
}

/** Returns the members whose name matches `query`, best first and then alphabetically. */
export function useMemberSearch(
  query: string,
  {
    memberIds,
    excludedIds,
    shouldIncludeInactive = false,
    shouldIncludeUnlisted = memberIds !== undefined,
  }: MemberSearchOptions = {},
): DirectoryEntry[] {
  const searchIndex = useAppSelector(selectMemberSearchIndex);
  const ownId = useAppSelector((state) => selectSession(state).memberId);
  const includedIdSet = useMemo(() => memberIds && new Set(memberIds), [memberIds]);
  const excludedIdSet = useMemo(() => excludedIds && new Set(excludedIds), [excludedIds]);
  return useMemo(
    () =>
      searchIndex.search(query, {
        isIncluded: ({ id, status, isUnlisted }) =>
          (shouldIncludeInactive || status === 'active') &&
          (shouldIncludeUnlisted || !isUnlisted || id === ownId) &&
          (includedIdSet?.has(id) ?? true) &&
          !excludedIdSet?.has(id),
      }),
    [
      searchIndex,
      query,
      shouldIncludeInactive,
      shouldIncludeUnlisted,
      ownId,
      includedIdSet,
      excludedIdSet,
    ],
  );
}
