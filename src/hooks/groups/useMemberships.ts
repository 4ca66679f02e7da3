import type { GroupMembership } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { MAX_QUERY_LIMIT } from '../../api/core/documents';
import { isDenied } from '../../api/core/LiveController';
import { membershipsApi, type MembershipFilter } from '../../api/memberships.api';
import { useLastDefined } from '../useLastDefined';
import { useSubscription, type IncrementalList } from '../useSubscription';

const FIRST_PAGE_SIZE = 50;

interface LiveMembershipList extends IncrementalList<GroupMembership> {
  isPaginated: boolean;
  /** True if `value` has `MAX_QUERY_LIMIT` items, so that only a search reaches the others. */
  isTruncated: boolean;
}

/**
 * Follows the memberships that match `filter`; null reads nothing. Memberships are hard-deleted, so
 * one listener covers every loaded row. Doubling its limit keeps the total reads linear.
 */
export function useMemberships(
  filter: MembershipFilter | null,
  firstPageSize: number = FIRST_PAGE_SIZE,
): LiveMembershipList {
  const [maxCount, setMaxCount] = useState(firstPageSize);
  const subscription = useSubscription(
    membershipsApi.endpoints.getMemberships,
    filter === null ? skipToken : { filter, maxCount },
  );
  const lastValue = useLastDefined(subscription.value);
  const value = filter === null || isDenied(subscription) ? undefined : lastValue;
  const isFull = subscription.value?.length === maxCount;
  const isTruncated = isFull && maxCount === MAX_QUERY_LIMIT;
  return {
    ...subscription,
    value,
    isLoading: subscription.isLoading && value === undefined,
    isPaginated: isFull || maxCount > firstPageSize,
    isTruncated,
    hasMore: (isFull && !isTruncated) || value !== subscription.value,
    loadMore: () => {
      if (isFull) setMaxCount(Math.min(maxCount * 2, MAX_QUERY_LIMIT));
    },
  };
}
