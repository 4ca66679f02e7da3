import type { Attachment, AttachmentKind } from '@clubroom/domain';
import { noop } from 'es-toolkit';
import type { LocalFile, LocalImage } from './LocalFile';
import type { MediaProcessor } from './MediaProcessor';
import type { MediaServices } from './MediaServices';

export interface UploadRequest {
  kind: AttachmentKind | 'avatar';
  file: LocalFile;
}

export type UploadResult = Pick<
  Attachment,
  'url' | 'mime' | 'sizeBytes' | 'width' | 'height' | 'thumbnailUrl'
>;

interface UploadObserver {
  onProgress: (fraction: number) => void;
  /** Receives the reference of each object, also if the upload as a whole then fails. */
  onStored: (url: string) => void;
  signal: AbortSignal;
}

interface PreparedMedia {
  content: LocalFile | LocalImage;
  thumbnail?: LocalImage;
}

const PHOTO_VARIANT = { maxEdgePx: 2048 };
const THUMBNAIL_VARIANT = { maxEdgePx: 800 };
const AVATAR_VARIANT = { maxEdgePx: 640, isSquare: true };

async function prepareMedia(
  processor: MediaProcessor,
  { kind, file }: UploadRequest,
): Promise<PreparedMedia> {
  switch (kind) {
    case 'file':
      return { content: file };
    case 'avatar':
      return { content: await processor.encodePhoto(file, AVATAR_VARIANT) };
    case 'photo': {
      const content = await processor.encodePhoto(file, PHOTO_VARIANT);
      return { content, thumbnail: await processor.encodePhoto(content, THUMBNAIL_VARIANT) };
    }
    case 'video': {
      const content = await processor.removeVideoMetadata(file);
      // Other devices may have a decoder that this one lacks, so the video is still uploaded.
      const thumbnail = await processor
        .extractVideoFrame(content, THUMBNAIL_VARIANT)
        .catch((error: unknown) => {
          console.warn('extractVideoFrame failed; the video gets no thumbnail', error);
          return undefined;
        });
      return { content, thumbnail };
    }
  }
}

/** Resizes or cleans the file of `request` as its kind requires, and uploads it with its thumbnail. */
export async function uploadMedia(
  { mediaProcessor, mediaStore }: Pick<MediaServices, 'mediaProcessor' | 'mediaStore'>,
  request: UploadRequest,
  { onProgress, onStored, signal }: UploadObserver,
): Promise<UploadResult> {
  const { content, thumbnail } = await prepareMedia(mediaProcessor, request);
  const namespace = request.kind === 'avatar' ? 'avatars' : 'uploads';
  // The thumbnail goes first, so that its failure cannot waste a large upload.
  const uploadedThumbnail = thumbnail && (await mediaStore.upload(thumbnail, noop, { signal }));
  if (uploadedThumbnail) onStored(uploadedThumbnail.url);
  const uploaded = await mediaStore.upload(content, onProgress, { namespace, signal });
  onStored(uploaded.url);
  const image = 'width' in content ? content : thumbnail;
  return {
    ...uploaded,
    width: image?.width ?? null,
    height: image?.height ?? null,
    thumbnailUrl: uploadedThumbnail?.url ?? null,
  };
}
