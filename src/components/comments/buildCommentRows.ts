import type { Comment } from '@clubroom/domain';
import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';

export interface CommentRowData {
  id: string;
  /** Null for a comment that has loaded replies, but is itself on an earlier page. */
  comment: Comment | null;
}

/** Orders `newestFirst` from the oldest, with the replies of each comment below it. */
export function buildCommentRows(newestFirst: readonly Comment[]): CommentRowData[] {
  const rows = newestFirst.map((comment) => ({ id: comment.id, comment })).reverse();
  const branches = Object.entries(groupBy(rows, ({ id, comment }) => comment.replyToId ?? id));
  const [loadedBranches, earlierBranches] = partition(
    branches,
    ([id, [first]]) => first?.id === id,
  );
  return [
    ...earlierBranches.flatMap(([id, replies]) => [{ id, comment: null }, ...replies]),
    ...loadedBranches.flatMap(([, branch]) => branch),
  ];
}
