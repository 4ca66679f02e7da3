import {
  addMonths,
  collections,
  eventSchema,
  getMonthStartMs,
  rsvpSchema,
  type Rsvp,
} from '@clubroom/domain';
import { unionBy } from 'es-toolkit/array/unionBy';
import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';
import { MAX_QUERY_LIMIT, readQuery, toTimestamp } from './core/documents';
import { getAdminGrant } from './core/grants';
import type { MemberArgument, StoreServices } from './StoreServices';

export const MAX_UPCOMING_EVENT_COUNT = 100;
export const PREFETCHED_EVENT_COUNT = 20;
const MAX_EVENTS_PER_MONTH = 1000;
const UPCOMING_CACHE_KEY = 'upcoming';

interface EventArgument {
  eventId: string;
}

function createEventQuery(
  events: Query,
  minEndsAt: number,
  ...constraints: QueryConstraint[]
): Query {
  const endFilter = where('endsAt', '>=', toTimestamp(minEndsAt));
  return query(events, endFilter, orderBy('endsAt'), ...constraints);
}

/** Starts at midnight, so that the result covers all of today and the query is stable for a day. */
function createUpcomingQuery(events: Query, maxCount: number): Query {
  return createEventQuery(events, new Date().setHours(0, 0, 0, 0), limit(maxCount));
}

/** Replaces the start of the cached upcoming list, and keeps the later events that it holds. */
async function cacheUpcomingEvents(
  { firebase, offlineCache }: StoreServices,
  { memberId }: MemberArgument,
): Promise<void> {
  const path = collections.events.getPath();
  const events = await readQuery(
    createUpcomingQuery(collection(firebase.firestore, path), PREFETCHED_EVENT_COUNT),
    eventSchema,
  );
  const lastEndsAt = events[PREFETCHED_EVENT_COUNT - 1]?.endsAt ?? Infinity;
  const location = { schema: eventSchema, tableKey: path, resultKey: UPCOMING_CACHE_KEY };
  await offlineCache.withView(memberId, location, (view) => {
    const laterEvents = view.readResult()?.filter(({ endsAt }) => endsAt >= lastEndsAt) ?? [];
    view.storeDocuments(events);
    view.storeResult(unionBy(events, laterEvents, ({ id }) => id));
  });
}

export const eventsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getUpcomingEvents: build.query(
      createQuerySubscription({
        schema: eventSchema,
        getPath: () => collections.events.getPath(),
        getQueries: (events, _argument: undefined) => [
          createUpcomingQuery(events, MAX_UPCOMING_EVENT_COUNT),
        ],
        getCacheKey: () => UPCOMING_CACHE_KEY,
      }),
    ),

    cacheUpcomingEvents: build.mutation(createRequest(cacheUpcomingEvents)),

    getMonthEvents: build.query(
      createQuerySubscription({
        schema: eventSchema,
        getPath: () => collections.events.getPath(),
        getQueries: (events, { month }: { month: string }) => [
          createEventQuery(
            events,
            getMonthStartMs(month),
            where('startsAt', '<', toTimestamp(getMonthStartMs(addMonths(month, 1)))),
            limit(MAX_EVENTS_PER_MONTH),
          ),
        ],
        getCacheKey: ({ month }) => month,
      }),
    ),

    getEvent: build.query(
      createDocumentSubscription({
        schema: eventSchema,
        getPath: ({ eventId }: EventArgument) => collections.events.getDocumentPath(eventId),
        isPersisted: true,
      }),
    ),

    getOwnRsvp: build.query(
      createDocumentSubscription({
        schema: rsvpSchema,
        getPath: ({ eventId }: EventArgument, account) =>
          collections.rsvps.getDocumentPath(eventId, account.id),
        isPersisted: true,
      }),
    ),

    getEventRsvps: build.query(
      createQuerySubscription({
        schema: rsvpSchema,
        getPath: () => collections.rsvps.getPath(),
        getQueries: (rsvps, { eventId, status }: Pick<Rsvp, 'eventId' | 'status'>) => [
          query(
            rsvps,
            where('eventId', '==', eventId),
            where('status', '==', status),
            limit(MAX_QUERY_LIMIT),
          ),
        ],
        getRequiredGrant: () => getAdminGrant(null),
      }),
    ),

    saveEvent: build.mutation(createCallableMutation('saveEvent')),
    setEventPublicPreview: build.mutation(createCallableMutation('setEventPublicPreview')),
    cancelEvent: build.mutation(createCallableMutation('cancelEvent')),
  }),
});
