import { createMentionToken } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { buildEventFields } from '../../builders/event';
import { buildPoll } from '../../builders/poll';
import { createInteractionScenario, type InteractionScenario } from './createInteractionScenario';

let scenario: InteractionScenario;

beforeAll(async () => {
  scenario = await createInteractionScenario();
  const { context, admin, subject } = scenario;
  await context.firestore
    .doc(`blocks/${subject.id}_${admin.id}`)
    .set({ memberId: subject.id, blockedMemberId: admin.id });
});

test("the blocked member's poll is not pushed to the blocker", async () => {
  const { listPushedNames, publishPost } = scenario;
  expect(await listPushedNames(() => publishPost({ poll: buildPoll() }))).toEqual(['Peer']);
});

test("a blocked organizer's event change reaches the blocker, but not their message", async () => {
  const { admin, call, listPushedNames } = scenario;
  const eventId = await scenario.createFullEvent();
  const sendMessage = () =>
    call(admin, 'sendEventMessage', { eventId, idempotencyKey: randomUUID(), text: 'Text' });
  const changeEvent = () => call(admin, 'saveEvent', { eventId, fields: buildEventFields() });
  expect(await listPushedNames(sendMessage)).toEqual(['Peer']);
  expect(await listPushedNames(changeEvent)).toEqual(['Subject', 'Peer']);
});

test('their mention in a multi-person chat is neither pushed nor mailed to the blocker', async () => {
  const { admin, subject, channelId, listPushedNames, storeMessage } = scenario;
  const text = createMentionToken(subject.id);
  expect(await listPushedNames(() => storeMessage(admin, channelId, text))).toEqual(['Peer']);
  expect(await scenario.listMailedNames()).toEqual(['Peer']);
});

test('their official notice is mailed to the blocker', async () => {
  const requestNoticeLink = await scenario.createNoticeLink();
  expect(await requestNoticeLink()).toBe(200);
});

test("the blocked member's exports do not reveal the block", async () => {
  const { admin, subject, eventId, exportOwnData } = scenario;
  expect(await scenario.exportRsvps(eventId)).toEqual(['Subject: Going', 'Peer: Waiting list']);
  expect(await exportOwnData(subject)).toContain('blockedMemberId');
  expect(await exportOwnData(admin)).not.toContain('blockedMemberId');
});
