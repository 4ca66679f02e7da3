import type { CallableInput } from '@clubroom/domain';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit/object/omit';
import { isTransientError } from '../api/core/toAppError';
import type { UploadRequest } from '../services/media/prepareMedia';
import type { UploadResult } from '../services/media/uploadMedia';
import type { AppError } from '../types/AppError';

export type UploadState =
  | { status: 'uploading'; percent: number }
  | { status: 'failed'; error: AppError }
  | { status: 'complete'; result: UploadResult };

/** Returns true if `upload` failed for a reason that a working connection does not remove. */
export function isUploadRejected(upload: UploadState | undefined): boolean {
  if (upload?.status !== 'failed') return false;
  return !isTransientError(upload.error) && upload.error.code !== 'upload_failed';
}

/** By upload id, which for an attachment is the attachment's id. */
const initialState: Record<string, UploadState> = {};

const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadRequested: (state, { payload }: PayloadAction<UploadRequest & { id: string }>) => {
      state[payload.id] = { status: 'uploading', percent: 0 };
    },
    uploadChanged: (state, { payload }: PayloadAction<{ id: string; upload: UploadState }>) => {
      state[payload.id] = payload.upload;
    },
    uploadRemoved: (state, { payload }: PayloadAction<{ id: string }>) => omit(state, [payload.id]),
  },
  selectors: { selectUpload: (state, id: string) => state[id] },
});

export const uploadsDiscarded = createAction<CallableInput<'deleteUploads'>>('uploads/discarded');
export const localFilesDiscarded = createAction<{ uris: string[] }>('uploads/localFilesDiscarded');

export const uploadsReducer = uploadsSlice.reducer;
export const { uploadRequested, uploadChanged, uploadRemoved } = uploadsSlice.actions;
export const { selectUpload } = uploadsSlice.selectors;
