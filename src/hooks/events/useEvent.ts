import type { OrganizationEvent } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { isDenied } from '../../api/core/LiveController';
import { eventsApi } from '../../api/events.api';
import { useSubscription, type Subscription } from '../useSubscription';

/** The value is null both for a deleted event and for one that the member may not read. */
export function useEvent(eventId: string | null): Subscription<OrganizationEvent | null> {
  const subscription = useSubscription(
    eventsApi.endpoints.getEvent,
    eventId === null ? skipToken : { eventId },
  );
  return isDenied(subscription) || subscription.value?.deletedAt
    ? { ...subscription, value: null, error: null, isStale: false }
    : subscription;
}
