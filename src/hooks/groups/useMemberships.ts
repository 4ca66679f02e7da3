import type { GroupMembership } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { membershipsApi, type MembershipFilter } from '../../api/memberships.api';
import { useMemberId } from '../useAccount';
import { useSubscription, type Subscription } from '../useSubscription';
import { useLastDefined } from './useLastDefined';

const FIRST_PAGE_SIZE = 50;

export interface MembershipList<TItem = GroupMembership> extends Subscription<TItem[]> {
  hasMore: boolean;
  loadMore: () => void;
}

/**
 * Follows the memberships that match `filter`; null reads nothing. Memberships are hard-deleted, so
 * one listener covers every loaded row. Doubling its limit keeps the total reads linear.
 */
export function useMemberships(
  filter: MembershipFilter | null,
  firstPageSize: number = FIRST_PAGE_SIZE,
): MembershipList & { isPaginated: boolean } {
  const memberId = useMemberId();
  const [maxCount, setMaxCount] = useState(firstPageSize);
  const subscription = useSubscription(
    membershipsApi.endpoints.getMemberships,
    filter === null ? skipToken : { memberId, filter, maxCount },
  );
  const lastValue = useLastDefined(subscription.value);
  const value = filter === null ? undefined : lastValue;
  const isFull = subscription.value?.length === maxCount;
  return {
    ...subscription,
    value,
    isLoading: subscription.isLoading && value === undefined,
    isPaginated: isFull || maxCount > firstPageSize,
    hasMore: isFull || value !== subscription.value,
    loadMore: () => {
      if (isFull) setMaxCount(maxCount * 2);
    },
  };
}
