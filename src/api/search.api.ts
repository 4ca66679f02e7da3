import { collections, postSchema } from '@clubroom/domain';
import { baseApi } from './baseApi';
import { createGroupQueries } from './core/createGroupQueries';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { createRequest } from './core/createRequest';
import { readCachedMessages } from './messages.api';
import { createPostScope } from './postScope';
import type { MemberArgument } from './StoreServices';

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
        getCacheKey: () => 'feed',
      }),
    ),

    /** Returns one batch per channel. */
    listCachedMessages: build.query({
      ...createRequest(
        (services, { memberId, channelIds }: MemberArgument & { channelIds: string[] }) =>
          Promise.all(
            channelIds.map((channelId) => readCachedMessages(services, memberId, channelId)),
          ),
      ),
      keepUnusedDataFor: 0,
    }),
  }),
});
