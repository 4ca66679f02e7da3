import { randomUUID } from 'node:crypto';
import {
  collections,
  getDirectChannelId,
  MAX_CHAT_CHANGES_PER_HOUR,
  MAX_CHAT_PARTICIPANT_COUNT,
  MUTED_FOREVER,
} from '@clubroom/domain';
import { deleteExpiredDocuments } from '../../../functions/src/collections/deleteDocuments';
import { consumeRateLimit } from '../../../functions/src/core/consumeRateLimit';
import { deleteMember } from '../../../functions/src/deletion/deleteMember';
import { sendMessageNotification } from '../../../functions/src/notifications/contentNotifications';
import { buildAttachment } from '../../builders/attachment';
import { buildMessage } from '../../builders/message';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  functionsContext,
  writeDocuments,
} from '../../support/admin';
import {
  createTestChat,
  readChannel,
  readChatPref,
  storeCurrentMessage,
  writeChatPrefs,
} from '../../support/chats';
import { listObjectKeys, storeObject } from '../../support/devServer';
import { expectErrorCode } from '../../support/expectErrorCode';
import { waitUntil } from '../../support/waitUntil';
import { callAs, createMembers, registerDevice, setAccountStatus } from '../groups/groupHelpers';

type Entity = { id: string };

const listIds = (...members: Entity[]) => members.map(({ id }) => id);
const readMemberIds = async (channelId: string) => (await readChannel(channelId))?.memberIds;

function addParticipants(actor: Entity, channelId: string, ...members: Entity[]) {
  return callAs(actor, 'addChatParticipants', { channelId, memberIds: listIds(...members) });
}

function removeParticipant(actor: Entity, channelId: string, { id }: Entity) {
  return callAs(actor, 'removeChatParticipant', { channelId, memberId: id });
}

function restrictNewChats({ id }: Entity) {
  return writeDocuments([[`memberSettings/${id}`, { newChatPolicy: 'sharedGroups' }]]);
}

async function readNotices(channelId: string) {
  const { docs } = await adminFirestore
    .collection(collections.messages.getPath(channelId))
    .orderBy('createdAt')
    .get();
  return docs.map((message) => [
    message.get('senderId'),
    message.get('notice.type'),
    message.get('notice.memberIds'),
  ]);
}

it('records each change once as a notice, however often it is called', async () => {
  const [ada, ben, mei, noor] = await createMembers(4);
  const input = { idempotencyKey: randomUUID(), memberIds: listIds(ben, mei), name: '  ' };
  const { channelId } = await callAs(ada, 'createChat', input);
  expect(await callAs(ada, 'createChat', input)).toEqual({ channelId, refusedMemberIds: [] });
  expect(await readChannel(channelId)).toMatchObject({ kind: 'multi', name: null, namedBy: null });
  for (const applyChange of [
    () => addParticipants(ben, channelId, noor, mei),
    () => callAs(noor, 'renameChat', { channelId, name: 'Sunday\nrow' }),
    () => removeParticipant(ada, channelId, mei),
    () => callAs(ben, 'leaveChat', { channelId }),
  ]) {
    await applyChange();
    await applyChange();
  }

  expect(await readNotices(channelId)).toEqual([
    [ada.id, 'created', listIds(ben, mei)],
    [ben.id, 'added', [noor.id]],
    [noor.id, 'renamed', []],
    [ada.id, 'removed', [mei.id]],
    [ben.id, 'left', [ben.id]],
  ]);
  expect(await readChannel(channelId)).toMatchObject({
    memberIds: listIds(ada, noor),
    name: 'Sunday row',
    namedBy: noor.id,
    lastMessage: null,
  });
});

it('starts with at least 3 participants, and concurrent additions cannot exceed 20', async () => {
  const [first, second, ...members] = await createMembers(MAX_CHAT_PARTICIPANT_COUNT + 1);
  await expectErrorCode(
    callAs(first, 'createChat', {
      idempotencyKey: randomUUID(),
      memberIds: listIds(first, second, second),
    }),
    'too_few_participants',
  );
  const channelId = await createTestChat(members);

  const results = await Promise.allSettled([
    addParticipants(members[0], channelId, first),
    addParticipants(members[1], channelId, second),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { details: { code: 'too_many_participants' } } },
  ]);
  expect(await readMemberIds(channelId)).toHaveLength(MAX_CHAT_PARTICIPANT_COUNT);
});

it('passes the right to remove to the longest-standing active participant', async () => {
  const [ada, ben, mei, noor, kofi] = await createMembers(5);
  const channelId = await createTestChat([ada, ben, mei, noor, kofi]);
  await callAs(ada, 'leaveChat', { channelId });
  await addParticipants(mei, channelId, ada);
  for (const actor of [ada, mei])
    await expectErrorCode(removeParticipant(actor, channelId, kofi), 'permission_denied');

  await removeParticipant(ben, channelId, kofi);
  await setAccountStatus(ben, 'suspended');
  await removeParticipant(mei, channelId, noor);

  expect(await readMemberIds(channelId)).toEqual(listIds(ben, mei, ada));
});

it('changes nothing if an invitee has blocked the caller, restricts chats or is not active', async () => {
  const [ada, ben, mei, noor, blocker, restricted, suspended] = await createMembers(7);
  await Promise.all([
    writeDocuments([
      [
        collections.blocks.getDocumentPath(blocker.id, ada.id),
        { memberId: blocker.id, blockedMemberId: ada.id },
      ],
    ]),
    restrictNewChats(restricted),
    setAccountStatus(suspended, 'suspended'),
  ]);
  const refusedMemberIds = [...listIds(blocker, restricted, suspended), randomUUID()];
  const memberIds = [noor.id, ...refusedMemberIds];
  const channelId = await createTestChat([ada, ben, mei]);

  const creation = await callAs(ada, 'createChat', { idempotencyKey: randomUUID(), memberIds });
  expect(creation).toMatchObject({ refusedMemberIds });
  expect(await readChannel(creation.channelId)).toBeNull();
  expect(await callAs(ada, 'addChatParticipants', { channelId, memberIds })).toEqual({
    refusedMemberIds,
  });
  await addParticipants(ben, channelId, blocker);
  expect(await readMemberIds(channelId)).toEqual(listIds(ada, ben, mei, blocker));
});

it('lets admins, members of a shared group and existing contacts reach a member who restricts chats', async () => {
  const [restricted, groupMember, contact, unrelatedMember] = await createMembers(4);
  const admin = await createTestMember({ isOrganizationAdmin: true });
  const directChannelId = getDirectChannelId(restricted.id, contact.id);
  await Promise.all([
    restrictNewChats(restricted),
    createTestGroup({ admins: [restricted], members: [groupMember] }),
    storeCurrentMessage({ channelId: directChannelId, senderId: restricted.id }),
  ]);
  await waitUntil(() => readChannel(directChannelId));

  const permissions = await Promise.all(
    [admin, groupMember, contact, unrelatedMember].map((sender) =>
      callAs(sender, 'getDirectChatPermission', { memberId: restricted.id }),
    ),
  );
  expect(permissions.map(({ isAllowed }) => isAllowed)).toEqual([true, true, true, false]);
  for (const creator of [admin, groupMember]) {
    expect(await readMemberIds(await createTestChat([creator, restricted, contact]))).toContain(
      restricted.id,
    );
  }
});

it('hides the last message from an added participant, also after its trigger runs again', async () => {
  const [ada, ben, mei, noor] = await createMembers(4);
  const channelId = await createTestChat([ada, ben, mei]);
  await storeCurrentMessage({ channelId, senderId: ada.id, text: 'Secret' });
  await waitUntil(async () => (await readChannel(channelId))?.lastMessage);
  const joinNotice = { lastMessage: { isJoinNotice: true, senderId: noor.id, text: '' } };

  await addParticipants(ben, channelId, noor);
  expect(await readChannel(channelId)).toMatchObject(joinNotice);
  await callAs(ada, 'repairChannel', { channelId });
  expect(await readChannel(channelId)).toMatchObject(joinNotice);
});

it('pushes a message only to unmuted participants who can read it', async () => {
  const [sender, reader, muted, departed, late] = await createMembers(5);
  const readLatePushes = await registerDevice(late);
  const channelId = await createTestChat([sender, reader, muted, departed], 'Sunday row');
  const readers = await Promise.all([reader, muted, departed].map(registerDevice));
  await writeChatPrefs(
    [muted, departed].map(({ id }) => ({
      memberId: id,
      channelId,
      mutedUntil: id === muted.id ? MUTED_FOREVER : null,
    })),
  );
  await callAs(departed, 'leaveChat', { channelId });
  const { id } = await storeCurrentMessage({ channelId, senderId: sender.id, text: 'At eight' });
  await addParticipants(reader, channelId, late);

  await sendMessageNotification(
    functionsContext,
    buildMessage({ id, channelId, senderId: sender.id }),
  );

  const pushLists = await Promise.all([...readers, readLatePushes].map((read) => read()));
  const body = `${sender.displayName}: At eight`;
  expect(pushLists.map((pushes) => pushes.find((push) => push.body === body)?.title)).toEqual([
    'Sunday row',
    undefined,
    undefined,
    undefined,
  ]);
  expect(await readChatPref(departed.id, channelId)).toBeNull();
  await waitUntil(async () =>
    expect(await readLatePushes()).toMatchObject([
      { body: `${reader.displayName} added you to this chat.` },
    ]),
  );
});

it('limits creations, additions and renamings, but never leaving', async () => {
  const [ada, ben, mei, noor] = await createMembers(4);
  const channelId = await createTestChat([ben, ada, mei]);
  await consumeRateLimit(
    functionsContext,
    `chatChanges_${ada.id}`,
    Infinity,
    MAX_CHAT_CHANGES_PER_HOUR,
  );

  await expectErrorCode(
    callAs(ada, 'createChat', { idempotencyKey: randomUUID(), memberIds: listIds(ben, mei) }),
    'rate_limited',
  );
  await expectErrorCode(addParticipants(ada, channelId, noor), 'rate_limited');
  await expectErrorCode(callAs(ada, 'renameChat', { channelId, name: 'Name' }), 'rate_limited');
  await callAs(ada, 'leaveChat', { channelId });
  expect(await readMemberIds(channelId)).toEqual(listIds(ben, mei));
});

it('removes a deleted member with the name that they gave the chat', async () => {
  const [ada, ben, mei] = await createMembers(3);
  const channelId = await createTestChat([ada, ben, mei], 'Name');
  await callAs(ada, 'requestDeletion', { shouldDeleteContent: true });

  await deleteMember(functionsContext, null, ada.id);

  expect(await readChannel(channelId)).toMatchObject({ memberIds: listIds(ben, mei), name: null });
});

it('deletes a chat with its files once the last participant has left', async () => {
  const [ada, ben, mei] = await createMembers(3);
  const channelId = await createTestChat([ada, ben, mei]);
  const keyPrefix = `uploads/${ada.id}/`;
  const url = await storeObject(keyPrefix + randomUUID(), 'image/jpeg', Buffer.from('photo'));
  await storeCurrentMessage({
    channelId,
    senderId: ada.id,
    attachments: [buildAttachment({ url })],
  });
  for (const member of [ada, ben]) await callAs(member, 'leaveChat', { channelId });
  await deleteExpiredDocuments(functionsContext);
  expect(await listObjectKeys(keyPrefix)).toHaveLength(1);

  await callAs(mei, 'leaveChat', { channelId });
  await deleteExpiredDocuments(functionsContext, Date.now() + 1);

  expect(await readChannel(channelId)).toBeNull();
  expect(await readNotices(channelId)).toEqual([]);
  expect(await listObjectKeys(keyPrefix)).toEqual([]);
});

it('reports a name against its author, and removes it only while it is theirs', async () => {
  const [ada, ben, mei] = await createMembers(3);
  const admin = await createTestMember({ isOrganizationAdmin: true });
  const channelId = await createTestChat([mei, ada, ben]);
  const documentPath = `channels/${channelId}`;
  for (const author of [ada, ben]) {
    await callAs(author, 'renameChat', { channelId, name: author.id });
    await callAs(mei, 'reportContent', { documentPath, reason: 'harassment', details: '' });
  }

  const names = [];
  for (const author of [ada, ben]) {
    const { docs } = await adminFirestore
      .collection('reports')
      .where('authorId', '==', author.id)
      .get();
    expect(docs.map((report) => report.data())).toMatchObject([{ documentPath, text: author.id }]);
    await callAs(admin, 'resolveReport', {
      reportId: docs[0].id,
      shouldRemoveContent: true,
      shouldSuspendAuthor: false,
    });
    names.push((await readChannel(channelId))?.name);
  }
  expect(names).toEqual([ben.id, null]);
});
