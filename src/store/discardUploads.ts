import { listAttachmentUrls, type DraftAttachment } from '@clubroom/domain';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { selectSubmittedDrafts } from '../reducers/drafts.reducer';
import { localFilesDiscarded, selectUpload, uploadsDiscarded } from '../reducers/uploads.reducer';
import type { AppThunk } from './storeTypes';

/** Deletes this device's uploads and copies of `attachments`, unless they are being queued. */
export function discardUploads(attachments: readonly DraftAttachment[]): AppThunk {
  return (dispatch, getState) => {
    const submittedAttachments = Object.values(selectSubmittedDrafts(getState())).flatMap(
      (draft) => draft.attachments,
    );
    const unusedAttachments = differenceBy(attachments, submittedAttachments, ({ id }) => id);
    const uploads = unusedAttachments.flatMap(({ id, url, thumbnailUrl, localUri }) => {
      const upload = selectUpload(getState(), id);
      if (upload?.status === 'complete') return [upload.result];
      return url === null || localUri === null ? [] : [{ url, thumbnailUrl }];
    });
    dispatch(uploadsDiscarded({ urls: listAttachmentUrls(uploads) }));
    dispatch(
      localFilesDiscarded({ uris: unusedAttachments.flatMap(({ localUri }) => localUri ?? []) }),
    );
  };
}
