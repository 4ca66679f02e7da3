import {
  createEventSearch,
  createGroupSearch,
  createMentionToken,
  createPostSearch,
  DAY_MS,
  HOUR_MS,
} from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { buildAttachment } from '../../builders/attachment';
import { buildEvent } from '../../builders/event';
import { buildGroup } from '../../builders/group';
import { buildPost } from '../../builders/post';

const memberId = randomUUID();
const POSTS = {
  news: buildPost({ groupId: null, headline: 'Café reopens', text: 'From Monday' }),
  mention: buildPost({ text: `Thanks, ${createMentionToken(memberId)}` }),
  poll: buildPost({
    text: 'Which day?',
    poll: {
      options: ['Monday', 'Friday'],
      timezone: null,
      isMultipleChoice: false,
      isAnonymous: false,
      closesAt: null,
    },
  }),
  deleted: buildPost({ text: 'Monday', deletedAt: 1 }),
};

test.each([
  ['CAFE monday', [POSTS.news]],
  ['monday', [POSTS.news, POSTS.poll]],
  ['renee', [POSTS.mention]],
  [memberId, []],
])('post search %# matches headlines, mentioned names and poll options', (query, expected) => {
  expect(createPostSearch(Object.values(POSTS), () => 'Renée')(query)).toEqual(expected);
});

test('a group matches by name, with typing errors, before one matches by description', () => {
  const walkers = buildGroup({ name: 'Walkers', description: 'Slower than the runners' });
  const runners = buildGroup({ name: 'Trail Runners', description: '' });
  const searchGroups = createGroupSearch([walkers, runners]);
  expect(searchGroups('runners')).toEqual([runners, walkers]);
  expect(searchGroups('runers')).toEqual([runners]);
});

describe('createEventSearch', () => {
  const nowMs = Date.UTC(2027, 0, 15);
  function buildMeeting(dayOffset: number, overrides = {}) {
    const startsAt = nowMs + dayOffset * DAY_MS;
    return buildEvent({ title: 'Meeting', startsAt, endsAt: startsAt + HOUR_MS, ...overrides });
  }

  test('shows the next date of a series', () => {
    const series = { id: randomUUID() };
    const dates = [-1, 6, 13].map((dayOffset) => buildMeeting(dayOffset, { series }));
    expect(createEventSearch(dates, nowMs)('meeting')).toEqual([dates[1]]);
  });

  test('orders upcoming before past events, and details after titles', () => {
    const attachments = [buildAttachment({ kind: 'file', fileName: 'Meeting notes.pdf' })];
    const expected = [
      ...[2, 30, -1, -300].map((dayOffset) => buildMeeting(dayOffset)),
      buildMeeting(1, { title: 'Party', attachments }),
    ];
    expect(createEventSearch([...expected].reverse(), nowMs)('meeting')).toEqual(expected);
  });
});
