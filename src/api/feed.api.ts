import { collections, commentSchema, MAX_IN_FILTER_SIZE, postSchema } from '@clubroom/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { or, query, where, type Query } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';
import { resetConnection } from './network.api';

const PAGE_SIZE = 20;

/** Null among `groupIds` stands for news. */
export function createPostQueries(posts: Query, groupIds: readonly (string | null)[]): Query[] {
  return chunk(groupIds, MAX_IN_FILTER_SIZE).map((chunkIds) => {
    // An `in` filter does not match null.
    const ids = chunkIds.filter((id) => id !== null);
    const newsFilters = ids.length < chunkIds.length ? [where('groupId', '==', null)] : [];
    const groupFilters = ids.length > 0 ? [where('groupId', 'in', ids)] : [];
    return query(posts, or(...newsFilters, ...groupFilters));
  });
}

export const feedApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** A null `groupId` selects the Feed: news and the posts of joined groups. */
    getPosts: build.query(
      createPaginatedList({
        schema: postSchema,
        pageSize: PAGE_SIZE,
        getPath: () => collections.posts.getPath(),
        getQueries: (posts, { groupId }: ListArgument & { groupId: string | null }, account) =>
          createPostQueries(posts, groupId === null ? [null, ...account.groupIds] : [groupId]),
        getCacheKey: ({ groupId }) => groupId ?? 'feed',
      }),
    ),

    getPost: build.query(
      createDocumentSubscription({
        schema: postSchema,
        getPath: ({ postId }: { postId: string }) => collections.posts.getDocumentPath(postId),
        isPersisted: true,
      }),
    ),

    getComments: build.query(
      createPaginatedList({
        schema: commentSchema,
        pageSize: PAGE_SIZE,
        getPath: () => collections.comments.getPath(),
        getQueries: (
          comments,
          { postId }: ListArgument & { postId: string; groupId: string | null },
        ) => [query(comments, where('postId', '==', postId))],
        // A comment has no group id, by which the loss of its group would remove it.
        getPartitionKey: ({ postId, groupId }) => `${groupId ?? 'news'}/${postId}`,
        getCacheKey: () => 'newest',
      }),
    ),

    /** The lists are live, so only a stalled connection can leave them out of date. */
    refreshPosts: build.mutation(createRequest((services) => resetConnection(services, true))),

    removeContent: build.mutation(createCallableMutation('removeContent')),
  }),
});
