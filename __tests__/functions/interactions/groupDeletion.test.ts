import { createMentionToken } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { deleteGroupContent } from '../../../functions/src/groups/deleteGroupContent';
import { createInvitation } from '../groups/groupHelpers';
import { createInteractionScenario, type InteractionScenario } from './createInteractionScenario';

let scenario: InteractionScenario;
let pushedNames: string[];

beforeAll(async () => {
  scenario = await createInteractionScenario();
  const { context, admin, subject, peer, group, eventId, call } = scenario;
  const groupId = group.id;
  await createInvitation(admin, group, {}, context);
  await scenario.storeMessage(admin, groupId, createMentionToken(subject.id));
  await call(admin, 'setCheckIn', { eventId, memberId: subject.id, isCheckedIn: true });
  await call(admin, 'sendEventMessage', { eventId, idempotencyKey: randomUUID(), text: 'Queued' });

  pushedNames = await scenario.listPushedNames(async () => {
    for (const member of [subject, peer]) await call(member, 'leaveGroup', { groupId });
    await call(admin, 'deleteGroup', { groupId, typedName: group.name });
    await scenario.runOperation(() => deleteGroupContent(context, groupId));
  });
});

test.each([
  'pollVotes',
  'events',
  'rsvps',
  'allocations',
  'checkIns',
  'eventMessages',
  'groupInvitations',
  'queuedNotifications',
])('no document of %s remains', async (collectionId) => {
  expect((await scenario.context.firestore.collection(collectionId).get()).size).toBe(0);
});

test('its queued notification is not pushed, and its unread mention is not mailed', async () => {
  expect(pushedNames).toEqual([]);
  expect(await scenario.listMailedNames()).toEqual([]);
});

test('the multi-person chat of its members continues', async () => {
  const { admin, channelId, listPushedNames, storeMessage } = scenario;
  expect(await listPushedNames(() => storeMessage(admin, channelId))).toEqual(['Subject', 'Peer']);
});

test("a former member's data export refers to none of its content", async () => {
  const { subject, group, eventId, pollPath } = scenario;
  const text = await scenario.exportOwnData(subject);
  for (const value of [group.id, group.name, eventId, pollPath]) expect(text).not.toContain(value);
});
