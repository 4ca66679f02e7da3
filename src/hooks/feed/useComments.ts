import { collections, type Comment, type Thread } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { commentsApi } from '../../api/comments.api';
import { applyQueuedChanges, type LocalContent } from '../../store/outbox/contentOverlay';
import { useLocalContent, useTargetEntries } from '../content/useLocalContent';
import { usePaginatedList, type PaginatedList } from '../usePaginatedList';
import { useSubscription } from '../useSubscription';

/** Includes the member's queued comments, as the newest. */
export function useComments({ kind, id, groupId }: Thread): PaginatedList<LocalContent<Comment>> {
  const list = usePaginatedList(commentsApi.endpoints.getComments, { kind, id, groupId });
  const { items: storedComments, queuedItems } = useLocalContent(
    'comment',
    collections.comments.getPath(),
    list.items,
  );
  const items = useMemo(
    () => [
      ...queuedItems.filter((comment) => comment[`${kind}Id`] === id).reverse(),
      ...storedComments,
    ],
    [queuedItems, storedComments, kind, id],
  );
  return { ...list, items, value: items.length > 0 ? items : list.value };
}

/** Returns the comment `commentId`, from `loadedComments` or else from a listener of its own. */
export function useComment(
  commentId: string | null,
  loadedComments: readonly LocalContent<Comment>[] = [],
): LocalContent<Comment> | null {
  const loadedComment = loadedComments.find(({ id }) => id === commentId);
  const { value } = useSubscription(
    commentsApi.endpoints.getComment,
    commentId === null || loadedComment ? skipToken : { commentId },
  );
  const entries = useTargetEntries(collections.comments.getPath());
  return loadedComment ?? (value ? applyQueuedChanges(value, entries) : null);
}
