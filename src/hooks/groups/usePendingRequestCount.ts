import type { GroupMembership } from '@clubroom/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { membershipsApi } from '../../api/memberships.api';
import { useSubscription, type Subscription } from '../useSubscription';

/** Returns the requests that the member can decide, oldest first: in `groupId`, or in any group. */
export function usePendingRequests(groupId?: string): Subscription<GroupMembership[]> {
  const subscription = useSubscription(membershipsApi.endpoints.getPendingRequests, undefined);
  const requests = subscription.value?.filter(
    (request) => groupId === undefined || request.groupId === groupId,
  );
  return { ...subscription, value: requests && sortBy(requests, ['joinedAt']) };
}

export function usePendingRequestCount(groupId?: string): number {
  return usePendingRequests(groupId).value?.length ?? 0;
}
