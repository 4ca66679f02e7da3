import type { Attachment } from '@clubroom/domain';

export type ViewerPhoto = Pick<Attachment, 'url'> &
  Partial<Pick<Attachment, 'thumbnailUrl' | 'width' | 'height'>> & { localUri?: string | null };

interface AttachmentParams {
  documentPath: string;
  attachment: Attachment;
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
