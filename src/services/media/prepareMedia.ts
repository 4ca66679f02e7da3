import { DomainError, getCameraFileKind, type AttachmentKind } from '@clubroom/domain';
import type { LocalFile, LocalImage, PickedFile } from './LocalFile';
import type { MediaProcessor } from './MediaProcessor';

export interface UploadRequest {
  kind: AttachmentKind | 'avatar' | 'cover' | 'logo';
  file: Omit<PickedFile, 'sizeBytes'>;
}

interface PreparedMedia {
  content: LocalFile | LocalImage;
  thumbnail?: LocalImage;
}

/** The pixel count is the main limit, so that a long screenshot or a panorama stays readable. */
const PHOTO_VARIANT = { maxEdgePx: 8192, maxPixelCount: 2048 * 2048 };
const THUMBNAIL_VARIANT = { maxEdgePx: 4096, maxPixelCount: 800 * 600 };
const AVATAR_VARIANT = { maxEdgePx: 640, isSquare: true };
const LOGO_VARIANT = { maxEdgePx: 512, isPng: true };
const COVER_VARIANT = { maxEdgePx: 4096, maxPixelCount: 1600 * 1200 };
const FILE_VARIANT = { maxEdgePx: Infinity, isHighQuality: true };
/** A list shows a still thumbnail of a larger animation. */
const MAX_INLINE_ANIMATION_BYTES = 5_000_000;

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

/** The encoder writes one frame, so an animation is cleaned in place instead. */
async function preparePhoto(processor: MediaProcessor, file: LocalFile): Promise<PreparedMedia> {
  const info = await processor.readAnimationInfo(file);
  const animation =
    info && (await processor.removeImageMetadata({ uri: file.uri, mime: info.mime }));
  if (!animation) {
    const content = await processor.encodePhoto(file, PHOTO_VARIANT);
    return { content, thumbnail: await processor.encodePhoto(content, THUMBNAIL_VARIANT) };
  }
  // Layouts use only the ratio of the dimensions, which the thumbnail shares.
  const thumbnail = await processor.encodePhoto(animation, THUMBNAIL_VARIANT);
  const content = { ...animation, width: thumbnail.width, height: thumbnail.height };
  return info.sizeBytes > MAX_INLINE_ANIMATION_BYTES ? { content, thumbnail } : { content };
}

/** Resizes or cleans `file` as its `kind` requires, and creates its thumbnail. */
export async function prepareMedia(
  processor: MediaProcessor,
  { kind, file }: UploadRequest,
): Promise<PreparedMedia> {
  switch (kind) {
    case 'voice':
      return { content: file };
    case 'file':
      return { content: await removeLocation(processor, file) };
    case 'logo':
      return { content: await processor.encodePhoto(file, LOGO_VARIANT) };
    case 'avatar':
      return { content: await processor.encodePhoto(file, AVATAR_VARIANT) };
    case 'cover': {
      const content = await processor.encodePhoto(file, COVER_VARIANT);
      return { content, thumbnail: await processor.encodePhoto(content, THUMBNAIL_VARIANT) };
    }
    case 'photo':
      return preparePhoto(processor, file);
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
