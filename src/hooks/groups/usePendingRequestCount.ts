import { intersection } from 'es-toolkit/array/intersection';
import { sumBy } from 'es-toolkit/math/sumBy';
import { membershipsApi } from '../../api/memberships.api';
import { useAccount } from '../useAccount';
import { useSubscription } from '../useSubscription';

/** Counts the requests that the member can answer: in `groupId`, or in all of their groups. */
export function usePendingRequestCount(groupId?: string): number {
  const { id: memberId, adminGroupIds: groupIds } = useAccount();
  const { value: counts } = useSubscription(membershipsApi.endpoints.getRequestCounts, {
    memberId,
    groupIds,
  });
  const countedIds = groupId === undefined ? groupIds : intersection(groupIds, [groupId]);
  return sumBy(countedIds, (id) => counts?.[id] ?? 0);
}
