import { getRsvpState, type OrganizationEvent, type RsvpState } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { rsvpsApi } from '../../api/rsvps.api';
import { selectPendingPayloads } from '../../store/outbox/pendingPayloads';
import { useAppSelector } from '../useAppStore';
import { useSubscription } from '../useSubscription';

/** Includes a queued change. Returns null without an RSVP, and while it loads. */
export function useOwnRsvp(event: OrganizationEvent): RsvpState | null {
  const eventId = event.id;
  const storedRsvp = useSubscription(rsvpsApi.endpoints.getOwnRsvp, { eventId }).value;
  const pendingRsvp = useAppSelector((state) =>
    selectPendingPayloads(state, 'setRsvp').findLast((payload) => payload.eventId === eventId),
  );
  const rsvp = pendingRsvp ?? storedRsvp;
  const needsSeat = rsvp?.status === 'going' && event.rsvpSettings.capacity !== null;
  const allocation = useSubscription(
    rsvpsApi.endpoints.getOwnAllocation,
    needsSeat ? { eventId } : skipToken,
  );
  return rsvp ? getRsvpState(event, rsvp, allocation.value) : null;
}
