import { collections, type Post } from '@clubroom/domain';
import { isDenied } from '../../api/core/LiveController';
import { feedApi } from '../../api/feed.api';
import { applyQueuedChanges, type LocalContent } from '../../store/outbox/contentOverlay';
import { useTargetEntries } from '../content/useLocalContent';
import { useSubscription, type Subscription } from '../useSubscription';

/** The value is null both for a missing post and for one that the member may not read. */
export function usePost(postId: string): Subscription<LocalContent<Post> | null> {
  const subscription = useSubscription(feedApi.endpoints.getPost, { postId });
  const entries = useTargetEntries(collections.posts.getPath());
  const { value: post } = subscription;
  return isDenied(subscription)
    ? { ...subscription, value: null, error: null, isStale: false }
    : { ...subscription, value: post && applyQueuedChanges(post, entries) };
}
