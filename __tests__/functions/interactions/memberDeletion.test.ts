import { DAY_MS } from '@clubroom/domain';
import { buildPoll, getVotePath } from '../../builders/poll';
import { createInteractionScenario, type InteractionScenario } from './createInteractionScenario';

let scenario: InteractionScenario;
let ownPollPath: string, endedEventId: string, pushedNames: string[];
let requestNoticeLink: () => Promise<number>;

beforeAll(async () => {
  scenario = await createInteractionScenario();
  const { admin, subject, peer, channelId, call } = scenario;
  ownPollPath = await scenario.publishPost({ authorId: subject.id, poll: buildPoll() }, [peer]);
  endedEventId = await scenario.createFullEvent({ startsAt: Date.now() - DAY_MS });
  const message = await scenario.storeMessage(subject, channelId);
  await call(peer, 'setMessagePinned', { ...message, isPinned: true });
  requestNoticeLink = await scenario.createNoticeLink();
  await scenario.publishNotice();
  await scenario.runOperation(() =>
    call(subject, 'requestDeletion', { shouldDeleteContent: true }),
  );

  pushedNames = await scenario.listPushedNames(() =>
    scenario.runOperation(() => call(admin, 'completeDeletion', { memberId: subject.id })),
  );
});

test('their vote leaves the tally, and their own poll is deleted with its votes', async () => {
  const { peer, pollPath, readData } = scenario;
  expect((await readData(pollPath))?.pollTally).toEqual({
    voteCounts: [0, 1, 0],
    voterCount: 1,
    sampleVoterIds: [peer.id],
  });
  expect(await readData(ownPollPath)).not.toHaveProperty('poll');
  expect(await readData(getVotePath(peer.id, ownPollPath))).toBeUndefined();
});

test('their seat passes to the waitlist, with a notification', async () => {
  expect(await scenario.exportRsvps(scenario.eventId)).toEqual(['Peer: Going']);
  expect(pushedNames).toEqual(['Peer']);
});

test('nobody gains their seat at an ended event', async () => {
  expect(await scenario.exportRsvps(endedEventId)).toEqual(['Peer: Waiting list']);
});

test('a multi-person chat loses them, with the pin and the preview of their message', async () => {
  const { admin, peer, channelId, readData } = scenario;
  expect(await readData(`channels/${channelId}`)).toMatchObject({
    memberIds: [peer.id, admin.id],
    pins: [],
    lastMessage: null,
  });
});

test('their queued mail is skipped, and their mail link is invalid', async () => {
  const mails = await scenario.drainQueue();
  expect(mails).toHaveLength(3);
  expect(mails.filter(({ to }) => to === scenario.subject.email)).toMatchObject([
    { subject: 'Your Clubroom data has been deleted' },
  ]);
  expect(await requestNoticeLink()).toBe(410);
});

test('neither the roster export nor the data export of another member identifies them', async () => {
  const { admin, subject, peer, call } = scenario;
  const { text } = await call(admin, 'exportRoster', {});
  expect([peer, subject].map(({ email }) => text.includes(email))).toEqual([true, false]);
  expect(await scenario.exportOwnData(peer)).not.toContain(subject.id);
});
