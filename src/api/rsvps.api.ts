import {
  allocationDocumentSchema,
  canManageEvent,
  checkInSchema,
  collections,
  eventMessageSchema,
  MAX_EVENT_MESSAGE_COUNT,
  RSVP_STATUSES,
  rsvpSchema,
  type CollectionDefinition,
} from '@clubroom/domain';
import { limit, orderBy, query, where, type Query, type QueryConstraint } from 'firebase/firestore';
import type { z } from 'zod';
import { baseApi } from './baseApi';
import { createListSubscription } from './core/createListSubscription';
import type { LiveEndpoint } from './core/createLiveEndpoint';
import { createCallableMutation } from './core/createRequest';
import { createQuerySubscription } from './core/createSubscription';
import { MAX_QUERY_LIMIT, toTimestamp } from './core/documents';

/** Without an argument, the list is live. With one, it is only as current as that event. */
type OwnListArgument = { eventUpdatedAt: number } | undefined;

interface EventListArgument {
  eventId: string;
  /** The event's. The query restarts when the access to this group ends. */
  groupId: string | null;
  maxCount?: number;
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
        getQueries: (rsvps, argument: EventListArgument, account) =>
          canManageEvent(account, argument)
            ? RSVP_STATUSES.map((status) =>
                queryByEvent(rsvps, argument, where('status', '==', status)),
              )
            : [
                queryByEvent(
                  rsvps,
                  argument,
                  where('status', '==', 'going'),
                  createVisibilityFilter('answeredAt'),
                ),
              ],
      }),
    ),
    listAllocations: build.query(
      createQuerySubscription({
        schema: allocationDocumentSchema,
        getPath: () => collections.allocations.getPath(),
        getQueries: (allocations, argument: EventListArgument, account) => [
          queryByEvent(
            allocations,
            argument,
            canManageEvent(account, argument)
              ? orderBy('queuedAt')
              : createVisibilityFilter('queuedAt'),
          ),
        ],
      }),
    ),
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
