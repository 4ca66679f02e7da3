import {
  allocationSchema,
  canManageEvent,
  checkInSchema,
  collections,
  eventMessageSchema,
  MAX_EVENT_MESSAGE_COUNT,
  RSVP_STATUSES,
  rsvpSchema,
} from '@clubroom/domain';
import { limit, orderBy, query, where, type Query, type QueryConstraint } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';
import { MAX_QUERY_LIMIT, toTimestamp } from './core/documents';

interface EventArgument {
  eventId: string;
}

interface EventListArgument extends EventArgument {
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

export const rsvpsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getOwnRsvp: build.query(
      createDocumentSubscription({
        schema: rsvpSchema,
        getPath: ({ eventId }: EventArgument, account) =>
          collections.rsvps.getDocumentPath(eventId, account.id),
        isPersisted: true,
      }),
    ),
    getOwnAllocation: build.query(
      createDocumentSubscription({
        schema: allocationSchema,
        getPath: ({ eventId }: EventArgument, account) =>
          collections.allocations.getDocumentPath(eventId, account.id),
        isPersisted: true,
      }),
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
        schema: allocationSchema,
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
