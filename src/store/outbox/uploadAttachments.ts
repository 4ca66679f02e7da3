import { DomainError, isUploadExpired } from '@clubroom/domain';
import {
  getOperationContent,
  replaceAttachment,
  type Operation,
} from '../../api/operations/operations';
import type { OutboxEntry } from '../../reducers/outbox.reducer';
import { selectUpload, uploadRemoved, uploadRequested } from '../../reducers/uploads.reducer';
import { applyUploadResult, toUploadRequest } from '../../services/media/draftAttachments';
import type { UploadRequest } from '../../services/media/prepareMedia';
import type { UploadResult } from '../../services/media/uploadMedia';
import type { AppListenerApi } from '../storeTypes';
import { savePreparedEntry } from './outboxStorage';

async function runUpload(
  api: AppListenerApi,
  id: string,
  request: UploadRequest,
): Promise<UploadResult> {
  // It is already complete if the previous attempt failed to store the result.
  if (selectUpload(api.getState(), id)?.status !== 'complete') {
    api.dispatch(uploadRequested({ id, ...request }));
    await api.condition((_action, state) => selectUpload(state, id)?.status !== 'uploading');
  }
  const upload = selectUpload(api.getState(), id);
  if (upload?.status === 'complete') return upload.result;
  const code = upload?.status === 'failed' ? upload.error.code : 'upload_failed';
  throw new DomainError(code, `upload did not complete: id=${id}`);
}

/**
 * Uploads each attachment of `entry` whose `url` is null or expired, and returns the operation with
 * the results. Each result is stored before the next upload, so no retry or restart repeats it.
 */
export async function uploadAttachments(
  api: AppListenerApi,
  entry: OutboxEntry,
): Promise<Operation> {
  let { operation } = entry;
  for (const attachment of getOperationContent(operation).attachments) {
    const { id, url } = attachment;
    const request = toUploadRequest(attachment);
    if (request === null || (url !== null && !isUploadExpired(attachment, Date.now()))) continue;
    const result = await runUpload(api, id, request);
    operation = replaceAttachment(operation, applyUploadResult(attachment, result));
    await savePreparedEntry(api, { ...entry, operation });
    api.dispatch(uploadRemoved({ id }));
  }
  return operation;
}
