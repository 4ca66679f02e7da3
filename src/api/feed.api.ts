import { collections, listFeedGroupIds, postSchema, type FeedScope } from '@clubroom/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createGroupQueries } from './core/createGroupQueries';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';
import { resetConnection } from './network.api';
import { createPostScope } from './postScope';

const PAGE_SIZE = 20;
export const RECENT_POST_COUNT = 3;
/** The rules read each group that the member is not in, and a query may cause 10 such reads. */
const MAX_PUBLIC_GROUPS_PER_QUERY = 8;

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

    /** The author's newest posts in `publicGroupIds`, or for null in the member's Feed. */
    getRecentPosts: build.query(
      createQuerySubscription({
        schema: postSchema,
        getPath: () => collections.posts.getPath(),
        getQueries: (
          posts,
          { authorId, publicGroupIds }: { authorId: string; publicGroupIds: string[] | null },
          account,
        ) => {
          const newestPosts = query(
            posts,
            where('authorId', '==', authorId),
            where('deletedAt', '==', null),
            orderBy('createdAt', 'desc'),
            limit(RECENT_POST_COUNT),
          );
          const groupIdChunks = publicGroupIds
            ? chunk(publicGroupIds, MAX_PUBLIC_GROUPS_PER_QUERY)
            : [[null, ...account.groupIds]];
          return groupIdChunks.flatMap((groupIds) => createGroupQueries(newestPosts, groupIds));
        },
        getCacheKey: ({ authorId, publicGroupIds }) =>
          `author/${authorId}/${publicGroupIds ? 'public' : 'feed'}`,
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
