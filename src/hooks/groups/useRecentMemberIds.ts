import { canReadGroupPosts, type Group } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { membershipsApi } from '../../api/memberships.api';
import { useAccount } from '../useAccount';
import { useLastDefined } from '../useLastDefined';
import { useSubscription } from '../useSubscription';

/** Returns the newest members of `group`, or none if the member may not read its member list. */
export function useRecentMemberIds(group: Group): string[] {
  const canRead = canReadGroupPosts(useAccount(), group);
  const { value } = useSubscription(
    membershipsApi.endpoints.getRecentMemberships,
    canRead ? { groupId: group.id, groupUpdatedAt: group.updatedAt } : skipToken,
  );
  // In a recycled row, the last value is that of another group.
  return (useLastDefined(value) ?? [])
    .filter(({ groupId }) => canRead && groupId === group.id)
    .map(({ memberId }) => memberId);
}
