import {
  collections,
  groupSchema,
  MAX_IN_FILTER_SIZE,
  normalizeSearchText,
  type Group,
} from '@clubroom/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { sortBy } from 'es-toolkit/array/sortBy';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';
import { createSubscription } from './core/createSubscription';
import { combineObservables, observeDocument, observeQuery } from './core/observe';
import type { MemberArgument } from './StoreServices';

const MAX_DISCOVERABLE_GROUP_COUNT = 2000;

function mergeByName(parts: Group[][]): Group[] {
  const entries = parts.flat().map((group) => ({ group, key: normalizeSearchText(group.name) }));
  return sortBy(entries, ['key']).map(({ group }) => group);
}

export const groupsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getGroup: build.query(
      createSubscription({
        observe: (firestore, { groupId }: MemberArgument & { groupId: string }) =>
          observeDocument(doc(firestore, collections.groups.getDocumentPath(groupId)), groupSchema),
        cache: { getKey: ({ groupId }) => `groups/${groupId}`, schema: groupSchema.nullable() },
      }),
    ),

    getJoinedGroups: build.query({
      ...createSubscription({
        observe: (firestore, { groupIds }: MemberArgument & { groupIds: string[] }) =>
          combineObservables(
            chunk(groupIds, MAX_IN_FILTER_SIZE).map((ids) =>
              observeQuery(
                query(
                  collection(firestore, collections.groups.getPath()),
                  where('id', 'in', ids),
                  limit(ids.length),
                ),
                groupSchema,
              ),
            ),
            mergeByName,
          ),
        cache: { getKey: () => 'joinedGroups', schema: groupSchema.array() },
      }),
      // A listener for earlier `groupIds` would overwrite the cache entry that they share.
      keepUnusedDataFor: 0,
    }),

    getDiscoverableGroups: build.query(
      createSubscription({
        observe: (firestore, _argument: MemberArgument) =>
          observeQuery(
            query(
              collection(firestore, collections.groups.getPath()),
              where('visibility', 'in', ['public', 'request']),
              orderBy('memberCount', 'desc'),
              limit(MAX_DISCOVERABLE_GROUP_COUNT),
            ),
            groupSchema,
          ),
        cache: { getKey: () => 'discoverableGroups', schema: groupSchema.array() },
      }),
    ),

    createGroup: build.mutation(createCallableMutation('createGroup')),
    updateGroup: build.mutation(createCallableMutation('updateGroup')),
    deleteGroup: build.mutation(createCallableMutation('deleteGroup')),
  }),
});
