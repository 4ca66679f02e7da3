import type { Comment, Post } from '@clubroom/domain';
import { feedApi } from '../../api/feed.api';
import { useMemberId } from '../useAccount';
import { usePaginatedList, type PaginatedList } from '../usePaginatedList';

export function useComments({ id: postId, groupId }: Post): PaginatedList<Comment> {
  return usePaginatedList(feedApi.endpoints.getComments, {
    memberId: useMemberId(),
    postId,
    groupId,
  });
}
