import type { DraftAttachment } from '@clubroom/domain';
import { selectUpload, uploadRequested } from '../reducers/uploads.reducer';
import type { AppThunk } from './storeTypes';

/** Queues the unstored `attachments` whose upload has `status`; undefined means never started. */
export function startUploads(
  attachments: readonly DraftAttachment[],
  status: 'failed' | undefined,
): AppThunk {
  return (dispatch, getState) => {
    for (const { id, kind, url, localUri, mime } of attachments) {
      if (url === null && localUri !== null && selectUpload(getState(), id)?.status === status) {
        dispatch(uploadRequested({ id, kind, file: { uri: localUri, mime } }));
      }
    }
  };
}
