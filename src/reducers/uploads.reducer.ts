import type { CallableInput } from '@clubroom/domain';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit/object/omit';
import type { UploadRequest } from '../services/media/prepareMedia';
import type { UploadResult } from '../services/media/uploadMedia';
import type { AppError } from '../types/AppError';

export type UploadState =
  | { status: 'uploading'; percent: number }
  | { status: 'failed'; error: AppError }
  | { status: 'complete'; result: UploadResult };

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

export const uploadsReducer = uploadsSlice.reducer;
export const { uploadRequested, uploadChanged, uploadRemoved } = uploadsSlice.actions;
export const { selectUpload } = uploadsSlice.selectors;
