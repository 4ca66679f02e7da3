import { getRsvpState, type OrganizationEvent, type RsvpState } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { rsvpsApi } from '../../api/rsvps.api';
import { createLiveSelector } from '../../store/liveQueries';
import { selectPendingPayloads } from '../../store/outbox/pendingPayloads';
import { useAppSelector } from '../useAppStore';
import { useLastDefined } from '../useLastDefined';
import { useSubscription } from '../useSubscription';

const { listOwnAllocations, listOwnRsvps } = rsvpsApi.endpoints;
const selectLiveRsvps = createLiveSelector(listOwnRsvps);

/**
 * Includes a queued change. Returns null without an RSVP, and while it loads. Without `isLive`, it
 * reads from the server only after `event` has changed.
 */
export function useOwnRsvp(event: OrganizationEvent, { isLive = false } = {}): RsvpState | null {
  const argument = isLive ? undefined : { eventUpdatedAt: event.updatedAt };
  const isOfEvent = ({ eventId }: { eventId: string }): boolean => eventId === event.id;
  const rsvps = useLastDefined(useSubscription(listOwnRsvps, argument).value);
  // The live list has this device's RSVP before the event's counts follow it.
  const liveRsvps = useAppSelector(selectLiveRsvps);
  const pendingRsvp = useAppSelector((state) =>
    selectPendingPayloads(state, 'setRsvp').findLast(isOfEvent),
  );
  const rsvp = pendingRsvp ?? (liveRsvps.isStale ? rsvps : liveRsvps.value)?.find(isOfEvent);
  const needsSeat = rsvp?.status === 'going' && event.rsvpSettings.capacity !== null;
  const { value } = useSubscription(listOwnAllocations, needsSeat ? argument : skipToken);
  const allocations = useLastDefined(needsSeat ? value : null);
  return rsvp ? getRsvpState(event, rsvp, allocations?.find(isOfEvent)) : null;
}
