import { collections, type Comment, type Post } from '@clubroom/domain';
import { useMemo } from 'react';
import { feedApi } from '../../api/feed.api';
import type { LocalContent } from '../../store/outbox/contentOverlay';
import { useLocalContent } from '../content/useLocalContent';
import { usePaginatedList, type PaginatedList } from '../usePaginatedList';

/** Includes the member's queued comments, as the newest. */
export function useComments({ id: postId, groupId }: Post): PaginatedList<LocalContent<Comment>> {
  const list = usePaginatedList(feedApi.endpoints.getComments, { postId, groupId });
  const { items: storedComments, queuedItems } = useLocalContent(
    'comment',
    collections.comments.getPath(),
    list.items,
  );
  const items = useMemo(
    () => [
      ...queuedItems.filter((comment) => comment.postId === postId).reverse(),
      ...storedComments,
    ],
    [queuedItems, storedComments, postId],
  );
  return { ...list, items, value: items.length > 0 ? items : list.value };
}
