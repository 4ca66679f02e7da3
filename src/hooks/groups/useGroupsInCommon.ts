import type { Group } from '@clubroom/domain';
import { membershipsApi } from '../../api/memberships.api';
import { useSubscription, type Subscription } from '../useSubscription';
import { useMyGroups } from './useMyGroups';

/** Asks only about the viewer's own groups, so it can reveal no other group. */
export function useGroupsInCommon(otherMemberId: string): Subscription<Group[]> {
  const myGroups = useMyGroups();
  const sharedMemberships = useSubscription(membershipsApi.endpoints.getSharedMemberships, {
    otherMemberId,
  });
  if (sharedMemberships.value === undefined) return { ...sharedMemberships, value: undefined };
  const sharedGroupIds = new Set(sharedMemberships.value.map(({ groupId }) => groupId));
  return { ...myGroups, value: myGroups.value?.filter(({ id }) => sharedGroupIds.has(id)) };
}
