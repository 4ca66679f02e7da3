import type { AnimationInfo } from './image/readAnimationInfo';
import type { LocalFile, LocalImage } from './LocalFile';

export interface ImageVariant {
  /** An image is scaled down until it meets both limits, never up. */
  maxEdgePx: number;
  maxPixelCount?: number;
  /** Crops to the central square. */
  isSquare?: boolean;
  /** Compresses only slightly. */
  isHighQuality?: boolean;
  /** Keeps transparency in a format that every mail client shows. */
  isPng?: boolean;
}

/** The encoders take at most 100 px, and an extreme aspect ratio crashes the one of iOS. */
export const THUMBHASH_VARIANT: ImageVariant = { maxEdgePx: 32, isSquare: true };

export interface MediaProcessor {
  /** Writes an upright copy of `file` without metadata. Throws `unsupported_photo`. */
  encodePhoto: (file: LocalFile, variant: ImageVariant) => Promise<LocalImage>;
  /** Returns the base64 ThumbHash of the central square of `file`. */
  createThumbhash: (file: LocalFile) => Promise<string>;
  /** Returns null unless `file` is an animated GIF, WebP or PNG. */
  readAnimationInfo: (file: LocalFile) => Promise<AnimationInfo | null>;
  /**
   * Returns `file` without location metadata and with its image data unchanged, or null if it must
   * be re-encoded instead. Throws `unsupported_photo`.
   */
  removeImageMetadata: (file: LocalFile) => Promise<LocalFile | null>;
  /** Returns the video without location metadata. Throws `unsupported_video`. */
  removeVideoMetadata: (file: LocalFile) => Promise<LocalFile>;
  /** Writes the first frame of the video as an image. */
  extractVideoFrame: (file: LocalFile, variant: ImageVariant) => Promise<LocalImage>;
}
