import {
  collections,
  hasSharedKind,
  listFeedGroupIds,
  MAX_PINNED_POST_COUNT,
  postSchema,
  type Post,
  type SharedKind,
} from '@clubroom/domain';
import { query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createGroupQueries } from './core/createGroupQueries';
import { createListSubscription } from './core/createListSubscription';
import type { LiveEndpoint } from './core/createLiveEndpoint';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { createCallableMutation, createRequest } from './core/createRequest';
import { toTimestamp } from './core/documents';
import { withTimeout } from './core/withTimeout';
import { mergeChatPref } from './mergeChatPref';
import { SHARED_PAGE_SIZE } from './messages.api';
import { createPostScope } from './postScope';
import type { MemberArgument, StoreServices } from './StoreServices';

interface GroupArgument {
  groupId: string | null;
}

/** Lists the `maxCount` undeleted posts of a group, or for null news, with the latest `timeField`. */
function createNewestPostsSubscription(
  timeField: 'createdAt' | 'pinnedAt',
  maxCount: number,
): LiveEndpoint<Post[], GroupArgument> {
  return createListSubscription({
    schema: postSchema,
    getPath: () => collections.posts.getPath(),
    getQueries: (posts, { groupId }: GroupArgument) => [
      query(posts, where('groupId', '==', groupId), where('deletedAt', '==', null)),
    ],
    getScope: createPostScope,
    matches: (post, { groupId }) =>
      post.groupId === groupId && post.deletedAt === null && post[timeField] !== undefined,
    order: { field: timeField, direction: 'older', maxCount },
    getCacheKey: ({ groupId }) => `${groupId ?? 'news'}/${timeField}`,
  });
}

/** Like a chat's read cursor, it bypasses the outbox: a failure is nothing for the member to review. */
function savePostsReadAt(
  { firebase }: StoreServices,
  { memberId, groupId, readAt }: MemberArgument & { groupId: string; readAt: number },
): Promise<void> {
  const changes = { channelId: groupId, postsReadAt: toTimestamp(readAt) };
  return withTimeout(mergeChatPref(firebase.firestore, memberId, changes));
}

export const groupPostsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getLatestPost: build.query(createNewestPostsSubscription('createdAt', 1)),
    getPinnedPosts: build.query(createNewestPostsSubscription('pinnedAt', MAX_PINNED_POST_COUNT)),

    /** A null `groupId` selects the Feed. */
    listSharedPosts: build.query(
      createPaginatedList<Post, ListArgument & GroupArgument & { kind: SharedKind }>({
        schema: postSchema,
        pageSize: SHARED_PAGE_SIZE,
        getPath: () => collections.posts.getPath(),
        getQueries: (posts, { groupId, kind }, account) =>
          createGroupQueries(
            query(posts, where('sharedKinds', 'array-contains', kind)),
            listFeedGroupIds({ groupId }, account.groupIds),
          ),
        getScope: createPostScope,
        matches: (post, { groupId, kind }) =>
          (groupId === null || post.groupId === groupId) && hasSharedKind(post, kind),
        getCacheKey: ({ groupId, kind }) => `${groupId ?? 'feed'}/shared/${kind}`,
      }),
    ),

    setPostPinned: build.mutation(createCallableMutation('setPostPinned')),
    savePostsReadAt: build.mutation(createRequest(savePostsReadAt)),
  }),
});
