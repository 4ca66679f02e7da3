import { expectErrorCode } from '../../support/expectErrorCode';
import { createInteractionScenario, type InteractionScenario } from './createInteractionScenario';

let scenario: InteractionScenario;
let retriedNames: string[];

beforeAll(async () => {
  scenario = await createInteractionScenario();
  const { context, admin, subject, peer, channelId, call } = scenario;
  const outage = { failedTokens: [subject.id, peer.id], invalidTokens: [] };
  jest.spyOn(jest.requireActual('firebase-functions/logger'), 'error').mockImplementation();
  await context.pushSender.send.withImplementation(
    () => Promise.resolve(outage),
    () => scenario.storeMessage(admin, channelId),
  );
  retriedNames = await scenario.listPushedNames(() =>
    scenario.runOperation(() =>
      call(admin, 'revokeMemberSessions', { memberId: subject.id, shouldRemovePasskeys: true }),
    ),
  );
});

test('the member keeps their vote, their seat and their multi-person chat', async () => {
  const { subject, channelId, eventId, pollPath, readData } = scenario;
  expect((await readData(pollPath))?.pollTally.voteCounts).toEqual([1, 1, 0]);
  expect(await scenario.exportRsvps(eventId)).toEqual(['Subject: Going', 'Peer: Waiting list']);
  expect((await readData(`channels/${channelId}`))?.memberIds).toContain(subject.id);
});

test('the device gets neither a retried nor a new push', async () => {
  const { admin, group, listPushedNames, storeMessage } = scenario;
  expect(retriedNames).toEqual(['Peer']);
  expect(await listPushedNames(() => storeMessage(admin, group.id))).toEqual(['Peer']);
});

test('unread messages are still mailed, and news is mailed in place of its push', async () => {
  expect(await scenario.listMailedNames()).toEqual(['Subject', 'Peer']);
  await scenario.publishPost({ groupId: null });
  expect(await scenario.listMailedNames()).toEqual(['Subject']);
});

test('the revoked session gets no export, file link or calendar subscription', async () => {
  const { subject, pollPath, call } = scenario;
  for (const [name, input] of [
    ['exportOwnData', { collectionName: 'messages', cursor: null }],
    ['createDownloadUrls', { documentPaths: [pollPath] }],
    ['createCalendarSubscription', {}],
  ] as const)
    await expectErrorCode(call(subject, name, input), 'unauthenticated');
});
