import type { Post } from '@clubroom/domain';
import { isDenied } from '../../api/core/LiveController';
import { feedApi } from '../../api/feed.api';
import { useSubscription, type Subscription } from '../useSubscription';

/** The value is null both for a missing post and for one that the member may not read. */
export function usePost(postId: string): Subscription<Post | null> {
  const subscription = useSubscription(feedApi.endpoints.getPost, { postId });
  return isDenied(subscription)
    ? { ...subscription, value: null, error: null, isStale: false }
    : subscription;
}
