import { canReadGroupPosts, type Group } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { membershipsApi } from '../../api/memberships.api';
import { useAccount } from '../useAccount';
import { useSubscription } from '../useSubscription';

const MAX_MEMBER_COUNT = 3;

/** Returns the newest members of `group`, or none if the member may not read its member list. */
export function useRecentMemberIds(group: Group): string[] {
  const filter = { groupId: group.id, status: 'active' } as const;
  const { value = [] } = useSubscription(
    membershipsApi.endpoints.getMemberships,
    canReadGroupPosts(useAccount(), group) ? { filter, maxCount: MAX_MEMBER_COUNT } : skipToken,
  );
  return value.map(({ memberId }) => memberId);
}
