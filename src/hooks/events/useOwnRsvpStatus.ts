import type { RsvpStatus } from '@clubroom/domain';
import { eventsApi } from '../../api/events.api';
import { useSubscription } from '../useSubscription';

export function useOwnRsvpStatus(eventId: string): RsvpStatus | undefined {
  return useSubscription(eventsApi.endpoints.getOwnRsvp, { eventId }).value?.status;
}
