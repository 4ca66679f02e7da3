import { createFakeBackend } from './fakeBackend';
import { DomainError, type ContentDestination, type DraftAttachment } from '@clubroom/domain';
import { noop } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { connectivityChanged } from '../../../src/reducers/connectivity.reducer';
import { draftChanged } from '../../../src/reducers/drafts.reducer';
import { selectUnsentEntries } from '../../../src/reducers/outbox.reducer';
import { uploadChanged } from '../../../src/reducers/uploads.reducer';
import { sendDraft } from '../../../src/store/outbox/contentDrafts';
import { listQueuedContent } from '../../../src/store/outbox/contentOverlay';
import { forwardMessage } from '../../../src/store/outbox/forwardMessage';
import { discardEntry } from '../../../src/store/outbox/outboxActions';
import { buildAttachment, buildLocalAttachment, VOICE_FIELDS } from '../../builders/attachment';
import { createTestMediaServices } from '../../builders/mediaServices';
import { buildMessage } from '../../builders/message';
import { createMemoryStorage } from '../../builders/services';
import { advanceMinutes, CHANNEL_ID, launchOutbox } from './launchOutbox';

const CHAT: ContentDestination = { kind: 'message', channelId: CHANNEL_ID, replyToId: null };
const buildFile = (fileName: string) =>
  buildLocalAttachment({ kind: 'file', mime: 'text/plain', fileName });
const [AGENDA, MINUTES] = [buildFile('agenda.txt'), buildFile('minutes.txt')];

async function launchOfflineDevice() {
  const [backend, storage] = [createFakeBackend(), createMemoryStorage()];
  const services = createTestMediaServices();
  const device = {
    backend,
    storage,
    services,
    uploadFile: services.mediaStore.upload,
    upload: jest.spyOn(services.mediaStore, 'upload'),
    app: await launchOutbox(backend, storage, { services }),
    async restartOnline() {
      device.app.terminateApp();
      device.app = await launchOutbox(backend, storage, { services });
    },
    sendContent(text: string, attachments: DraftAttachment[] = [], destination = CHAT) {
      device.app.dispatch(draftChanged({ key: 'draft', changes: { text, attachments } }));
      return device.app.dispatch(sendDraft('draft', () => destination));
    },
    listUnsent: () => selectUnsentEntries(device.app.getState()),
    listStoredTexts: () => [...backend.documents.values()].map(({ text }) => text),
  };
  device.app.dispatch(connectivityChanged(false));
  return device;
}

test('a photo, a file and a voice message queue offline and arrive in order after a restart', async () => {
  const device = await launchOfflineDevice();
  const photo = buildLocalAttachment();
  await device.sendContent('1', [photo, AGENDA]);
  await device.sendContent('', [buildLocalAttachment(VOICE_FIELDS)]);
  await device.sendContent('3');
  await advanceMinutes(1);
  expect(device.upload).not.toHaveBeenCalled();
  expect(listQueuedContent('message', device.listUnsent())[0]?.attachments).toMatchObject([
    { url: photo.localUri },
    { url: AGENDA.localUri },
  ]);

  await device.restartOnline();
  await advanceMinutes(1);
  const url = expect.stringMatching(/^fake:/);
  const documents = [...device.backend.documents.values()];
  expect(documents).toMatchObject([
    { text: '1', attachments: [{ url, thumbnailUrl: url }, { url }] },
    { attachments: [{ ...VOICE_FIELDS, url }] },
    { text: '3' },
  ]);
  expect(JSON.stringify(documents)).not.toContain('file:');
});

test('an uploaded file is not uploaded again when the next one fails or the app restarts', async () => {
  const device = await launchOfflineDevice();
  await device.sendContent('1', [AGENDA, MINUTES]);
  await device.sendContent('2');
  device.upload
    .mockImplementationOnce(device.uploadFile)
    .mockRejectedValue(new DomainError('upload_failed'));
  await device.restartOnline();
  await advanceMinutes(5);
  expect(device.listStoredTexts()).toEqual([]);

  device.upload.mockImplementation(device.uploadFile);
  await device.restartOnline();
  await advanceMinutes(1);
  expect(device.listStoredTexts()).toEqual(['1', '2']);
  expect(device.upload.mock.calls.filter(([{ uri }]) => uri === AGENDA.localUri)).toHaveLength(1);
});

test('Discard during an upload aborts it, deletes the files and starts the next message', async () => {
  const device = await launchOfflineDevice();
  const { files } = device.services;
  jest.spyOn(files, 'listPickedFileIds').mockResolvedValue([AGENDA.id, MINUTES.id, 'unrelated']);
  const deletePickedFiles = jest.spyOn(files, 'deletePickedFiles');
  device.upload.mockImplementationOnce(device.uploadFile).mockReturnValue(new Promise(noop));
  await device.sendContent('1', [AGENDA, MINUTES]);
  await device.sendContent('2');
  await device.restartOnline();
  await advanceMinutes(1);

  await device.app.dispatch(discardEntry(device.listUnsent()[0]!.id));
  await jest.advanceTimersByTimeAsync(500);
  expect(device.listStoredTexts()).toEqual(['2']);
  expect(device.upload.mock.lastCall?.[2]?.signal?.aborted).toBe(true);
  expect(device.backend.calls).toEqual([
    { name: 'deleteUploads', input: { urls: [(await device.upload.mock.results[0]?.value).url] } },
  ]);
  expect(deletePickedFiles.mock.calls).toEqual([[[AGENDA.id, MINUTES.id]]]);
  expect(device.storage.entries.size).toBe(0);
});

test('a forward that waits for the upload limit can be discarded, which unblocks its chat', async () => {
  const device = await launchOfflineDevice();
  device.backend.callErrors.set('prepareForward', new DomainError('rate_limited'));
  const original = buildMessage({ channelId: randomUUID(), attachments: [buildAttachment()] });
  await device.app.dispatch(forwardMessage(original, CHANNEL_ID));
  await device.sendContent('Next');
  await device.restartOnline();
  await advanceMinutes(1);
  expect(device.listUnsent()).toMatchObject([{ status: 'pending' }, { status: 'pending' }]);

  await device.app.dispatch(discardEntry(device.listUnsent()[0]!.id));
  await jest.advanceTimersByTimeAsync(500);
  expect(device.listStoredTexts()).toEqual(['Next']);
  expect(device.backend.calls.map(({ name }) => name)).not.toContain('deleteUploads');
});

test('a message whose file is missing fails and does not block the chat', async () => {
  const device = await launchOfflineDevice();
  device.upload.mockRejectedValue(new DomainError('file_unreadable'));
  await device.sendContent('1', [AGENDA]);
  await device.sendContent('2');
  await device.restartOnline();
  await advanceMinutes(1);
  expect(device.listStoredTexts()).toEqual(['2']);
  expect(device.listUnsent()).toMatchObject([{ status: 'failed', errorCode: 'file_unreadable' }]);
});

test('an attachment without an upload blocks Send online, in a comment, and if it was rejected', async () => {
  const { app, sendContent, listUnsent } = await launchOfflineDevice();
  await sendContent('Comment', [buildLocalAttachment()], { kind: 'comment', postId: 'post' });
  const error = { code: 'location_not_removed' } as const;
  app.dispatch(uploadChanged({ id: AGENDA.id, upload: { status: 'failed', error } }));
  await sendContent('Rejected', [AGENDA]);
  app.dispatch(connectivityChanged(true));
  await sendContent('Online', [MINUTES]);
  expect(listUnsent()).toEqual([]);
});
