import type { DraftAttachment } from '@clubroom/domain';
import { selectUpload, uploadRequested } from '../reducers/uploads.reducer';
import { toUploadRequest } from '../services/media/draftAttachments';
import type { AppThunk } from './storeTypes';

/** Queues the unstored `attachments` whose upload has `status`; undefined means never started. */
export function startUploads(
  attachments: readonly DraftAttachment[],
  status: 'failed' | undefined,
): AppThunk {
  return (dispatch, getState) => {
    for (const attachment of attachments) {
      const { id, url } = attachment;
      const request = toUploadRequest(attachment);
      if (url === null && request !== null && selectUpload(getState(), id)?.status === status) {
        dispatch(uploadRequested({ id, ...request }));
      }
    }
  };
}
