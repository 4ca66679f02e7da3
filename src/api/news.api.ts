import { collections, MAX_SCHEDULED_NEWS_COUNT, scheduledNewsSchema } from '@clubroom/domain';
import { limit, orderBy, query } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';
import { createQuerySubscription } from './core/createSubscription';
import { getAdminGrant } from './core/grants';

export const newsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listScheduledNews: build.query(
      createQuerySubscription({
        schema: scheduledNewsSchema,
        getPath: () => collections.scheduledNews.getPath(),
        getQueries: (news) => [query(news, orderBy('publishAt'), limit(MAX_SCHEDULED_NEWS_COUNT))],
        getCacheKey: () => 'all',
        getRequiredGrant: () => getAdminGrant(null),
      }),
    ),

    saveScheduledNews: build.mutation(createCallableMutation('saveScheduledNews')),
    resolveScheduledNews: build.mutation(createCallableMutation('resolveScheduledNews')),
  }),
});
