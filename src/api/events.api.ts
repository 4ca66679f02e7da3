import {
  addMonths,
  collections,
  eventSchema,
  eventSettingsSchema,
  getMonthStartMs,
  type Account,
  type EventPeriod,
  type OrganizationEvent,
} from '@clubroom/domain';
import { memoize } from 'es-toolkit/function/memoize';
import { limit, orderBy, query, where, type Query } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createGroupQueries, createGroupScope } from './core/createGroupQueries';
import { createListSubscription } from './core/createListSubscription';
import { createCallableMutation } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';
import { toTimestamp } from './core/documents';
import type { ListDefinition } from './core/pagination/ListDefinition';

export const MAX_UPCOMING_EVENT_COUNT = 100;
/** The session keeps this many on the device, for the Feed and for offline use. */
export const NEXT_EVENT_COUNT = 20;
const MAX_EVENTS_PER_MONTH = 1000;
const MAX_FUTURE_EVENT_COUNT = 2000;

interface EventArgument {
  eventId: string;
}

/** Selects the events of one group, or of the organization. Undefined is the member's calendar. */
export type EventFilter = Pick<OrganizationEvent, 'groupId'> | undefined;

const getMonthPeriod = memoize((month: string): EventPeriod => ({
  startsAt: getMonthStartMs(month),
  endsAt: getMonthStartMs(addMonths(month, 1)),
}));

function createOwnerQueries(events: Query, account: Account, filter?: EventFilter): Query[] {
  return createGroupQueries(events, filter ? [filter.groupId] : [null, ...account.groupIds]);
}

/** The member's calendar. Its ordered lists share the ranges that any of them has read. */
const CALENDAR_LIST: ListDefinition<OrganizationEvent, unknown> = {
  schema: eventSchema,
  getPath: () => collections.events.getPath(),
  getScope: (events, _argument, account) => createGroupScope(events, null, account),
  getQueries: (events, _argument, account) => createOwnerQueries(events, account),
  getCacheKey: () => 'calendar',
};

const FROM_TODAY = {
  field: 'endsAt',
  direction: 'newer',
  getStartMs: (): number => new Date().setHours(0, 0, 0, 0),
} as const;

export const eventsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNextEvents: build.query(
      createListSubscription<OrganizationEvent>({
        ...CALENDAR_LIST,
        order: { ...FROM_TODAY, maxCount: NEXT_EVENT_COUNT },
      }),
    ),

    getUpcomingEvents: build.query(
      createListSubscription<OrganizationEvent, EventFilter>({
        ...CALENDAR_LIST,
        getScope: (events, filter, account) =>
          createGroupScope(events, filter?.groupId ?? null, account),
        getQueries: (events, filter, account) => createOwnerQueries(events, account, filter),
        matches: ({ groupId }, filter) => !filter || groupId === filter.groupId,
        getCacheKey: (filter) => (filter ? (filter.groupId ?? 'organization') : 'upcoming'),
        order: { ...FROM_TODAY, maxCount: MAX_UPCOMING_EVENT_COUNT },
      }),
    ),

    listFutureEvents: build.query(
      createListSubscription<OrganizationEvent>({
        ...CALENDAR_LIST,
        order: { ...FROM_TODAY, maxCount: MAX_FUTURE_EVENT_COUNT },
      }),
    ),

    listPastEvents: build.query(
      createListSubscription<OrganizationEvent, { maxCount: number }>({
        ...CALENDAR_LIST,
        // A tombstone ends at the epoch.
        getQueries: (events, _argument, account) =>
          createOwnerQueries(query(events, where('endsAt', '>', toTimestamp(0))), account),
        matches: ({ endsAt }) => endsAt > 0,
        getCacheKey: () => 'past',
        order: { ...FROM_TODAY, direction: 'older', maxCount: ({ maxCount }) => maxCount },
      }),
    ),

    getMonthEvents: build.query(
      createListSubscription<OrganizationEvent, { month: string }>({
        ...CALENDAR_LIST,
        getQueries: (events, { month }, account) =>
          createOwnerQueries(
            query(
              events,
              where('endsAt', '>=', toTimestamp(getMonthPeriod(month).startsAt)),
              where('startsAt', '<', toTimestamp(getMonthPeriod(month).endsAt)),
              orderBy('endsAt'),
              limit(MAX_EVENTS_PER_MONTH),
            ),
            account,
          ),
        matches: ({ startsAt, endsAt }, { month }) =>
          endsAt >= getMonthPeriod(month).startsAt && startsAt < getMonthPeriod(month).endsAt,
        // The bounds of a month change with the device's time zone.
        getCacheKey: ({ month }) => `month/${getMonthPeriod(month).startsAt}`,
      }),
    ),

    /** Follows known events without a listener each, since the rules allow no query by id. */
    listEventsByEnd: build.query(
      createListSubscription<OrganizationEvent, { endTimes: number[] }>({
        ...CALENDAR_LIST,
        getQueries: (events, { endTimes }, account) =>
          endTimes.flatMap((endsAt) =>
            createOwnerQueries(query(events, where('endsAt', '==', toTimestamp(endsAt))), account),
          ),
        matches: ({ endsAt }, { endTimes }) => endTimes.includes(endsAt),
        getCacheKey: ({ endTimes }) => `ends/${endTimes.join()}`,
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
