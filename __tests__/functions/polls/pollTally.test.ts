import { HOUR_MS } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { deleteDependents } from '../../../functions/src/collections/deleteDocuments';
import { postType } from '../../../functions/src/content/contentTypes';
import { handleContentWrite } from '../../../functions/src/content/handleContentWrite';
import { createRemovalFields } from '../../../functions/src/content/removeContent';
import { exportOwnData } from '../../../functions/src/dataExport/exportOwnData';
import { deleteGroupContent } from '../../../functions/src/groups/deleteGroupContent';
import {
  handleVoteWrite,
  publishPollResult,
  VOTE_COMMIT_MARGIN_MS,
} from '../../../functions/src/polls/pollTally';
import { buildAccount } from '../../builders/account';
import { buildMessage } from '../../builders/message';
import { buildPoll, getVotePath } from '../../builders/poll';
import { buildPost } from '../../builders/post';
import { recordChange } from '../../support/recordChange';
import { triggerlessContext as context } from '../../support/triggerlessContext';

const { firestore } = context;

async function createPoll(kind: 'post' | 'message', settings: object = {}) {
  const [id, groupId, poll] = [randomUUID(), randomUUID(), buildPoll(settings)];
  const documentPath = kind === 'post' ? `posts/${id}` : `channels/${groupId}/messages/${id}`;
  const reference = firestore.doc(documentPath);
  await firestore.doc(`channels/${groupId}`).set({ groupId });
  await (kind === 'post'
    ? storeFeedContent([buildPost({ id, groupId, poll, text: 'Which day?' })], firestore)
    : writeMessages([buildMessage({ id, channelId: groupId, poll })], firestore));

  /** Stores a vote, or deletes it for no `optionIndexes`, and runs its trigger. */
  async function castVote(memberId: string, optionIndexes: number[]) {
    const change = await recordChange(firestore.doc(getVotePath(memberId, documentPath)), (vote) =>
      optionIndexes.length > 0
        ? vote.set({ documentPath, memberId, optionIndexes })
        : vote.delete(),
    );
    await handleVoteWrite(context, change);
    return change;
  }

  const queryByPath = (collectionId: string) =>
    firestore.collection(collectionId).where('documentPath', '==', documentPath).get();
  return {
    groupId,
    reference,
    castVote,
    queryByPath,
    readTally: async () => (await reference.get()).get('pollTally'),
    publishResult: (groupIds: string[] = [groupId]) =>
      publishPollResult(context, {
        caller: buildAccount({ groupIds }),
        input: { documentPath },
        ipAddress: '',
      }),
  };
}

test('300 simultaneous votes, some changed or withdrawn, give exact counts', async () => {
  const { castVote, readTally } = await createPoll('post', { options: ['Yes', 'No'] });
  await Promise.all(
    range(300).map(async (index) => {
      await castVote(`m${index}`, [index % 2]);
      if (index < 20) await castVote(`m${index}`, index % 2 === 0 ? [] : [0]);
    }),
  );
  expect(await readTally()).toMatchObject({ voteCounts: [150, 140], voterCount: 290 });
}, 120_000);

test('a voter with several options counts once, also if an old event is repeated', async () => {
  const { castVote, readTally } = await createPoll('message', { isMultipleChoice: true });
  const oldChange = await castVote('ada', [1]);
  await castVote('ada', [0, 2]);
  await castVote('ben', [2]);
  await handleVoteWrite(context, oldChange);
  expect(await readTally()).toEqual({
    voteCounts: [1, 0, 2],
    voterCount: 2,
    sampleVoterIds: ['ada', 'ben'],
  });
});

test('an anonymous poll stores nothing before it closes, and then one final tally', async () => {
  const settings = { isAnonymous: true, closesAt: new Date(Date.now() + HOUR_MS) };
  const { reference, castVote, readTally, publishResult } = await createPoll('post', settings);
  const { updateTime } = await reference.get();
  await Promise.all([castVote('ada', [0]), castVote('ben', [2])]);
  await publishResult();
  expect((await reference.get()).updateTime).toEqual(updateTime);

  await reference.update({ 'poll.closesAt': new Date(Date.now() - HOUR_MS) });
  await expect(publishResult([])).rejects.toMatchObject({ code: 'not_found' });
  await Promise.all([publishResult(), publishResult()]);
  await castVote('ada', []);
  await publishResult();
  expect(await readTally()).toEqual({ voteCounts: [1, 0, 1], voterCount: 2, sampleVoterIds: [] });
});

test('the final tally is not counted while a vote can still commit', async () => {
  const { reference, publishResult } = await createPoll('post', { isAnonymous: true });
  const closesAt = Date.now();
  await reference.update({ 'poll.closesAt': new Date(closesAt) });
  await publishResult();
  const countedAt = (await reference.get()).get('aggregatedAt.pollTally')?.toMillis() ?? Infinity;
  expect(countedAt).toBeGreaterThanOrEqual(closesAt + VOTE_COMMIT_MARGIN_MS);
});

test('removing a post removes its poll and votes, and its revision keeps the options', async () => {
  const { reference, castVote, queryByPath } = await createPoll('post', { options: ['A', 'B'] });
  const vote = await castVote('ada', [0]);
  const removal = await recordChange(reference, (post) => post.update(createRemovalFields()));
  await handleContentWrite(context, postType, removal);
  await handleVoteWrite(context, vote);

  const post = await reference.get();
  expect([post.get('poll'), post.get('pollTally')]).toEqual([undefined, undefined]);
  expect((await queryByPath('pollVotes')).size).toBe(0);
  expect((await queryByPath('revisions')).docs[0].get('text')).toBe('Which day?\n• A\n• B');
});

test('the data export names the chosen options, but not to an account that was moved since', async () => {
  const { groupId, castVote } = await createPoll('post');
  const account = buildAccount({ groupIds: [groupId] });
  await castVote(account.id, [1]);
  const exportVotes = (movedAt: number | null) =>
    exportOwnData(context, {
      caller: { ...account, movedAt },
      input: { collectionName: 'pollVotes', cursor: null },
      ipAddress: '',
    });
  expect((await exportVotes(null)).records).toMatchObject([
    { question: 'Which day?', options: ['Thursday'] },
  ]);
  expect((await exportVotes(Date.now() + HOUR_MS)).records).toEqual([]);
});

test('deleting a message with the id of a post leaves the votes of that post', async () => {
  const { reference, castVote, queryByPath } = await createPoll('post');
  await castVote('ada', [0]);
  await deleteDependents(
    context,
    firestore.doc(`channels/${randomUUID()}/messages/${reference.id}`),
  );
  expect((await queryByPath('pollVotes')).size).toBe(1);
});

test.each(['post', 'message'] as const)(
  'deleting a group deletes the votes on its %s',
  async (kind) => {
    const { groupId, castVote, queryByPath } = await createPoll(kind);
    await castVote('ada', [0]);
    await deleteGroupContent(context, groupId);
    expect((await queryByPath('pollVotes')).size).toBe(0);
  },
);
