import type { Group } from '@clubroom/domain';
import { useMemo } from 'react';
import { groupsApi } from '../../api/groups.api';
import { useAccount } from '../useAccount';
import { useLastDefined } from '../useLastDefined';
import { useSubscription, type Subscription } from '../useSubscription';

/** Returns the member's groups by name. A group is omitted as soon as the account loses it. */
export function useMyGroups(): Subscription<Group[]> {
  const { id: memberId, groupIds } = useAccount();
  const subscription = useSubscription(groupsApi.endpoints.getJoinedGroups, { memberId, groupIds });
  const groups = useLastDefined(subscription.value);
  const value = useMemo(() => {
    const joinedIds = new Set(groupIds);
    return groups?.filter(({ id }) => joinedIds.has(id));
  }, [groups, groupIds]);
  // The listener is denied just before the account reports the loss of a hidden or deleted group.
  const error =
    value && subscription.error?.code === 'permission_denied' ? null : subscription.error;
  return {
    ...subscription,
    value,
    error,
    isLoading: subscription.isLoading && value === undefined,
  };
}
