import {
  collections,
  groupSchema,
  MAX_IN_FILTER_SIZE,
  type Account,
  type Group,
} from '@clubroom/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { collection, orderBy, query, where, type Query } from 'firebase/firestore';
import { invokeCallable } from '../services/firebase/invokeCallable';
import { baseApi } from './baseApi';
import { countDocuments } from './core/countDocuments';
import { createListSubscription } from './core/createListSubscription';
import type { LiveEndpoint } from './core/createLiveEndpoint';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';
import type { Grant } from './core/grants';

/** Part of the cache key of every list that a hidden or deleted group must leave. */
export const VISIBLE_GROUPS_KEY = 'visibleGroups';

const MAX_COUNTED_GROUP_COUNT = 2000;
const DISCOVER_PAGE_SIZE = 20;
const SUGGESTION_CANDIDATE_COUNT = 12;

/** Every member may read the posts and the member list of a public group. */
function listGroupGrants({ id, visibility }: Group): Grant[] {
  return visibility === 'public' ? [id] : [];
}

function createVisibleGroupsQuery(groups: Query): Query {
  return query(groups, where('visibility', 'in', ['public', 'request']));
}

function createJoinedGroupQueries(groups: Query, { groupIds }: Account): Query[] {
  return chunk(groupIds, MAX_IN_FILTER_SIZE).map((ids) => query(groups, where('id', 'in', ids)));
}

/** Lists the groups that are neither hidden nor archived, largest first. */
function createLargestGroupsSubscription(
  cacheKey: string,
  pageSize: number,
): LiveEndpoint<Group[], undefined> {
  return createQuerySubscription({
    schema: groupSchema,
    pageSize,
    getPath: () => collections.groups.getPath(),
    getQueries: (groups) => [
      query(
        createVisibleGroupsQuery(groups),
        where('archivedAt', '==', null),
        orderBy('memberCount', 'desc'),
      ),
    ],
    getCacheKey: () => `${VISIBLE_GROUPS_KEY}/${cacheKey}`,
    listGrants: listGroupGrants,
  });
}

export const groupsApi = baseApi.enhanceEndpoints({ addTagTypes: ['GroupList'] }).injectEndpoints({
  endpoints: (build) => ({
    getGroup: build.query(
      createDocumentSubscription({
        schema: groupSchema,
        getPath: ({ groupId }: { groupId: string }) => collections.groups.getDocumentPath(groupId),
        isPersisted: true,
        listGrants: listGroupGrants,
      }),
    ),

    getJoinedGroups: build.query(
      createListSubscription({
        schema: groupSchema,
        getPath: () => collections.groups.getPath(),
        getQueries: (groups, _argument: undefined, account) =>
          createJoinedGroupQueries(groups, account),
        getCacheKey: () => 'joined',
        getScope: (groups, _argument, account) => ({
          name: 'joined',
          version: account.groupIds.join(),
          queries: createJoinedGroupQueries(groups, account),
        }),
      }),
    ),

    /** Every group that is not hidden. `unlistedAt` is the organization's `groupUnlistedAt`. */
    getVisibleGroups: build.query({
      ...createListSubscription({
        schema: groupSchema,
        getPath: (_argument: { unlistedAt: number }) => collections.groups.getPath(),
        getQueries: (groups) => [createVisibleGroupsQuery(groups)],
        getCacheKey: () => VISIBLE_GROUPS_KEY,
        getScope: (groups, { unlistedAt }) => ({
          name: VISIBLE_GROUPS_KEY,
          version: String(unlistedAt),
          queries: [createVisibleGroupsQuery(groups)],
        }),
        matches: ({ visibility }) => visibility !== 'hidden',
      }),
      // An entry for an earlier `unlistedAt` would read the groups a second time.
      keepUnusedDataFor: 0,
    }),

    getDiscoverableGroups: build.query(
      createLargestGroupsSubscription('discoverable', DISCOVER_PAGE_SIZE),
    ),

    getLargestGroups: build.query(
      createLargestGroupsSubscription('largest', SUGGESTION_CANDIDATE_COUNT),
    ),

    countVisibleGroups: build.query({
      ...createRequest(({ firebase }, _argument: undefined) =>
        countDocuments(
          createVisibleGroupsQuery(collection(firebase.firestore, collections.groups.getPath())),
          MAX_COUNTED_GROUP_COUNT,
        ),
      ),
      keepUnusedDataFor: 0,
      providesTags: ['GroupList'],
    }),

    /** `memberCount` is only part of the cache key. */
    getGroupStatistics: build.query(
      createRequest(({ firebase }, group: { groupId: string; memberCount: number }) =>
        invokeCallable(firebase, 'getGroupStatistics', { groupId: group.groupId }),
      ),
    ),

    createGroup: build.mutation({
      ...createCallableMutation('createGroup'),
      invalidatesTags: ['GroupList'],
    }),
    updateGroup: build.mutation({
      ...createCallableMutation('updateGroup'),
      invalidatesTags: ['GroupList'],
    }),
    deleteGroup: build.mutation({
      ...createCallableMutation('deleteGroup'),
      invalidatesTags: ['GroupList'],
    }),
    setGroupArchived: build.mutation(createCallableMutation('setGroupArchived')),
    listGroups: build.query({
      ...createCallableMutation('listGroups'),
      keepUnusedDataFor: 0,
      providesTags: ['GroupList'],
    }),
    listAdminCandidates: build.query({
      ...createCallableMutation('listAdminCandidates'),
      keepUnusedDataFor: 0,
    }),
    appointGroupAdmin: build.mutation({
      ...createCallableMutation('appointGroupAdmin'),
      invalidatesTags: ['GroupList'],
    }),
    listRequiredSuccessions: build.mutation(createCallableMutation('listRequiredSuccessions')),
  }),
});
