import {
  addMonths,
  collections,
  eventSchema,
  eventSettingsSchema,
  getMonthStartMs,
  type Account,
  type OrganizationEvent,
} from '@clubroom/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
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
import { createGroupQueries } from './core/createGroupQueries';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';
import { readQuery, toTimestamp } from './core/documents';
import type { StoreServices } from './StoreServices';

export const MAX_UPCOMING_EVENT_COUNT = 100;
export const PREFETCHED_EVENT_COUNT = 20;
/** Leaves room for events that the member has declined. */
export const NEXT_EVENT_COUNT = 5;
const MAX_EVENTS_PER_MONTH = 1000;
const UPCOMING_CACHE_KEY = 'upcoming';

interface EventArgument {
  eventId: string;
}

/** Selects the events of one group, or of the organization. Undefined is the member's calendar. */
export type EventFilter = Pick<OrganizationEvent, 'groupId'> | undefined;

export function createOwnerQueries(events: Query, account: Account, filter?: EventFilter): Query[] {
  return createGroupQueries(events, filter ? [filter.groupId] : [null, ...account.groupIds]);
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
export function createUpcomingQuery(events: Query, maxCount: number): Query {
  return createEventQuery(events, new Date().setHours(0, 0, 0, 0), limit(maxCount));
}

/** Merges the results of queries that each had the limit `maxCount`, so that no event is skipped. */
export function takeEarliestEvents(
  events: OrganizationEvent[],
  maxCount: number,
): OrganizationEvent[] {
  return sortBy(events, ['endsAt']).slice(0, maxCount);
}

/** Replaces the start of the cached upcoming list, and keeps the later events that it holds. */
async function cacheUpcomingEvents(
  { firebase, offlineCache }: StoreServices,
  account: Account,
): Promise<void> {
  const path = collections.events.getPath();
  const upcoming = createUpcomingQuery(
    collection(firebase.firestore, path),
    PREFETCHED_EVENT_COUNT,
  );
  const results = await Promise.all(
    createOwnerQueries(upcoming, account).map((source) => readQuery(source, eventSchema)),
  );
  const events = takeEarliestEvents(results.flat(), PREFETCHED_EVENT_COUNT);
  const lastEndsAt = events[PREFETCHED_EVENT_COUNT - 1]?.endsAt ?? Infinity;
  const location = { schema: eventSchema, tableKey: path, resultKey: UPCOMING_CACHE_KEY };
  await offlineCache.withView(account.id, location, (view) => {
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
        getQueries: (events, filter: EventFilter, account) =>
          createOwnerQueries(
            createUpcomingQuery(events, MAX_UPCOMING_EVENT_COUNT),
            account,
            filter,
          ),
        getCacheKey: (filter) => (filter ? (filter.groupId ?? 'organization') : UPCOMING_CACHE_KEY),
      }),
    ),

    getNextEvents: build.query(
      createQuerySubscription({
        schema: eventSchema,
        getPath: () => collections.events.getPath(),
        getQueries: (events, _argument: undefined, account) => {
          const scheduled = query(events, where('cancelledAt', '==', null));
          return createOwnerQueries(createUpcomingQuery(scheduled, NEXT_EVENT_COUNT), account);
        },
        getCacheKey: () => 'next',
      }),
    ),

    cacheUpcomingEvents: build.mutation(createRequest(cacheUpcomingEvents)),

    getMonthEvents: build.query(
      createQuerySubscription({
        schema: eventSchema,
        getPath: () => collections.events.getPath(),
        getQueries: (events, { month }: { month: string }, account) =>
          createOwnerQueries(
            createEventQuery(
              events,
              getMonthStartMs(month),
              where('startsAt', '<', toTimestamp(getMonthStartMs(addMonths(month, 1)))),
              limit(MAX_EVENTS_PER_MONTH),
            ),
            account,
          ),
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

    getEventSettings: build.query(
      createDocumentSubscription({
        schema: eventSettingsSchema,
        getPath: (_argument: undefined) => collections.eventSettings.getDocumentPath(),
        isPersisted: true,
      }),
    ),

    setGroupEventsEnabled: build.mutation(createCallableMutation('setGroupEventsEnabled')),
    saveEvent: build.mutation(createCallableMutation('saveEvent')),
    setEventPublicPreview: build.mutation(createCallableMutation('setEventPublicPreview')),
    cancelEvent: build.mutation(createCallableMutation('cancelEvent')),
  }),
});
