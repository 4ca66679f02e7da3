import { membershipsApi } from '../../api/memberships.api';
import { useSubscription } from '../useSubscription';

/** Counts the requests that the member can decide: in `groupId`, or in all of their groups. */
export function usePendingRequestCount(groupId?: string): number {
  const { value: requests = [] } = useSubscription(
    membershipsApi.endpoints.getPendingRequests,
    undefined,
  );
  return requests.filter((request) => groupId === undefined || request.groupId === groupId).length;
}
