import type { Comment, Post } from '@clubroom/domain';
import { feedApi } from '../../api/feed.api';
import { usePaginatedList, type PaginatedList } from '../usePaginatedList';

export function useComments({ id: postId, groupId }: Post): PaginatedList<Comment> {
  return usePaginatedList(feedApi.endpoints.getComments, { postId, groupId });
}
