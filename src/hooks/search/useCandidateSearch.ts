import { skipToken, type TypedUseQuery } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import type { BaseQuery } from '../../api/baseApi';
import type { CandidateResults, CandidateSearch } from '../../api/core/searchCandidates';
import { toAsyncResult } from '../toAsyncResult';
import { useDebouncedValue } from '../useDebouncedValue';
import type { IncrementalList } from '../useSubscription';

const DEBOUNCE_DELAY_MS = 200;
const FIRST_RESULT_COUNT = 20;

/**
 * Reads the documents of `candidateIds` once they have stopped changing; null reads nothing.
 * `value` holds the previous results while `isLoading`.
 */
export function useCandidateSearch<TItem, TSearch extends CandidateSearch>(
  endpoint: { useQuery: TypedUseQuery<CandidateResults<TItem>, TSearch, BaseQuery> },
  candidateIds: string[] | null,
  options: Omit<NoInfer<TSearch>, 'candidateIds' | 'minCount'>,
): IncrementalList<TItem> {
  const debouncedIds = useDebouncedValue(candidateIds, DEBOUNCE_DELAY_MS);
  const [search, setSearch] = useState({ candidateIds, minCount: FIRST_RESULT_COUNT });
  if (search.candidateIds !== debouncedIds)
    setSearch({ candidateIds: debouncedIds, minCount: FIRST_RESULT_COUNT });

  const result = endpoint.useQuery(
    search.candidateIds === null ? skipToken : ({ ...options, ...search } as TSearch),
  );
  const isLoading = result.isFetching || search.candidateIds !== candidateIds;
  const hasMore = result.currentData?.hasMore ?? false;
  return {
    ...toAsyncResult(result),
    value: result.data?.items,
    isLoading,
    isStale: isLoading,
    hasMore,
    loadMore: () => {
      if (hasMore) setSearch({ ...search, minCount: 2 * (result.data?.items.length ?? 0) });
    },
  };
}
