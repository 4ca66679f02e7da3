import { getJoinOption, type Group, type JoinOption } from '@clubroom/domain';
import { membershipsApi } from '../../api/memberships.api';
import { useNow } from '../useNow';
import { useSubscription } from '../useSubscription';

/** Returns the join option of the member, who is not in `group`. */
export function useJoinOption(group: Group): JoinOption {
  const { value } = useSubscription(membershipsApi.endpoints.getOwnMembershipInGroup, {
    groupId: group.id,
  });
  return getJoinOption(group, value?.[0] ?? null, useNow());
}
