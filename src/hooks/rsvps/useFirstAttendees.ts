import { canSeeAttendees, type OrganizationEvent } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { rsvpsApi, type Attendee } from '../../api/rsvps.api';
import { useAccount } from '../useAccount';
import { useSubscription, type Subscription } from '../useSubscription';

export function hasSeat(attendee: Attendee): boolean {
  return !('seatCount' in attendee) || attendee.seatCount > 0;
}

/** Follows at most `maxCount` members who are going or waiting. For 0, it reads nothing. */
export function useFirstAttendees(
  event: OrganizationEvent,
  maxCount: number,
): Subscription<Attendee[]> {
  const isEnabled = canSeeAttendees(useAccount(), event) && maxCount > 0;
  const argument = { eventId: event.id, groupId: event.groupId, maxCount };
  const hasCapacity = event.rsvpSettings.capacity !== null;
  const rsvps = useSubscription(
    rsvpsApi.endpoints.listRsvps,
    isEnabled && !hasCapacity ? { ...argument, isGoingOnly: true } : skipToken,
  );
  const allocations = useSubscription(
    rsvpsApi.endpoints.listAllocations,
    isEnabled && hasCapacity ? argument : skipToken,
  );
  return hasCapacity ? allocations : rsvps;
}

export function useFirstAttendeeIds(event: OrganizationEvent, maxCount: number): string[] {
  const attendees = useFirstAttendees(event, maxCount).value ?? [];
  return attendees.filter(hasSeat).map(({ memberId }) => memberId);
}
