import { DomainError, getCameraFileKind, type AttachmentKind } from '@clubroom/domain';
import type { LocalFile, LocalImage, PickedFile } from './LocalFile';
import type { MediaProcessor } from './MediaProcessor';

export interface UploadRequest {
  kind: AttachmentKind | 'avatar';
  file: Omit<PickedFile, 'sizeBytes'>;
}

interface PreparedMedia {
  content: LocalFile | LocalImage;
  thumbnail?: LocalImage;
}

const PHOTO_VARIANT = { maxEdgePx: 2048 };
const THUMBNAIL_VARIANT = { maxEdgePx: 800 };
const AVATAR_VARIANT = { maxEdgePx: 640, isSquare: true };
const FILE_VARIANT = { maxEdgePx: Infinity, isHighQuality: true };

/** Returns a photo or video in full size without its location, and any other `file` unchanged. */
async function removeLocation(
  processor: MediaProcessor,
  file: UploadRequest['file'],
): Promise<LocalFile> {
  const kind = getCameraFileKind(file);
  if (kind === null) return file;
  // Encoding would replace the sensor data, and vendors store a location in fields of their own.
  if (kind === 'raw') throw new DomainError('location_not_removed', 'file is a raw photo');
  try {
    if (kind === 'video') return await processor.removeVideoMetadata(file);
    return (
      (await processor.removeImageMetadata(file)) ??
      (await processor.encodePhoto(file, FILE_VARIANT))
    );
  } catch (error) {
    const isUnsupported = error instanceof DomainError && error.code === `unsupported_${kind}`;
    throw isUnsupported ? new DomainError('location_not_removed', error.message) : error;
  }
}

/** Resizes or cleans `file` as its `kind` requires, and creates its thumbnail. */
export async function prepareMedia(
  processor: MediaProcessor,
  { kind, file }: UploadRequest,
): Promise<PreparedMedia> {
  switch (kind) {
    case 'file':
      return { content: await removeLocation(processor, file) };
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
