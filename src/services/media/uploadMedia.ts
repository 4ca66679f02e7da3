import type { Attachment, DraftAttachment } from '@clubroom/domain';
import { noop } from 'es-toolkit/function/noop';
import type { MediaServices } from './MediaServices';
import { prepareMedia, type UploadRequest } from './prepareMedia';

export type UploadResult = Pick<
  Attachment,
  'url' | 'mime' | 'sizeBytes' | 'width' | 'height' | 'thumbnailUrl' | 'thumbhash'
> &
  Pick<DraftAttachment, 'uploadedAt'>;

type UploadServices = Pick<MediaServices, 'mediaProcessor' | 'mediaStore'>;

interface UploadObserver {
  onProgress?: (fraction: number) => void;
  /** Receives the reference of each object, also if the upload as a whole then fails. */
  onStored?: (url: string) => void;
  signal?: AbortSignal;
}

/** Prepares the file of `request`, and uploads it with its thumbnail. */
export async function uploadMedia(
  { mediaProcessor, mediaStore }: UploadServices,
  request: UploadRequest,
  { onProgress = noop, onStored = noop, signal }: UploadObserver = {},
): Promise<UploadResult> {
  const { content, thumbnail } = await prepareMedia(mediaProcessor, request);
  const namespace = request.kind === 'avatar' || request.kind === 'logo' ? 'avatars' : 'uploads';
  // The thumbnail is uploaded first, so that its failure cannot waste a large upload.
  const uploadedThumbnail = thumbnail && (await mediaStore.upload(thumbnail, noop, { signal }));
  if (uploadedThumbnail) onStored(uploadedThumbnail.url);
  const uploaded = await mediaStore.upload(content, onProgress, { namespace, signal });
  onStored(uploaded.url);
  const image = 'width' in content ? content : thumbnail;
  const thumbhash =
    image &&
    (await mediaProcessor.createThumbhash(thumbnail ?? image).catch((error: unknown) => {
      console.warn('createThumbhash failed; the image gets no placeholder', error);
      return null;
    }));
  return {
    ...uploaded,
    ...(thumbhash && { thumbhash }),
    width: image?.width ?? null,
    height: image?.height ?? null,
    thumbnailUrl: uploadedThumbnail?.url ?? null,
    uploadedAt: Date.now(),
  };
}
