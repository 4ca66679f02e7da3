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
  doc,
  limit,
  orderBy,
  query,
  setDoc,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createSubscription } from './core/createSubscription';
import { MAX_QUERY_LIMIT, readQuery, toTimestamp } from './core/documents';
import { observeDocument, observeQuery } from './core/observe';
import { withTimeout } from './core/withTimeout';
import type { MemberArgument, StoreServices } from './StoreServices';

export const MAX_UPCOMING_EVENT_COUNT = 100;
export const PREFETCHED_EVENT_COUNT = 20;
const MAX_EVENTS_PER_MONTH = 1000;
const UPCOMING_CACHE_KEY = 'events/upcoming';

type EventArgument = MemberArgument & { eventId: string };
type RsvpFields = Omit<Rsvp, 'id'>;

function createEventQuery(
  firestore: Firestore,
  minEndsAt: number,
  ...constraints: QueryConstraint[]
) {
  const endFilter = where('endsAt', '>=', toTimestamp(minEndsAt));
  return query(
    collection(firestore, collections.events.getPath()),
    endFilter,
    orderBy('endsAt'),
    ...constraints,
  );
}

function observeEvents(...queryArguments: Parameters<typeof createEventQuery>) {
  return observeQuery(createEventQuery(...queryArguments), eventSchema);
}

/** Replaces the start of the cached upcoming list, and keeps the later events that it holds. */
async function cacheUpcomingEvents(
  { firebase, offlineCache }: StoreServices,
  { memberId }: MemberArgument,
): Promise<void> {
  const events = await readQuery(
    createEventQuery(firebase.firestore, Date.now(), limit(PREFETCHED_EVENT_COUNT)),
    eventSchema,
  );
  const lastEndsAt = events[PREFETCHED_EVENT_COUNT - 1]?.endsAt ?? Infinity;
  const cachedEvents = await offlineCache.read(memberId, UPCOMING_CACHE_KEY, eventSchema.array());
  const laterEvents = cachedEvents?.filter(({ endsAt }) => endsAt >= lastEndsAt) ?? [];
  await offlineCache.write(
    memberId,
    UPCOMING_CACHE_KEY,
    unionBy(events, laterEvents, ({ id }) => id),
  );
}

export const eventsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getUpcomingEvents: build.query(
      createSubscription({
        observe: (firestore, _argument: MemberArgument) =>
          observeEvents(firestore, Date.now(), limit(MAX_UPCOMING_EVENT_COUNT)),
        cache: { getKey: () => UPCOMING_CACHE_KEY, schema: eventSchema.array() },
      }),
    ),

    cacheUpcomingEvents: build.mutation(createRequest(cacheUpcomingEvents)),

    getMonthEvents: build.query(
      createSubscription({
        observe: (firestore, { month }: MemberArgument & { month: string }) =>
          observeEvents(
            firestore,
            getMonthStartMs(month),
            where('startsAt', '<', toTimestamp(getMonthStartMs(addMonths(month, 1)))),
            limit(MAX_EVENTS_PER_MONTH),
          ),
        cache: { getKey: ({ month }) => `events/${month}`, schema: eventSchema.array() },
      }),
    ),

    getEvent: build.query(
      createSubscription({
        observe: (firestore, { eventId }: EventArgument) =>
          observeDocument(doc(firestore, collections.events.getDocumentPath(eventId)), eventSchema),
        cache: { getKey: ({ eventId }) => `events/${eventId}`, schema: eventSchema.nullable() },
      }),
    ),

    getOwnRsvp: build.query(
      createSubscription({
        observe: (firestore, { eventId, memberId }: EventArgument) =>
          observeDocument(
            doc(firestore, collections.rsvps.getDocumentPath(eventId, memberId)),
            rsvpSchema,
          ),
        cache: { getKey: ({ eventId }) => `rsvps/${eventId}`, schema: rsvpSchema.nullable() },
      }),
    ),

    getEventRsvps: build.query(
      createSubscription({
        observe: (firestore, { eventId, status }: RsvpFields) =>
          observeQuery(
            query(
              collection(firestore, collections.rsvps.getPath()),
              where('eventId', '==', eventId),
              where('status', '==', status),
              limit(MAX_QUERY_LIMIT),
            ),
            rsvpSchema,
          ),
      }),
    ),

    setRsvp: build.mutation(
      createRequest(({ firebase }, rsvp: RsvpFields) =>
        withTimeout(
          setDoc(
            doc(firebase.firestore, collections.rsvps.getDocumentPath(rsvp.eventId, rsvp.memberId)),
            rsvp,
          ),
        ),
      ),
    ),

    saveEvent: build.mutation(createCallableMutation('saveEvent')),
    cancelEvent: build.mutation(createCallableMutation('cancelEvent')),
  }),
});
