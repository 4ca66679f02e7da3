import {
  collections,
  getObjectKeyPrefix,
  HOUR_MS,
  MAX_UPLOAD_BYTES_PER_HOUR,
  type Attachment,
  type Message,
} from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { storeSampleAttachments } from '../../../dev/media/samples/storeSamples';
import { adminFirestore, createTestGroup, createTestMember } from '../../support/admin';
import { createDirectChat, deleteMessage, storeMessage } from '../../support/chats';
import { listObjectKeys } from '../../support/devServer';
import { expectErrorCode } from '../../support/expectErrorCode';
import { callAs } from '../groups/groupHelpers';

function prepareForward(
  caller: { id: string },
  { id, channelId }: Message,
  forwardId = randomUUID(),
) {
  return callAs(caller, 'prepareForward', { channelId, messageId: id, forwardId });
}

async function receiveFile(overrides: Partial<Attachment> = {}) {
  const member = await createTestMember();
  const { sender, sendMessage } = await createDirectChat(member);
  const file = (await storeSampleAttachments(sender.id, [{ pdf: 'Agenda' }]))[0]!;
  return {
    member,
    file,
    message: await sendMessage('', { attachments: [{ ...file, ...overrides }] }),
    byteCounter: adminFirestore.doc(
      collections.rateLimits.getDocumentPath(`uploadBytes_${member.id}`),
    ),
    listCopies: () => listObjectKeys(getObjectKeyPrefix('uploads', member.id)),
  };
}

test('a repeated call makes one copy and counts it once', async () => {
  const { member, file, message, byteCounter, listCopies } = await receiveFile();
  const forwardId = randomUUID();
  const result = await prepareForward(member, message, forwardId);

  expect(await prepareForward(member, message, forwardId)).toEqual(result);
  expect((await listCopies()).map((key) => `fake://${key}`)).toEqual([result.copiedUrls[file.url]]);
  expect((await byteCounter.get()).get('count')).toBe(file.sizeBytes);
});

test("the upload limit applies to the object's size, whatever the attachment states", async () => {
  const { member, message, byteCounter, listCopies } = await receiveFile({ sizeBytes: 1 });
  await byteCounter.set({
    count: MAX_UPLOAD_BYTES_PER_HOUR - 1,
    expiresAt: new Date(Date.now() + HOUR_MS),
  });

  await expectErrorCode(prepareForward(member, message), 'rate_limited');
  expect(await listCopies()).toEqual([]);
});

test('refuses an unreadable or deleted message, and an object that its sender does not own', async () => {
  const { member, file, message } = await receiveFile();
  const other = await receiveFile({ url: file.url });

  await expectErrorCode(prepareForward(other.member, message), 'forward_unavailable');
  await expectErrorCode(prepareForward(other.member, other.message), 'forward_unavailable');
  await deleteMessage(message);
  await expectErrorCode(prepareForward(member, message), 'forward_unavailable');
});

test('refuses a message of a hidden group, and one before the history start', async () => {
  const member = await createTestMember();
  const hiddenGroup = await createTestGroup({ visibility: 'hidden', admins: [member] });
  const group = await createTestGroup({ visibility: 'request', admins: [member] });
  const hiddenMessage = await storeMessage({ channelId: hiddenGroup.id, senderId: member.id });
  const message = await storeMessage({ channelId: group.id, senderId: member.id });

  await expectErrorCode(prepareForward(member, hiddenMessage), 'forward_unavailable');
  expect(await prepareForward(member, message)).toEqual({ copiedUrls: {} });
  await adminFirestore
    .doc(collections.accounts.getDocumentPath(member.id))
    .update({ chatHistoryStarts: { [group.id]: new Date(message.createdAt + 1) } });
  await expectErrorCode(prepareForward(member, message), 'forward_unavailable');
});
