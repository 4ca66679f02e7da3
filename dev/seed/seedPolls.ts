import {
  collections,
  DAY_MS,
  EMPTY_POLL,
  getPollId,
  HOUR_MS,
  timezoneDatabase,
  toIsoDate,
  type Poll,
} from '@clubroom/domain';
import { difference } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { countVotes } from '../../functions/src/polls/pollTally';
import { adminFirestore } from '../emulators/adminContext';
import { TEST_LOGIN_IDS } from '../testLogins/testLogins';
import { SAMPLE_GROUPS } from './sampleGroups';
import type { SeedData } from './SeedData';
import { writeDocuments, type DocumentEntry } from './writeDocuments';

interface SamplePoll extends Partial<Poll> {
  kind: 'post' | 'message';
  ageHours: number;
  text: string;
  /** The option indexes of each vote. No test login has voted. */
  votes: number[][];
}

const getTimeInDays = (dayCount: number): number =>
  new Date(Date.now() + dayCount * DAY_MS).setHours(20, 0, 0, 0);

const SAMPLE_POLLS: SamplePoll[] = [
  {
    kind: 'post',
    ageHours: 34,
    text: 'Which evening suits you?',
    options: [25, 27].map((dayCount) => toIsoDate(getTimeInDays(dayCount))),
    timezone: timezoneDatabase.guess(),
    votes: [[0], [1], [0], [0], [1], [0], [1], [0], [1], [0]],
  },
  {
    kind: 'post',
    ageHours: 36,
    text: 'What should we read in spring?',
    options: ['A sea voyage', 'A family saga', 'Short stories'],
    isAnonymous: true,
    closesAt: getTimeInDays(5),
    votes: [[0], [2], [2]],
  },
  {
    kind: 'post',
    ageHours: 50,
    text: 'Shall we start a tea fund?',
    options: ['Yes, a coin each evening', 'No, keep taking turns'],
    isAnonymous: true,
    closesAt: getTimeInDays(-1),
    votes: [[0], [0], [1], [0], [0], [1], [0]],
  },
  {
    kind: 'message',
    ageHours: 6 * 24,
    text: 'What can you bring?',
    options: ['Cake', 'Something savoury', 'Folding chairs'],
    isMultipleChoice: true,
    votes: [[0, 2], [0], [1], [0, 1]],
  },
];

async function storePoll(sample: SamplePoll, { groups }: SeedData): Promise<void> {
  const { kind, ageHours, text, votes, ...settings } = sample;
  const groupId = SAMPLE_GROUPS.bookCircle.id;
  const memberIds = difference(
    groups.find(({ id }) => id === groupId)?.memberIds ?? [],
    TEST_LOGIN_IDS,
  );
  const [authorId] = memberIds;
  const poll = { ...EMPTY_POLL, ...settings };
  const createdAt = new Date(Date.now() - ageHours * HOUR_MS);
  const [documentPath, ownFields] =
    kind === 'post'
      ? [
          collections.posts.getDocumentPath(randomUUID()),
          { authorId, groupId, isNews: false, isPublicPreviewEnabled: false, commentCount: 0 },
        ]
      : [
          collections.messages.getDocumentPath(groupId, randomUUID()),
          { senderId: authorId, channelId: groupId, replyToId: null },
        ];
  await writeDocuments(
    memberIds
      .slice(0, votes.length)
      .map((memberId, index): DocumentEntry => [
        collections.pollVotes.getDocumentPath(memberId, getPollId(documentPath)),
        { documentPath, memberId, optionIndexes: votes[index], votedAt: createdAt },
      ]),
  );
  const reference = adminFirestore.doc(documentPath);
  await reference.set({
    ...ownFields,
    text,
    attachments: [],
    poll: { ...poll, closesAt: poll.closesAt === null ? null : new Date(poll.closesAt) },
    ...(!poll.isAnonymous && { pollTally: (await countVotes(reference, poll)).value }),
    createdAt,
    updatedAt: createdAt,
    editedAt: null,
    deletedAt: null,
  });
}

export async function seedPolls(seedData: SeedData): Promise<void> {
  await Promise.all(SAMPLE_POLLS.map((sample) => storePoll(sample, seedData)));
}
