import type { Post } from '@clubroom/domain';
import { feedApi } from '../../api/feed.api';
import type { RootState } from '../../reducers';
import { useMemberId } from '../useAccount';
import { useAppSelector } from '../useAppStore';
import { useSubscription, type Subscription } from '../useSubscription';

function selectListedPost(state: RootState, postId: string): Post | undefined {
  return feedApi.util
    .selectCachedArgsForQuery(state, 'getPosts')
    .flatMap(
      (argument) => feedApi.endpoints.getPosts.select(argument)(state).data?.value?.items ?? [],
    )
    .find((post) => post.id === postId);
}

/**
 * Follows one post. A copy from a loaded list shows at once, also offline. The value is null both
 * for a missing post and for one that the member may not read.
 */
export function usePost(postId: string): Subscription<Post | null> {
  const subscription = useSubscription(feedApi.endpoints.getPost, {
    memberId: useMemberId(),
    postId,
  });
  const isUnknown = subscription.value === undefined;
  const listedPost = useAppSelector((state) =>
    isUnknown ? selectListedPost(state, postId) : undefined,
  );
  if (subscription.error?.code === 'permission_denied')
    return { ...subscription, value: null, error: null, isStale: false };
  return listedPost
    ? { ...subscription, value: listedPost, error: null, isLoading: false }
    : subscription;
}
