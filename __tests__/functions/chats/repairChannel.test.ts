import { createTestMember, runWithoutTriggers } from '../../support/admin';
import { createDirectChat, readChannel } from '../../support/chats';
import { createTestClient } from '../../support/client';
import { expectErrorCode } from '../../support/expectErrorCode';

async function createChat() {
  const member = await createTestMember();
  return { client: await createTestClient(member), ...(await createDirectChat(member)) };
}

test('creates the channel of a first message whose event was lost, and is idempotent', async () => {
  const { client, channelId, sendMessage } = await createChat();
  await runWithoutTriggers(() => sendMessage('Hello'));

  await client.call('repairChannel', { channelId });
  const channel = await readChannel(channelId);
  await client.call('repairChannel', { channelId });

  expect(channel).toMatchObject({ kind: 'direct', lastMessage: { text: 'Hello' } });
  expect(await readChannel(channelId)).toEqual(channel);
});

test('creates no channel for a chat without messages', async () => {
  const { client, channelId } = await createChat();
  await client.call('repairChannel', { channelId });
  expect(await readChannel(channelId)).toBeNull();
});

test('denies a member who is not a participant', async () => {
  const [{ client }, { channelId }] = await Promise.all([createChat(), createChat()]);
  await expectErrorCode(client.call('repairChannel', { channelId }), 'permission_denied');
});
