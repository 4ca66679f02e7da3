import { listAttachmentUrls, type DraftAttachment } from '@clubroom/domain';
import { selectUpload, uploadsDiscarded } from '../reducers/uploads.reducer';
import type { AppThunk } from './storeTypes';

/** Deletes the objects that this device uploaded for `attachments`, unless `documentPath` has them. */
export function discardUploads(
  attachments: readonly DraftAttachment[],
  documentPath: string | null,
): AppThunk {
  return (dispatch, getState) => {
    const uploads = attachments.flatMap(({ id, url, thumbnailUrl, localUri }) => {
      const upload = selectUpload(getState(), id);
      if (upload?.status === 'complete') return [upload.result];
      return url === null || localUri === null ? [] : [{ url, thumbnailUrl }];
    });
    dispatch(uploadsDiscarded({ urls: listAttachmentUrls(uploads), documentPath }));
  };
}
