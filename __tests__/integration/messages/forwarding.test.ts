import { collections, createMentionToken, getObjectKeyPrefix } from '@clubroom/domain';
import { storeSampleAttachments } from '../../../dev/media/samples/storeSamples';
import { forwardMessage } from '../../../src/store/outbox/forwardMessage';
import { adminFirestore, createTestMember } from '../../support/admin';
import { createDirectChat, deleteMessage } from '../../support/chats';
import { listObjectKeys } from '../../support/devServer';
import { readStoredTexts, startDevice } from './startDevice';

async function queueForwardOffline() {
  const member = await createTestMember();
  const [source, { channelId }] = await Promise.all([
    createDirectChat(member),
    createDirectChat(member),
  ]);
  const attachments = await storeSampleAttachments(source.sender.id, [{ pdf: 'Agenda' }]);
  const message = await source.sendMessage(`For ${createMentionToken(member.id)}`, { attachments });
  const device = await startDevice(member);
  device.setOnline(false);
  await device.store.dispatch(forwardMessage(message, channelId));
  return { member, message, channelId, device };
}

test('a forward survives a restart and a lost acknowledgement, and has its own files', async () => {
  const { member, message, channelId, device } = await queueForwardOffline();
  const { storage } = device;
  await device.terminateApp();
  const queuedEntries = [...storage.entries];

  for (let launchCount = 0; launchCount < 2; launchCount++) {
    for (const [key, value] of queuedEntries) storage.entries.set(key, value);
    const restartedDevice = await startDevice(member, { storage });
    await restartedDevice.waitForDelivery();
    expect(restartedDevice.listUnsent()).toEqual([]);
    await restartedDevice.terminateApp();
  }

  const { docs } = await adminFirestore.collection(collections.messages.getPath(channelId)).get();
  const objectKeys = await listObjectKeys(getObjectKeyPrefix('uploads', member.id));
  const attachments = objectKeys.map((key) => ({
    ...message.attachments[0],
    url: `fake://${key}`,
  }));
  expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
    { senderId: member.id, text: message.text, isForwarded: true, attachments },
  ]);
  expect(docs[0]?.get('mentionIds')).toBeUndefined();
});

test('a forward whose original was deleted meanwhile fails without blocking the queue', async () => {
  const { message, channelId, device } = await queueForwardOffline();
  await device.sendText(channelId, 'See above');
  await deleteMessage(message);
  device.setOnline(true);

  await device.waitForDelivery();
  expect(device.listUnsent()).toMatchObject([
    { status: 'failed', errorCode: 'forward_unavailable' },
  ]);
  expect(await readStoredTexts(channelId)).toEqual(['See above']);
});
