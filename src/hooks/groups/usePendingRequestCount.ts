import type { GroupMembership } from '@clubroom/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { membershipsApi } from '../../api/memberships.api';
import { useSubscription } from '../useSubscription';

/** Returns the requests that the member can decide, oldest first: in `groupId`, or in any group. */
export function usePendingRequests(groupId?: string): GroupMembership[] {
  const { value: requests = [] } = useSubscription(
    membershipsApi.endpoints.getPendingRequests,
    undefined,
  );
  return sortBy(
    requests.filter((request) => groupId === undefined || request.groupId === groupId),
    ['joinedAt'],
  );
}

export function usePendingRequestCount(groupId?: string): number {
  return usePendingRequests(groupId).length;
}
