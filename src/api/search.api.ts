import { collections, eventSchema, postSchema } from '@clubroom/domain';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createGroupQueries } from './core/createGroupQueries';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { createRequest } from './core/createRequest';
import { createQuerySubscription } from './core/createSubscription';
import { toTimestamp } from './core/documents';
import { createOwnerQueries, createUpcomingQuery } from './events.api';
import { readCachedMessages } from './messages.api';
import { createPostScope } from './postScope';
import type { MemberArgument } from './StoreServices';

export const SEARCH_PAGE_SIZE = 100;
const MAX_FUTURE_EVENT_COUNT = 2000;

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

    listFutureEvents: build.query(
      createQuerySubscription({
        schema: eventSchema,
        getPath: () => collections.events.getPath(),
        getQueries: (events, _argument: undefined, account) =>
          createOwnerQueries(createUpcomingQuery(events, MAX_FUTURE_EVENT_COUNT), account),
      }),
    ),

    listPastEvents: build.query(
      createQuerySubscription({
        schema: eventSchema,
        getPath: () => collections.events.getPath(),
        getQueries: (events, { maxCount }: { maxCount: number }, account) => {
          const endFilter = where('endsAt', '<', toTimestamp(new Date().setHours(0, 0, 0, 0)));
          const latestEvents = query(events, endFilter, orderBy('endsAt', 'desc'), limit(maxCount));
          return createOwnerQueries(latestEvents, account);
        },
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
