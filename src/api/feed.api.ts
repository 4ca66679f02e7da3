import { collections, listFeedGroupIds, postSchema, type FeedScope } from '@clubroom/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { limit, orderBy, query, where, type Query } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createGroupQueries } from './core/createGroupQueries';
import { createListSubscription } from './core/createListSubscription';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';
import { resetConnection } from './network.api';
import { createPostScope } from './postScope';

const PAGE_SIZE = 20;
export const RECENT_POST_COUNT = 3;
/** The rules read each group that the member is not in, and a query may cause 10 such reads. */
const MAX_PUBLIC_GROUPS_PER_QUERY = 8;

interface AuthorArgument {
  authorId: string;
}

function createAuthorQuery(posts: Query, authorId: string): Query {
  return query(posts, where('authorId', '==', authorId), where('deletedAt', '==', null));
}

export const feedApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPosts: build.query(
      createPaginatedList({
        schema: postSchema,
        pageSize: PAGE_SIZE,
        getPath: () => collections.posts.getPath(),
        getQueries: (posts, scope: ListArgument & FeedScope, account) =>
          createGroupQueries(posts, listFeedGroupIds(scope, account.groupIds)),
        getScope: createPostScope,
        matches: (post, scope, account) =>
          listFeedGroupIds(scope, account.groupIds).includes(post.groupId),
        getCacheKey: ({ groupId, filter }) => groupId ?? filter ?? 'feed',
      }),
    ),

    /** The author's newest posts in the member's Feed. */
    getRecentPosts: build.query(
      createListSubscription({
        schema: postSchema,
        getPath: () => collections.posts.getPath(),
        getQueries: (posts, { authorId }: AuthorArgument, account) =>
          createGroupQueries(createAuthorQuery(posts, authorId), [null, ...account.groupIds]),
        getScope: (posts, _argument, account) => createPostScope(posts, { groupId: null }, account),
        matches: (post, { authorId }) => post.authorId === authorId && post.deletedAt === null,
        order: { field: 'createdAt', direction: 'older', maxCount: RECENT_POST_COUNT },
        getCacheKey: ({ authorId }) => `author/${authorId}/feed`,
      }),
    ),

    /** The author's newest posts in `groupIds`, which the member has not joined. */
    getRecentPublicPosts: build.query(
      createQuerySubscription({
        schema: postSchema,
        getPath: () => collections.posts.getPath(),
        getQueries: (posts, { authorId, groupIds }: AuthorArgument & { groupIds: string[] }) => {
          const newestPosts = query(
            createAuthorQuery(posts, authorId),
            orderBy('createdAt', 'desc'),
            limit(RECENT_POST_COUNT),
          );
          return chunk(groupIds, MAX_PUBLIC_GROUPS_PER_QUERY).flatMap((chunkIds) =>
            createGroupQueries(newestPosts, chunkIds),
          );
        },
        getCacheKey: ({ authorId }) => `author/${authorId}/public`,
      }),
    ),

    getPost: build.query(
      createDocumentSubscription({
        schema: postSchema,
        getPath: ({ postId }: { postId: string }) => collections.posts.getDocumentPath(postId),
        isPersisted: true,
      }),
    ),

    /** The lists are live, so only a stalled connection can leave them out of date. */
    refreshPosts: build.mutation(createRequest((services) => resetConnection(services, true))),

    removeContent: build.mutation(createCallableMutation('removeContent')),
  }),
});
