import {
  collections,
  compareCursors,
  listFeedGroupIds,
  type Cursor,
  type FeedScope,
  type Post,
} from '@clubroom/domain';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { useMemo, useState } from 'react';
import { feedApi } from '../../api/feed.api';
import { isPublished, type LocalContent } from '../../store/outbox/contentOverlay';
import { useLocalContent } from '../content/useLocalContent';
import { useUnconfirmedNotices } from '../notices/useUnconfirmedNotices';
import { useAccount } from '../useAccount';
import { usePaginatedList, type PaginatedList } from '../usePaginatedList';

interface Posts extends PaginatedList<LocalContent<Post>> {
  /** They precede `items`, which omit them. */
  unconfirmedNotices: Post[];
  /** Posts that arrived after the list was shown. They are not in `items` until `flushNewPosts`. */
  newPostCount: number;
  flushNewPosts: () => void;
  /** Buffers new posts from now on, even while the list is still the cached one. */
  bufferNewPosts: () => void;
}

export function usePosts({ groupId, filter }: FeedScope): Posts {
  const { id: memberId, groupIds: joinedGroupIds } = useAccount();
  const groupIds = useMemo(
    () => listFeedGroupIds({ groupId, filter }, joinedGroupIds),
    [groupId, filter, joinedGroupIds],
  );
  const list = usePaginatedList(feedApi.endpoints.getPosts, { groupId, filter });
  const { items: storedPosts, queuedItems } = useLocalContent(
    'post',
    collections.posts.getPath(),
    list.items,
  );
  const unconfirmedNotices = useUnconfirmedNotices(storedPosts, groupIds.includes(null));
  const listKey = groupIds.join();
  const [flushPosition, setFlushPosition] = useState<{ listKey: string; newest: Cursor } | null>(
    null,
  );
  const boundary = flushPosition?.listKey === listKey ? flushPosition.newest : null;

  const { items, newPostCount } = useMemo(() => {
    // The cached page may predate the loss of a group.
    const posts = differenceBy(storedPosts, unconfirmedNotices, ({ id }) => id).filter((post) =>
      groupIds.includes(post.groupId),
    );
    const isFlushed = (post: Post) =>
      boundary === null ||
      post.authorId === memberId ||
      post.isOfficialNotice ||
      compareCursors(post, boundary) <= 0;
    const firstIndex = Math.max(posts.findIndex(isFlushed), 0);
    const queuedPosts = queuedItems.filter(
      (post) => groupIds.includes(post.groupId) || (groupId === null && !isPublished(post)),
    );
    return {
      items: [...queuedPosts.reverse(), ...posts.slice(firstIndex)],
      newPostCount: posts.slice(0, firstIndex).filter((post) => post.deletedAt === null).length,
    };
  }, [storedPosts, unconfirmedNotices, queuedItems, groupId, groupIds, boundary, memberId]);

  const [newest] = list.items;
  const flushNewPosts = (): void => newest && setFlushPosition({ listKey, newest });
  const bufferNewPosts = (): void => {
    if (boundary === null) flushNewPosts();
  };
  if (!list.isStale) bufferNewPosts();

  return {
    ...list,
    items,
    value: items.length > 0 ? items : list.value && items,
    unconfirmedNotices,
    newPostCount,
    flushNewPosts,
    bufferNewPosts,
  };
}
