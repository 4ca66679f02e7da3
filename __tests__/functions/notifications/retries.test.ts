import { collections, MUTED_FOREVER, type Message } from '@clubroom/domain';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { buildComment } from '../../builders/post';
import { adminFirestore, createTestMember } from '../../support/admin';
import { deleteMessage, storeMessage, writeChatPrefs } from '../../support/chats';
import { registerTestDevice } from '../../support/deviceTokens';
import { readPushes } from '../../support/devServer';
import { createTestEvent } from '../../support/events';
import { callAs, manageMembersAs } from '../groups/groupHelpers';
import {
  createNotifiedGroup,
  readPushBodies,
  runDuringOutage,
  runRetryJob,
} from './notificationHelpers';

type Fixture = Awaited<ReturnType<typeof createNotifiedGroup>>;

test('a cancellation during an outage is retried until it reaches each device once', async () => {
  const { actor, member, token, attendEvent } = await createNotifiedGroup();
  const reachableToken = await registerTestDevice(member);
  const event = await createTestEvent({ title: 'Picnic' });
  await attendEvent(event.id);

  await runDuringOutage(token, async () => {
    await callAs(actor, 'cancelEvent', { eventId: event.id });
    await runRetryJob();
  });
  expect(await readPushes(token)).toEqual([]);
  await runRetryJob();
  await runRetryJob();

  expect(await readPushes(token)).toMatchObject([{ title: 'Cancelled: Picnic' }]);
  expect(await readPushes(reachableToken)).toHaveLength(1);
});

test.each<[string, (fixture: Fixture, message: Message) => Promise<unknown>, string[]]>([
  [
    'an edit sends the new text',
    (_, message) => storeMessage({ ...message, text: 'Edited', editedAt: Date.now() }),
    ['Ben Sample: Edited'],
  ],
  ['a deletion sends nothing', (_, message) => deleteMessage(message), []],
  [
    "the sender's next message sends nothing more",
    ({ sendMessage }) => sendMessage('Next'),
    ['Ben Sample: Next'],
  ],
  [
    'the group was hidden sends a generic text',
    ({ group }) =>
      adminFirestore
        .doc(collections.groups.getDocumentPath(group.id))
        .update({ visibility: 'hidden' }),
    ['New message'],
  ],
  [
    'a removal from the group sends nothing',
    ({ actor, group, member }) => manageMembersAs(actor, group, 'remove', member),
    [],
  ],
  [
    'rejoining without the chat history sends nothing',
    async ({ group, member }) => {
      await adminFirestore
        .doc(collections.groups.getDocumentPath(group.id))
        .update({ isEarlierChatHidden: true });
      await callAs(member, 'leaveGroup', { groupId: group.id });
      await callAs(member, 'joinGroup', { groupId: group.id });
    },
    [],
  ],
  [
    'another member signed in on the device sends nothing',
    async ({ token }) =>
      callAs(await createTestMember(), 'registerDeviceToken', { token, platform: 'ios' }),
    [],
  ],
  ['a block sends nothing', ({ blockActor }) => blockActor(), []],
  [
    'a mute sends nothing',
    ({ member, group }) =>
      writeChatPrefs([{ memberId: member.id, channelId: group.id, mutedUntil: MUTED_FOREVER }]),
    [],
  ],
  [
    'the message was read sends nothing',
    ({ member, group }, { id, createdAt }) =>
      writeChatPrefs([
        { memberId: member.id, channelId: group.id, lastReadCursor: { createdAt, messageId: id } },
      ]),
    [],
  ],
])("a message's retry after %s", async (_, applyChange, expectedBodies) => {
  const fixture = await createNotifiedGroup();
  const message = await runDuringOutage(fixture.token, fixture.sendMessage);

  await applyChange(fixture, message);
  await runRetryJob();

  expect(await readPushBodies(fixture.token)).toEqual(expectedBodies);
});

test('the messages of an outage are retried as the latest undeleted one', async () => {
  const { token, sendMessage } = await createNotifiedGroup();

  const lastMessage = await runDuringOutage(token, async () => {
    await sendMessage('First');
    await sendMessage('Second');
    return sendMessage('Third');
  });
  await deleteMessage(lastMessage);
  await runRetryJob();

  expect(await readPushBodies(token)).toEqual(['Ben Sample: Second']);
});

test("a comment's retry after the deletion of its post sends nothing", async () => {
  const { actor, member, token, publishPost } = await createNotifiedGroup();
  const [post, deletedPost] = [
    await publishPost({ authorId: member.id }),
    await publishPost({ authorId: member.id }),
  ];
  const comments = [post, deletedPost].map(({ id }) =>
    buildComment({ postId: id, authorId: actor.id }),
  );
  await runDuringOutage(token, () => storeFeedContent(comments));

  await storeFeedContent([{ ...deletedPost, text: '', deletedAt: Date.now() }]);
  await runRetryJob();

  expect(await readPushes(token)).toMatchObject([{ target: { id: post.id } }]);
});

test("a promotion's retry after a demotion sends nothing", async () => {
  const { actor, member, group, token } = await createNotifiedGroup();
  await runDuringOutage(token, () => manageMembersAs(actor, group, 'promote', member));

  await manageMembersAs(actor, group, 'demote', member);
  await runRetryJob();

  expect(await readPushBodies(token)).toEqual([]);
});
