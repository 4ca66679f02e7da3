import type { GroupMembership } from '@clubroom/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { combineSubscriptions } from '../combineSubscriptions';
import { useMemberLookup } from '../members/useMemberLookup';
import type { Subscription } from '../useSubscription';
import { useMemberships } from './useMemberships';

/** Returns the admins, then the moderators, whose account is active, longest-standing first. */
export function useGroupLeaders(groupId: string): Subscription<GroupMembership[]> {
  const getMember = useMemberLookup();
  const { value, ...status } = combineSubscriptions({
    admins: useMemberships({ groupId, status: 'active', role: 'admin' }),
    moderators: useMemberships({ groupId, status: 'active', role: 'moderator' }),
  });
  return {
    ...status,
    value:
      value &&
      sortBy(
        unionBy(value.admins, value.moderators, ({ id }) => id),
        ['role', 'joinedAt'],
      ).filter(({ memberId }) => getMember(memberId).status !== 'inactive'),
  };
}
