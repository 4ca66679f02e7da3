import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { Semaphore } from 'es-toolkit/promise/semaphore';
import { toAppError } from '../../api/core/toAppError';
import type { RootState } from '../../reducers';
import { selectIsOnline } from '../../reducers/connectivity.reducer';
import { draftChanged, selectDraft } from '../../reducers/drafts.reducer';
import {
  appStopped,
  groupAccessRevoked,
  memberChanged,
  selectAccount,
  selectSession,
} from '../../reducers/session.reducer';
import {
  localFilesDiscarded,
  selectUpload,
  uploadChanged,
  uploadRemoved,
  uploadRequested,
  uploadsDiscarded,
  type UploadState,
} from '../../reducers/uploads.reducer';
import { invokeCallable } from '../../services/firebase/invokeCallable';
import { uploadMedia } from '../../services/media/uploadMedia';
import { listPickedFileIds } from '../clearDurableData';
import type { AppStartListening } from '../storeTypes';

const MAX_CONCURRENT_UPLOAD_COUNT = 3;

const isSessionEnd = isAnyOf(memberChanged, appStopped);
const isUploadReplacement = isAnyOf(uploadRemoved, uploadRequested);

function isAccessRevoked(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  const isSuspended = (rootState: RootState): boolean =>
    selectAccount(rootState)?.status === 'suspended';
  return (
    groupAccessRevoked.match(action) ||
    (memberChanged.match(action) && selectSession(previousState).memberId !== null) ||
    (isSuspended(state) && !isSuspended(previousState))
  );
}

export function registerMediaListeners(startListening: AppStartListening): void {
  const uploadSlots = new Semaphore(MAX_CONCURRENT_UPLOAD_COUNT);

  startListening({
    actionCreator: uploadRequested,
    effect: async ({ payload: { id, ...request } }, api) => {
      const { dispatch, extra } = api;
      const controller = new AbortController();
      const { signal } = controller;
      const stopListening = startListening({
        predicate: (action) =>
          isSessionEnd(action) || (isUploadReplacement(action) && action.payload.id === id),
        effect: () => controller.abort(),
      });

      function publishState(upload: UploadState): void {
        if (!signal.aborted) dispatch(uploadChanged({ id, upload }));
      }

      function publishProgress(fraction: number): void {
        publishState({ status: 'uploading', percent: Math.floor(fraction * 100) });
      }

      const storedUrls: string[] = [];
      await uploadSlots.acquire();
      try {
        if (signal.aborted) return;
        const result = await uploadMedia(extra, request, {
          signal,
          onProgress: publishProgress,
          onStored: (url) => storedUrls.push(url),
        });
        publishState({ status: 'complete', result });
      } catch (error) {
        const appError = toAppError(error);
        publishState({
          status: 'failed',
          error:
            appError.code === 'rate_limited' ? { ...appError, code: 'too_many_uploads' } : appError,
        });
      } finally {
        uploadSlots.release();
        stopListening();
        if (signal.aborted || selectUpload(api.getState(), id)?.status === 'failed')
          dispatch(uploadsDiscarded({ urls: storedUrls }));
      }
    },
  });

  startListening({
    actionCreator: uploadsDiscarded,
    effect: async ({ payload }, api) => {
      if (payload.urls.length === 0) return;
      if (!selectIsOnline(api.getState()))
        await api.condition((_action, state) => selectIsOnline(state));
      await invokeCallable(api.extra.firebase, 'deleteUploads', payload).catch((error: unknown) =>
        console.warn(`deleteUploads failed for ${payload.urls.join()}`, error),
      );
    },
  });

  startListening({
    actionCreator: localFilesDiscarded,
    effect: async ({ payload: { uris } }, api) => {
      if (uris.length === 0) return;
      const pickedFileIds = await listPickedFileIds(api.extra);
      const { drafts, outbox } = api.getState();
      const recordsJson = JSON.stringify([drafts, outbox]);
      await api.extra.files.deletePickedFiles(
        pickedFileIds.filter(
          (id) => uris.some((uri) => uri.includes(id)) && !recordsJson.includes(id),
        ),
      );
    },
  });

  startListening({
    actionCreator: draftChanged,
    effect: ({ payload: { key } }, api) => {
      const previousAttachments = selectDraft(api.getOriginalState(), key).attachments;
      const currentAttachments = selectDraft(api.getState(), key).attachments;
      differenceBy(previousAttachments, currentAttachments, ({ id }) => id).forEach(({ id }) =>
        api.dispatch(uploadRemoved({ id })),
      );
    },
  });

  startListening({
    predicate: isAccessRevoked,
    effect: (_action, { extra }) => extra.files.clearDownloads(),
  });
}
