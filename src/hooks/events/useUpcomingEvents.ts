import type { OrganizationEvent } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { sortBy } from 'es-toolkit/array/sortBy';
import {
  eventsApi,
  MAX_UPCOMING_EVENT_COUNT,
  NEXT_EVENT_COUNT,
  type EventFilter,
} from '../../api/events.api';
import { useSubscription, type Subscription } from '../useSubscription';

/** `value` holds the events that have not ended, by start. */
interface UpcomingEvents extends Subscription<OrganizationEvent[]> {
  /** Also holds the events that ended earlier today. */
  loadedEvents: OrganizationEvent[];
  /** The last loaded event, if later ones may exist. */
  boundaryEvent: OrganizationEvent | undefined;
}

export function useUpcomingEvents(filter: EventFilter, nowMs: number): UpcomingEvents {
  const subscription = useSubscription(eventsApi.endpoints.getUpcomingEvents, filter);
  const loadedEvents = subscription.value ?? [];
  const remainingEvents = loadedEvents.filter(({ endsAt }) => endsAt > nowMs);
  const hasMore = !!subscription.isPartial || loadedEvents.length >= MAX_UPCOMING_EVENT_COUNT;
  return {
    ...subscription,
    value: subscription.value && sortBy(remainingEvents, ['startsAt']),
    loadedEvents,
    boundaryEvent: hasMore ? loadedEvents.at(-1) : undefined,
  };
}

/**
 * Returns a few events of the member's calendar that are neither over nor cancelled, by start. With
 * `isExtended`, it reads the whole upcoming list, which may add events if `hasMore` was true.
 */
export function useNextEvents(
  nowMs: number,
  isExtended: boolean,
): { events: OrganizationEvent[]; hasMore: boolean } {
  const { getNextEvents, getUpcomingEvents } = eventsApi.endpoints;
  const next = useSubscription(getNextEvents, isExtended ? skipToken : undefined).value ?? [];
  const upcoming = useSubscription(getUpcomingEvents, isExtended ? undefined : skipToken).value;
  const events = sortBy(
    (upcoming ?? next).filter(({ endsAt, cancelledAt }) => endsAt > nowMs && cancelledAt === null),
    // An event that has begun yields to those that start before its end, since it can last months.
    [({ startsAt, endsAt }) => (startsAt > nowMs ? startsAt : endsAt)],
  );
  return { events, hasMore: next.length >= NEXT_EVENT_COUNT };
}
