import {
  canSeeAttendees,
  mapRsvpStatesByMemberId,
  type OrganizationEvent,
  type RsvpState,
} from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { rsvpsApi } from '../../api/rsvps.api';
import { combineSubscriptions } from '../combineSubscriptions';
import { useAccount } from '../useAccount';
import { useSubscription, type Subscription } from '../useSubscription';

/** Follows all RSVPs that the member may see, by member id. */
export function useRsvpStates(
  event: OrganizationEvent,
  isEnabled: boolean,
): Subscription<ReadonlyMap<string, RsvpState>> {
  const argument =
    canSeeAttendees(useAccount(), event) && isEnabled
      ? { eventId: event.id, groupId: event.groupId }
      : skipToken;
  const hasCapacity = event.rsvpSettings.capacity !== null;
  const rsvps = useSubscription(rsvpsApi.endpoints.listRsvps, argument);
  const allocations = useSubscription(
    rsvpsApi.endpoints.listAllocations,
    hasCapacity ? argument : skipToken,
  );
  const value = useMemo(() => {
    const allocationList = hasCapacity ? allocations.value : [];
    return (
      rsvps.value && allocationList && mapRsvpStatesByMemberId(event, rsvps.value, allocationList)
    );
  }, [event, hasCapacity, rsvps.value, allocations.value]);
  return { ...(hasCapacity ? combineSubscriptions({ rsvps, allocations }) : rsvps), value };
}
