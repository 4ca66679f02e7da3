import type { GroupMembership } from '@clubroom/domain';
import { membershipsApi } from '../../api/memberships.api';
import { useSubscription, type Subscription } from '../useSubscription';

/** Returns the member's active memberships and pending requests. */
export function useOwnMemberships(): Subscription<GroupMembership[]> {
  return useSubscription(membershipsApi.endpoints.getOwnMemberships, undefined);
}
