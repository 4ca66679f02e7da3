import { collections, commentSchema, threadFollowSchema, type Thread } from '@clubroom/domain';
import { query, where, type Query } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { createCallableMutation } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';

const PAGE_SIZE = 20;

function createThreadQueries(
  comments: Query,
  { kind, id }: ListArgument & Pick<Thread, 'kind' | 'id' | 'groupId'>,
): Query[] {
  return [query(comments, where(`${kind}Id`, '==', id))];
}

export const commentsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Includes the replies. */
    getComments: build.query(
      createPaginatedList({
        schema: commentSchema,
        pageSize: PAGE_SIZE,
        getPath: () => collections.comments.getPath(),
        getQueries: createThreadQueries,
        getScope: (comments, thread) => ({
          name: 'thread',
          queries: createThreadQueries(comments, thread),
          isHistory: () => true,
        }),
        // A comment has no group id, by which the loss of its group would remove it.
        getPartitionKey: ({ kind, id, groupId }) => `${groupId ?? 'organization'}/${kind}/${id}`,
        getCacheKey: () => 'newest',
      }),
    ),

    getComment: build.query(
      createDocumentSubscription({
        schema: commentSchema,
        getPath: ({ commentId }: { commentId: string }) =>
          collections.comments.getDocumentPath(commentId),
        // No partition names its group.
        isPersisted: false,
      }),
    ),

    getThreadFollow: build.query(
      createDocumentSubscription({
        schema: threadFollowSchema,
        getPath: ({ threadId }: { threadId: string }, account) =>
          collections.threadFollows.getDocumentPath(threadId, account.id),
        isPersisted: false,
      }),
    ),

    setCommentsClosed: build.mutation(createCallableMutation('setCommentsClosed')),
  }),
});
