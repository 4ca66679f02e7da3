import type { RsvpStatus } from '@clubroom/domain';
import { eventsApi } from '../../api/events.api';
import { useMemberId } from '../useAccount';
import { useSubscription } from '../useSubscription';

export function useOwnRsvpStatus(eventId: string): RsvpStatus | undefined {
  const memberId = useMemberId();
  return useSubscription(eventsApi.endpoints.getOwnRsvp, { memberId, eventId }).value?.status;
}
