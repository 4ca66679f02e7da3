import { canSeeAttendees, type OrganizationEvent } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { rsvpsApi } from '../../api/rsvps.api';
import { useAccount } from '../useAccount';
import { useSubscription } from '../useSubscription';

/** Follows at most `maxCount` members who are going, and who have a seat if `event` has a capacity. */
export function useFirstAttendeeIds(event: OrganizationEvent, maxCount: number): string[] {
  const argument = canSeeAttendees(useAccount(), event)
    ? { eventId: event.id, groupId: event.groupId, maxCount }
    : skipToken;
  const hasCapacity = event.rsvpSettings.capacity !== null;
  const { listAllocations, listRsvps } = rsvpsApi.endpoints;
  const rsvps = useSubscription(listRsvps, hasCapacity ? skipToken : argument);
  const allocations = useSubscription(listAllocations, hasCapacity ? argument : skipToken);
  const attendees = hasCapacity
    ? allocations.value?.filter(({ seatCount }) => seatCount > 0)
    : rsvps.value?.filter(({ status }) => status === 'going');
  return attendees?.map(({ memberId }) => memberId) ?? [];
}
