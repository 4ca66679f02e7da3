import { createMentionToken, DEFAULT_RSVP_SETTINGS, HOUR_MS } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { sendEventReminders } from '../../../functions/src/rsvps/sendEventReminders';
import { buildEventFields } from '../../builders/event';
import { buildPoll } from '../../builders/poll';
import { expectErrorCode } from '../../support/expectErrorCode';
import { createInteractionScenario, type InteractionScenario } from './createInteractionScenario';

let scenario: InteractionScenario;
let anonymousPollPath: string;
let groupMessage: { channelId: string; messageId: string };

beforeAll(async () => {
  scenario = await createInteractionScenario();
  const { admin, subject, group, call } = scenario;
  const poll = buildPoll({ isAnonymous: true, closesAt: Date.now() - HOUR_MS });
  anonymousPollPath = await scenario.publishPost({ poll }, [subject]);
  groupMessage = await scenario.storeMessage(admin, group.id, createMentionToken(subject.id));
  await scenario.createFullEvent({
    startsAt: Date.parse('2077-06-10T12:00Z'),
    rsvpSettings: { ...DEFAULT_RSVP_SETTINGS, capacity: 1, deadlineHours: 7 * 24 },
  });
  await call(admin, 'setGroupArchived', { groupId: group.id, isArchived: true });
});

test('a closed anonymous poll still gets its result', async () => {
  await scenario.call(scenario.peer, 'publishPollResult', { documentPath: anonymousPollPath });
  expect((await scenario.readData(anonymousPollPath))?.pollTally).toMatchObject({ voterCount: 1 });
});

test.each([
  ['saveEvent', { fields: buildEventFields() }],
  ['sendEventMessage', { idempotencyKey: randomUUID(), text: 'Text' }],
  ['setEventPublicPreview', { isPublicPreviewEnabled: true }],
] as const)('%s is refused', async (name, input) => {
  const { admin, eventId, call } = scenario;
  await expectErrorCode(call(admin, name, { eventId, ...input }), 'group_archived');
});

test('a seated member is reminded, but nobody is asked for an RSVP', async () => {
  const listRemindedNames = (time: string) =>
    scenario.listPushedNames(() => sendEventReminders(scenario.context, Date.parse(time)));
  expect(await listRemindedNames('2077-06-02T13:00Z')).toEqual([]);
  expect(await listRemindedNames('2077-06-09T13:00Z')).toEqual(['Subject']);
});

test('an event can be cancelled, which notifies its attendees', async () => {
  const { admin, eventId, call, listPushedNames } = scenario;
  const names = await listPushedNames(() => call(admin, 'cancelEvent', { eventId }));
  expect(names).toEqual(['Subject', 'Peer']);
});

test('an unread mention, which stays readable, is mailed', async () => {
  expect(await scenario.listMailedNames()).toContain('Subject');
});

test('its chat takes no pin, unlike the multi-person chat of its members', async () => {
  const { admin, subject, channelId, call } = scenario;
  const pinMessage = (message: typeof groupMessage) =>
    call(admin, 'setMessagePinned', { ...message, isPinned: true });
  await expectErrorCode(pinMessage(groupMessage), 'group_archived');
  await pinMessage(await scenario.storeMessage(subject, channelId));
});

test('its RSVPs and votes can be exported', async () => {
  const { subject, eventId } = scenario;
  expect(await scenario.exportRsvps(eventId)).toEqual(['Subject: Going', 'Peer: Waiting list']);
  expect(await scenario.exportOwnData(subject)).toMatch(/Tuesday.*Annual meeting/);
});
