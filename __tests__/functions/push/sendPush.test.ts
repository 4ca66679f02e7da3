import {
  collections,
  MUTED_FOREVER,
  type GroupVisibility,
  type MemberSettingsChanges,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { sendMessagePush } from '../../../functions/src/chats/sendMessagePush';
import type { FunctionsContext } from '../../../functions/src/core/FunctionsContext';
import type { PushRequest } from '../../../functions/src/push/PushRequest';
import { sendPush } from '../../../functions/src/push/sendPush';
import type { PushNotification } from '../../../functions/src/services/PushSender';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  functionsContext,
} from '../../support/admin';
import { storeMessage, writeChatPrefs } from '../../support/chats';
import { registerTestDevice } from '../../support/deviceTokens';

async function capturePushes(operation: (context: FunctionsContext) => Promise<void>) {
  const notifications: PushNotification[] = [];
  await operation({
    ...functionsContext,
    pushSender: { send: async (batch) => void notifications.push(...batch) },
  });
  return notifications;
}

function captureNewsPushes(overrides: Partial<PushRequest>) {
  return capturePushes((context) =>
    sendPush(context, {
      audience: 'everyone',
      kind: 'news',
      actorId: null,
      groupId: null,
      target: { type: 'post', id: randomUUID() },
      collapseId: randomUUID(),
      createText: () => ({ title: 'News', body: 'The hall reopens' }),
      ...overrides,
    }),
  );
}

async function createGroupChat({
  visibility,
  settings,
}: { visibility?: GroupVisibility; settings?: MemberSettingsChanges } = {}) {
  const [sender, member] = await Promise.all([
    createTestMember({ displayName: 'Ben Sample' }),
    createTestMember(),
  ]);
  const group = await createTestGroup({
    name: 'Trail Runners',
    visibility: visibility ?? 'public',
    admins: [sender],
    members: [member],
  });
  if (settings) await adminFirestore.doc(`memberSettings/${member.id}`).set(settings);
  const [token] = await Promise.all([registerTestDevice(member), registerTestDevice(sender)]);

  async function captureMessagePushes() {
    const message = await storeMessage({
      channelId: group.id,
      senderId: sender.id,
      text: 'Route is up',
    });
    return capturePushes((context) => sendMessagePush(context, message));
  }

  return { sender, member, group, token, captureMessagePushes };
}

test("a group message reaches each device of the group's other members", async () => {
  const { member, token, captureMessagePushes } = await createGroupChat();
  const androidToken = await registerTestDevice(member, 'android');
  await registerTestDevice(await createTestMember());

  const text = { title: 'Trail Runners', body: 'Ben Sample: Route is up' };
  expect(await captureMessagePushes()).toMatchObject([
    { ...text, platform: 'ios', tokens: [token] },
    { ...text, platform: 'android', tokens: [androidToken] },
  ]);
});

test("a hidden group's push shows no group name, sender or text", async () => {
  const { token, captureMessagePushes } = await createGroupChat({ visibility: 'hidden' });

  const notifications = await captureMessagePushes();

  expect(notifications).toMatchObject([{ tokens: [token], body: 'New message' }]);
  expect(JSON.stringify(notifications)).not.toMatch(/Trail Runners|Ben Sample|Route is up/);
});

test("muting a group's chat stops its messages but not its posts", async () => {
  const { member, group, token, sender, captureMessagePushes } = await createGroupChat();
  await writeChatPrefs([{ memberId: member.id, channelId: group.id, mutedUntil: MUTED_FOREVER }]);

  expect(await captureMessagePushes()).toEqual([]);
  expect(
    await captureNewsPushes({ kind: 'posts', audience: { groupId: group.id }, actorId: sender.id }),
  ).toMatchObject([{ tokens: [token] }]);
});

test('a block stops every push that the blocked member causes', async () => {
  const { sender, member, captureMessagePushes } = await createGroupChat();
  await adminFirestore
    .doc(collections.blocks.getDocumentPath(member.id, sender.id))
    .set({ memberId: member.id, blockedMemberId: sender.id });

  expect(await captureMessagePushes()).toEqual([]);
  expect(
    await captureNewsPushes({ audience: { memberIds: [member.id] }, actorId: sender.id }),
  ).toEqual([]);
});

test('a switch stops only its own kind', async () => {
  const { token, captureMessagePushes } = await createGroupChat({
    settings: { notificationPreferences: { groupMessages: false } },
  });

  expect(await captureMessagePushes()).toEqual([]);
  expect((await captureNewsPushes({})).flatMap(({ tokens }) => tokens)).toContain(token);
});

test('with previews off a message shows no text, and news still does', async () => {
  const { member, captureMessagePushes } = await createGroupChat({
    settings: { isMessagePreviewEnabled: false },
  });

  expect(await captureMessagePushes()).toMatchObject([
    { title: 'Trail Runners', body: 'New message' },
  ]);
  expect(await captureNewsPushes({ audience: { memberIds: [member.id] } })).toMatchObject([
    { body: 'The hall reopens' },
  ]);
});

test('a long audience gets one push per device, within the payload limit', async () => {
  const member = await createTestMember();
  const token = await registerTestDevice(member);
  const longText = '😀'.repeat(2000);

  const notifications = await captureNewsPushes({
    audience: { memberIds: [member.id, ...range(70).map(() => randomUUID()), member.id] },
    createText: () => ({ title: longText, body: longText }),
  });

  expect(notifications).toMatchObject([{ tokens: [token] }]);
  expect(Buffer.byteLength(JSON.stringify(notifications))).toBeLessThan(2048);
});
