import { DomainError } from '@clubroom/domain';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { rootReducer } from '../../../src/reducers';
import { connectivityChanged } from '../../../src/reducers/connectivity.reducer';
import { draftChanged } from '../../../src/reducers/drafts.reducer';
import { groupAccessRevoked, memberChanged } from '../../../src/reducers/session.reducer';
import {
  selectUpload,
  uploadRemoved,
  uploadRequested,
  uploadsDiscarded,
} from '../../../src/reducers/uploads.reducer';
import type { UploadOptions } from '../../../src/services/media/MediaStore';
import type { UploadRequest } from '../../../src/services/media/prepareMedia';
import { registerMediaListeners } from '../../../src/store/listeners/media.listeners';
import type { AppStartListening } from '../../../src/store/storeTypes';
import { buildAttachment } from '../../builders/attachment';
import { createTestMediaServices } from '../../builders/mediaServices';

interface Transfer extends UploadOptions {
  uri: string;
  onProgress: (fraction: number) => void;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** Creates a store whose transfers stay pending until the test settles them. */
function createQueue() {
  const services = createTestMediaServices();
  const transfers: Transfer[] = [];
  services.mediaProcessor.encodePhoto = async ({ uri }, { maxEdgePx }) => ({
    uri: `${uri}@${maxEdgePx}`,
    mime: 'image/jpeg',
    width: maxEdgePx,
    height: 1,
  });
  services.mediaProcessor.removeImageMetadata = async ({ uri, mime }) =>
    uri.endsWith('.jxl') ? null : { uri: `${uri}.clean`, mime };
  services.mediaProcessor.removeVideoMetadata = async ({ uri, mime }) => ({
    uri: `${uri}.clean`,
    mime,
  });
  services.mediaStore.upload = ({ uri, mime }, onProgress, options) =>
    new Promise((resolve, reject) => {
      options?.signal?.addEventListener('abort', () => reject(new DomainError('upload_failed')));
      transfers.push({
        ...options,
        uri,
        onProgress,
        reject,
        resolve: () => resolve({ url: `fake://${uri}`, mime, sizeBytes: 1 }),
      });
    });
  const listeners = createListenerMiddleware({ extra: services });
  registerMediaListeners(listeners.startListening as unknown as AppStartListening);
  const discardedUrls: string[] = [];
  listeners.startListening({
    actionCreator: uploadsDiscarded,
    effect: ({ payload }) => void discardedUrls.push(...payload.urls),
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefault) =>
      getDefault({ immutableCheck: false, serializableCheck: false }).prepend(listeners.middleware),
  });

  return {
    services,
    transfers,
    discardedUrls,
    dispatch: store.dispatch,
    getUpload: (id: string) => selectUpload(store.getState(), id),
    listUris: () => transfers.map(({ uri }) => uri),
    async requestUploads(ids: string[], kind: UploadRequest['kind'] = 'file', mime = 'text/plain') {
      ids.forEach((id) =>
        store.dispatch(uploadRequested({ id, kind, file: { uri: id, fileName: id, mime } })),
      );
      await flushPromises();
    },
    async completeTransfers() {
      for (const transfer of transfers) {
        transfer.resolve();
        await flushPromises();
      }
    },
  };
}

it('runs three uploads at a time, in order, and frees the slot of a failure', async () => {
  const { transfers, requestUploads, getUpload, listUris } = createQueue();
  await requestUploads(['a', 'b', 'c', 'd', 'e']);
  expect(listUris()).toEqual(['a', 'b', 'c']);

  transfers[0]?.onProgress(0.456);
  transfers[1]?.reject(new DomainError('rate_limited'));
  await flushPromises();
  expect(getUpload('a')).toEqual({ status: 'uploading', percent: 45 });
  expect(getUpload('b')).toEqual({ status: 'failed', error: { code: 'too_many_uploads' } });
  expect(listUris()).toEqual(['a', 'b', 'c', 'd']);
});

it('aborts a removed upload and never starts a removed queued one', async () => {
  const { transfers, requestUploads, dispatch, getUpload, listUris } = createQueue();
  await requestUploads(['a', 'b', 'c', 'd', 'e']);
  dispatch(uploadRemoved({ id: 'd' }));
  dispatch(uploadRemoved({ id: 'a' }));
  await flushPromises();
  expect(listUris()).toEqual(['a', 'b', 'c', 'e']);
  expect(transfers.map(({ signal }) => signal?.aborted)).toEqual([true, false, false, false]);
  expect(getUpload('a')).toBeUndefined();
});

it('replaces a running upload that has the same id', async () => {
  const { transfers, requestUploads, getUpload } = createQueue();
  await requestUploads(['a'], 'avatar');
  await requestUploads(['a'], 'avatar');
  expect(transfers.map(({ signal }) => signal?.aborted)).toEqual([true, false]);
  expect(transfers[1]).toMatchObject({ uri: 'a@640', namespace: 'avatars' });
  expect(getUpload('a')?.status).toBe('uploading');
});

it.each([
  ['the draft is discarded', draftChanged({ key: 'post', changes: { attachments: [] } })],
  ['the member signs out', memberChanged(null)],
])('aborts an upload when %s', async (_description, action) => {
  const { transfers, requestUploads, dispatch, getUpload } = createQueue();
  dispatch(
    draftChanged({
      key: 'post',
      changes: { attachments: [{ ...buildAttachment({ id: 'a' }), url: null, localUri: 'a' }] },
    }),
  );
  await requestUploads(['a']);
  dispatch(action);
  await flushPromises();
  expect(transfers[0]?.signal?.aborted).toBe(true);
  expect(getUpload('a')).toBeUndefined();
});

it('uploads the resized photo and its thumbnail, never the original', async () => {
  const { requestUploads, completeTransfers, getUpload, listUris } = createQueue();
  await requestUploads(['a'], 'photo');
  await completeTransfers();
  expect(listUris()).toEqual(['a@8192@4096', 'a@8192']);
  expect(getUpload('a')).toMatchObject({
    result: {
      url: 'fake://a@8192',
      thumbnailUrl: 'fake://a@8192@4096',
      mime: 'image/jpeg',
      width: 8192,
    },
  });
});

it('discards the thumbnail of a failed upload, and nothing of a complete one', async () => {
  const { transfers, requestUploads, completeTransfers, dispatch, discardedUrls } = createQueue();
  await requestUploads(['a'], 'photo');
  await completeTransfers();
  await requestUploads(['b'], 'photo');
  transfers.at(-1)?.resolve();
  await flushPromises();
  dispatch(connectivityChanged(false));
  transfers.at(-1)?.reject(new DomainError('upload_failed'));
  await flushPromises();
  expect(discardedUrls).toEqual(['fake://b@8192@4096']);
});

it('uploads a cleaned video that this device cannot decode, without a thumbnail', async () => {
  const { services, requestUploads, completeTransfers, getUpload } = createQueue();
  jest.spyOn(console, 'warn').mockImplementationOnce(noop);
  jest
    .spyOn(services.mediaProcessor, 'extractVideoFrame')
    .mockRejectedValue(new Error('no decoder'));
  await requestUploads(['a'], 'video');
  await completeTransfers();
  expect(getUpload('a')).toMatchObject({ result: { url: 'fake://a.clean', thumbnailUrl: null } });
});

it('uploads nothing of a video whose location cannot be removed', async () => {
  const { services, requestUploads, getUpload, transfers } = createQueue();
  jest
    .spyOn(services.mediaProcessor, 'removeVideoMetadata')
    .mockRejectedValue(new DomainError('unsupported_video'));
  await requestUploads(['a'], 'video');
  expect(transfers).toEqual([]);
  expect(getUpload('a')).toEqual({ status: 'failed', error: { code: 'unsupported_video' } });
});

it.each([
  ['IMG_1.jxl', 'image/jxl', 'IMG_1.jxl@Infinity'],
  ['IMG_2.HEIC', 'application/octet-stream', 'IMG_2.HEIC.clean'],
  ['scan', 'image/tiff', 'scan.clean'],
  ['IMG_3.MOV', 'video/quicktime', 'IMG_3.MOV.clean'],
  ['logo.svg', 'image/svg+xml', 'logo.svg'],
  ['voice.m4a', 'audio/mp4', 'voice.m4a'],
  ['minutes.pdf', 'application/pdf', 'minutes.pdf'],
])('uploads the file %s of type %s as %s', async (fileName, mime, expectedUri) => {
  const { requestUploads, listUris } = createQueue();
  await requestUploads([fileName], 'file', mime);
  expect(listUris()).toEqual([expectedUri]);
});

it('uploads nothing of a photo file whose location cannot be removed', async () => {
  const { services, requestUploads, getUpload, transfers } = createQueue();
  jest
    .spyOn(services.mediaProcessor, 'encodePhoto')
    .mockRejectedValue(new DomainError('unsupported_photo'));
  await requestUploads(['a.jxl']);
  expect(transfers).toEqual([]);
  expect(getUpload('a.jxl')).toEqual({ status: 'failed', error: { code: 'location_not_removed' } });
});

it.each([
  ['DSC_1.NEF', 'image/tiff'],
  ['raw', 'image/x-adobe-dng'],
])('neither converts nor uploads the raw photo %s of type %s', async (fileName, mime) => {
  const { requestUploads, getUpload, transfers } = createQueue();
  await requestUploads([fileName], 'file', mime);
  expect(transfers).toEqual([]);
  expect(getUpload(fileName)).toEqual({
    status: 'failed',
    error: { code: 'location_not_removed' },
  });
});

it('clears downloads when group access is revoked and at sign-out, but not at launch', () => {
  const { services, dispatch } = createQueue();
  const clearDownloads = jest.spyOn(services.files, 'clearDownloads');
  dispatch(memberChanged('member'));
  expect(clearDownloads).not.toHaveBeenCalled();
  dispatch(groupAccessRevoked({ memberId: 'member', groupIds: ['group'] }));
  dispatch(memberChanged(null));
  expect(clearDownloads).toHaveBeenCalledTimes(2);
});
