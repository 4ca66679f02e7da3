import type { DirectoryEntry } from '@clubroom/domain';
import { useMemo } from 'react';
import { selectMemberSearchIndex } from '../../store/members/directorySelectors';
import { useAppSelector } from '../useAppStore';

export interface MemberSearchOptions {
  /** Searches only these members. */
  memberIds?: readonly string[];
  excludedIds?: readonly string[];
  shouldIncludeInactive?: boolean;
}

/** Returns the members whose name matches `query`, best first and then alphabetically. */
export function useMemberSearch(
  query: string,
  { memberIds, excludedIds, shouldIncludeInactive = false }: MemberSearchOptions = {},
): DirectoryEntry[] {
  const searchIndex = useAppSelector(selectMemberSearchIndex);
  const includedIdSet = useMemo(() => memberIds && new Set(memberIds), [memberIds]);
  const excludedIdSet = useMemo(() => excludedIds && new Set(excludedIds), [excludedIds]);
  return useMemo(
    () =>
      searchIndex.search(query, {
        isIncluded: ({ id, status }) =>
          (shouldIncludeInactive || status === 'active') &&
          (includedIdSet?.has(id) ?? true) &&
          !excludedIdSet?.has(id),
      }),
    [searchIndex, query, shouldIncludeInactive, includedIdSet, excludedIdSet],
  );
}
