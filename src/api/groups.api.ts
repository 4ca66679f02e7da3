import { collections, groupSchema, MAX_IN_FILTER_SIZE, type Group } from '@clubroom/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { collection, limit, orderBy, query, where, type Query } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { countDocuments } from './core/countDocuments';
import type { LiveEndpoint } from './core/createLiveEndpoint';
import { callFunction, createCallableMutation, createRequest } from './core/createRequest';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';
import type { Grant } from './core/grants';

const MAX_DISCOVERABLE_GROUP_COUNT = 2000;
const SUGGESTION_CANDIDATE_COUNT = 12;

/** Every member may read the posts and the member list of a public group. */
function listGroupGrants({ id, visibility }: Group): Grant[] {
  return visibility === 'public' ? [id] : [];
}

function createVisibleGroupsQuery(groups: Query): Query {
  return query(groups, where('visibility', 'in', ['public', 'request']));
}

/** Lists the `maxCount` largest groups that are not hidden. */
function createVisibleGroupsSubscription(
  cacheKey: string,
  maxCount: number,
): LiveEndpoint<Group[], undefined> {
  return createQuerySubscription({
    schema: groupSchema,
    getPath: () => collections.groups.getPath(),
    getQueries: (groups) => [
      query(createVisibleGroupsQuery(groups), orderBy('memberCount', 'desc'), limit(maxCount)),
    ],
    getCacheKey: () => cacheKey,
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
      createQuerySubscription({
        schema: groupSchema,
        getPath: () => collections.groups.getPath(),
        getQueries: (groups, _argument: undefined, { groupIds }) =>
          chunk(groupIds, MAX_IN_FILTER_SIZE).map((ids) =>
            query(groups, where('id', 'in', ids), limit(ids.length)),
          ),
        getCacheKey: () => 'joined',
      }),
    ),

    getDiscoverableGroups: build.query(
      createVisibleGroupsSubscription('discoverable', MAX_DISCOVERABLE_GROUP_COUNT),
    ),

    getLargestGroups: build.query(
      createVisibleGroupsSubscription('largest', SUGGESTION_CANDIDATE_COUNT),
    ),

    countVisibleGroups: build.query({
      ...createRequest(({ firebase }, _argument: undefined) =>
        countDocuments(
          createVisibleGroupsQuery(collection(firebase.firestore, collections.groups.getPath())),
          MAX_DISCOVERABLE_GROUP_COUNT,
        ),
      ),
      keepUnusedDataFor: 0,
      providesTags: ['GroupList'],
    }),

    /** `memberCount` is only part of the cache key. */
    getGroupStatistics: build.query(
      createRequest((services, group: { groupId: string; memberCount: number }) =>
        callFunction(services, 'getGroupStatistics', { groupId: group.groupId }),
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
