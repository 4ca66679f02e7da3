import type { Post } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { difference } from 'es-toolkit/array/difference';
import { orderBy } from 'es-toolkit/array/orderBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { feedApi, RECENT_POST_COUNT } from '../../api/feed.api';
import { useAccount } from '../useAccount';
import { useSubscription } from '../useSubscription';

/** Returns the newest posts of `authorId` in the Feed and in the public groups among `groupIds`. */
export function useRecentPosts(authorId: string, groupIds: string[]): Post[] {
  const publicGroupIds = difference(groupIds, useAccount().groupIds);
  const feedPosts = useSubscription(feedApi.endpoints.getRecentPosts, { authorId });
  const publicPosts = useSubscription(
    feedApi.endpoints.getRecentPublicPosts,
    publicGroupIds.length > 0 ? { authorId, groupIds: publicGroupIds } : skipToken,
  );
  const posts = unionBy(feedPosts.value ?? [], publicPosts.value ?? [], ({ id }) => id).filter(
    ({ deletedAt }) => deletedAt === null,
  );
  return orderBy(posts, ['createdAt'], ['desc']).slice(0, RECENT_POST_COUNT);
}
