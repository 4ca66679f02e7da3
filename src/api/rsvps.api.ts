import {
  allocationDocumentSchema,
  canManageEvent,
  checkInSchema,
  collections,
  eventMessageSchema,
  MAX_EVENT_MESSAGE_COUNT,
  rsvpSchema,
  type Allocation,
  type CollectionDefinition,
  type Rsvp,
} from '@clubroom/domain';
import {
  collection,
  getAggregateFromServer,
  limit,
  orderBy,
  query,
  sum,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import type { z } from 'zod';
import { baseApi } from './baseApi';
import { createListSubscription } from './core/createListSubscription';
import type { LiveEndpoint } from './core/createLiveEndpoint';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createQuerySubscription } from './core/createSubscription';
import { MAX_QUERY_LIMIT, toTimestamp } from './core/documents';
import {
  searchCandidates,
  type CandidateResults,
  type CandidateSearch,
} from './core/searchCandidates';
import { withTimeout } from './core/withTimeout';
import type { StoreServices } from './StoreServices';

/** Without an argument, the list is live. With one, it is only as current as that event. */
type OwnListArgument = { eventUpdatedAt: number } | undefined;

interface EventListArgument {
  eventId: string;
  /** The event's. The query restarts when the access to this group ends. */
  groupId: string | null;
  maxCount?: number;
}

/** A `going` RSVP, or its allocation if the event has a capacity. */
export type Attendee = Rsvp | Allocation;

interface AttendeeSearch extends CandidateSearch {
  eventId: string;
  hasCapacity: boolean;
  isOrganizer: boolean;
}

function queryByEvent(
  source: Query,
  { eventId, maxCount = MAX_QUERY_LIMIT }: EventListArgument,
  ...constraints: QueryConstraint[]
): Query {
  return query(source, where('eventId', '==', eventId), ...constraints, limit(maxCount));
}

/** The rules require this filter of everyone but organizers. It omits the RSVPs of version 1.0.0. */
function createVisibilityFilter(field: 'answeredAt' | 'queuedAt'): QueryConstraint {
  return where(field, '>', toTimestamp(0));
}

function createGoingFilters(shouldIncludePrivate: boolean): QueryConstraint[] {
  const statusFilter = where('status', '==', 'going');
  return shouldIncludePrivate
    ? [statusFilter]
    : [statusFilter, createVisibilityFilter('answeredAt')];
}

function createQueueOrder(shouldIncludePrivate: boolean): QueryConstraint {
  return shouldIncludePrivate ? orderBy('queuedAt') : createVisibilityFilter('queuedAt');
}

function searchAttendees(
  { firebase: { firestore } }: StoreServices,
  { eventId, hasCapacity, isOrganizer, ...search }: AttendeeSearch,
): Promise<CandidateResults<Attendee>> {
  const [path, schema, constraints] = hasCapacity
    ? [collections.allocations.getPath(), allocationDocumentSchema, [createQueueOrder(isOrganizer)]]
    : [collections.rsvps.getPath(), rsvpSchema, createGoingFilters(isOrganizer)];
  const source = query(
    collection(firestore, path),
    where('eventId', '==', eventId),
    ...constraints,
  );
  return searchCandidates<Attendee>(source, schema, search);
}

/** The RSVPs of version 1.0.0, which it omits, have no guests. */
async function countGuests(
  { firebase: { firestore } }: StoreServices,
  event: { eventId: string; eventUpdatedAt: number },
): Promise<number> {
  const rsvps = query(
    collection(firestore, collections.rsvps.getPath()),
    where('eventId', '==', event.eventId),
    ...createGoingFilters(false),
  );
  const snapshot = await withTimeout(getAggregateFromServer(rsvps, { total: sum('guestCount') }));
  return snapshot.data().total;
}

/** Defines the list of the member's documents for all events. */
function createOwnList<TFields extends { updatedAt: number }>(
  { id: collectionId }: CollectionDefinition,
  schema: z.ZodType<TFields>,
): LiveEndpoint<TFields[], OwnListArgument> {
  const createQueries = (source: Query, memberId: string): Query[] => [
    query(source, where('memberId', '==', memberId)),
  ];
  return createListSubscription<TFields, OwnListArgument>({
    schema,
    getPath: () => collectionId,
    getQueries: (source, _argument, { id }) => createQueries(source, id),
    getScope: (source, _argument, { id }) => ({
      name: 'own',
      queries: createQueries(source, id),
    }),
    getCacheKey: () => 'own',
    // A changed status or seat changes the event's counts or occupancy.
    getChangeTime: (argument) => argument?.eventUpdatedAt,
  });
}

export const rsvpsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listOwnRsvps: build.query(createOwnList(collections.rsvps, rsvpSchema)),
    listOwnAllocations: build.query(
      createOwnList(collections.allocations, allocationDocumentSchema),
    ),

    listRsvps: build.query(
      createQuerySubscription({
        schema: rsvpSchema,
        getPath: () => collections.rsvps.getPath(),
        getQueries: (rsvps, argument: EventListArgument & { isGoingOnly?: boolean }, account) => {
          const isOrganizer = canManageEvent(account, argument);
          const otherStatuses = isOrganizer && !argument.isGoingOnly ? ['maybe', 'no'] : [];
          return [
            queryByEvent(rsvps, argument, ...createGoingFilters(isOrganizer)),
            ...otherStatuses.map((status) =>
              queryByEvent(rsvps, argument, where('status', '==', status)),
            ),
          ];
        },
      }),
    ),
    listAllocations: build.query(
      createQuerySubscription({
        schema: allocationDocumentSchema,
        getPath: () => collections.allocations.getPath(),
        getQueries: (allocations, argument: EventListArgument, account) => [
          queryByEvent(allocations, argument, createQueueOrder(canManageEvent(account, argument))),
        ],
      }),
    ),
    searchAttendees: build.query({ ...createRequest(searchAttendees), keepUnusedDataFor: 0 }),
    /** `eventUpdatedAt` is only part of the cache key. */
    countGuests: build.query({ ...createRequest(countGuests), keepUnusedDataFor: 0 }),
    listCheckIns: build.query(
      createQuerySubscription({
        schema: checkInSchema,
        getPath: () => collections.checkIns.getPath(),
        getQueries: (checkIns, argument: EventListArgument) => [queryByEvent(checkIns, argument)],
      }),
    ),
    listEventMessages: build.query(
      createQuerySubscription({
        schema: eventMessageSchema,
        getPath: () => collections.eventMessages.getPath(),
        getQueries: (messages, argument: EventListArgument) => [
          queryByEvent(
            messages,
            { ...argument, maxCount: MAX_EVENT_MESSAGE_COUNT },
            orderBy('createdAt', 'desc'),
          ),
        ],
        getCacheKey: ({ groupId, eventId }) => [groupId, eventId].join(),
      }),
    ),

    setCheckIn: build.mutation(createCallableMutation('setCheckIn')),
    exportRsvps: build.mutation(createCallableMutation('exportRsvps')),
    sendEventMessage: build.mutation(createCallableMutation('sendEventMessage')),
    deleteEventMessage: build.mutation(createCallableMutation('deleteEventMessage')),
  }),
});
