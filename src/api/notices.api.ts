import {
  collections,
  DAY_MS,
  NOTICE_RETENTION_MS,
  noticeConfirmationSchema,
  officialNoticeSchema,
  postSchema,
} from '@clubroom/domain';
import { orderBy, query, where } from 'firebase/firestore';
import { invokeCallable } from '../services/firebase/invokeCallable';
import { baseApi } from './baseApi';
import { createListSubscription } from './core/createListSubscription';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';
import { toTimestamp } from './core/documents';
import { getAdminGrant } from './core/grants';
import { createPostScope } from './postScope';

export interface NoticeArgument {
  postId: string;
  /** A change reloads the result. */
  progressKey: string;
}

export const noticesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listNoticePosts: build.query(
      createListSubscription({
        schema: postSchema,
        getPath: () => collections.posts.getPath(),
        getQueries: (posts, _argument: undefined) => {
          // Rounded, so that a change of the account restarts the list at most once a day.
          const dayStartMs = Math.floor(Date.now() / DAY_MS) * DAY_MS;
          return [
            query(
              posts,
              where('groupId', '==', null),
              where('isOfficialNotice', '==', true),
              where('deletedAt', '==', null),
              where('createdAt', '>', toTimestamp(dayStartMs - NOTICE_RETENTION_MS)),
              orderBy('createdAt', 'desc'),
            ),
          ];
        },
        getScope: (posts, _argument, account) => createPostScope(posts, { groupId: null }, account),
        matches: ({ isOfficialNotice = false, deletedAt, createdAt }) =>
          isOfficialNotice && deletedAt === null && createdAt > Date.now() - NOTICE_RETENTION_MS,
        getCacheKey: () => 'notices',
      }),
    ),
    listOwnConfirmations: build.query(
      createQuerySubscription({
        schema: noticeConfirmationSchema.pick({ postId: true }),
        getPath: () => collections.noticeConfirmations.getPath(),
        getQueries: (confirmations, _argument: undefined, account) => [
          query(confirmations, where('memberId', '==', account.id)),
        ],
        getCacheKey: () => 'own',
      }),
    ),

    listNotices: build.query(
      createQuerySubscription({
        schema: officialNoticeSchema,
        getPath: () => collections.officialNotices.getPath(),
        getQueries: (notices, _argument: undefined) => [
          query(notices, orderBy('createdAt', 'desc')),
        ],
        getRequiredGrant: () => getAdminGrant(null),
      }),
    ),
    getNotice: build.query(
      createDocumentSubscription({
        schema: officialNoticeSchema,
        getPath: ({ postId }: { postId: string }) =>
          collections.officialNotices.getDocumentPath(postId),
        isPersisted: false,
      }),
    ),
    getNoticeSummary: build.query({
      ...createRequest(({ firebase }, { postId }: NoticeArgument) =>
        invokeCallable(firebase, 'getNoticeSummary', { postId }),
      ),
      keepUnusedDataFor: 0,
    }),
    getNoticeReport: build.query({
      ...createRequest(({ firebase }, { postId }: NoticeArgument) =>
        invokeCallable(firebase, 'getNoticeReport', { postId }),
      ),
      keepUnusedDataFor: 0,
    }),
    exportNoticeReport: build.mutation(createCallableMutation('exportNoticeReport')),
    sendNoticeReminder: build.mutation(createCallableMutation('sendNoticeReminder')),
  }),
});
