import type { GroupWelcome } from '@clubroom/domain';
import { admissionApi } from '../../api/admission.api';
import { useSubscription, type Subscription } from '../useSubscription';

/** For the members of `groupId`. */
export function useGroupWelcome(groupId: string): Subscription<GroupWelcome | null> {
  return useSubscription(admissionApi.endpoints.getGroupWelcome, { groupId });
}
