import { isUploadExpired, type UploadedAttachment } from '@clubroom/domain';
import { applyUploadResult, toUploadRequest } from './draftAttachments';
import { uploadMedia, type UploadServices } from './uploadMedia';

/** Uploads the expired `attachments` again, one at a time, and returns all of them. */
export async function renewExpiredUploads(
  services: UploadServices,
  attachments: readonly UploadedAttachment[],
): Promise<UploadedAttachment[]> {
  const renewedAttachments: UploadedAttachment[] = [];
  for (const attachment of attachments) {
    const request = isUploadExpired(attachment, Date.now()) ? toUploadRequest(attachment) : null;
    renewedAttachments.push(
      request ? applyUploadResult(attachment, await uploadMedia(services, request)) : attachment,
    );
  }
  return renewedAttachments;
}
