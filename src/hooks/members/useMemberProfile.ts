import { idSchema, type Member } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { membersApi } from '../../api/members.api';
import { useMemberId } from '../useAccount';
import { useSubscription, type Subscription } from '../useSubscription';

/** Subscribes to a full profile. There is no value for a deleted member or an unknown id. */
export function useMemberProfile(profileMemberId: string): Subscription<Member | null> {
  const memberId = useMemberId();
  // A deep link can carry any text.
  const isValidId = idSchema.safeParse(profileMemberId).success;
  const { value, ...subscription } = useSubscription(
    membersApi.endpoints.getMemberProfile,
    isValidId ? { memberId, profileMemberId } : skipToken,
  );
  return { ...subscription, value: value?.status === 'deleted' ? null : value };
}
