import { DAY_MS, isNewPost } from '@clubroom/domain';
import { buildPost } from '../../builders/post';

const CREATED_AT = Date.UTC(2027, 0, 4);
const POST = buildPost({ createdAt: CREATED_AT });
const READ_STATE = { memberId: 'reader', joinedAt: 0, postsReadAt: undefined };

test.each([
  ['the group was never opened', {}, 1, true],
  ['an earlier post was read', { postsReadAt: CREATED_AT - 1 }, 29, true],
  ['it was read', { postsReadAt: CREATED_AT }, 1, false],
  ['the member wrote it', { memberId: POST.authorId }, 1, false],
  ['the member joined later', { joinedAt: CREATED_AT + 1 }, 1, false],
  ['it is 30 days old', {}, 30, false],
])('isNewPost when %s', (_name, readState, ageDays, expected) => {
  const nowMs = CREATED_AT + ageDays * DAY_MS;
  expect(isNewPost(POST, { ...READ_STATE, ...readState }, nowMs)).toBe(expected);
});
