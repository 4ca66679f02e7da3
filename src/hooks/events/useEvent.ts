import type { OrganizationEvent } from '@clubroom/domain';
import { isDenied } from '../../api/core/LiveController';
import { eventsApi } from '../../api/events.api';
import { useSubscription, type Subscription } from '../useSubscription';

/** The value is null both for a missing event and for one that the member may not read. */
export function useEvent(eventId: string): Subscription<OrganizationEvent | null> {
  const subscription = useSubscription(eventsApi.endpoints.getEvent, { eventId });
  return isDenied(subscription)
    ? { ...subscription, value: null, error: null, isStale: false }
    : subscription;
}
