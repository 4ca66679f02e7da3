import { buildCommentRows } from '../../../src/components/comments/buildCommentRows';
import { buildComment } from '../../builders/post';

// `a1` replies to `a`. A trailing `?` marks a comment that is not loaded.
test.each([
  ['no comments', [], []],
  [
    'replies follow their parent',
    ['a', 'b', 'b1', 'a1', 'c', 'a2'],
    ['a', 'a1', 'a2', 'b', 'b1', 'c'],
  ],
  ['a parent from an earlier page comes first', ['b', 'a1', 'a2'], ['a?', 'a1', 'a2', 'b']],
])('%s', (_, oldestFirstIds, expectedIds) => {
  const comments = oldestFirstIds.map((id) =>
    buildComment({ id, replyToId: id.length > 1 ? id[0] : undefined }),
  );
  const rows = buildCommentRows(comments.reverse());
  expect(rows.map(({ id, comment }) => (comment ? id : `${id}?`))).toEqual(expectedIds);
});
