import {
  collections,
  groupMembershipSchema,
  MAX_IN_FILTER_SIZE,
  type GroupMembership,
} from '@clubroom/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { countBy } from 'es-toolkit/array/countBy';
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { z } from 'zod';
import { baseApi } from './baseApi';
import { createLiveEndpoint } from './core/createLiveEndpoint';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createSubscription, createSubscriptionSource } from './core/createSubscription';
import { MAX_QUERY_LIMIT, readQuery } from './core/documents';
import { combineObservables, observeQuery, type Observable } from './core/observe';
import type { MemberArgument, StoreServices } from './StoreServices';

const MAX_OWN_MEMBERSHIP_COUNT = 1000;
/** Per chunk of groups. Badges show "99+" long before this. */
const MAX_COUNTED_REQUEST_COUNT = 500;
const CONCURRENT_SEARCH_QUERY_COUNT = 5;

export type MembershipFilter = Pick<GroupMembership, 'groupId' | 'status'> &
  Partial<Pick<GroupMembership, 'role'>>;

type GroupsArgument = MemberArgument & { groupIds: string[] };

export interface MembershipSearch {
  groupId: string;
  /** The directory's matches, best first. */
  candidateIds: string[];
  /** Admins only. */
  shouldIncludeBans: boolean;
  /** The search stops reading once it has this many results. */
  minCount: number;
  /** Any text that changes with the group's memberships, which repeats the search. */
  revision: string;
}

function queryMemberships(
  firestore: Firestore,
  filter: Partial<GroupMembership>,
  ...constraints: QueryConstraint[]
): Query {
  const equalities = Object.entries(filter).map(([field, value]) => where(field, '==', value));
  return query(
    collection(firestore, collections.groupMemberships.getPath()),
    ...equalities,
    ...constraints,
  );
}

/**
 * Repeats the last confirmed result while `fromCache`. After the server resets a listener, the SDK
 * emits one such snapshot per departed document, so a bulk approval would render hundreds of times.
 */
function observeMemberships(
  ...parameters: Parameters<typeof queryMemberships>
): Observable<GroupMembership[]> {
  const observe = observeQuery(queryMemberships(...parameters), groupMembershipSchema);
  return (onValue, onError) => {
    let confirmedMemberships: GroupMembership[] = [];
    return observe((memberships, metadata) => {
      if (!metadata.fromCache) confirmedMemberships = memberships;
      onValue(confirmedMemberships, metadata);
    }, onError);
  };
}

/** Emits the number of memberships that match `filter`, by group id. */
function observeCountsByGroup(
  firestore: Firestore,
  groupIds: string[],
  filter: Partial<GroupMembership>,
): Observable<Record<string, number>> {
  return combineObservables(
    chunk(groupIds, MAX_IN_FILTER_SIZE).map((ids) =>
      observeMemberships(
        firestore,
        filter,
        where('groupId', 'in', ids),
        limit(MAX_COUNTED_REQUEST_COUNT),
      ),
    ),
    (parts) => countBy(parts.flat(), ({ groupId }) => groupId),
  );
}

async function searchMemberships(
  { firebase: { firestore } }: StoreServices,
  { groupId, candidateIds, shouldIncludeBans, minCount }: MembershipSearch,
): Promise<{ memberships: GroupMembership[]; hasMore: boolean }> {
  const filter = shouldIncludeBans ? { groupId } : { groupId, status: 'active' as const };
  const memberships: GroupMembership[] = [];
  for (const idChunks of chunk(
    chunk(candidateIds, MAX_IN_FILTER_SIZE),
    CONCURRENT_SEARCH_QUERY_COUNT,
  )) {
    if (memberships.length >= minCount) return { memberships, hasMore: true };
    const results = await Promise.all(
      idChunks.map((ids) =>
        readQuery(
          queryMemberships(firestore, filter, where('memberId', 'in', ids), limit(ids.length)),
          groupMembershipSchema,
        ),
      ),
    );
    memberships.push(
      ...results.flat().filter(({ status }) => status === 'active' || status === 'banned'),
    );
  }
  return { memberships, hasMore: false };
}

async function readAllRequests(
  { firebase: { firestore } }: StoreServices,
  groupId: string,
): Promise<GroupMembership[]> {
  const filter = { groupId, status: 'pending' } as const;
  const firstQuery = queryMemberships(
    firestore,
    filter,
    orderBy(documentId()),
    limit(MAX_QUERY_LIMIT),
  );
  const pages: GroupMembership[][] = [];
  let cursorId: string | undefined;
  do {
    const pageQuery = cursorId ? query(firstQuery, startAfter(cursorId)) : firstQuery;
    const page = await readQuery(pageQuery, groupMembershipSchema);
    pages.push(page);
    cursorId = page[MAX_QUERY_LIMIT - 1]?.id;
  } while (cursorId);
  return pages.flat();
}

const countsSchema = z.record(z.string(), z.number());

/** The member's active memberships and pending requests. */
export const ownMembershipsSource = createSubscriptionSource({
  observe: (firestore, { memberId }: MemberArgument) =>
    observeMemberships(
      firestore,
      { memberId },
      where('status', 'in', ['active', 'pending']),
      limit(MAX_OWN_MEMBERSHIP_COUNT),
    ),
  cache: { getKey: () => 'ownMemberships', schema: groupMembershipSchema.array() },
});

export const membershipsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getOwnMemberships: build.query(createLiveEndpoint(ownMembershipsSource)),

    /** A query, because the rules deny reading a membership document that does not exist. */
    getOwnMembershipInGroup: build.query(
      createSubscription({
        observe: (firestore, { memberId, groupId }: MemberArgument & { groupId: string }) =>
          observeMemberships(firestore, { memberId, groupId }, limit(1)),
      }),
    ),

    /** Requests are oldest first, like a queue. Other memberships are newest first. */
    getMemberships: build.query(
      createSubscription({
        observe: (
          firestore,
          { filter, maxCount }: MemberArgument & { filter: MembershipFilter; maxCount: number },
        ) =>
          observeMemberships(
            firestore,
            filter,
            orderBy('joinedAt', filter.status === 'pending' ? 'asc' : 'desc'),
            limit(maxCount),
          ),
        cache: {
          getKey: ({ filter, maxCount }) =>
            ['memberships', filter.groupId, filter.status, filter.role, maxCount].join('/'),
          schema: groupMembershipSchema.array(),
        },
      }),
    ),

    getRequestCounts: build.query(
      createSubscription({
        observe: (firestore, { groupIds }: GroupsArgument) =>
          observeCountsByGroup(firestore, groupIds, { status: 'pending' }),
      }),
    ),

    getSharedMemberships: build.query(
      createSubscription({
        observe: (
          firestore,
          { groupIds, otherMemberId }: GroupsArgument & { otherMemberId: string },
        ) =>
          observeCountsByGroup(firestore, groupIds, { memberId: otherMemberId, status: 'active' }),
        cache: {
          getKey: ({ otherMemberId }) => `sharedMemberships/${otherMemberId}`,
          schema: countsSchema,
        },
      }),
    ),

    searchMemberships: build.query({ ...createRequest(searchMemberships), keepUnusedDataFor: 0 }),

    readAllRequests: build.mutation(createRequest(readAllRequests)),

    joinGroup: build.mutation(createCallableMutation('joinGroup')),
    withdrawGroupRequest: build.mutation(createCallableMutation('withdrawGroupRequest')),
    leaveGroup: build.mutation(createCallableMutation('leaveGroup')),
    manageGroupMembers: build.mutation(createCallableMutation('manageGroupMembers')),
  }),
});
