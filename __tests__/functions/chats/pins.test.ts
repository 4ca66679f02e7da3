import { collections, MAX_PIN_COUNT, type Message } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { adminFirestore, createTestGroup, createTestMember } from '../../support/admin';
import {
  createDirectChat,
  createTestChat,
  deleteMessage,
  readChannel,
  storeMessage,
} from '../../support/chats';
import { expectErrorCode } from '../../support/expectErrorCode';
import { waitUntil } from '../../support/waitUntil';
import { callAs, readAuditLog } from '../groups/groupHelpers';

function setPinned(caller: { id: string }, { id, channelId }: Message, isPinned = true) {
  return callAs(caller, 'setMessagePinned', { channelId, messageId: id, isPinned });
}

async function readPinnedIds(channelId: string) {
  return (await readChannel(channelId))?.pins?.map(({ messageId }) => messageId);
}

async function createChat() {
  const member = await createTestMember();
  return { member, ...(await createDirectChat(member)) };
}

test('any participant pins and unpins, and a pin beyond the limit replaces the oldest', async () => {
  const { member, sender, channelId, sendMessage } = await createChat();
  const messages = await Promise.all(range(MAX_PIN_COUNT + 1).map(() => sendMessage('Note')));
  for (const message of messages) await setPinned(member, message);
  const expectedIds = messages
    .slice(1)
    .map(({ id }) => id)
    .reverse();
  await setPinned(sender, messages.at(-1)!);
  expect(await readPinnedIds(channelId)).toEqual(expectedIds);

  const unpinnedAt = Date.now();
  await setPinned(sender, messages.at(-1)!, false);
  expect((await readChannel(channelId))?.updatedAt).toBeGreaterThanOrEqual(unpinnedAt);
  expect(await readPinnedIds(channelId)).toEqual(expectedIds.slice(1));
});

test('deleting a message removes its pin permanently', async () => {
  const { member, channelId, sendMessage } = await createChat();
  const message = await sendMessage('Note');
  await setPinned(member, message);
  await deleteMessage(message);

  await waitUntil(async () => expect(await readPinnedIds(channelId)).toEqual([]));
  await expectErrorCode(setPinned(member, message), 'not_found');
});

test('denies a non-participant and a blocked member', async () => {
  const { member, sender, sendMessage } = await createChat();
  const message = await sendMessage('Note');
  await adminFirestore.doc(collections.blocks.getDocumentPath(member.id, sender.id)).set({});
  for (const caller of [sender, await createTestMember()])
    await expectErrorCode(setPinned(caller, message), 'permission_denied');
});

test("only a group's admins pin in its chat, and each change is logged once", async () => {
  const [admin, member] = await Promise.all([createTestMember(), createTestMember()]);
  const group = await createTestGroup({ admins: [admin], members: [member] });
  const message = await storeMessage({ channelId: group.id, senderId: member.id });

  await setPinned(admin, message);
  for (const isPinned of [true, false])
    await expectErrorCode(setPinned(member, message, isPinned), 'permission_denied');
  expect(await readPinnedIds(group.id)).toEqual([message.id]);

  for (const isPinned of [true, false]) await setPinned(admin, message, isPinned);
  expect(await readAuditLog(group)).toEqual([
    [admin.id, 'message_pinned', member.id],
    [admin.id, 'message_unpinned', member.id],
  ]);
});

test("a message before the caller's history start cannot be pinned", async () => {
  const members = await Promise.all([createTestMember(), createTestMember(), createTestMember()]);
  const fields = { channelId: await createTestChat(members), senderId: members[0].id };

  await expectErrorCode(
    setPinned(members[1], await storeMessage({ ...fields, createdAt: -1000 })),
    'not_found',
  );
  const message = await storeMessage(fields);
  await setPinned(members[1], message);
  expect(await readPinnedIds(fields.channelId)).toEqual([message.id]);
});

test("a late joiner's pin replaces only a pin within their history", async () => {
  const [admin, lateJoiner] = await Promise.all([createTestMember(), createTestMember()]);
  const { id: channelId } = await createTestGroup({ admins: [admin, lateJoiner] });
  await adminFirestore
    .doc(collections.accounts.getDocumentPath(lateJoiner.id))
    .update({ chatHistoryStarts: { [channelId]: new Date(1) } });
  const messageIds: string[] = [];
  for (const createdAt of range(MAX_PIN_COUNT + 2)) {
    const message = await storeMessage({ channelId, senderId: admin.id, createdAt });
    await setPinned(createdAt === 0 ? admin : lateJoiner, message);
    messageIds.push(message.id);
  }
  expect(await readPinnedIds(channelId)).toEqual(messageIds.toSpliced(1, 1).reverse());
});
