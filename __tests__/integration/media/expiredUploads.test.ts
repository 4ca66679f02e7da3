import { DomainError, getDirectChannelId, UPLOAD_LIFETIME_MS } from '@clubroom/domain';
import { draftChanged } from '../../../src/reducers/drafts.reducer';
import { buildAttachment } from '../../builders/attachment';
import { adminFirestore, createTestMember } from '../../support/admin';
import { startDevice } from '../messages/startDevice';

/** Queues a message with one expired and one recent upload on a device that is offline. */
async function queueMessage() {
  const [sender, recipient] = await Promise.all([createTestMember(), createTestMember()]);
  const channelId = getDirectChannelId(sender.id, recipient.id);
  const device = await startDevice(sender);
  const attachments = [UPLOAD_LIFETIME_MS + 1, 0].map((ageMs) => ({
    ...buildAttachment({ kind: 'file', mime: 'text/plain', fileName: 'minutes.txt' }),
    localUri: 'file:///minutes.txt',
    uploadedAt: Date.now() - ageMs,
  }));
  device.setOnline(false);
  device.store.dispatch(draftChanged({ key: channelId, changes: { attachments } }));
  await device.sendText(channelId, 'Minutes');

  async function deliverMessages() {
    device.setOnline(true);
    await device.waitForDelivery();
    const { docs } = await adminFirestore.collection(`channels/${channelId}/messages`).get();
    return docs.map((snapshot) => snapshot.data());
  }
  return {
    ...device,
    attachments,
    deliverMessages,
    upload: jest.spyOn(device.services.mediaStore, 'upload'),
  };
}

it('uploads only the expired attachment of a queued message again', async () => {
  const { attachments, upload, deliverMessages } = await queueMessage();
  upload.mockResolvedValue({ url: 'fake://renewed', mime: 'text/plain', sizeBytes: 1 });

  expect(await deliverMessages()).toMatchObject([
    {
      attachments: [
        { url: 'fake://renewed', fileName: 'minutes.txt' },
        { url: attachments[1]?.url },
      ],
    },
  ]);
});

it('keeps the message as failed if its expired attachment is no longer on the device', async () => {
  const { upload, deliverMessages, listUnsent } = await queueMessage();
  upload.mockRejectedValue(new DomainError('file_unreadable'));

  expect(await deliverMessages()).toEqual([]);
  expect(listUnsent()).toMatchObject([
    { operation: { payload: { text: 'Minutes' } }, status: 'failed', errorCode: 'file_unreadable' },
  ]);
});
