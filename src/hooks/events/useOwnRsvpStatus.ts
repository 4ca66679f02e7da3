import type { RsvpStatus } from '@clubroom/domain';
import { eventsApi } from '../../api/events.api';
import { selectPendingPayloads } from '../../store/outbox/pendingPayloads';
import { useAppSelector } from '../useAppStore';
import { useSubscription } from '../useSubscription';

export function useOwnRsvpStatus(eventId: string): RsvpStatus | undefined {
  const storedRsvp = useSubscription(eventsApi.endpoints.getOwnRsvp, { eventId }).value;
  const pendingRsvp = useAppSelector((state) =>
    selectPendingPayloads(state, 'setRsvp').findLast((rsvp) => rsvp.eventId === eventId),
  );
  return (pendingRsvp ?? storedRsvp)?.status;
}
