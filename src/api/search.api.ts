import { collections, postSchema } from '@clubroom/domain';
import { baseApi } from './baseApi';
import { createGroupQueries } from './core/createGroupQueries';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { createPostScope } from './postScope';

export const SEARCH_PAGE_SIZE = 100;

export const searchApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listSearchedPosts: build.query(
      createPaginatedList({
        schema: postSchema,
        pageSize: SEARCH_PAGE_SIZE,
        getPath: () => collections.posts.getPath(),
        getQueries: (posts, _argument: ListArgument, account) =>
          createGroupQueries(posts, [null, ...account.groupIds]),
        getScope: (posts, _argument, account) => createPostScope(posts, { groupId: null }, account),
        getCacheKey: () => 'search',
      }),
    ),
  }),
});
