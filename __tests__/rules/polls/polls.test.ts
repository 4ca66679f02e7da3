import {
  getDirectChannelId,
  getMultiChannelId,
  HOUR_MS,
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MIN_POLL_OPTION_COUNT,
} from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { range } from 'es-toolkit';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { buildPoll, getVotePath } from '../../builders/poll';
import { createRulesMember, getFirestoreAs, seedDocuments } from '../../support/rules';

type RulesMember = Awaited<ReturnType<typeof createRulesMember>>;

const [groupId, publicGroupId, archivedGroupId] = [randomUUID(), randomUUID(), randomUUID()];
const multiChannelId = getMultiChannelId(randomUUID());
const LOCATIONS = [
  ['post', null],
  ['group chat', groupId],
  ['multi-person chat', multiChannelId],
] as const;
const now = serverTimestamp();
const getTime = (hourCount: number) => new Date(Date.now() + hourCount * HOUR_MS);
const buildOptions = (count: number) => range(count).map((index) => `Option ${index}`);
const expectAccess = (isAllowed: boolean, request: Promise<unknown>) =>
  isAllowed ? assertSucceeds(request) : assertFails(request);
let author: RulesMember, voter: RulesMember, admin: RulesMember, nonMember: RulesMember;

function createParticipant(overrides: object = {}) {
  return createRulesMember({
    groupIds: [groupId, archivedGroupId],
    chatHistoryStarts: { [multiChannelId]: getTime(-9) },
    ...overrides,
  } as object);
}

/** Builds a post, or a message if `channelId` is set. */
function buildContent(channelId: string | null, fields: object) {
  const ownFields = channelId
    ? { channelId, senderId: author.id, replyToId: null }
    : {
        authorId: author.id,
        groupId,
        isNews: false,
        isPublicPreviewEnabled: false,
        commentCount: 0,
      };
  const times = { createdAt: now, updatedAt: now, editedAt: null, deletedAt: null };
  return {
    path: `${channelId ? `channels/${channelId}/messages` : 'posts'}/${randomUUID()}`,
    data: { text: 'Which day?', attachments: [], ...ownFields, ...times, ...fields },
  };
}

function publishPoll(channelId: string | null, overrides: object = {}) {
  const { path, data } = buildContent(channelId, { poll: buildPoll(), ...overrides });
  return setDoc(doc(author.firestore, path), data);
}

async function seedPoll(channelId: string | null, settings: object = {}, fields: object = {}) {
  const times = { createdAt: getTime(-2), updatedAt: getTime(-2) };
  const { path, data } = buildContent(channelId, {
    poll: buildPoll(settings),
    ...times,
    ...fields,
  });
  await seedDocuments({ [path]: data });
  return path;
}

function buildVote({ id }: RulesMember, documentPath: string, overrides: object = {}) {
  return { documentPath, memberId: id, optionIndexes: [0], votedAt: now, ...overrides };
}

function getVote(reader: RulesMember, documentPath: string, owner = reader) {
  return doc(reader.firestore, getVotePath(owner.id, documentPath));
}

function castVote(member: RulesMember, documentPath: string, overrides?: object) {
  return setDoc(getVote(member, documentPath), buildVote(member, documentPath, overrides));
}

function seedVote(member: RulesMember, documentPath: string) {
  const vote = buildVote(member, documentPath, { votedAt: getTime(-2) });
  return seedDocuments({ [getVotePath(member.id, documentPath)]: vote });
}

function queryVotes({ firestore }: RulesMember, documentPath: string) {
  return query(
    collection(firestore, 'pollVotes'),
    where('documentPath', '==', documentPath),
    where('optionIndexes', 'array-contains', 0),
  );
}

beforeAll(async () => {
  [author, voter, admin, nonMember] = await Promise.all([
    createParticipant(),
    createParticipant(),
    createParticipant({ isOrganizationAdmin: true, adminGroupIds: [groupId] }),
    createRulesMember(),
  ]);
  await seedDocuments({
    [`groups/${groupId}`]: { visibility: 'hidden' },
    [`groups/${publicGroupId}`]: { visibility: 'public' },
    [`groups/${archivedGroupId}`]: { visibility: 'hidden', archivedAt: getTime(-1) },
  });
});

describe('publishing', () => {
  test.each<[string, object, boolean]>([
    ['the fewest options', { options: buildOptions(MIN_POLL_OPTION_COUNT) }, true],
    ['the most options', { options: buildOptions(MAX_POLL_OPTION_COUNT) }, true],
    ['the longest option', { options: ['A', '😀'.repeat(MAX_POLL_OPTION_LENGTH)] }, true],
    ['dates', { options: ['2030-02-02', '2030-02-04T19:00'], timezone: 'Etc/GMT+1' }, true],
    ['hidden voters and a closing time', { isAnonymous: true, closesAt: getTime(1) }, true],
    ['hidden voters and no closing time', { isAnonymous: true }, false],
    ['too few options', { options: buildOptions(MIN_POLL_OPTION_COUNT - 1) }, false],
    ['too many options', { options: buildOptions(MAX_POLL_OPTION_COUNT + 1) }, false],
    ['a longer option', { options: ['A', 'x'.repeat(MAX_POLL_OPTION_LENGTH + 1)] }, false],
    ['an empty option', { options: ['A', 'B', ''] }, false],
    ['duplicate options', { options: ['A', 'A'] }, false],
    ['a past closing time', { closesAt: getTime(-1) }, false],
    ['an unknown key', { voterCount: 9 }, false],
  ])('a poll with %s', async (_name, settings, isAllowed) => {
    await expectAccess(isAllowed, publishPoll(null, { poll: buildPoll(settings) }));
  });

  test('an attachment does not replace the question', async () => {
    const attachments = [{ kind: 'photo' }];
    await assertSucceeds(publishPoll(null, { attachments }));
    await assertFails(publishPoll(null, { attachments, text: '' }));
  });

  test('a chat of more than two accepts a poll, and a direct chat does not', async () => {
    await assertSucceeds(publishPoll(groupId));
    await assertSucceeds(publishPoll(multiChannelId));
    await assertFails(publishPoll(getDirectChannelId(author.id, voter.id)));
  });

  test.each(LOCATIONS)(
    'in a %s, only a deletion changes the question, the poll or its tally',
    async (_name, channelId) => {
      const pollTally = { voteCounts: [1, 0, 0], voterCount: 1, sampleVoterIds: [] };
      await assertFails(publishPoll(channelId, { pollTally }));
      const reference = doc(author.firestore, await seedPoll(channelId, {}, { pollTally }));
      const edit = { text: 'Which evening?', editedAt: now, updatedAt: now };
      const deletion = { text: '', attachments: [], deletedAt: now, updatedAt: now };
      await assertFails(updateDoc(reference, { ...edit, 'poll.options': ['A', 'B'] }));
      await assertFails(updateDoc(reference, { ...edit, 'pollTally.voterCount': 9 }));
      await assertFails(updateDoc(reference, edit));
      await assertFails(updateDoc(reference, deletion));
      await assertSucceeds(
        updateDoc(reference, { ...deletion, poll: deleteField(), pollTally: deleteField() }),
      );
      await assertFails(castVote(voter, reference.path));
    },
  );
});

test('the author of a poll can enable its public preview', async () => {
  const member = await createParticipant({ groupIds: [publicGroupId] });
  const path = await seedPoll(null, {}, { groupId: publicGroupId, authorId: member.id });
  await assertSucceeds(
    updateDoc(doc(member.firestore, path), { isPublicPreviewEnabled: true, updatedAt: now }),
  );
});

describe.each(LOCATIONS)('voting in a %s', (_name, channelId) => {
  test('a participant has one vote, which they alone change or withdraw', async () => {
    const path = await seedPoll(channelId);
    await assertSucceeds(castVote(voter, path));
    await assertSucceeds(castVote(voter, path, { optionIndexes: [2] }));
    const secondVote = doc(voter.firestore, `${getVotePath(voter.id, path)}_2`);
    await assertFails(setDoc(secondVote, buildVote(voter, path)));
    await assertFails(castVote(voter, `${path}/x`));
    await assertFails(setDoc(getVote(admin, path, voter), buildVote(voter, path)));
    await assertFails(deleteDoc(getVote(admin, path, voter)));
    await assertFails(castVote(nonMember, path));
    await assertSucceeds(deleteDoc(getVote(voter, path)));
    await assertSucceeds(deleteDoc(getVote(voter, path)));
  });

  test('no vote is added, changed or withdrawn after the closing time', async () => {
    const path = await seedPoll(channelId, { closesAt: getTime(-1) });
    await seedVote(voter, path);
    await assertFails(castVote(author, path));
    await assertFails(castVote(voter, path, { optionIndexes: [1] }));
    await assertFails(deleteDoc(getVote(voter, path)));
  });

  test('those who read a named poll list its voters', async () => {
    const path = await seedPoll(channelId);
    await seedVote(voter, path);
    expect((await getDocs(queryVotes(author, path))).size).toBe(1);
    await assertFails(getDocs(queryVotes(nonMember, path)));
    await assertFails(getDocs(queryVotes({ ...author, firestore: getFirestoreAs(null) }, path)));
  });

  test.each([1, -1])(
    'only its voter reads a hidden vote that closes in %d h',
    async (hourCount) => {
      const path = await seedPoll(channelId, { isAnonymous: true, closesAt: getTime(hourCount) });
      await seedVote(voter, path);
      expect((await getDoc(getVote(voter, path))).exists()).toBe(true);
      for (const reader of [author, admin]) {
        await assertFails(getDoc(getVote(reader, path, voter)));
        await assertFails(getDocs(queryVotes(reader, path)));
      }
      await assertFails(getCountFromServer(queryVotes(admin, path)));
      await assertFails(
        getDocs(query(collection(admin.firestore, 'pollVotes'), where('memberId', '==', voter.id))),
      );
    },
  );
});

test.each<[boolean, object, boolean]>([
  [true, { optionIndexes: [0, 2] }, true],
  [false, { optionIndexes: [0, 2] }, false],
  [true, { optionIndexes: [0, 0] }, false],
  [true, { optionIndexes: [] }, false],
  [true, { optionIndexes: [3] }, false],
  [true, { optionIndexes: ['0'] }, false],
  [true, { votedAt: new Date(0) }, false],
  [true, { weight: 2 }, false],
])(
  'with isMultipleChoice=%s, a vote with %j is allowed: %s',
  async (isMultipleChoice, vote, isAllowed) => {
    await expectAccess(
      isAllowed,
      castVote(voter, await seedPoll(null, { isMultipleChoice }), vote),
    );
  },
);

test('the last of the most options can be chosen', async () => {
  const path = await seedPoll(null, { options: buildOptions(MAX_POLL_OPTION_COUNT) });
  await assertSucceeds(castVote(voter, path, { optionIndexes: [MAX_POLL_OPTION_COUNT - 1] }));
});

test('everyone votes on news, but only members in a group that is not archived', async () => {
  await assertSucceeds(castVote(nonMember, await seedPoll(null, {}, { groupId: null })));
  await assertFails(castVote(nonMember, await seedPoll(null, {}, { groupId: publicGroupId })));
  await assertFails(castVote(voter, await seedPoll(null, {}, { groupId: archivedGroupId })));
});

test.each([
  ['suspended', { status: 'suspended' }],
  ['rate-limited', { writingPausedUntil: getTime(1) }],
  ['paused', { groupPauses: { [groupId]: { endsAt: getTime(1), reason: '' } } }],
])('a %s member cannot vote', async (_name, overrides) => {
  await assertFails(castVote(await createParticipant(overrides), await seedPoll(groupId)));
});

test('a poll from before a member’s history start is neither voted in nor listed', async () => {
  const path = await seedPoll(groupId);
  const newParticipant = await createParticipant({ chatHistoryStarts: { [groupId]: getTime(-1) } });
  await assertFails(castVote(newParticipant, path));
  await assertFails(getDocs(queryVotes(newParticipant, path)));
});

test('a moved account replaces its earlier vote without reading it', async () => {
  const path = await seedPoll(null, { isAnonymous: true, closesAt: getTime(1) });
  const member = await createParticipant({ movedAt: getTime(-1) });
  await seedVote(member, path);
  await assertFails(getDoc(getVote(member, path)));
  await assertSucceeds(castVote(member, path));
  await assertSucceeds(getDoc(getVote(member, path)));
});

test.each(LOCATIONS)(
  'a block by its author excludes nobody from a poll in a %s',
  async (_name, channelId) => {
    const member = await createParticipant();
    await seedDocuments({ [`blocks/${author.id}_${member.id}`]: {} });
    await assertSucceeds(castVote(member, await seedPoll(channelId)));
  },
);
