import {
  collections,
  createMentionToken,
  EVERYONE_MENTION_ID,
  MUTED_FOREVER,
} from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { waitForTriggers } from '../../../dev/emulators/waitForTriggers';
import { adminFirestore, createTestMember } from '../../support/admin';
import { createTestChat, storeMessage, writeChatPrefs } from '../../support/chats';
import { registerTestDevice } from '../../support/deviceTokens';
import {
  createNotifiedGroup,
  readPushBodies,
  runDuringOutage,
  runRetryJob,
} from './notificationHelpers';

const MENTIONS_ONLY = { settings: { notificationPreferences: { groupMessages: false } } };
const MENTION_BODY = expect.stringMatching(/^Ben Sample mentioned you: @/);

test('a mention reaches a participant once, with names, and no one outside the group', async () => {
  const { member, token, sendMessage } = await createNotifiedGroup();
  const nonMember = await createTestMember({ displayName: 'Tom Tester' });
  const nonMemberToken = await registerTestDevice(nonMember);

  await sendMessage([member.id, nonMember.id, randomUUID()].map(createMentionToken).join(' '));

  expect(await readPushBodies(token)).toEqual([
    `Ben Sample mentioned you: @${member.displayName} @Tom Tester @Former member`,
  ]);
  expect(await readPushBodies(nonMemberToken)).toEqual([]);
});

test('a mention in a multi-person chat reaches only a participant', async () => {
  const [sender, member, third, nonParticipant] = await Promise.all([
    createTestMember({ displayName: 'Ben Sample' }),
    createTestMember(),
    createTestMember(),
    createTestMember(),
  ]);
  const channelId = await createTestChat([sender, member, third]);
  const [token, otherToken] = [
    await registerTestDevice(member),
    await registerTestDevice(nonParticipant),
  ];

  const text = createMentionToken(member.id) + createMentionToken(nonParticipant.id);
  await storeMessage({ channelId, senderId: sender.id, text });

  expect(await readPushBodies(token)).toContainEqual(MENTION_BODY);
  expect(await readPushBodies(otherToken)).toEqual([]);
});

test('a mention ignores the switch for group messages, unless it is forwarded', async () => {
  const { actor, member, group, token, sendMessage } = await createNotifiedGroup(MENTIONS_ONLY);
  const text = createMentionToken(member.id);
  await sendMessage(text);
  await storeMessage({ channelId: group.id, senderId: actor.id, text, isForwarded: true });
  expect(await readPushBodies(token)).toEqual([MENTION_BODY]);
});

test.each([
  { groupMessages: true, expectedBodies: [MENTION_BODY] },
  { groupMessages: false, expectedBodies: [] },
])(
  'with mentions off, a mention follows the switch groupMessages=$groupMessages',
  async ({ groupMessages, expectedBodies }) => {
    const { member, token, sendMessage } = await createNotifiedGroup({
      settings: { notificationPreferences: { mentions: false, groupMessages } },
    });
    await sendMessage(createMentionToken(member.id));
    expect(await readPushBodies(token)).toEqual(expectedBodies);
  },
);

test('mentioning everyone pushes once to each member, unless the rules did not check it', async () => {
  const { actor, member, group, token } = await createNotifiedGroup(MENTIONS_ONLY);
  const text = createMentionToken(EVERYONE_MENTION_ID);
  const message = { channelId: group.id, senderId: actor.id, text };
  const mentionIds = [EVERYONE_MENTION_ID];

  await storeMessage(message);
  await storeMessage({ ...message, mentionIds });
  expect(await readPushBodies(token)).toEqual(['Ben Sample: @everyone']);

  await storeMessage({ ...message, mentionIds, text: text + createMentionToken(member.id) });
  expect(await readPushBodies(token)).toEqual(['Ben Sample: @everyone', MENTION_BODY]);
});

test('a failed mention is retried although its sender has written again', async () => {
  const { member, token, sendMessage } = await createNotifiedGroup(MENTIONS_ONLY);
  await runDuringOutage(token, () => sendMessage(createMentionToken(member.id)));
  await sendMessage('And another thing');
  await runRetryJob();
  expect(await readPushBodies(token)).toEqual([MENTION_BODY]);
});

test.each(['mute', 'block'])('a %s stops the push of a mention', async (obstacle) => {
  const { member, group, token, sendMessage, blockActor } = await createNotifiedGroup();
  await (obstacle === 'block'
    ? blockActor()
    : writeChatPrefs([{ memberId: member.id, channelId: group.id, mutedUntil: MUTED_FOREVER }]));
  await sendMessage(createMentionToken(member.id));
  expect(await readPushBodies(token)).toEqual([]);
});

test('a mention in a post, also of everyone, passes the level "mentions" and shows the name', async () => {
  const { member, group, token, publishPost } = await createNotifiedGroup();
  await adminFirestore
    .doc(collections.memberSettings.getDocumentPath(member.id))
    .set({ groupNotificationLevels: { [group.id]: 'mentions' } });
  await waitForTriggers();
  await publishPost();
  for (const id of [member.id, EVERYONE_MENTION_ID])
    await publishPost({ text: createMentionToken(id), mentionIds: [id] });
  expect((await readPushBodies(token)).sort()).toEqual(
    [`@${member.displayName}`, '@everyone'].sort(),
  );
});
