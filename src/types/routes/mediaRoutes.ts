import type { StoredAttachment } from '@clubroom/domain';

/** An attachment, or a profile photo, which is square. */
export type ViewerPhoto = StoredAttachment | { url: string };

interface AttachmentParams {
  documentPath: string;
  attachment: StoredAttachment;
}

export type MediaRoutes = {
  PhotoViewer: {
    photos: ViewerPhoto[];
    initialIndex?: number;
    documentPath?: string;
    title?: string;
  };
  VideoViewer: AttachmentParams;
  PdfViewer: AttachmentParams;
};
