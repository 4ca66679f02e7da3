import type { Group } from '@clubroom/domain';
import { membershipsApi } from '../../api/memberships.api';
import { useAccount } from '../useAccount';
import { useSubscription, type Subscription } from '../useSubscription';
import { useMyGroups } from './useMyGroups';

/** Asks only about the viewer's own groups, so it can reveal no other group. */
export function useGroupsInCommon(otherMemberId: string): Subscription<Group[]> {
  const { id: memberId, groupIds } = useAccount();
  const myGroups = useMyGroups();
  const sharedMemberships = useSubscription(membershipsApi.endpoints.getSharedMemberships, {
    memberId,
    groupIds,
    otherMemberId,
  });
  const counts = sharedMemberships.value;
  if (counts === undefined) return { ...sharedMemberships, value: undefined };
  return { ...myGroups, value: myGroups.value?.filter(({ id }) => id in counts) };
}
