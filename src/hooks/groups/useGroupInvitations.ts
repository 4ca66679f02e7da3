import { isGroupInvitationUsable, type GroupInvitation } from '@clubroom/domain';
import { admissionApi } from '../../api/admission.api';
import { useSubscription, type Subscription } from '../useSubscription';

/** Returns the invitations of `groupId` that are usable at `nowMs`, newest first. Admins only. */
export function useGroupInvitations(
  groupId: string,
  nowMs: number,
): Subscription<GroupInvitation[]> {
  const subscription = useSubscription(admissionApi.endpoints.getGroupInvitations, { groupId });
  const value = subscription.value
    ?.filter((invitation) => isGroupInvitationUsable(invitation, nowMs))
    .sort((left, right) => right.createdAt - left.createdAt);
  return { ...subscription, value };
}
