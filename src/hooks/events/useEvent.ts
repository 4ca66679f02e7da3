import type { OrganizationEvent } from '@clubroom/domain';
import { eventsApi } from '../../api/events.api';
import { useSubscription, type Subscription } from '../useSubscription';

export function useEvent(eventId: string): Subscription<OrganizationEvent | null> {
  return useSubscription(eventsApi.endpoints.getEvent, { eventId });
}
