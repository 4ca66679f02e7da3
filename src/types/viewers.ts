import type { StoredAttachment } from '@clubroom/domain';

/** An attachment, or a profile photo, which is square. */
export type ViewerPhoto = StoredAttachment | { url: string };

export interface AttachmentParams {
  documentPath: string;
  attachment: StoredAttachment;
}
