import {
  canEditPost,
  canUpdatePost,
  contentInputSchema,
  isPollClosed,
  listLeadingOptions,
  listPollIssues,
  MAX_POLL_OPTION_LENGTH,
  toggleVoteOption,
  type Poll,
} from '@clubroom/domain';
import type { OutboxEntry } from '../../../src/reducers/outbox.reducer';
import { applyQueuedChanges } from '../../../src/store/outbox/contentOverlay';
import { buildAccount } from '../../builders/account';
import { buildLocalAttachment } from '../../builders/attachment';
import { buildPoll } from '../../builders/poll';
import { buildPost } from '../../builders/post';

const buildTally = (voteCounts: number[], voterCount = 3) => ({
  voteCounts,
  voterCount,
  sampleVoterIds: [],
});

describe('the draft of a poll', () => {
  const parseDraft = (settings: Partial<Poll>) =>
    contentInputSchema.safeParse({ text: 'When?', attachments: [], poll: buildPoll(settings) });

  test('needs a question even with an attachment', () => {
    const draft = { text: ' ', attachments: [buildLocalAttachment()] };
    expect(contentInputSchema.safeParse(draft).error).toBeUndefined();
    expect(contentInputSchema.safeParse({ ...draft, poll: buildPoll() }).success).toBe(false);
  });

  test('loses its blank options, and each other becomes one line', () => {
    const { data } = parseDraft({ options: [' A\nB ', '', '\u200B', 'C'] });
    expect(data?.poll?.options).toEqual(['A B', 'C']);
  });

  test.each<[Partial<Poll>, string[]]>([
    [{ options: ['A', ' '] }, ['too_few_options']],
    [{ options: ['Yes', 'yes '] }, ['duplicate_options']],
    [{ closesAt: 1000 }, ['closing_time_passed']],
    [{ options: ['A', 'x'.repeat(MAX_POLL_OPTION_LENGTH + 1)] }, []],
    [{ isAnonymous: true }, []],
  ])('is rejected with %j', (settings, expectedIssues) => {
    expect(parseDraft(settings).success).toBe(false);
    expect(listPollIssues(buildPoll(settings))).toEqual(expectedIssues);
  });
});

test.each([
  [false, [0], 1, [1]],
  [false, [1], 1, []],
  [true, [0], 1, [0, 1]],
  [true, [0, 1], 0, [1]],
])(
  'with isMultipleChoice=%s, the vote %j and a press on %d give %j',
  (isMultipleChoice, vote, index, expected) => {
    expect(toggleVoteOption(buildPoll({ isMultipleChoice }), vote, index)).toEqual(expected);
  },
);

test.each([
  [[0, 0, 0], []],
  [[1, 2, 0], ['Thursday']],
  [
    [2, 1, 2],
    ['Tuesday', 'Friday'],
  ],
])('the counts %j are led by %j', (voteCounts, expected) => {
  expect(listLeadingOptions({ poll: buildPoll(), pollTally: buildTally(voteCounts) })).toEqual(
    expected,
  );
});

test('a poll closes at its time, and an anonymous one also once it has a tally', () => {
  const [poll, pollTally] = [buildPoll({ closesAt: 1000 }), buildTally([3, 0, 0])];
  expect(isPollClosed({ poll, pollTally }, 999)).toBe(false);
  expect(isPollClosed({ poll }, 1000)).toBe(true);
  expect(isPollClosed({ poll: { ...poll, isAnonymous: true }, pollTally }, 999)).toBe(true);
});

test('the author can update a post with a poll, but not edit its question', () => {
  const account = buildAccount({ groupIds: ['group'] });
  const post = buildPost({ authorId: account.id, groupId: 'group', poll: buildPoll() });
  expect(canUpdatePost(account, post)).toBe(true);
  expect(canEditPost(account, post)).toBe(false);
  expect(canEditPost(account, { ...post, poll: undefined })).toBe(true);
});

describe('a queued vote', () => {
  function getShownTally(status: string, optionIndexes: number[], overrides: object = {}) {
    const pollTally = buildTally([2, 1, 0]);
    const post = buildPost({ poll: buildPoll(), pollTally, updatedAt: 5, ...overrides });
    const documentPath = `posts/${post.id}`;
    const payload = { documentPath, optionIndexes, previousIndexes: [0], contentUpdatedAt: 5 };
    const entry = { status, operation: { type: 'setVote', payload } } as OutboxEntry;
    return applyQueuedChanges(post, [entry]).pollTally;
  }

  test.each<[string, number[], number, number[], number]>([
    ['pending', [2], 5, [1, 1, 1], 3],
    ['pending', [], 6, [1, 1, 0], 2],
    ['sent', [0, 1], 5, [2, 2, 0], 3],
    ['sent', [2], 6, [2, 1, 0], 3],
    ['failed', [2], 5, [2, 1, 0], 3],
  ])(
    'that is %s for %j on version %d shows %j',
    (status, indexes, updatedAt, counts, voterCount) => {
      expect(getShownTally(status, indexes, { updatedAt })).toEqual(buildTally(counts, voterCount));
    },
  );

  test('gives an anonymous poll no tally', () => {
    const poll = buildPoll({ isAnonymous: true });
    expect(getShownTally('pending', [1], { poll, pollTally: undefined })).toBeUndefined();
  });
});
