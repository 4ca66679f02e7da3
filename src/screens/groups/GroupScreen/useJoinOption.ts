import { getJoinOption, type Group, type JoinOption } from '@clubroom/domain';
import { membershipsApi } from '../../../api/memberships.api';
import { useOwnMemberships } from '../../../hooks/groups/useOwnMemberships';
import { useNow } from '../../../hooks/useNow';
import { useSubscription } from '../../../hooks/useSubscription';

/** Returns the join option of the member, who is not in `group`. */
export function useJoinOption({ id: groupId, visibility }: Group): JoinOption {
  const membershipsInGroup = useSubscription(membershipsApi.endpoints.getOwnMembershipInGroup, {
    groupId,
  });
  // Already loaded and cached, but without refusals and bans.
  const ownMemberships = useOwnMemberships();
  const membership = (membershipsInGroup.value ?? ownMemberships.value)?.find(
    (own) => own.groupId === groupId,
  );
  return getJoinOption(visibility, membership ?? null, useNow());
}
