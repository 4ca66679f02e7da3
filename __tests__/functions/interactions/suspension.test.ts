import { createMentionToken } from '@clubroom/domain';
import { expectErrorCode } from '../../support/expectErrorCode';
import { createInteractionScenario, type InteractionScenario } from './createInteractionScenario';

describe.each<[string, (scenario: InteractionScenario) => Promise<unknown>]>([
  [
    'Suspended',
    ({ admin, subject, call }) => call(admin, 'suspendMembers', { memberIds: [subject.id] }),
  ],
  [
    'Lapsed',
    ({ admin, subject, call }) =>
      call(admin, 'endMemberships', { entryIds: [subject.id], endReason: 'lapsed' }),
  ],
])('a member with the roster status %s', (rosterStatus, endAccess) => {
  let scenario: InteractionScenario;
  let pushedNames: string[];
  let requestNoticeLink: () => Promise<number>;

  beforeAll(async () => {
    scenario = await createInteractionScenario();
    requestNoticeLink = await scenario.createNoticeLink();
    await scenario.storeMessage(scenario.subject, scenario.channelId);
    pushedNames = await scenario.listPushedNames(() =>
      scenario.runOperation(() => endAccess(scenario)),
    );
  });

  test('keeps their vote', async () => {
    expect((await scenario.readData(scenario.pollPath))?.pollTally.voteCounts).toEqual([1, 1, 0]);
  });

  test('loses their seat to the waitlist', async () => {
    expect(await scenario.exportRsvps(scenario.eventId)).toEqual(['Peer: Going']);
    expect(pushedNames).toEqual(['Peer']);
  });

  test('causes no digest, gets no notice and cannot open an earlier one', async () => {
    expect(await scenario.listMailedNames()).toEqual([]);
    await scenario.publishNotice();
    expect(await scenario.listMailedNames()).toEqual(['Admin', 'Peer']);
    expect(await requestNoticeLink()).toBe(410);
  });

  test('gets no push from a multi-person chat, whose next participant can remove them', async () => {
    const { admin, subject, peer, channelId, call, listPushedNames, storeMessage } = scenario;
    const text = createMentionToken(subject.id);
    expect(await listPushedNames(() => storeMessage(admin, channelId, text))).toEqual(['Peer']);
    await call(peer, 'removeChatParticipant', { channelId, memberId: subject.id });
    expect((await scenario.readData(`channels/${channelId}`))?.memberIds).toHaveLength(2);
  });

  test('is marked in the roster export, and exports nothing', async () => {
    const { admin, subject, call } = scenario;
    expect((await call(admin, 'exportRoster', {})).text).toContain(rosterStatus);
    const input = { collectionName: 'pollVotes', cursor: null } as const;
    await expectErrorCode(call(subject, 'exportOwnData', input), 'permission_denied');
  });
});
