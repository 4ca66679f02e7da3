import { canSeeGroup, isGroupMember, type Group } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { isDenied } from '../../api/core/LiveController';
import { groupsApi } from '../../api/groups.api';
import { useAccount } from '../useAccount';
import { useSubscription, type Subscription } from '../useSubscription';
import { useMyGroups } from './useMyGroups';

/**
 * `value` is null for a group that is missing or hidden from the member. A joined group comes from
 * `useMyGroups` and needs no listener of its own. A null `groupId` reads nothing.
 */
export function useGroup(groupId: string | null): Subscription<Group | null> {
  const account = useAccount();
  const myGroups = useMyGroups();
  const joinedGroup = myGroups.value?.find(({ id }) => id === groupId);
  const isFromMyGroups =
    groupId !== null &&
    isGroupMember(account, groupId) &&
    (joinedGroup !== undefined || myGroups.value === undefined);
  const subscription = useSubscription(
    groupsApi.endpoints.getGroup,
    groupId === null || isFromMyGroups ? skipToken : { groupId },
    // When the group stops being public, this query empties the paused lists of its posts.
    { isLiveWhileHidden: true },
  );

  if (isFromMyGroups) return { ...myGroups, value: joinedGroup };
  const isHidden =
    isDenied(subscription) || (subscription.value && !canSeeGroup(account, subscription.value));
  return isHidden ? { ...subscription, value: null, isStale: false, error: null } : subscription;
}
