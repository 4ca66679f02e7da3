import { idSchema, type Member } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { membersApi } from '../../api/members.api';
import { useSubscription, type Subscription } from '../useSubscription';

/** Subscribes to a full profile. There is no value for a deleted member or an unknown id. */
export function useMemberProfile(memberId: string): Subscription<Member | null> {
  // A deep link can carry any text.
  const isValidId = idSchema.safeParse(memberId).success;
  const { value, ...subscription } = useSubscription(
    membersApi.endpoints.getMemberProfile,
    isValidId ? { memberId } : skipToken,
  );
  return { ...subscription, value: value?.status === 'deleted' ? null : value };
}
