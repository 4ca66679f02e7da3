import { getJoinOption, type Group, type JoinOption } from '@clubroom/domain';
import { membershipsApi } from '../../api/memberships.api';
import { useNow } from '../useNow';
import { useSubscription } from '../useSubscription';

/** Returns the join option of the member, who is not in `group`. */
export function useJoinOption(group: Group): JoinOption {
  const groupId = group.id;
  const membershipsInGroup = useSubscription(membershipsApi.endpoints.getOwnMembershipInGroup, {
    groupId,
  });
  // Already loaded and cached, but without declined requests and bans.
  const ownMemberships = useSubscription(membershipsApi.endpoints.getOwnMemberships, undefined);
  const membership = (membershipsInGroup.value ?? ownMemberships.value)?.find(
    (own) => own.groupId === groupId,
  );
  return getJoinOption(group, membership ?? null, useNow());
}
