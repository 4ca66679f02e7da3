import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { membershipsApi, type MembershipSearch } from '../../api/memberships.api';
import { toAsyncResult } from '../toAsyncResult';
import { useDebouncedValue } from '../useDebouncedValue';
import type { MembershipList } from './useMemberships';

const DEBOUNCE_DELAY_MS = 200;
const FIRST_RESULT_COUNT = 20;

/**
 * Reads the memberships of `candidateIds` once they have stopped changing; null reads nothing.
 * `value` holds the previous results while `isLoading`.
 */
export function useMembershipSearch(
  candidateIds: string[] | null,
  options: Omit<MembershipSearch, 'candidateIds' | 'minCount'>,
): MembershipList {
  const debouncedIds = useDebouncedValue(candidateIds, DEBOUNCE_DELAY_MS);
  const [search, setSearch] = useState({ candidateIds, minCount: FIRST_RESULT_COUNT });
  if (search.candidateIds !== debouncedIds)
    setSearch({ candidateIds: debouncedIds, minCount: FIRST_RESULT_COUNT });

  const result = membershipsApi.useSearchMembershipsQuery(
    search.candidateIds === null
      ? skipToken
      : { ...options, candidateIds: search.candidateIds, minCount: search.minCount },
  );
  const isLoading = result.isFetching || search.candidateIds !== candidateIds;
  const hasMore = result.currentData?.hasMore ?? false;
  return {
    ...toAsyncResult(result),
    value: result.data?.memberships,
    isLoading,
    isStale: isLoading,
    hasMore,
    loadMore: () => {
      if (hasMore) setSearch({ ...search, minCount: 2 * (result.data?.memberships.length ?? 0) });
    },
  };
}
