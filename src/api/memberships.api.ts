import {
  collections,
  groupMembershipSchema,
  listModeratedGroupIds,
  MAX_IN_FILTER_SIZE,
  type GroupMembership,
} from '@clubroom/domain';
import { chunk } from 'es-toolkit/array/chunk';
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
import { baseApi } from './baseApi';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createQuerySubscription } from './core/createSubscription';
import { MAX_QUERY_LIMIT, readQuery } from './core/documents';
import { getAdminGrant } from './core/grants';
import {
  searchCandidates,
  type CandidateResults,
  type CandidateSearch,
} from './core/searchCandidates';
import type { StoreServices } from './StoreServices';

/** Per chunk of groups. Badges show "99+" long before this. */
const MAX_COUNTED_REQUEST_COUNT = 500;
const RECENT_MEMBER_COUNT = 3;

export type MembershipFilter = Pick<GroupMembership, 'groupId' | 'status'> &
  Partial<Pick<GroupMembership, 'role'>>;

interface MembershipSearch extends CandidateSearch {
  groupId: string;
  /** Without it, the search finds members and bans, which only admins and moderators may read. */
  status?: 'active' | 'banned';
}

function getMembershipsPath(): string {
  return collections.groupMemberships.getPath();
}

function queryMemberships(
  firestore: Firestore,
  filter: Partial<GroupMembership>,
  ...constraints: QueryConstraint[]
): Query {
  const equalities = Object.entries(filter).map(([field, value]) => where(field, '==', value));
  return query(collection(firestore, getMembershipsPath()), ...equalities, ...constraints);
}

function queryMembershipsInGroups(
  firestore: Firestore,
  groupIds: string[],
  filter: Partial<GroupMembership>,
): Query[] {
  return chunk(groupIds, MAX_IN_FILTER_SIZE).map((ids) =>
    queryMemberships(
      firestore,
      filter,
      where('groupId', 'in', ids),
      limit(MAX_COUNTED_REQUEST_COUNT),
    ),
  );
}

function searchMemberships(
  { firebase: { firestore } }: StoreServices,
  { groupId, status, ...search }: MembershipSearch,
): Promise<CandidateResults<GroupMembership>> {
  return searchCandidates(
    queryMemberships(firestore, { groupId, ...(status && { status }) }),
    groupMembershipSchema,
    search,
    (membership) => membership.status === 'active' || membership.status === 'banned',
  );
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

export const membershipsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** A query, because the rules deny reading a membership document that does not exist. */
    getOwnMembershipInGroup: build.query(
      createQuerySubscription({
        schema: groupMembershipSchema,
        getPath: getMembershipsPath,
        getQueries: ({ firestore }, { groupId }: { groupId: string }, account) => [
          queryMemberships(firestore, { memberId: account.id, groupId }, limit(1)),
        ],
        getCacheKey: ({ groupId }) => `own/${groupId}`,
      }),
    ),

    /** Requests are oldest first, like a queue. Other memberships are newest first. */
    getMemberships: build.query(
      createQuerySubscription({
        schema: groupMembershipSchema,
        getPath: getMembershipsPath,
        getQueries: (
          { firestore },
          { filter, maxCount }: { filter: MembershipFilter; maxCount: number },
        ) => [
          queryMemberships(
            firestore,
            filter,
            orderBy('joinedAt', filter.status === 'pending' ? 'asc' : 'desc'),
            limit(maxCount),
          ),
        ],
        getCacheKey: ({ filter, maxCount }) =>
          [filter.groupId, filter.status, filter.role, maxCount].join('/'),
        getRequiredGrant: ({ filter }) =>
          filter.status === 'active' ? null : getAdminGrant(filter.groupId),
      }),
    ),

    /** A change of the member count advances `groupUpdatedAt`. */
    getRecentMemberships: build.query(
      createQuerySubscription({
        schema: groupMembershipSchema,
        getPath: getMembershipsPath,
        getQueries: ({ firestore }, group: { groupId: string; groupUpdatedAt: number }) => [
          queryMemberships(
            firestore,
            { groupId: group.groupId, status: 'active' },
            orderBy('joinedAt', 'desc'),
            limit(RECENT_MEMBER_COUNT),
          ),
        ],
        getCacheKey: ({ groupId }) => `${groupId}/recent`,
        getChangeTime: ({ groupUpdatedAt }) => groupUpdatedAt,
      }),
    ),

    /** The requests in every group that the member moderates. */
    getPendingRequests: build.query(
      createQuerySubscription({
        schema: groupMembershipSchema,
        getPath: getMembershipsPath,
        getQueries: ({ firestore }, _argument: undefined, account) =>
          queryMembershipsInGroups(firestore, listModeratedGroupIds(account), {
            status: 'pending',
          }),
      }),
    ),

    getSharedMemberships: build.query(
      createQuerySubscription({
        schema: groupMembershipSchema,
        getPath: getMembershipsPath,
        getQueries: ({ firestore }, { otherMemberId }: { otherMemberId: string }, { groupIds }) =>
          queryMembershipsInGroups(firestore, groupIds, {
            memberId: otherMemberId,
            status: 'active',
          }),
        getCacheKey: ({ otherMemberId }) => `shared/${otherMemberId}`,
      }),
    ),

    searchMemberships: build.query({ ...createRequest(searchMemberships), keepUnusedDataFor: 0 }),

    readAllRequests: build.mutation(createRequest(readAllRequests)),

    joinGroup: build.mutation(createCallableMutation('joinGroup')),
    withdrawGroupRequest: build.mutation(createCallableMutation('withdrawGroupRequest')),
    setRoleTitle: build.mutation(createCallableMutation('setRoleTitle')),
    leaveGroup: build.mutation(createCallableMutation('leaveGroup')),
    manageGroupMembers: build.mutation(createCallableMutation('manageGroupMembers')),
  }),
});
