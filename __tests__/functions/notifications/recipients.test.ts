import { MUTED_FOREVER } from '@clubroom/domain';
import { WriteBatch } from 'firebase-admin/firestore';
import { waitForTriggers } from '../../../dev/emulators/waitForTriggers';
import { sendMessageNotification } from '../../../functions/src/notifications/contentNotifications';
import { createTestMember, functionsContext } from '../../support/admin';
import { writeChatPrefs } from '../../support/chats';
import { registerTestDevice } from '../../support/deviceTokens';
import { readPushes } from '../../support/devServer';
import { createTestEvent } from '../../support/events';
import { callAs } from '../groups/groupHelpers';
import { createNotifiedGroup, readPushBodies } from './notificationHelpers';

afterEach(() => jest.restoreAllMocks());

test("a group message reaches each device of the group's other members", async () => {
  const { actor, member, group, token, sendMessage } = await createNotifiedGroup();
  const androidToken = await registerTestDevice(member, 'android');
  await registerTestDevice(actor);
  await registerTestDevice(await createTestMember());

  await sendMessage();

  await waitForTriggers();
  const text = { title: group.name, body: 'Ben Sample: Route is up' };
  expect([...(await readPushes(token)), ...(await readPushes(androidToken))]).toMatchObject([
    { ...text, platform: 'ios', tokens: [token] },
    { ...text, platform: 'android', tokens: [androidToken] },
  ]);
});

test("a message's notification writes no document", async () => {
  const { token, sendMessage } = await createNotifiedGroup();
  const message = await sendMessage();
  const commit = jest.spyOn(WriteBatch.prototype, 'commit');
  const runTransaction = jest.spyOn(functionsContext.firestore, 'runTransaction');

  await sendMessageNotification(functionsContext, message);

  expect(commit).not.toHaveBeenCalled();
  expect(runTransaction.mock.calls.filter(([, options]) => !options?.readOnly)).toEqual([]);
  // The other push is from the message's own trigger.
  expect(await readPushBodies(token)).toHaveLength(2);
});

test("a hidden group's push shows no group name, sender or text", async () => {
  const { group, token, sendMessage } = await createNotifiedGroup({ visibility: 'hidden' });

  await sendMessage();

  expect(await readPushBodies(token)).toEqual(['New message']);
  expect(JSON.stringify(await readPushes(token))).not.toMatch(
    new RegExp(`${group.name}|Ben Sample|Route is up`),
  );
});

test("muting a group's chat stops its messages but not its posts", async () => {
  const { member, group, token, sendMessage, publishPost } = await createNotifiedGroup();
  await writeChatPrefs([{ memberId: member.id, channelId: group.id, mutedUntil: MUTED_FOREVER }]);

  await Promise.all([sendMessage(), publishPost()]);

  expect(await readPushBodies(token)).toEqual(['Post']);
});

test('a disabled preference stops only its own kind', async () => {
  const { token, sendMessage, publishPost } = await createNotifiedGroup({
    settings: { notificationPreferences: { groupMessages: false } },
  });

  await Promise.all([sendMessage(), publishPost()]);

  expect(await readPushBodies(token)).toEqual(['Post']);
});

test('disabled previews hide the text of a message but not of a post', async () => {
  const { token, sendMessage, publishPost } = await createNotifiedGroup({
    settings: { isMessagePreviewEnabled: false },
  });

  await Promise.all([sendMessage(), publishPost()]);

  expect((await readPushBodies(token)).sort()).toEqual(['New message', 'Post']);
});

test("a block stops an admin's messages and posts, but not their news and event changes", async () => {
  const { actor, token, sendMessage, publishPost, blockActor, attendEvent } =
    await createNotifiedGroup();
  const event = await createTestEvent();
  await Promise.all([blockActor(), attendEvent(event.id)]);

  await Promise.all([sendMessage(), publishPost()]);
  const news = await publishPost({ groupId: null });
  await waitForTriggers();
  await callAs(actor, 'cancelEvent', { eventId: event.id });

  expect((await readPushes(token)).map(({ target }) => target.id)).toEqual([news.id, event.id]);
});

test('the longest text stays within the payload limit', async () => {
  const { token, publishPost } = await createNotifiedGroup();

  await publishPost({ text: '😀'.repeat(2000) });

  expect(await readPushBodies(token)).toEqual([expect.stringContaining('😀')]);
  expect(Buffer.byteLength(JSON.stringify(await readPushes(token)))).toBeLessThan(2048);
});
